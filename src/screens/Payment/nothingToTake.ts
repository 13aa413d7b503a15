import type { Mood } from '../../constants/palette';
import type { Checkout } from '../../redux/selectors/checkout';

interface Ending {
  message: string;
  mood?: Mood;
  /** The button that finishes the payment as it stands. */
  action?: string;
}

function closedOrder({ taken }: Checkout): Ending {
  const news = 'This order has been invoiced or cancelled since.';
  if (taken.length === 0) {
    return { message: news };
  }
  return taken.some(({ tender }) => tender === 'on_account')
    ? { message: `${news} Remove what was put on account here.` }
    : {
        message: `${news} Keep what you took as a payment to the customer's account, or give it back and remove it.`,
        action: 'Keep on their account',
      };
}

/** Why no more money can be taken, and what to do next. Undefined while some can. */
export function nothingToTake(checkout: Checkout, refusal: string | null): Ending | undefined {
  const { payable, closed, due, taken } = checkout;
  if (refusal) {
    return { message: `${refusal} Anything taken so far is kept for them.` };
  }
  if (closed) {
    return closedOrder(checkout);
  }
  if (due > 0 || payable.kind === 'deposit') {
    return undefined;
  }
  if (due < 0) {
    return payable.kind === 'dues'
      ? { message: 'The dues are now less than what you took. The rest becomes credit.', action: 'Finish' }
      : { message: 'The bill is now less than what you took. Remove a payment, then take the right amount.' };
  }
  return payable.kind === 'dues' && taken.length === 0
    ? { message: 'This customer owes nothing.', mood: 'good' }
    : { message: 'Nothing is left to pay.', mood: 'good', action: 'Finish' };
}
