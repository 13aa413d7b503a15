import { z } from 'zod';
import { isLocale } from '../money/currency';
import { isTimeZone } from '../time/days';
import * as f from './fields';

export const ROLES = ['owner', 'advisor', 'cashier'] as const;
export type Role = (typeof ROLES)[number];

export const shopSchema = z.object({
  ...f.synced,
  name: f.name,
  currency: z.string().regex(/^[A-Z]{3}$/),
  currencyDigits: z.int().min(0).max(4),
  taxInclusive: z.boolean(),
  timeZone: f.label.refine(isTimeZone, 'Unknown time zone'),
  locale: f.label.refine(isLocale, 'Unknown locale'),
  odometerUnit: z.enum(['km', 'mi']),
  receiptHeader: f.text,
  receiptFooter: f.text.nullish(),
  address: f.text.nullish(),
  phone: f.label.nullish(),
  email: f.label.nullish(),
  taxNumber: f.label.nullish(),
  defaultTaxId: f.id.nullish(),
  paperSize: z.enum(['A4', 'LETTER']).nullish(),
  /** Advisors and cashiers may do each other's work. */
  staffCover: z.boolean().optional(),
  checklistDismissed: z.boolean().optional(),
  /** Answers to the checklist that no other setting would show. */
  odometerUnitChosen: z.boolean().optional(),
  chargesTax: z.boolean().optional(),
  /** The server's mark, set at the first sale. */
  currencyLocked: z.boolean().optional(),
});
export type Shop = z.infer<typeof shopSchema>;

/** What devices know of an account. Only the server writes it. */
export const userSchema = z.object({ ...f.deletable, name: f.name, role: z.enum(ROLES) });
export type User = z.infer<typeof userSchema>;

/** The owner has dealt with the conflict on the record of the same id. */
export const resolutionSchema = z.object({ ...f.authored, note: f.label.nullish() });
