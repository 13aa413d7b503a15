import { addQty, formatNumber } from '../money';
import type { BillLine, ById, Item, WorkOrderLine } from '../records';

/** A part that the customer brought was never on the shelf. */
export const takesStock = ({ tracksStock, free }: BillLine) => tracksStock && free?.reason !== 'customer_part';

/** An item's first count includes the parts on open bills, so those lines begin to track stock with it. */
export const followingStock = <Line extends BillLine>(lines: readonly Line[], items: ById<Item>): Line[] =>
  lines.map(line =>
    line.tracksStock === undefined && items.get(line.itemId ?? '')?.tracksStock ? { ...line, tracksStock: true } : line,
  );

/** How much of each item these lines will take from stock, by its id. */
export const stockTaken = (lines: readonly BillLine[]) =>
  lines
    .filter(line => line.itemId && takesStock(line))
    .reduce(
      (taken, { itemId, qty }) => taken.set(itemId!, addQty(taken.get(itemId!) ?? 0, qty)),
      new Map<string, number>(),
    );

/** Open orders reserve their approved parts, which leave stock only at invoicing. */
export const stockReserved = (lines: readonly WorkOrderLine[]) =>
  stockTaken(lines.filter(line => line.state === 'approved'));

export interface StockStanding {
  level: number;
  reserved: number;
}

export const freeStock = ({ level, reserved }: StockStanding) => addQty(level, -reserved);

/** What is reserved cannot be sold again, so it does not keep an item off the low list. */
export function stockState(standing: StockStanding, { lowStock }: Pick<Item, 'lowStock'>): 'fine' | 'low' | 'out' {
  if (standing.level <= 0) {
    return 'out';
  }
  return freeStock(standing) <= (lowStock ?? 0) ? 'low' : 'fine';
}

/** The warning for taking this many, if there is one. It never blocks a sale. */
export function stockWarning(standing: StockStanding, wanted: number, locale: string): string | null {
  const { level, reserved } = standing;
  const show = (qty: number) => formatNumber(qty, locale);
  if (wanted > level) {
    return `${level > 0 ? `Only ${show(level)}` : 'None'} in stock, so you are ${show(addQty(wanted, -level))} short.`;
  }
  return wanted > freeStock(standing)
    ? `${show(level)} in stock, with ${show(reserved)} reserved for other jobs.`
    : null;
}
