import type { z } from 'zod';
import {
  categorySchema,
  discountSchema,
  itemSchema,
  modifierGroupSchema,
  servicePackageSchema,
  stockEntrySchema,
  taxSchema,
} from './catalogue';
import { customerSchema, vehicleSchema } from './customers';
import { mailSchema } from './mail';
import { photoSchema, technicianSchema, workOrderLineSchema, workOrderSchema } from './orders';
import { adjustmentSchema, paymentSchema } from './payments';
import { refundSchema, saleSchema } from './sales';
import { cashMovementSchema, shiftSchema } from './shifts';
import { resolutionSchema, shopSchema, userSchema } from './shop';

export const SCHEMAS = {
  Shop: shopSchema,
  User: userSchema,
  Resolution: resolutionSchema,
  Customer: customerSchema,
  Vehicle: vehicleSchema,
  Item: itemSchema,
  Category: categorySchema,
  ModifierGroup: modifierGroupSchema,
  Discount: discountSchema,
  Tax: taxSchema,
  ServicePackage: servicePackageSchema,
  Technician: technicianSchema,
  StockEntry: stockEntrySchema,
  WorkOrder: workOrderSchema,
  WorkOrderLine: workOrderLineSchema,
  Photo: photoSchema,
  Sale: saleSchema,
  Refund: refundSchema,
  Payment: paymentSchema,
  Adjustment: adjustmentSchema,
  Shift: shiftSchema,
  CashMovement: cashMovementSchema,
  Mail: mailSchema,
};

export type Entity = keyof typeof SCHEMAS;
export type Records = { [E in Entity]: z.infer<(typeof SCHEMAS)[E]> };
export type AnyRecord = Records[Entity];
export type ById<Held> = ReadonlyMap<string, Held>;

/** A record with the name of its kind: what commands return, and what sync carries. */
export type Change<E extends Entity = Entity> = { [K in E]: { entity: K; record: Records[K] } }[E];

export const isEntity = (name: string): name is Entity => Object.hasOwn(SCHEMAS, name);

export const isDeleted = (record: AnyRecord) => 'deleted' in record && record.deleted === true;

/** The records of one kind among some changes. */
export const recordsOf = <E extends Entity>(changes: readonly Change[], entity: E) =>
  changes.filter(change => change.entity === entity).map(change => change.record as Records[E]);
