import { retryFailed } from '../../sync/pushQueue';
import type { AppThunk } from '../types';

export const syncNow =
  (): AppThunk =>
  (_dispatch, _getState, { shop }) =>
    shop!.worker.wake();

/** Sends a failed action again, or all of them. */
export const retrySync =
  (seq?: number): AppThunk =>
  async (dispatch, _getState, { shop }) => {
    await retryFailed(shop!.db, seq);
    await dispatch(syncNow());
  };
