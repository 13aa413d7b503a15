import { z } from 'zod';
import * as f from './fields';

export const shiftSchema = z.object({
  ...f.synced,
  /** The device that opened it. */
  prefix: f.numbered.prefix,
  deviceName: f.label,
  userId: f.id,
  userName: f.label,
  openedAt: f.instant,
  day: f.day,
  openingFloat: f.amount,
  closedAt: f.instant.nullish(),
  closedById: f.id.nullish(),
  closedByName: f.label.nullish(),
  counted: f.amount.nullish(),
  /** As it stood at the close. Summaries derive it afresh. */
  expected: f.signedAmount.nullish(),
  /** The owner gave up on a lost device's shift. A real close replaces this. */
  abandoned: z.boolean().optional(),
});
export type Shift = z.infer<typeof shiftSchema>;

export const isOpenShift = (shift: Shift) => !shift.closedAt && !shift.abandoned;

export const cashMovementSchema = z.object({
  ...f.authored,
  shiftId: f.id,
  type: z.enum(['pay_in', 'pay_out']),
  amount: f.amount.min(1),
  reason: f.name,
});
export type CashMovement = z.infer<typeof cashMovementSchema>;
