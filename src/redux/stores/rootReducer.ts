import { combineSlices } from '@reduxjs/toolkit';
import { backend } from '../../services/backend';
import { profileSlice } from '../slices/profileSlice';
import { recordsReducer } from '../slices/recordsSlice';
import { sessionSlice } from '../slices/sessionSlice';
import { syncReducer } from '../slices/syncSlice';

/** The small slices that redux-persist keeps. Records and the queue have their own atomic commit. */
export const PERSISTED = [profileSlice] as const;

export const rootReducer = combineSlices(...PERSISTED, sessionSlice, backend, {
  records: recordsReducer,
  sync: syncReducer,
});
