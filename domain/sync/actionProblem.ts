import { sumOf } from '../money';
import { type Change, type Entity, isCorrection, isFinishedSale, type Payment, recordsOf } from '../records';

/** One of the payments that a sale was finished with. */
export const isSaleTender = (payment: Payment) =>
  (payment.purpose === 'sale' || payment.purpose === 'left_unpaid') && !isCorrection(payment);

/** The id of the sale or refund whose action wrote this record, or else the record's own. */
export function actionIdOf({ entity, record }: Change): string {
  if (entity === 'Payment' && !isCorrection(record)) {
    return record.refundId ?? record.saleId ?? record.id;
  }
  return ((entity === 'WorkOrder' || entity === 'Sale') && record.saleId) || record.id;
}

export const PAYMENTS_DO_NOT_ADD_UP = 'Its payments do not add up to its total.';

/** A new sale or refund comes with payments of exactly its total, and a sale gains no tender afterwards. */
export function actionProblem(
  changes: readonly Change[],
  isNew: (entity: Entity, id: string) => boolean,
): string | null {
  const payments = recordsOf(changes, 'Payment');
  const tendered = (id: string, purpose: Payment['purpose']) =>
    sumOf(payments, record =>
      record.purpose === purpose && actionIdOf({ entity: 'Payment', record }) === id && isNew('Payment', record.id)
        ? record.amount
        : 0,
    );
  const sales = recordsOf(changes, 'Sale').filter(sale => isFinishedSale(sale) && isNew('Sale', sale.id));
  const addsUp =
    sales.every(
      ({ id, paid, total }) => tendered(id, 'sale') === paid && tendered(id, 'left_unpaid') === total - paid,
    ) &&
    recordsOf(changes, 'Refund').every(
      ({ id, total }) => !isNew('Refund', id) || tendered(id, 'refund') + total === 0,
    ) &&
    payments.every(
      payment =>
        !isSaleTender(payment) || sales.some(({ id }) => id === payment.saleId) || !isNew('Payment', payment.id),
    );
  return addsUp ? null : PAYMENTS_DO_NOT_ADD_UP;
}
