import { type CommandContext, newAuthored } from '../command';
import { formatMoney } from '../money';
import type { Change, MoneyTender, Shift } from '../records';
import { RuleError } from '../RuleError';
import { openShiftId } from '../shifts/openShift';

interface DuesChange {
  customerId: string;
  amount: number;
  reason: string;
  /** Today unless given. */
  day?: string;
  /** For an adjustment that must be made only once. */
  id?: string;
}

/** Changes what a customer owes by a signed amount. No money moves. */
export function adjustDues(
  ctx: CommandContext,
  { customerId, amount, reason, day = ctx.day, id }: DuesChange,
): Change[] {
  if (amount === 0) {
    throw new RuleError('Enter an amount other than zero.', 'amount');
  }
  if (!reason.trim()) {
    throw new RuleError('Enter a reason.', 'reason');
  }
  if (day > ctx.day) {
    throw new RuleError('Choose today or an earlier day.', 'day');
  }
  return [{ entity: 'Adjustment', record: { ...newAuthored(ctx, id), day, customerId, amount, reason } }];
}

function checkWithin(ctx: CommandContext, amount: number, most: number, what: string): void {
  if (amount <= 0) {
    throw new RuleError('Enter an amount above zero.', 'amount');
  }
  if (amount > most) {
    throw new RuleError(`That is more than the ${formatMoney(Math.max(0, most), ctx.shop)} ${what}.`, 'amount');
  }
}

/** Gives up `amount` of the customer's `dues`. */
export function writeOffDues(ctx: CommandContext, { dues, ...change }: DuesChange & { dues: number }): Change[] {
  checkWithin(ctx, change.amount, dues, 'owed');
  return adjustDues(ctx, { ...change, amount: -change.amount });
}

interface PayBack {
  customerId: string;
  /** Below zero for a customer in credit. */
  dues: number;
  amount: number;
  tender: MoneyTender;
  reference?: string | null;
  shift: Shift | undefined;
}

/** Returns credit as money: a negative payment against dues. */
export function payBackCredit(
  ctx: CommandContext,
  { customerId, dues, amount, tender, reference, shift }: PayBack,
): Change[] {
  checkWithin(ctx, amount, -dues, 'of credit');
  const paid = { customerId, tender, amount: -amount, reference: reference || undefined };
  return [
    { entity: 'Payment', record: { ...newAuthored(ctx), ...paid, purpose: 'dues', shiftId: openShiftId(shift) } },
  ];
}
