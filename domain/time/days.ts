import moment from 'moment-timezone';

// A day is a calendar day in the shop's time zone, written YYYY-MM-DD.

export const isTimeZone = (name: string) => moment.tz.zone(name) !== null;
export const timeZoneNames = () => moment.tz.names();

export const inZone = (instant: string | number, timeZone: string) => moment.tz(new Date(instant), timeZone);

export const shopDay = (instant: string | number, timeZone: string) => inZone(instant, timeZone).format('YYYY-MM-DD');
export const shopHour = (instant: string | number, timeZone: string) => inZone(instant, timeZone).hour();

/** The shop's wall clock at an instant, as HH:mm. */
export const shopClock = (instant: string | number, timeZone: string) => inZone(instant, timeZone).format('HH:mm');

/** The instant at which the shop's wall clock shows `clock` (HH:mm) on `day`. */
export const instantAt = (day: string, clock: string, timeZone: string) =>
  moment.tz(`${day}T${clock}`, timeZone).toISOString();

const DAY_MS = 86_400_000;

export const addDays = (day: string, count: number) =>
  new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);
export const addMonths = (day: string, count: number) => moment.utc(day).add(count, 'months').format('YYYY-MM-DD');
export const daysBetween = (from: string, to: string) => Math.round((Date.parse(to) - Date.parse(from)) / DAY_MS);
