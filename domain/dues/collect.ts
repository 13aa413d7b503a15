import { type CommandContext, newAuthored } from '../command';
import { sumOf } from '../money';
import { isOpenOrder } from '../orders/status';
import type { Change, Payment, Shift, WorkOrder } from '../records';
import { RuleError } from '../RuleError';
import type { Tender } from '../sales/tenders';
import { openShiftId } from '../shifts/openShift';

interface Collection {
  customerId: string;
  shift: Shift | undefined;
  tenders: readonly Tender[];
  /** Makes the money a deposit, held for this order. */
  order?: WorkOrder;
  /** The first payment's id, chosen beforehand so that a crash cannot take the money twice. */
  paymentId?: string;
}

/** Money taken against a customer's dues, or as a deposit. */
export function collectDues(
  ctx: CommandContext,
  { customerId, shift, tenders, order, paymentId }: Collection,
): Change[] {
  const shiftId = openShiftId(shift);
  if (tenders.some(({ tender }) => tender === 'on_account')) {
    throw new RuleError('Dues cannot be paid on account.');
  }
  if (order && !isOpenOrder(order)) {
    throw new RuleError('This order is closed, so it cannot take a deposit.');
  }
  return tenders.map((tender, index) => ({
    entity: 'Payment',
    record: {
      ...newAuthored(ctx, index === 0 ? paymentId : undefined),
      ...tender,
      purpose: order ? 'deposit' : 'dues',
      customerId,
      orderId: order?.id,
      shiftId,
    },
  }));
}

/** What the deposits among these payments come to. */
export const depositsAmong = (payments: readonly Payment[]) =>
  sumOf(payments, ({ purpose, amount }) => (purpose === 'deposit' ? amount : 0));
