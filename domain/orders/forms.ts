import { z } from 'zod';
import { customerForm } from '../customers/details';
import * as typed from '../typed';
import { typedOdometer, typedPlate } from '../vehicles/details';

const LONGEST_WARRANTY_MONTHS = 600;

const complaint = typed.text.transform(text => text ?? '');

/** One form serves every arrival. It asks for a plate and a name only where the shop does not have them yet. */
export const checkInForm = (locale: string, known: { vehicle: boolean; customer: boolean }) =>
  z.object({
    plate: known.vehicle ? z.string() : typedPlate,
    name: known.customer ? z.string() : customerForm.shape.name,
    phone: known.customer ? typed.label : customerForm.shape.phone,
    odometer: typedOdometer(locale),
    complaint,
    promisedAt: z.string().nullable(),
    /** A picker's temporary files. */
    photos: z.array(z.string()).default([]),
  });

export const orderDetailsForm = (locale: string) =>
  z.object({
    complaint,
    odometerIn: typedOdometer(locale),
    promisedAt: z.string().nullable(),
  });

export const orderNotesForm = z.object({
  customerNote: typed.text,
  staffNote: typed.text,
  customerReference: typed.label,
});

/** The warranty that a line carries, and whether it is free. `pastOrders` are those that it may make good. */
export const lineTermsForm = (locale: string, pastOrders: readonly { id: string; number: string }[]) =>
  z
    .object({
      months: typed.orBlank(typed.wholeNumber(locale, LONGEST_WARRANTY_MONTHS)),
      distance: typedOdometer(locale),
      reason: z.enum(['warranty', 'customer_part']).nullable(),
      orderId: z.string().nullable(),
    })
    .transform(({ months, distance, reason, orderId }) => {
      const first = reason === 'warranty' ? pastOrders.find(({ id }) => id === orderId) : undefined;
      return {
        warranty: months || distance ? { months: months || null, distance: distance || null } : null,
        free: reason && { reason, orderId: first?.id, orderNumber: first?.number },
      };
    });
