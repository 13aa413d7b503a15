import type { DayRange, Report } from '@baytill/domain';
import { createSelector } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import { useStore } from 'react-redux';
import { useHistory } from '../../../redux/hooks';
import type { RootState } from '../../../redux/types';
import { readReport } from '../../../storage/queries/reports';

/** The reports read so far. It starts empty after any change to a record, and in another shop. */
const selectKept = createSelector(
  (state: RootState) => state.records,
  (state: RootState) => state.sync.revision,
  () => new Map<string, { range: DayRange; report: Report }>(),
);

/** One that was read before shows at once. That covers each step back, as a report is compared with the period before. */
export function useReport(range: DayRange) {
  const store = useStore<RootState>();
  const key = `${range.from} ${range.to}`;
  const stored = useHistory(
    useCallback(
      async read => {
        const kept = selectKept(store.getState());
        if (!kept.has(key)) {
          kept.set(key, { range, report: await readReport(read, range) });
        }
        return kept.get(key)!;
      },
      [store, key, range],
    ),
  );
  return { ...stored, data: stored.data ?? selectKept(store.getState()).get(key) };
}
