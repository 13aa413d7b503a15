import { z } from 'zod';
import { recordFields as f, ROLES } from '../records';
import * as typed from '../typed';

export const staffForm = z.object({
  name: typed.required('Enter their name.'),
  email: typed.email,
  role: z.enum(ROLES),
});
export type StaffDetails = z.infer<typeof staffForm>;

export const staffMemberSchema = z.object({ id: f.id, name: z.string(), email: z.string(), role: z.enum(ROLES) });
export type StaffMember = z.infer<typeof staffMemberSchema>;

/** A shop always keeps an owner, so this person can be neither removed nor given another role. */
export const isLastOwner = (staff: readonly StaffMember[], member: StaffMember) =>
  member.role === 'owner' && !staff.some(other => other.role === 'owner' && other.id !== member.id);

export const LAST_OWNER_STAYS = 'The only owner cannot step down or be removed. Make someone else an owner first.';

/** One installation of the app, as the server last heard of it. */
export const shopDeviceSchema = z.object({
  id: f.id,
  name: z.string(),
  prefix: z.string(),
  current: z.boolean().describe('Whether it is the device that asks'),
  lastSyncAt: f.instant.nullable(),
  pending: z.int().describe('Changes that it has yet to send'),
  failed: z.int().describe('Changes of its own that were refused'),
  people: z.array(z.string()).describe('The names of those signed in on it'),
});
export type ShopDevice = z.infer<typeof shopDeviceSchema>;
