import { share, thousandths } from '../money';
import { type BillLine, billLineSchema, type ById, type Records, type Refund, type Sale, type Shop } from '../records';
import { refundableLines } from '../refunds/preview';
import { RuleError } from '../RuleError';
import { lineFromItem, lineTax } from '../sales/bill';
import type { NewOrderLine } from './lines';

/** The catalogue as it stands, by id. */
export type PriceList = { [E in 'Item' | 'Category' | 'Tax' | 'ModifierGroup']: ById<Records[E]> };

/** A one-off, an open price and an item that has left the catalogue keep the price that they had. */
export function atTodaysPrice(source: BillLine, list: PriceList): BillLine {
  const line = billLineSchema.parse(source);
  const item = list.Item.get(line.itemId ?? '');
  if (!item || item.deleted) {
    const tax = [...list.Tax.values()].filter(({ name, deleted }) => name === line.taxName && !deleted);
    // Several rates may share a name, and then the line's own rate is the best guide.
    return { ...line, itemId: null, tracksStock: undefined, ...(tax.length === 1 && lineTax(tax[0])) };
  }
  const options = item.modifierGroupIds.flatMap(id => list.ModifierGroup.get(id)?.options ?? []);
  return {
    ...line,
    ...lineFromItem(line.id, item, {
      category: list.Category.get(item.categoryId ?? ''),
      tax: list.Tax.get(item.taxId ?? ''),
    }),
    qty: line.qty,
    unitPrice: item.price ?? line.unitPrice,
    modifiers: line.modifiers.map(modifier => {
      const named = options.filter(({ name }) => name === modifier.name);
      return named.length === 1 ? named[0]! : modifier;
    }),
  };
}

/** The same work again. What was discounted or given free that time is charged in full. */
export const repeatLine = (line: BillLine, list: PriceList): BillLine => ({
  ...atTodaysPrice(line, list),
  discount: null,
  free: null,
});

/** Declined work as a later order takes it up. */
export const carryLine = (line: BillLine, list: PriceList) => ({ ...repeatLine(line, list), carriedFromId: line.id });

/** What was refunded of an invoice, at the prices that it charged. Each line takes its share of the bill's discount. */
export function refundedLines(
  shop: Pick<Shop, 'taxInclusive'>,
  sale: Sale,
  refunds: readonly Refund[],
): NewOrderLine[] {
  if (sale.taxInclusive !== shop.taxInclusive) {
    throw new RuleError('“Prices include tax” has changed since this invoice, so its prices no longer apply.');
  }
  return refundableLines({ sale, refunds }).flatMap(({ line, returned, left }) => {
    const off = share(line.lineDiscount + line.saleDiscount, thousandths(returned), thousandths(line.qty));
    const asItWas = left === 0 && line.saleDiscount === 0;
    const discount = asItWas ? line.discount : off > 0 ? { kind: 'amount' as const, value: off } : null;
    // A part that never went back into stock must not leave it a second time.
    const stillOut = refunds.some(refund => !refund.restock && refund.lines.some(({ lineId }) => lineId === line.id));
    const tracksStock = line.tracksStock === true && !stillOut;
    return returned > 0 ? { ...line, qty: returned, discount, tracksStock, carriedFromId: line.id } : [];
  });
}
