import type { Change } from './records';

export type Series = 'Sale' | 'WorkOrder' | 'Refund';

export interface Numbered {
  prefix: string;
  number: number;
}

/** "K7Q-148". Empty for a ticket, which has no number. */
export const showNumber = ({ prefix, number }: { prefix?: string | null; number?: number | null }) =>
  prefix && number ? `${prefix}-${number}` : '';

/** The last number used in each series by each prefix. */
export type Counters = Record<string, number>;

export const nextInSeries = (counters: Counters, series: Series, prefix: string): Numbered => ({
  prefix,
  number: (counters[`${series}:${prefix}`] ?? 0) + 1,
});

/** Counters follow the stored records, pulled ones too, so a number is never handed out twice. */
export function advanceCounters(counters: Counters, changes: readonly Change[]): Counters {
  const next = { ...counters };
  for (const { entity, record } of changes) {
    if ('number' in record && record.number) {
      const key = `${entity}:${record.prefix}`;
      next[key] = Math.max(next[key] ?? 0, record.number);
    }
  }
  return next;
}
