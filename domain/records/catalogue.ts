import { z } from 'zod';
import { LIMITS } from '../limits';
import * as f from './fields';
import { billLineSchema, discountShape, ITEM_TYPES, modifierSchema, withinFullPrice } from './lines';

const stockQuantity = z.number().min(-1e9).max(1e9).refine(f.hasDecimals(3));

export const itemSchema = z.object({
  ...f.deletable,
  name: f.name,
  categoryId: f.id.nullish(),
  type: z.enum(ITEM_TYPES),
  /** Null is an open price, asked for at each sale. */
  price: f.price.nullable(),
  /** What a quantity counts, such as "h" or "L". */
  unit: f.label.nullish(),
  sku: f.label.nullish(),
  barcode: f.label.nullish(),
  taxId: f.id.nullish(),
  modifierGroupIds: z.array(f.id).max(LIMITS.modifiersPerLine),
  cost: f.price.nullish(),
  tracksStock: z.boolean().optional(),
  lowStock: stockQuantity.nullish(),
});
export type Item = z.infer<typeof itemSchema>;

export const categorySchema = z.object({ ...f.deletable, name: f.name, colour: f.label, sort: z.int() });
export type Category = z.infer<typeof categorySchema>;

export const modifierGroupSchema = z.object({
  ...f.deletable,
  name: f.name,
  required: z.boolean(),
  multi: z.boolean(),
  options: z.array(modifierSchema).max(LIMITS.modifiersPerLine),
});
export type ModifierGroup = z.infer<typeof modifierGroupSchema>;

export const discountSchema = z.object({ ...f.deletable, ...discountShape, name: f.name }).check(withinFullPrice);
export type Discount = z.infer<typeof discountSchema>;

export const taxSchema = z.object({ ...f.deletable, name: f.name, rateBp: f.rateBp });
export type Tax = z.infer<typeof taxSchema>;

export const servicePackageSchema = z.object({
  ...f.deletable,
  name: f.name,
  /** A line follows its item's price unless it has `ownPrice`. */
  lines: z.array(billLineSchema.extend({ ownPrice: z.boolean().optional() })).max(LIMITS.linesPerBill),
});
export type ServicePackage = z.infer<typeof servicePackageSchema>;

/** A count or a delivery. What is sold or returned is read from sales and refunds. */
export const stockEntrySchema = z.object({
  ...f.authored,
  itemId: f.id,
  kind: z.enum(['count', 'received']),
  qty: stockQuantity,
  note: f.label.nullish(),
});
export type StockEntry = z.infer<typeof stockEntrySchema>;
