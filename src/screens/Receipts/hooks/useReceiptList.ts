import { findReceipts, type ReceiptDay, receiptMarks, type ReceiptRow } from '@baytill/domain';
import { startTransition, useCallback, useMemo, useState } from 'react';
import { useStore } from 'react-redux';
import { useAppSelector, useShop, useStored } from '../../../redux/hooks';
import { selectHistoryLoaded } from '../../../redux/selectors/sync';
import type { RootState } from '../../../redux/types';
import { receiptHistory } from '../../../storage/queries/receiptHistory';

const DAYS_A_PAGE = 20;
const MATCHES_A_PAGE = 100;

export interface DayHeading {
  kind: 'day';
  /** The day. */
  id: string;
  count: number;
}

const withHeading = ({ day, rows }: ReceiptDay): (DayHeading | ReceiptRow)[] => [
  { kind: 'day', id: day, count: rows.length },
  ...rows,
];

/** The newest `count` days. While more are being read, those already read stay in view. */
function useReceiptDays(count: number) {
  const store = useStore<RootState>();
  const [readDays] = useState(receiptHistory);
  const loading = useStored(
    useCallback(
      read => {
        const { receiptDays, records } = store.getState();
        return readDays(read, { count, writes: receiptDays, customers: records.Customer });
      },
      [store, readDays, count],
    ),
  );
  const [shown, setShown] = useState({ all: [] as string[], days: [] as ReceiptDay[] });
  if (loading.data && loading.data !== shown) {
    setShown(loading.data);
  }
  return { ...shown, loading };
}

export function useReceiptList() {
  const shop = useShop();
  const [{ typed, enough }, setSearch] = useState({ typed: '', enough: MATCHES_A_PAGE });
  const setTyped = useCallback((text: string) => setSearch({ typed: text, enough: MATCHES_A_PAGE }), []);
  const [count, setCount] = useState(DAYS_A_PAGE);
  const [from, setFrom] = useState<string>();
  // All history starts to load when the search box is touched, while the user is still typing.
  const [touched, setTouched] = useState(false);
  const query = typed.trim();
  const { all, days, loading } = useReceiptDays(query || touched ? Infinity : count);

  const entries = useMemo(() => {
    if (query) {
      return findReceipts(days, query, shop, enough);
    }
    return days.slice(0, count).flatMap(day => (from && day.day > from ? [] : withHeading(day)));
  }, [days, query, enough, count, from, shop]);

  return {
    entries,
    markOf: useMemo(() => receiptMarks(days), [days]),
    search: { value: typed, onChange: setTyped, onFocus: () => startTransition(() => setTouched(true)) },
    searching: query !== '',
    loading,
    historyLoaded: useAppSelector(selectHistoryLoaded),
    from,
    /** Starts the list at a day, or at the newest again. */
    startFrom(day?: string) {
      setTyped('');
      setFrom(day);
      setCount(all.filter(later => day && later > day).length + DAYS_A_PAGE);
    },
    showMore() {
      if (query && entries.length >= enough) {
        setSearch(search => (search.typed === typed ? { typed, enough: entries.length + MATCHES_A_PAGE } : search));
      } else if (!query && count <= days.length && count < all.length) {
        setCount(count + DAYS_A_PAGE);
      }
    },
  };
}
