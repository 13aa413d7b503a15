import { compareText, type DayRange, recordsOf, type Shift, type ShiftSummary, summariseShift } from '@baytill/domain';
import type { Reader } from '../Reader';

/** One shift's summary, with its pay-ins and pay-outs, newest first. */
export async function readShift(read: Reader, shiftId: string) {
  const [shift, tallies, related] = await Promise.all([
    read.record('Shift', shiftId),
    read.index('shiftTotals', shiftId),
    read.children([shiftId]),
  ]);
  if (!shift) {
    throw new Error('This shift has not reached this device yet.');
  }
  const movements = recordsOf(related, 'CashMovement').sort((a, b) => compareText(b.createdAt, a.createdAt));
  return { ...summariseShift(shift, tallies), movements };
}

export type ShiftDetails = Awaited<ReturnType<typeof readShift>>;

export interface ShiftQuery {
  most: number;
  /** The days on which they opened. */
  range?: DayRange;
  matches?(shift: Shift): boolean;
}

/** The newest shifts that match. It reads only as many months as it needs. */
export async function readShifts(
  read: Reader,
  { most, range: { from, to } = { from: '0000', to: '9999' }, matches = () => true }: ShiftQuery,
): Promise<(ShiftSummary & { id: string })[]> {
  const months = Object.keys(await read.index('shiftMonths')).filter(month => month >= from.slice(0, 7) && month <= to);
  const found: Shift[] = [];
  for (const month of months.sort().reverse()) {
    if (found.length >= most) {
      break;
    }
    const opened = Object.values(await read.index('shifts', month));
    found.push(...opened.filter(shift => shift.day >= from && shift.day <= to && matches(shift)));
  }
  const shifts = found.sort((a, b) => compareText(b.openedAt, a.openedAt)).slice(0, most);
  const tallies = await read.indexes(
    'shiftTotals',
    shifts.map(({ id }) => id),
  );
  return shifts.map((shift, index) => ({ id: shift.id, ...summariseShift(shift, tallies[index]!) }));
}
