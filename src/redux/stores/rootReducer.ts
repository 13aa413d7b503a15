import { combineSlices } from '@reduxjs/toolkit';
import { backend } from '../../services/backend';
import { cartSlice } from '../slices/cartSlice';
import { pairingsSlice } from '../slices/pairingsSlice';
import { drawerSlice } from '../slices/drawerSlice';
import { printerSlice } from '../slices/printerSlice';
import { profileSlice } from '../slices/profileSlice';
import { receiptDaysSlice } from '../slices/receiptDaysSlice';
import { recordsReducer } from '../slices/recordsSlice';
import { servingSlice } from '../slices/servingSlice';
import { sessionSlice } from '../slices/sessionSlice';
import { otherShopsSlice } from '../slices/otherShopsSlice';
import { syncReducer } from '../slices/syncSlice';
import { tendersSlice } from '../slices/tendersSlice';
import { unsentPhotosSlice } from '../slices/unsentPhotosSlice';

/** The small slices that redux-persist keeps. Records and the queue have their own atomic commit. */
export const PERSISTED = [
  profileSlice,
  drawerSlice,
  cartSlice,
  tendersSlice,
  pairingsSlice,
  printerSlice,
  otherShopsSlice,
] as const;

export const rootReducer = combineSlices(
  ...PERSISTED,
  sessionSlice,
  servingSlice,
  receiptDaysSlice,
  unsentPhotosSlice,
  backend,
  {
    records: recordsReducer,
    sync: syncReducer,
  },
);
