import { useCallback, useState } from 'react';
import { useHistory } from '../../redux/hooks';
import { readShifts, type ShiftQuery } from '../../storage/queries/shifts';

const PAGE = 30;

/** Shifts for a list, newest first and a page at a time. `range` and `matches` must be memoised. */
export function useShiftPages({ range, matches }: Omit<ShiftQuery, 'most'>) {
  const [most, setMost] = useState(PAGE);
  const stored = useHistory(useCallback(read => readShifts(read, { most, range, matches }), [most, range, matches]));
  // The pages so far stay in view while the next is read.
  const [shown, setShown] = useState(stored.data);
  if (stored.data && stored.data !== shown) {
    setShown(stored.data);
  }
  return {
    ...stored,
    data: shown,
    readMore: () => shown?.length === most && setMost(most + PAGE),
  };
}
