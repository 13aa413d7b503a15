import { shopDay } from '@baytill/domain';
import { selectShop } from '../selectors/session';
import { selectShiftIsReady } from '../selectors/shifts';
import { shiftChosen } from '../slices/drawerSlice';
import type { AppThunk } from '../types';
import { serverNow } from './serverNow';

// From the clock and not from a render, which may date from before the device slept overnight.
const today: AppThunk<string> = (dispatch, getState) => shopDay(dispatch(serverNow()), selectShop(getState()).timeZone);

export const checkShift = (): AppThunk<boolean> => (dispatch, getState) =>
  selectShiftIsReady(getState(), dispatch(today));

/** Joins another device's shift, or continues one from an earlier day. */
export const chooseShift =
  (shiftId: string): AppThunk<void> =>
  dispatch => {
    dispatch(shiftChosen({ shiftId, day: dispatch(today) }));
  };
