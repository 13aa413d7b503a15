import { type CommandContext, newAuthored } from '../command';
import { type Change, isAgainstDues, MONEY_TENDERS, type Payment, type TenderKind } from '../records';
import { RuleError } from '../RuleError';

/** Leaves out each payment that was corrected, with the opposite payment that cancels it. */
export function standingPayments<T extends Pick<Payment, 'id' | 'reversesId'>>(payments: readonly T[]): T[] {
  const ids = new Set(payments.map(({ id }) => id));
  const reversed = new Set(payments.map(({ reversesId }) => reversesId));
  return payments.filter(({ id, reversesId }) => !reversed.has(id) && !ids.has(reversesId ?? ''));
}

/** The tenders that a payment can be corrected to. None where the app chose it and not a person. */
export function correctionTenders(payment: Payment): TenderKind[] {
  const { purpose, tender } = payment;
  if (payment.reversesId || payment.fromDeposit || (tender === 'on_account' && purpose !== 'sale')) {
    return [];
  }
  return purpose === 'sale' && payment.customerId ? [...MONEY_TENDERS, 'on_account'] : [...MONEY_TENDERS];
}

const ID_STRIDE = 0x9e3779b97f4b;

/** Two devices that correct the same payment write the same ids, so only the first correction stands. */
function idAfter(id: string, steps: number): string {
  const tail = (parseInt(id.slice(-12), 16) + steps * ID_STRIDE) % 2 ** 48;
  return id.slice(0, -12) + tail.toString(16).padStart(12, '0');
}

interface Correction {
  tender: TenderKind;
  reference?: string | null;
  /** For dues and deposits. Zero cancels the payment. */
  amount?: number;
  /** For dues. */
  customerId?: string | null;
}

/** An opposite payment and its replacement, in the original's shift and day. `related` name the original. */
export function correctPayment(
  ctx: CommandContext,
  original: Payment,
  related: readonly Payment[],
  { tender, reference, amount = original.amount, customerId = original.customerId }: Correction,
): Change[] {
  if (related.some(({ reversesId }) => reversesId === original.id)) {
    throw new RuleError('This payment has already been corrected.');
  }
  if (!correctionTenders(original).includes(tender)) {
    throw new RuleError('This payment cannot be changed to that tender.', 'tender');
  }
  if (amount !== original.amount && !isAgainstDues(original)) {
    throw new RuleError('To change what a sale came to, refund it.', 'amount');
  }
  if (amount * original.amount < 0) {
    throw new RuleError('A correction cannot change which way the money went.', 'amount');
  }
  const movesCustomer = (customerId ?? null) !== (original.customerId ?? null);
  if (movesCustomer && original.purpose !== 'dues') {
    throw new RuleError('Only a payment against dues can move to another customer.');
  }
  if (tender === original.tender && amount === original.amount && !movesCustomer) {
    throw new RuleError('That is how the payment is already recorded.', 'tender');
  }

  const follower = (steps: number): Payment => ({
    ...original,
    ...newAuthored(ctx, idAfter(original.id, steps)),
    day: original.day,
    originalAt: original.originalAt ?? original.createdAt,
    tendered: undefined,
    replacesId: undefined,
  });
  const opposite: Payment = { ...follower(1), amount: -original.amount, reversesId: original.id };
  const replacement: Payment = {
    ...follower(2),
    tender,
    amount,
    customerId,
    reference: reference || undefined,
    replacesId: original.id,
  };
  return (amount === 0 ? [opposite] : [opposite, replacement]).map(record => ({ entity: 'Payment', record }));
}
