import type { WorkOrder } from '../records';
import { addDays, instantAt, shopDay } from '../time';

const MINUTE_MS = 60_000;

/** "25 min late", or null while there is time left or once the work is done. */
export function lateness({ status, promisedAt }: Pick<WorkOrder, 'status' | 'promisedAt'>, now: number): string | null {
  const underWay = status === 'checked_in' || status === 'in_progress' || status === 'awaiting_parts';
  const minutes = promisedAt && underWay ? Math.floor((now - Date.parse(promisedAt)) / MINUTE_MS) : 0;
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) {
    return null;
  }
  return `${hours < 1 ? `${minutes} min` : hours < 48 ? `${hours} h` : `${Math.floor(hours / 24)} days`} late`;
}

/** The times that garages usually promise: in about an hour, at noon and at closing, today and tomorrow. */
export function usualPromises(now: number, timeZone: string): string[] {
  const quarter = 15 * MINUTE_MS;
  const soon = new Date(Math.ceil(now / quarter + 4) * quarter).toISOString();
  const today = shopDay(now, timeZone);
  const fixed = [today, addDays(today, 1)].flatMap(day => ['12:00', '17:00'].map(at => instantAt(day, at, timeZone)));
  return [soon, ...fixed.filter(instant => instant > soon)];
}
