import { type CommandContext, newRecord } from '../command';
import { type Change, isOpenShift, type Shift } from '../records';
import { RuleError } from '../RuleError';

/** `current` is the shift that this device is in now, if any. */
export function openShift(ctx: CommandContext, openingFloat: number, current: Shift | undefined): Change[] {
  if (current) {
    throw new RuleError('This device already has an open shift.');
  }
  const record: Shift = {
    ...newRecord(ctx),
    prefix: ctx.device.prefix,
    deviceName: ctx.device.name,
    userId: ctx.author.id,
    userName: ctx.author.name,
    openedAt: ctx.now,
    day: ctx.day,
    openingFloat,
  };
  return [{ entity: 'Shift', record }];
}

/** The id of the shift that takes some money. */
export function openShiftId(shift: Shift | undefined): string {
  if (!shift || !isOpenShift(shift)) {
    throw new RuleError('Open a shift first.');
  }
  return shift.id;
}
