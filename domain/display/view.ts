import { z } from 'zod';
import { LIMITS } from '../limits';
import { formatMoney, type MoneyStyle } from '../money';
import { recordFields as f } from '../records';
import { billSums, type PricedBill } from '../sales/bill';
import { lineDetail } from '../sales/lineText';
import { balanceAfter, changeDue, type Tender, tenderLabel } from '../sales/tenders';

const figure = z.object({ label: z.string(), amount: z.string() });

/** All that a display is told: finished text, with nothing about who the customer is. */
export const displayViewSchema = z.object({
  shopName: f.label,
  sale: z
    .object({
      lines: z.array(figure.extend({ detail: z.string() })).max(LIMITS.linesPerBill),
      sums: z.array(figure),
      headline: figure,
      paid: z.boolean(),
    })
    .optional(),
});
export type DisplayView = z.infer<typeof displayViewSchema>;
export type DisplaySale = NonNullable<DisplayView['sale']>;

const figureIn = (style: MoneyStyle) => (label: string, minor: number) => ({
  label,
  amount: formatMoney(minor, style),
});

/** A bill as it is rung up and paid. */
export function billOnDisplay(bill: PricedBill, tenders: readonly Tender[], style: MoneyStyle): DisplaySale {
  const row = figureIn(style);
  const total = row('Total', bill.total);
  const taken = tenders.map(tender => row(tenderLabel(tender), -tender.amount));
  return {
    lines: bill.lines.map(line => ({ ...row(line.name, line.lineTotal), detail: lineDetail(line, style) })),
    sums: [
      ...billSums(bill, style.locale).map(({ label, amount }) => row(label, amount)),
      ...(taken.length > 0 ? [total, ...taken] : []),
    ],
    headline: taken.length > 0 ? row('Left to pay', balanceAfter(bill.total, tenders)) : total,
    paid: false,
  };
}

/** A payment that has just finished. */
export function paymentOnDisplay(total: number, tenders: readonly Tender[], style: MoneyStyle): DisplaySale {
  const row = figureIn(style);
  const change = changeDue(tenders);
  const unpaid = balanceAfter(total, tenders);
  const paid = row('Paid', total - unpaid + change);
  return {
    lines: [],
    sums: [row('Total', total), ...(unpaid > 0 ? [row('To pay later', unpaid)] : []), ...(change > 0 ? [paid] : [])],
    headline: change > 0 ? row('Change', change) : paid,
    paid: true,
  };
}
