import { addDays, addMonths, daysBetween } from './days';
import { formatDay, type TimeStyle } from './format';

/** Shop days, both included. */
export interface DayRange {
  from: string;
  to: string;
}

const monthStart = (day: string) => `${day.slice(0, 7)}-01`;

/** The periods that a report offers, each from today's date. */
export const REPORT_PERIODS = {
  Today: today => ({ from: today, to: today }),
  Yesterday: today => ({ from: addDays(today, -1), to: addDays(today, -1) }),
  'Last 7 days': today => ({ from: addDays(today, -6), to: today }),
  'This month': today => ({ from: monthStart(today), to: today }),
  'Last month': today => ({ from: addMonths(monthStart(today), -1), to: addDays(monthStart(today), -1) }),
  'This year': today => ({ from: `${today.slice(0, 4)}-01-01`, to: today }),
  'Last 12 months': today => ({ from: addMonths(monthStart(today), -11), to: today }),
} satisfies Record<string, (today: string) => DayRange>;

export const daysIn = ({ from, to }: DayRange) =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));

/** "8 Jan 2027", or "1 Jan – 8 Jan 2027", which wraps only at the dash. */
export function formatDayRange({ from, to }: DayRange, style: TimeStyle): string {
  const first = from === to ? [] : [formatDay(from, style, from.slice(0, 4) !== to.slice(0, 4))];
  return [...first, formatDay(to, style)].map(day => day.replace(/ /g, '\u00a0')).join(' – ');
}

const isWholeMonths = ({ from, to }: DayRange) => from === monthStart(from) && addDays(to, 1).endsWith('-01');

/** The period of the same length just before (-1) or after (1). Whole months step to whole months. */
export function stepRange(range: DayRange, direction: 1 | -1): DayRange {
  const days = daysBetween(range.from, range.to) + 1;
  if (isWholeMonths(range)) {
    const months = direction * Math.round(days / 30.44);
    return { from: addMonths(range.from, months), to: addDays(addMonths(addDays(range.to, 1), months), -1) };
  }
  return { from: addDays(range.from, direction * days), to: addDays(range.to, direction * days) };
}
