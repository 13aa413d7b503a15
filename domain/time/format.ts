import moment from 'moment-timezone';
import { daysBetween, inZone, shopDay } from './days';

export interface TimeStyle {
  locale: string;
  timeZone: string;
}

const TWELVE_HOUR = /^(en|en-(US|CA|AU|NZ|IN|PH|PK|MY|SG)|es-(US|MX|CO)|hi-IN)$/;
const MONTH_FIRST = /^(en|en-(US|CA|PH))$/;

const timePattern = (locale: string) => (TWELVE_HOUR.test(locale) ? 'h:mm A' : 'HH:mm');

function dayPattern(locale: string, withYear = true): string {
  const [short, long] = MONTH_FIRST.test(locale) ? ['MMM D', 'MMM D, YYYY'] : ['D MMM', 'D MMM YYYY'];
  return withYear ? long : short;
}

export const formatTime = (instant: string | number, style: TimeStyle) =>
  inZone(instant, style.timeZone).format(timePattern(style.locale));

/** "8 Jan 2027", or "8 Jan" without the year. */
export const formatDay = (day: string, { locale }: Pick<TimeStyle, 'locale'>, withYear = true) =>
  moment.utc(Date.parse(day)).format(dayPattern(locale, withYear));

export const formatDate = (instant: string | number, style: TimeStyle) =>
  inZone(instant, style.timeZone).format(dayPattern(style.locale));

export const formatDateTime = (instant: string | number, style: TimeStyle) =>
  inZone(instant, style.timeZone).format(`${dayPattern(style.locale)}, ${timePattern(style.locale)}`);

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "Today", "Tomorrow", "8 Jan", or with the year once that differs. */
export const formatNearDay = (day: string, today: string, style: TimeStyle) =>
  NEAR_DAYS[daysBetween(today, day)] ?? formatDay(day, style, day.slice(0, 4) !== today.slice(0, 4));

/** "Today 16:30", or "8 Jan, 16:30". */
export function formatNearTime(instant: string | number, now: number, style: TimeStyle): string {
  const day = formatNearDay(shopDay(instant, style.timeZone), shopDay(now, style.timeZone), style);
  return `${day}${/\d/.test(day) ? ',' : ''} ${formatTime(instant, style)}`;
}

/** As `formatNearTime`, but only "16:30" for today. */
export const formatRecentTime = (instant: string | number, now: number, style: TimeStyle) =>
  formatNearTime(instant, now, style).replace('Today ', '');
