import { LIMITS } from '../limits';
import { sumOf } from '../money';
import { type Payment, TENDER_NAMES, type TenderKind } from '../records';
import { RuleError } from '../RuleError';

/** What a payment is for. */
export type Payable =
  | { kind: 'cart' }
  | { kind: 'order'; orderId: string }
  | { kind: 'deposit'; orderId: string }
  | { kind: 'dues'; customerId: string };

/** A payment in progress, before the sale that it pays exists. */
export type Tender = Pick<Payment, 'tender' | 'amount' | 'tendered' | 'reference' | 'fromDeposit'>;

interface TenderOffer {
  tender: TenderKind;
  /** What the customer hands over. */
  offered: number;
  reference?: string | null;
}

export const balanceAfter = (total: number, tenders: readonly Tender[]) =>
  total - sumOf(tenders, ({ amount }) => amount);

export const changeDue = (tenders: readonly Tender[]) =>
  sumOf(tenders, ({ amount, tendered }) => (tendered ?? amount) - amount);

/** Applies an offer to a balance. Only cash may exceed it, and the rest is change. */
export function takeTender(balance: number, { tender, offered, reference }: TenderOffer, hasCustomer: boolean): Tender {
  if (!Number.isInteger(offered) || offered <= 0) {
    throw new RuleError('Enter an amount above zero.', 'amount');
  }
  if (offered > LIMITS.amount) {
    throw new RuleError('That amount is too large.', 'amount');
  }
  if (balance <= 0) {
    throw new RuleError('Nothing is left to pay.', 'amount');
  }
  if (tender === 'cash') {
    return { tender, amount: Math.min(offered, balance), tendered: offered };
  }
  if (tender === 'on_account' && !hasCustomer) {
    throw new RuleError('Choose a customer to put this on account.', 'customer');
  }
  if (offered > balance) {
    throw new RuleError(`${TENDER_NAMES[tender]} cannot be more than the amount due.`, 'amount');
  }
  return { tender, amount: offered, reference: reference || undefined };
}

/** An invoice uses its order's deposit before any other payment. What is left over becomes credit. */
export function depositTenders(held: number, total: number): Tender[] {
  const amount = Math.min(held, total);
  return amount > 0 ? [{ tender: 'on_account', amount, fromDeposit: true }] : [];
}

/** What a receipt calls a payment. */
export function tenderLabel(
  payment: Pick<Payment, 'tender' | 'fromDeposit'> & Partial<Pick<Payment, 'purpose'>>,
): string {
  if (payment.fromDeposit) {
    return 'Deposit';
  }
  return payment.purpose === 'left_unpaid' ? 'Left unpaid' : TENDER_NAMES[payment.tender];
}

/** What these payments took in, less what they paid out. What went on account moved no money. */
export const moneyMoved = (payments: readonly Payment[]) =>
  sumOf(payments, ({ tender, amount }) => (tender === 'on_account' ? 0 : amount));
