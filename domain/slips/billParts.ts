import { formatMoney } from '../money';
import { warrantyTerm } from '../orders';
import type { BillLine, SaleLine, Shop } from '../records';
import { billSums, discountText, lineNotes, lineRate, type PricedBill } from '../sales';
import { detail, row, type SlipPart, words } from './slip';

/** What is printed under a line, but for its discount. */
export const lineRemarks = (shop: Shop, line: BillLine): string[] => [
  ...lineNotes({ ...line, discount: null }, shop),
  ...(line.warranty?.months || line.warranty?.distance ? [`Warranty for ${warrantyTerm(line.warranty, shop)}`] : []),
];

/** Each line at its full price with its discount beneath, so that the column adds up. */
export const billLines = (shop: Shop, lines: readonly SaleLine[]): SlipPart =>
  lines.flatMap(line => [
    row(line.name, formatMoney(line.lineTotal + line.lineDiscount, shop), 'item'),
    ...[lineRate(line, shop) + (line.free ? ' at no charge' : ''), ...lineRemarks(shop, line)].map(detail),
    line.discount && row(discountText(line.discount, shop), formatMoney(-line.lineDiscount, shop), 'detail'),
  ]);

export function billTotals(shop: Shop, bill: PricedBill): SlipPart {
  const money = (minor: number) => formatMoney(minor, shop);
  return [
    ...billSums(bill, shop.locale).flatMap(({ label, amount, discount, taxed = bill.subtotal, isRemark }) => [
      isRemark ? words('text', label) : row(discount ? discountText(discount, shop) : label, money(amount)),
      taxed !== bill.subtotal && detail(`on ${money(taxed)}`),
    ]),
    row('Total', money(bill.total), 'total'),
  ];
}
