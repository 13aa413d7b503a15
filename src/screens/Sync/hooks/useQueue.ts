import { createSelector } from '@reduxjs/toolkit';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectFailed, selectQueue } from '../../../redux/selectors/sync';
import { retrySync, syncNow } from '../../../redux/thunks/sync';
import type { QueuedAction } from '../../../storage/queue';

export interface QueueEntry {
  id: string;
  action: QueuedAction;
}

/** The failed first, then the rest in the order that they will go. */
const selectEntries = createSelector(selectFailed, selectQueue, (failed, queue): QueueEntry[] =>
  failed.concat(queue.filter(action => !action.failure)).map(action => ({ id: action.ops[0]!.id, action })),
);

export function useQueue() {
  const dispatch = useAppDispatch();
  return {
    entries: useAppSelector(selectEntries),
    failed: useAppSelector(selectFailed).length,
    retryAll: () => dispatch(retrySync()),
    syncNow: () => dispatch(syncNow()),
  };
}
