import { LIMITS } from '../limits';
import { formatPercent, priceSale, sumOf, taxOn, type Totals } from '../money';
import {
  type AppliedDiscount,
  type BillLine,
  billLineSchema,
  type Category,
  type Customer,
  type Item,
  type SaleLine,
  type Shop,
  type Tax,
} from '../records';
import { RuleError } from '../RuleError';
import { takesStock } from '../stock/standing';

/** What is about to be charged: a cart, or an order's approved lines. */
export interface Bill {
  lines: readonly BillLine[];
  discount?: AppliedDiscount | null;
  customer?: Customer | null;
}

export interface PricedBill extends Totals {
  lines: SaleLine[];
  discount?: AppliedDiscount | null;
  taxInclusive: boolean;
  taxExempt?: boolean;
}

export const lineTax = (tax: Tax | undefined) =>
  tax && !tax.deleted ? { taxName: tax.name, taxRateBp: tax.rateBp } : { taxName: null, taxRateBp: 0 };

/** One unit of an item at today's price. An open price starts at zero, for the caller to ask. */
export const lineFromItem = (
  id: string,
  item: Item,
  { category, tax }: { category?: Category; tax?: Tax },
): BillLine => ({
  id,
  itemId: item.id,
  name: item.name,
  type: item.type,
  unit: item.unit,
  categoryName: category?.deleted ? undefined : category?.name,
  ...lineTax(tax),
  unitCost: item.cost,
  tracksStock: item.tracksStock || undefined,
  qty: 1,
  unitPrice: item.price ?? 0,
  modifiers: [],
});

function asCharged(source: BillLine, taxInclusive: boolean, taxExempt: boolean): BillLine {
  // Parsing drops what belongs to the order or the ticket that the line came from.
  const parsed = billLineSchema.safeParse(source);
  if (!parsed.success) {
    throw new RuleError(`${source.name}: ${parsed.error.issues[0]?.message}`);
  }
  const line = parsed.data;
  if (line.free) {
    return {
      ...line,
      unitPrice: 0,
      modifiers: line.modifiers.map(({ name }) => ({ name, priceDelta: 0 })),
      discount: null,
      tracksStock: takesStock(line),
    };
  }
  if (!taxExempt) {
    return line;
  }
  // An exempt customer does not pay the tax that is inside a price either.
  const bare = (price: number) =>
    taxInclusive ? price - Math.sign(price) * taxOn(Math.abs(price), line.taxRateBp, true) : price;
  return {
    ...line,
    ...lineTax(undefined),
    unitPrice: bare(line.unitPrice),
    modifiers: line.modifiers.map(({ name, priceDelta }) => ({ name, priceDelta: bare(priceDelta) })),
  };
}

/** The figures that the cart, the work order, the display and the finished sale all show. */
export function priceBill(
  { taxInclusive }: Pick<Shop, 'taxInclusive'>,
  { lines, discount, customer }: Bill,
): PricedBill {
  const taxExempt = customer?.taxExempt === true;
  const charged = lines.map(line => asCharged(line, taxInclusive, taxExempt));
  const priced = priceSale({ taxInclusive, discount, lines: charged });
  return {
    ...priced,
    lines: charged.map((line, index) => ({ ...line, ...priced.lines[index]! })),
    discount,
    taxInclusive,
    taxExempt: taxExempt || undefined,
  };
}

/** Refuses a bill that could not be stored as a sale. Call it before accepting a change to one. */
export function checkBill(shop: Pick<Shop, 'taxInclusive'>, bill: Bill): PricedBill {
  if (bill.lines.length > LIMITS.linesPerBill) {
    throw new RuleError(`A bill can have at most ${LIMITS.linesPerBill} lines.`);
  }
  const priced = priceBill(shop, bill);
  if (priced.total + priced.discountTotal > LIMITS.amount) {
    throw new RuleError('That amount is too large.');
  }
  return priced;
}

export interface TaxAtRate {
  name: string;
  rateBp: number;
  /** What was taxed, without the tax. */
  net: number;
  tax: number;
}

/** A line after all discounts, without its tax. */
export const lineNet = (line: SaleLine, taxInclusive: boolean) =>
  line.lineTotal - line.saleDiscount - (taxInclusive ? line.tax : 0);

export function taxByRate({ lines, taxInclusive }: Pick<PricedBill, 'lines' | 'taxInclusive'>): TaxAtRate[] {
  const rates = new Map<string, TaxAtRate>();
  for (const line of lines.filter(({ taxRateBp }) => taxRateBp > 0)) {
    const name = line.taxName || 'Tax';
    const key = `${line.taxRateBp} ${name}`;
    const { net, tax } = rates.get(key) ?? { net: 0, tax: 0 };
    rates.set(key, { name, rateBp: line.taxRateBp, net: net + lineNet(line, taxInclusive), tax: tax + line.tax });
  }
  return [...rates.values()].sort((a, b) => b.rateBp - a.rateBp);
}

/** "VAT 20%", without repeating a rate that the name already gives. */
export const taxLabel = ({ name, rateBp }: Pick<TaxAtRate, 'name' | 'rateBp'>, locale: string) =>
  name.includes('%') ? name : `${name} ${formatPercent(rateBp, locale)}`;

interface BillSum {
  label: string;
  amount: number;
  /** For a slip, which has room to name the discount and to say what each tax is on. */
  discount?: AppliedDiscount;
  taxed?: number;
  /** Its amount is always zero. */
  isRemark?: true;
}

/** The rows that stand above a bill's total. A line's own discount is already off its amount, so it is not here again. */
export function billSums(bill: PricedBill, locale: string): BillSum[] {
  const { discount } = bill;
  return [
    ...(discount ? [{ label: 'Discount', amount: -sumOf(bill.lines, line => line.saleDiscount), discount }] : []),
    { label: 'Subtotal', amount: bill.subtotal },
    ...taxByRate(bill).map(rate => ({
      label: `${bill.taxInclusive ? 'Includes ' : ''}${taxLabel(rate, locale)}`,
      amount: rate.tax,
      taxed: rate.net,
    })),
    ...(bill.taxExempt ? [{ label: 'Exempt from tax', amount: 0, isRemark: true } as const] : []),
  ];
}
