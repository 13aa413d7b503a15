import { z } from 'zod';
import { type CommandContext, newRecord } from '../command';
import type { Change, Customer } from '../records';
import * as typed from '../typed';

export const customerForm = z.object({
  name: typed.required("Enter the customer's name."),
  phone: typed.label.refine(phone => !phone || /\p{Nd}/u.test(phone), 'Enter a phone number, or leave this blank.'),
  email: typed.orBlank(typed.email),
  notes: typed.text,
  address: typed.text,
  taxNumber: typed.label,
  taxExempt: z.boolean(),
});

export type CustomerDetails = Pick<Customer, 'name'> & Partial<z.output<typeof customerForm>>;

/** A new customer, or an edit of the stored one. An edit brings back one that was deleted meanwhile. */
export const saveCustomer = (
  ctx: CommandContext,
  details: CustomerDetails,
  stored?: Customer,
): [Change<'Customer'>] => [
  { entity: 'Customer', record: { ...(stored ?? newRecord(ctx)), shopId: ctx.shop.id, ...details, deleted: false } },
];
