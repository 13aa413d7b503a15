import { formatMoney, formatNumber, formatPercent, type MoneyStyle } from '../money';
import type { AppliedDiscount, BillLine, Modifier } from '../records';

/** "1.5 h". */
export const lineQuantity = ({ qty, unit }: Pick<BillLine, 'qty' | 'unit'>, locale: string) =>
  [formatNumber(qty, locale), unit].filter(Boolean).join(' ');

/** "1.5 h × $80.00". A free line has only its quantity. */
export const lineRate = (line: BillLine, style: MoneyStyle) =>
  lineQuantity(line, style.locale) + (line.free ? '' : ` × ${formatMoney(line.unitPrice, style)}`);

/** "Fitted +$2.00". */
export const modifierText = ({ name, priceDelta }: Modifier, style: MoneyStyle) =>
  priceDelta === 0 ? name : `${name} ${priceDelta > 0 ? '+' : ''}${formatMoney(priceDelta, style)}`;

/** "10% off", or "Trade, $5.00 off". */
export function discountText({ kind, value, name }: AppliedDiscount, style: MoneyStyle): string {
  const size = kind === 'percent' ? formatPercent(value, style.locale) : formatMoney(value, style);
  return name?.split(' ').includes(size) ? name : [name, `${size} off`].filter(Boolean).join(', ');
}

const freeText = ({ reason, orderNumber }: NonNullable<BillLine['free']>) =>
  reason === 'customer_part' ? "Customer's part" : `Warranty${orderNumber ? ` on ${orderNumber}` : ''}`;

/** A line's modifiers, then its discount or why it is free. */
export function lineNotes({ modifiers, discount, free }: BillLine, style: MoneyStyle): string[] {
  if (free) {
    return [...modifiers.map(({ name }) => name), freeText(free)];
  }
  const notes = modifiers.map(modifier => modifierText(modifier, style));
  return discount ? [...notes, discountText(discount, style)] : notes;
}

/** "1 × $10.00 · Fitted +$2.00 · 10% off". */
export const lineDetail = (line: BillLine, style: MoneyStyle) =>
  [lineRate(line, style), ...lineNotes(line, style)].join(' · ');
