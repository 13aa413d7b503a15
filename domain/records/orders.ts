import { z } from 'zod';
import * as f from './fields';
import { appliedDiscountSchema, billLineSchema } from './lines';

const orderStatus = z.enum(['checked_in', 'in_progress', 'awaiting_parts', 'completed', 'invoiced', 'cancelled']);
export type WorkOrderStatus = z.infer<typeof orderStatus>;

export const TIMELINE_LENGTH = 100;

/** Who agreed to the work, and what it then came to. */
export const approvalSchema = z.object({
  by: f.name,
  at: f.instant,
  how: z.enum(['in_person', 'phone', 'message']),
  total: f.amount,
});
export type Approval = z.infer<typeof approvalSchema>;

export const workOrderSchema = z
  .object({
    ...f.synced,
    ...f.numbered,
    vehicleId: f.id,
    customerId: f.id,
    status: orderStatus,
    complaint: f.text,
    odometerIn: f.odometer.nullable(),
    promisedAt: f.instant.nullish(),
    createdAt: f.instant,
    completedAt: f.instant.nullish(),
    saleId: f.id.nullish(),
    /** The invoice's total, so that a history list reads no sale. */
    total: f.amount.nullish(),
    discount: appliedDiscountSchema.nullish(),
    technicianId: f.id.nullish(),
    customerNote: f.text.nullish(),
    staffNote: f.text.nullish(),
    customerReference: f.label.nullish(),
    /** Oldest first. Extra work found on the lift brings another. */
    approvals: z.array(approvalSchema).max(TIMELINE_LENGTH).optional(),
    timeline: z
      .array(z.object({ status: orderStatus, at: f.instant, by: f.label }))
      .max(TIMELINE_LENGTH)
      .optional(),
  })
  .refine(order => (order.status === 'invoiced') === Boolean(order.saleId), {
    path: ['saleId'],
    error: 'An order names a sale exactly when it is invoiced',
  });
export type WorkOrder = z.infer<typeof workOrderSchema>;

export const workOrderLineSchema = billLineSchema.extend({
  ...f.deletable,
  orderId: f.id,
  createdAt: f.instant,
  state: z.enum(['approved', 'proposed', 'declined']),
  /** The declined or refunded line of an earlier order that this one takes up. */
  carriedFromId: f.id.nullish(),
  /** The server's mark: the order was invoiced without this line. */
  notBilled: z.boolean().optional(),
});
export type WorkOrderLine = z.infer<typeof workOrderLineSchema>;
export type LineState = WorkOrderLine['state'];

/** Technicians need no account. */
export const technicianSchema = z.object({ ...f.deletable, name: f.name });
export type Technician = z.infer<typeof technicianSchema>;

/** The picture itself travels apart, under the same id. */
export const photoSchema = z.object({
  ...f.deletable,
  orderId: f.id,
  stage: z.enum(['check_in', 'completion']),
  createdAt: f.instant,
});
export type Photo = z.infer<typeof photoSchema>;
