import { z } from 'zod';
import { LIMITS } from '../limits';
import * as f from './fields';

export const ITEM_TYPES = ['part', 'accessory', 'service', 'labour'] as const;
export type ItemType = (typeof ITEM_TYPES)[number];

export const discountShape = { kind: z.enum(['percent', 'amount']), value: f.amount };
export const withinFullPrice = z.refine<{ kind: string; value: number }>(
  discount => discount.kind !== 'percent' || discount.value <= 10_000,
  { path: ['value'], error: 'A discount cannot be over 100%.' },
);

/** A discount as applied. `id` and `name` are set when it came from the catalogue. */
export const appliedDiscountSchema = z
  .object({ ...discountShape, id: f.id.nullish(), name: f.label.nullish() })
  .check(withinFullPrice);
export type AppliedDiscount = z.infer<typeof appliedDiscountSchema>;

export const modifierSchema = z.object({ name: f.name, priceDelta: f.signedPrice });
export type Modifier = z.infer<typeof modifierSchema>;

/** What a line is, copied from the catalogue so that later edits there leave it alone. */
export const lineSubject = {
  itemId: f.id.nullish(),
  name: f.name,
  type: z.enum(ITEM_TYPES),
  unit: f.label.nullish(),
  categoryName: f.label.nullish(),
  taxName: f.label.nullish(),
  taxRateBp: f.rateBp,
  unitCost: f.price.nullish(),
  tracksStock: z.boolean().optional(),
};

/** A line of a cart, a ticket, a work order or a package, before pricing. */
export const billLineSchema = z.object({
  ...lineSubject,
  id: f.id,
  qty: f.quantity,
  unitPrice: f.price,
  modifiers: z.array(modifierSchema).max(LIMITS.modifiersPerLine),
  discount: appliedDiscountSchema.nullish(),
  warranty: z.object({ months: z.int().min(1).max(600).nullish(), distance: f.odometer.nullish() }).nullish(),
  /** Given at no charge. A warranty names the order that it makes good. */
  free: z
    .object({ reason: z.enum(['warranty', 'customer_part']), orderId: f.id.nullish(), orderNumber: f.label.nullish() })
    .nullish(),
});
export type BillLine = z.infer<typeof billLineSchema>;

export const saleLineSchema = billLineSchema.extend({
  lineDiscount: f.amount,
  lineTotal: f.amount,
  saleDiscount: f.amount,
  tax: f.amount,
});
export type SaleLine = z.infer<typeof saleLineSchema>;
