import { z } from 'zod';
import { LIMITS } from '../limits';
import { lineGross } from '../money/priceSale';
import { sumOf } from '../money/arithmetic';
import * as f from './fields';
import { appliedDiscountSchema, lineSubject, saleLineSchema } from './lines';

/** Who a receipt was for, as it read on the day. */
const party = {
  customerId: f.id.nullish(),
  customerName: f.label.nullish(),
  vehicleId: f.id.nullish(),
  plate: f.label.nullish(),
};
const shopHour = z.int().min(0).max(23);

const saleFields = z.object({
  ...f.authored,
  ...party,
  /** A ticket has no number. */
  prefix: f.numbered.prefix.nullish(),
  number: f.numbered.number.nullish(),
  source: z.enum(['counter', 'work_order']),
  /** `refunded` is derived from refunds and never written by the app. */
  status: z.enum(['open', 'parked', 'paid', 'partially_paid', 'refunded', 'void']),
  hour: shopHour,
  shiftId: f.id.nullish(),
  /** The ticket or work order that this sale charged. */
  originId: f.id.nullish(),
  ticketName: f.label.nullish(),
  /** On a ticket: the sale that charged it. */
  saleId: f.id.nullish(),
  orderNumber: f.label.nullish(),
  odometer: f.odometer.nullish(),
  customerNote: f.text.nullish(),
  customerReference: f.label.nullish(),
  taxInclusive: z.boolean(),
  taxExempt: z.boolean().optional(),
  lines: z.array(saleLineSchema).max(LIMITS.linesPerBill),
  discount: appliedDiscountSchema.nullish(),
  subtotal: f.amount,
  discountTotal: f.amount,
  taxTotal: f.amount,
  total: f.amount,
  paid: f.amount,
  /** The server's mark: the sale that charged the same origin first. */
  duplicateOf: f.id.nullish(),
});
export type Sale = z.infer<typeof saleFields>;

/** False for tickets, which never count as sales. */
export const isFinishedSale = ({ status }: Pick<Sale, 'status'>) =>
  status === 'paid' || status === 'partially_paid' || status === 'refunded';

export const isOpenTicket = (sale: Sale) => (sale.status === 'parked' || sale.status === 'open') && !sale.saleId;

const figuresAddUp = ({ lines, ...sale }: Sale) =>
  lines.every(
    line => line.lineTotal === lineGross(line) - line.lineDiscount && line.tax <= line.lineTotal - line.saleDiscount,
  ) &&
  sale.subtotal === sumOf(lines, line => line.lineTotal - line.saleDiscount) &&
  sale.discountTotal === sumOf(lines, line => line.lineDiscount + line.saleDiscount) &&
  sale.taxTotal === sumOf(lines, line => line.tax) &&
  sale.total === sale.subtotal + (sale.taxInclusive ? 0 : sale.taxTotal) &&
  (sale.status === 'paid' ? sale.paid === sale.total : sale.paid <= sale.total);

// Sums are only worth checking once every field is well formed.
const onceWellFormed = ({ issues }: z.core.ParsePayload) => issues.length === 0;

export const saleSchema = saleFields
  .refine(figuresAddUp, { error: 'Its figures do not add up', when: onceWellFormed })
  .refine(
    sale => !isFinishedSale(sale) || (sale.prefix && sale.number && sale.shiftId),
    'A finished sale needs a number and a shift',
  );

const refundLineSchema = z.object({
  ...lineSubject,
  /** The sale's line that is returned. */
  lineId: f.id,
  qty: f.quantity,
  /** After discounts, with tax. */
  amount: f.amount,
  tax: f.amount,
});
export type RefundLine = z.infer<typeof refundLineSchema>;

export const refundSchema = z
  .object({
    ...f.authored,
    ...f.numbered,
    ...party,
    saleId: f.id,
    saleNumber: f.label,
    shiftId: f.id,
    hour: shopHour,
    reason: f.text,
    lines: z.array(refundLineSchema).min(1).max(LIMITS.linesPerBill),
    taxTotal: f.amount,
    total: f.amount,
    restock: z.boolean().optional(),
    /** Who was at the till, where its author only approved it. */
    servedByName: f.label.nullish(),
    /** The server's mark: the refund that returned these units first, or the sale that this one's sale duplicates. */
    duplicateOf: f.id.nullish(),
  })
  .refine(
    refund =>
      refund.total === sumOf(refund.lines, line => line.amount) &&
      refund.taxTotal === sumOf(refund.lines, line => line.tax),
    { error: 'Its figures do not add up', when: onceWellFormed },
  );
export type Refund = z.infer<typeof refundSchema>;
