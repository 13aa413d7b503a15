import moment from 'moment-timezone';
import { type DayRange, daysIn, formatDay, formatTime, type TimeStyle } from '../time';
import type { Report } from './report';
import type { Figure } from './takings';

export interface ChartBar extends Figure {
  /** A shorter label, for the axis. */
  tick: string;
}

const [OPENING_HOUR, CLOSING_HOUR] = [8, 17];
/** More days than this make bars too thin for a phone. */
const MOST_DAY_BARS = 62;

function hourBars(byHour: readonly number[], { locale }: TimeStyle): ChartBar[] {
  const traded = byHour.flatMap((net, hour) => (net === 0 ? [] : hour));
  const first = Math.min(OPENING_HOUR, ...traded);
  return byHour.slice(first, Math.max(CLOSING_HOUR, ...traded) + 1).map((amount, place) => {
    const label = formatTime((first + place) * 3_600_000, { locale, timeZone: 'UTC' });
    return { label, tick: label.replace(':00 ', ' '), amount };
  });
}

function monthBars(days: readonly string[], byDay: readonly number[]): ChartBar[] {
  const months = new Map<string, number>();
  days.forEach((day, index) => months.set(day.slice(0, 7), (months.get(day.slice(0, 7)) ?? 0) + byDay[index]!));
  return [...months].map(([month, amount]) => ({
    label: moment.utc(month).format('MMMM YYYY'),
    tick: moment.utc(month).format(months.size > 12 ? 'MMM YY' : 'MMM'),
    amount,
  }));
}

/** Net by hour for one day, by day for a range, and by month for a long one. */
export function chartOf(
  { byHour, byDay }: Report,
  range: DayRange,
  style: TimeStyle,
): { by: string; bars: ChartBar[] } {
  const days = daysIn(range);
  if (days.length === 1) {
    return { by: 'hour', bars: hourBars(byHour, style) };
  }
  if (days.length > MOST_DAY_BARS) {
    return { by: 'month', bars: monthBars(days, byDay) };
  }
  const bars = days.map((day, index) => {
    const [weekday, date] = [moment.utc(day).format('ddd'), formatDay(day, style, false)];
    return { label: `${weekday} ${date}`, tick: days.length <= 7 ? weekday : date, amount: byDay[index]! };
  });
  return { by: 'day', bars };
}
