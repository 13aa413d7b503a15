import { share, thousandths } from '../money';
import type { Change, RefundLine, SaleLine } from '../records';
import { lineNet } from '../sales/bill';

/** A part that the customer brought cost the shop nothing. */
export const costToShop = (line: SaleLine) => (line.free?.reason === 'customer_part' ? null : line.unitCost);

/** What a line adds to a report. A refund's figures are negative. */
export interface SoldLine {
  line: SaleLine | RefundLine;
  /** In thousandths. */
  qty: number;
  net: number;
  tax: number;
  /** Absent where the item had no cost. */
  cost?: number;
}

const costOf = (unitCost: number | null | undefined, qty: number, sign: number) =>
  typeof unitCost === 'number' ? sign * share(unitCost, thousandths(qty), 1000) : undefined;

export function soldLines({ entity, record }: Change<'Sale' | 'Refund'>): SoldLine[] {
  return entity === 'Sale'
    ? record.lines.map(line => ({
        line,
        qty: thousandths(line.qty),
        net: lineNet(line, record.taxInclusive),
        tax: line.tax,
        cost: costOf(costToShop(line), line.qty, 1),
      }))
    : record.lines.map(line => ({
        line,
        qty: -thousandths(line.qty),
        net: line.tax - line.amount,
        tax: -line.tax,
        cost: costOf(line.unitCost, line.qty, -1),
      }));
}
