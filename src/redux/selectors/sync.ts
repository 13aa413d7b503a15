import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../types';

export const selectQueue = (state: RootState) => state.sync.queue;

export const selectFailed = createSelector(selectQueue, queue => queue.filter(action => action.failure));

/** False for a moment after a start, while only the Service Desk is drawn. */
export const selectItemsRead = (state: RootState) => !state.sync.itemsToCome;

/** False until a first pull has brought customers, the catalogue and open work. Show a skeleton, not an empty shop. */
export const selectWorkingSetLoaded = (state: RootState) => state.sync.marks.firstPull?.stage !== 'working_set';

/** False until a first pull ends. Dues and reports show as loading till then. */
export const selectHistoryLoaded = (state: RootState) => !state.sync.marks.firstPull;
