import { isAgainstDues, type Payment, type Refund, type Sale } from '../../records';
import { refundableLines } from '../../refunds';
import { compareText } from '../../search';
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
function refundedFirst(earlier: Refund[], sale: Sale, refund: Refund): Refund | undefined {
  const refunds = earlier.filter(other => other.id !== refund.id && !other.duplicateOf);
  const short = refundableLines({ sale, refunds }).find(({ line, left }) =>
    refund.lines.some(({ lineId, qty }) => lineId === line.id && qty > left),
  );
  return refunds.find(other => other.lines.some(({ lineId }) => lineId === short?.line.id));
}

export function markRefund(view: ShopView, refund: Refund, earlier = view.linked('Refund', refund.saleId)): void {
  const sale = view.get('Sale', refund.saleId);
  const duplicateOf = sale && (sale.duplicateOf ?? refundedFirst(earlier, sale, refund)?.id);
  if (duplicateOf) {
    view.amend('Refund', refund.id, { duplicateOf });
    // A refund that was held up can arrive after a correction of its own payment.
    view.linked('Payment', refund.saleId).forEach(payment => markPayment(view, payment));
  }
}

/** The later of two charges of one order or ticket is the duplicate. */
export function markSale(view: ShopView, sale: Sale): void {
  const first = sale.originId && chargesOf(view, sale.source, sale.originId).find(other => other.id !== sale.id);
  if (first) {
    view.amend('Sale', sale.id, { duplicateOf: first.id });
  }
  // A sale that was held up, or lost in a restore, can arrive after its own refunds and corrections.
  const waiting = view.linked('Refund', sale.id).sort((a, b) => compareText(a.createdAt + a.id, b.createdAt + b.id));
  const judged: Refund[] = [];
  for (const refund of waiting) {
    markRefund(view, refund, judged);
    judged.push(view.get('Refund', refund.id)!);
  }
  view.linked('Payment', sale.id).forEach(payment => markPayment(view, payment));
}
