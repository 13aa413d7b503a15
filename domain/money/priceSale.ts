import { quantity } from '../records/fields';
import type { AppliedDiscount, Modifier } from '../records/lines';
import { RuleError } from '../RuleError';
import { exact, share, spread, sumOf, thousandths } from './arithmetic';

interface LineToPrice {
  qty: number;
  unitPrice: number;
  modifiers: readonly Modifier[];
  discount?: AppliedDiscount | null;
  taxRateBp: number;
}

interface SaleToPrice {
  taxInclusive: boolean;
  discount?: AppliedDiscount | null;
  lines: readonly LineToPrice[];
}

export interface Totals {
  /** After all discounts. */
  subtotal: number;
  discountTotal: number;
  taxTotal: number;
  total: number;
}

interface PricedLine {
  lineDiscount: number;
  lineTotal: number;
  saleDiscount: number;
  tax: number;
}

/** A line before any discount. Modifiers that outweigh the price stop at zero. */
export function lineGross(line: Pick<LineToPrice, 'qty' | 'unitPrice' | 'modifiers'>): number {
  const each = line.unitPrice + sumOf(line.modifiers, modifier => modifier.priceDelta);
  return Number((BigInt(Math.max(0, each)) * BigInt(thousandths(line.qty)) + 500n) / 1000n);
}

function discountOn(value: number, discount: AppliedDiscount | null | undefined): number {
  if (!discount) {
    return 0;
  }
  if (discount.value < 0) {
    throw new RuleError('A discount cannot be negative.', 'discount');
  }
  if (discount.kind === 'amount') {
    return Math.min(value, discount.value);
  }
  if (discount.value > 10_000) {
    throw new RuleError('A discount cannot be over 100%.', 'discount');
  }
  return share(value, discount.value, 10_000);
}

/** The tax on, or within, an amount. Rates are in millionths here, as basis points may carry decimals. */
export function taxOn(value: number, rateBp: number, inclusive: boolean): number {
  const rate = Math.round(rateBp * 100);
  return share(value, rate, inclusive ? 1_000_000 + rate : 1_000_000);
}

export function priceSale({ taxInclusive, discount, lines }: SaleToPrice): Totals & { lines: PricedLine[] } {
  const discounted = lines.map(line => {
    const problem = quantity.safeParse(line.qty).error?.issues[0];
    if (problem) {
      throw new RuleError(problem.message, 'qty');
    }
    const gross = exact(lineGross(line));
    const lineDiscount = discountOn(gross, line.discount);
    return { lineDiscount, lineTotal: gross - lineDiscount, rateBp: line.taxRateBp };
  });
  const beforeSaleDiscount = exact(sumOf(discounted, line => line.lineTotal));
  const offSale = discountOn(beforeSaleDiscount, discount);
  const shares = spread(
    offSale,
    discounted.map(line => line.lineTotal),
  );

  const priced = discounted.map(({ lineDiscount, lineTotal, rateBp }, index) => {
    const saleDiscount = shares[index]!;
    return { lineDiscount, lineTotal, saleDiscount, tax: taxOn(lineTotal - saleDiscount, rateBp, taxInclusive) };
  });
  const subtotal = beforeSaleDiscount - offSale;
  const taxTotal = sumOf(priced, line => line.tax);
  return {
    lines: priced,
    subtotal,
    discountTotal: exact(offSale + sumOf(priced, line => line.lineDiscount)),
    taxTotal,
    total: exact(taxInclusive ? subtotal : subtotal + taxTotal),
  };
}
