import { z } from 'zod';
import { LIMITS } from '../limits';

// Lower case only: ids are storage keys on the device, where case matters.
export const id = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'Must be a lower-case UUID');
export const instant = z.iso.datetime();
export const day = z.iso.date();
export const label = z.string().max(LIMITS.nameLength);
export const name = label.regex(/\S/, 'Must not be blank');
export const text = z.string().max(LIMITS.textLength);
export const price = z.int().min(0).max(LIMITS.price);
export const signedPrice = z.int().min(-LIMITS.price).max(LIMITS.price);
export const amount = z.int().min(0).max(LIMITS.amount);
export const signedAmount = z.int().min(-LIMITS.amount).max(LIMITS.amount);
export const odometer = z.int().min(0).max(LIMITS.odometer);

export const hasDecimals = (most: number) => (value: number) => Math.round(value * 10 ** most) / 10 ** most === value;

export const quantity = z
  .number()
  .gt(0, 'Quantity must be more than 0.')
  .max(LIMITS.quantity, `Quantity can be at most ${LIMITS.quantity}.`)
  .refine(hasDecimals(3), 'Quantity can have at most three decimals.');

export const rateBp = z
  .number()
  .min(0, 'A tax rate cannot be negative.')
  .max(10_000, 'A tax rate cannot be over 100%.')
  .refine(hasDecimals(2), 'A tax rate can have at most four decimals.');

export const synced = { id, updatedAt: instant };
export const deletable = { ...synced, deleted: z.boolean().optional() };
export const numbered = { prefix: z.string().regex(/^[A-Z0-9]{1,8}$/), number: z.int().min(1).max(999_999_999) };

/** Who made a money record, and on which shop day it counts. */
export const authored = { ...synced, authorId: id, authorName: label, createdAt: instant, day };
