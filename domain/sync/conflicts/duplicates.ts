import { isAgainstDues, type Payment, type Refund, type Sale } from '../../records';
import { refundableLines } from '../../refunds';
import type { ShopView } from '../ShopView';
import { chargesOf } from './origins';

/** A payment carries its sale's or refund's mark, since an index sees one record at a time. */
export function markPayment(view: ShopView, payment: Payment): void {
  const paid = view.get('Refund', payment.refundId) ?? view.get('Sale', payment.saleId);
  if (paid?.duplicateOf && !isAgainstDues(payment)) {
    view.amend('Payment', payment.id, { duplicateOf: paid.duplicateOf });
  }
}

/** The earlier refund that left too few units for this one. */
function refundedFirst(view: ShopView, sale: Sale, refund: Refund): Refund | undefined {
  const refunds = view.linked('Refund', sale.id).filter(other => other.id !== refund.id && !other.duplicateOf);
  const short = refundableLines({ sale, refunds }).find(({ line, left }) =>
    refund.lines.some(({ lineId, qty }) => lineId === line.id && qty > left),
  );
  return refunds.find(other => other.lines.some(({ lineId }) => lineId === short?.line.id));
}

export function markRefund(view: ShopView, refund: Refund): void {
  const sale = view.get('Sale', refund.saleId);
  const duplicateOf = sale && (sale.duplicateOf ?? refundedFirst(view, sale, refund)?.id);
  if (duplicateOf) {
    view.amend('Refund', refund.id, { duplicateOf });
    // A refund that was held up can arrive after a correction of its own payment.
    view.linked('Payment', refund.saleId).forEach(payment => markPayment(view, payment));
  }
}

/** The later of two charges of one order or ticket is the duplicate. */
export async function markSale(view: ShopView, sale: Sale): Promise<void> {
  const first = chargesOf(view, sale.source, sale.originId!).find(other => other.id !== sale.id);
  if (!first) {
    return;
  }
  view.amend('Sale', sale.id, { duplicateOf: first.id });
  // A sale that was held up can arrive after its own refunds and corrections.
  await view.load({ links: [sale.id] });
  view.linked('Refund', sale.id).forEach(refund => markRefund(view, refund));
  view.linked('Payment', sale.id).forEach(payment => markPayment(view, payment));
}
