import { findCustomers } from '@baytill/domain';
import { useCallback, useMemo, useState } from 'react';
import { useAppSelector, useHistory, useShop, useToday } from '../../../redux/hooks';
import { readDuesAsAt, readDuesToday } from '../../../storage/queries/dues';

export function useDuesList() {
  const { timeZone, locale } = useShop();
  const customers = useAppSelector(state => state.records.Customer);
  const today = useToday();
  const [asAt, setAsAt] = useState<string>();
  const stored = useHistory(
    useCallback(
      read => (asAt ? readDuesAsAt(read, asAt, today, timeZone) : readDuesToday(read, today)),
      [asAt, today, timeZone],
    ),
  );
  const all = stored.data?.rows;
  const debtors = useMemo(() => all?.flatMap(({ id }) => customers.get(id) ?? []) ?? [], [all, customers]);
  const find = useCallback(
    (sought: string) => {
      const ids = sought ? new Set(findCustomers(debtors, sought, locale).map(({ id }) => id)) : undefined;
      return (ids ? all?.filter(({ id }) => ids.has(id)) : all) ?? [];
    },
    [all, debtors, locale],
  );
  return { stored, find, asAt, chooseDay: (day = today) => setAsAt(day < today ? day : undefined) };
}
