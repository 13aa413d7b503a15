import { findCustomers } from '@baytill/domain';
import { useCallback, useMemo, useState } from 'react';
import { useAll, useHistory, useShop, useToday } from '../../../redux/hooks';
import { readDuesAsAt, readDuesToday } from '../../../storage/queries/dues';

export function useDuesList(query: string) {
  const { timeZone, locale } = useShop();
  const customers = useAll('Customer');
  const today = useToday();
  const [asAt, setAsAt] = useState<string>();
  const stored = useHistory(
    useCallback(
      read => (asAt ? readDuesAsAt(read, asAt, today, timeZone) : readDuesToday(read, today)),
      [asAt, today, timeZone],
    ),
  );
  const all = stored.data?.rows;
  const rows = useMemo(() => {
    const found = query ? new Set(findCustomers(customers, query, locale).map(({ id }) => id)) : undefined;
    return (found ? all?.filter(({ id }) => found.has(id)) : all) ?? [];
  }, [all, customers, query, locale]);
  return { stored, rows, asAt, chooseDay: (day = today) => setAsAt(day < today ? day : undefined) };
}
