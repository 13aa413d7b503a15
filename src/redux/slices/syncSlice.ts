import { type Action, createAction } from '@reduxjs/toolkit';
import type { SyncMarks } from '../../storage/meta';
import type { QueuedAction } from '../../storage/queue';
import type { WorkerStatus } from '../../sync/SyncWorker';
import { dbChanged, dbClosed } from '../events';

interface SyncState {
  queue: readonly QueuedAction[];
  marks: SyncMarks;
  worker: WorkerStatus;
  /** Rises whenever a stored record changes, so that views of history read again. */
  revision: number;
  /** For a moment after a start, the store holds no items. */
  itemsToCome?: true;
  /** While an update of the app makes the indexes again: how much is done, from 0 to 1. */
  rebuilt?: number;
}

const INITIAL: SyncState = {
  queue: [],
  marks: { clockOffset: 0 },
  worker: { syncing: false, offline: false },
  revision: 0,
};

export const workerReported = createAction<WorkerStatus>('sync/workerReported');
export const rebuildReported = createAction<number | undefined>('sync/rebuildReported');

export function syncReducer(state = INITIAL, action: Action): SyncState {
  if (dbChanged.match(action)) {
    const { queue, sync, stored, itemsToCome } = action.payload;
    return { ...state, queue, marks: sync, itemsToCome, revision: state.revision + (stored ? 1 : 0) };
  }
  if (workerReported.match(action)) {
    return { ...state, worker: action.payload };
  }
  if (rebuildReported.match(action)) {
    return { ...state, rebuilt: action.payload };
  }
  return dbClosed.match(action) ? INITIAL : state;
}
