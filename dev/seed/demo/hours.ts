import { shopDay, shopHour } from '@baytill/domain';

const HALF_HOUR = 1_800_000;

/** An hour after opening, when there is some trade to show, until closing. */
const isBusyHour = (instant: number, timeZone: string) => {
  const hour = shopHour(instant, timeZone);
  return hour >= 9 && hour < 18;
};

export const isSunday = (day: string) => new Date(day).getUTCDay() === 0;

/** One of them is always in its working day. */
const ROUND_THE_WORLD = ['America/New_York', 'America/Los_Angeles', 'Europe/London', 'Asia/Singapore'];

/** The local time zone by day. At night, one where a garage would be open. */
export const zoneInDaytime = (now: number, local: string) =>
  [local, ...ROUND_THE_WORLD].find(timeZone => isBusyHour(now, timeZone))!;

/** Some working hours after `now`, or before it, on the half hour. */
export function afterWorkingHours(now: number, hours: number, timeZone: string): string {
  const today = shopDay(now, timeZone);
  let instant = now - (now % HALF_HOUR);
  for (let left = Math.abs(hours) * 2; left > 0;) {
    instant += Math.sign(hours) * HALF_HOUR;
    const day = shopDay(instant, timeZone);
    left -= Number(isBusyHour(instant, timeZone) && (day === today || !isSunday(day)));
  }
  return new Date(instant).toISOString();
}
