import { type Author, type CommandContext, newAuthored } from '../command';
import { type CashMovement, type Change, isOpenShift, type Shift } from '../records';
import type { FixedTallies } from '../reports/tallies';
import { RuleError } from '../RuleError';
import { openShiftId } from './openShift';
import { summariseShift } from './summary';

export const MOVEMENT_NAMES: Record<CashMovement['type'], string> = { pay_in: 'Pay in', pay_out: 'Pay out' };

export const moveCash = (
  ctx: CommandContext,
  shift: Shift | undefined,
  { type, amount, reason }: Pick<CashMovement, 'type' | 'amount' | 'reason'>,
): Change[] => [
  { entity: 'CashMovement', record: { ...newAuthored(ctx), shiftId: openShiftId(shift), type, amount, reason } },
];

const ALREADY_CLOSED = 'This shift has already been closed.';

/** `tallies` is the shift's table in `shiftTotals`. An abandoned shift can still be counted and closed. */
export function closeShift(ctx: CommandContext, shift: Shift, tallies: FixedTallies, counted: number): Change[] {
  if (shift.closedAt) {
    throw new RuleError(ALREADY_CLOSED);
  }
  const record: Shift = {
    ...shift,
    abandoned: undefined,
    closedAt: ctx.now,
    closedById: ctx.author.id,
    closedByName: ctx.author.name,
    counted,
    expected: summariseShift(shift, tallies).expected,
  };
  return [{ entity: 'Shift', record }];
}

/** Ends a lost device's shift without a count. */
export function abandonShift(ctx: CommandContext, shift: Shift | undefined): Change[] {
  if (!shift || !isOpenShift(shift)) {
    throw new RuleError(ALREADY_CLOSED);
  }
  if (shift.prefix === ctx.device.prefix) {
    throw new RuleError("This is this device's own shift. Count and close it.");
  }
  return [{ entity: 'Shift', record: { ...shift, abandoned: true } }];
}

/** Of past shifts, staff see this device's and those that they opened or closed. The owner sees all. */
export const isOwnShift = (shift: Shift, author: Author, prefix: string) =>
  shift.prefix === prefix || shift.userId === author.id || shift.closedById === author.id;
