import { type DayRange, REPORT_PERIODS } from '@baytill/domain';
import { useCallback, useMemo, useState } from 'react';
import { useToday } from '../../redux/hooks';

type PeriodName = keyof typeof REPORT_PERIODS;

const NAMES = Object.keys(REPORT_PERIODS) as PeriodName[];
export const PERIOD_CHOICES = NAMES.map(name => ({ value: name, label: name }));

/** The days in view. A named period moves on at midnight; chosen days stay. */
export function usePeriod(first: PeriodName) {
  const today = useToday();
  const [chosen, choose] = useState<PeriodName | DayRange>(first);
  const range = useMemo(() => (typeof chosen === 'string' ? REPORT_PERIODS[chosen](today) : chosen), [chosen, today]);
  const nameOf = (days: DayRange) =>
    NAMES.find(name => {
      const { from, to } = REPORT_PERIODS[name](today);
      return from === days.from && to === days.to;
    });
  return {
    range,
    name: typeof chosen === 'string' ? chosen : undefined,
    chooseName: useCallback((name: PeriodName) => choose(name), []),
    chooseDays: (days: DayRange) => choose(nameOf(days) ?? days),
  };
}
