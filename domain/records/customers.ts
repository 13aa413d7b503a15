import { z } from 'zod';
import { normalisePlate } from '../vehicles/plates';
import * as f from './fields';

export const customerSchema = z.object({
  ...f.deletable,
  shopId: f.id.optional(),
  name: f.name,
  phone: f.label.nullish(),
  email: f.label.nullish(),
  notes: f.text.nullish(),
  address: f.text.nullish(),
  taxNumber: f.label.nullish(),
  taxExempt: z.boolean().optional(),
});
export type Customer = z.infer<typeof customerSchema>;

export const vehicleSchema = z
  .object({
    ...f.deletable,
    customerId: f.id,
    plate: f.name,
    plateNorm: f.name,
    /** The plate is a made-up one, to be replaced. */
    noPlate: z.boolean().optional(),
    make: f.label.nullish(),
    model: f.label.nullish(),
    year: z.int().min(1880).max(2200).nullish(),
    vin: z.string().length(17).nullish(),
    colour: f.label.nullish(),
    odometer: f.odometer.nullish(),
    nextService: z
      .object({ day: f.day.nullish(), odometer: f.odometer.nullish(), remindedAt: f.instant.nullish() })
      .nullish(),
    /** The server's mark: another device registered this plate first. */
    mergedInto: f.id.nullish(),
  })
  .refine(vehicle => vehicle.plateNorm === normalisePlate(vehicle.plate), {
    path: ['plateNorm'],
    error: 'Does not match the plate',
  });
export type Vehicle = z.infer<typeof vehicleSchema>;
