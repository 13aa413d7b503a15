import type { AppThunk } from '../types';

/** The device's clock at this moment, corrected by the server's. To draw a time, use `useNow`. */
export const serverNow =
  (): AppThunk<string> =>
  (_dispatch, getState, { devices }) =>
    new Date(devices.clock.now() + getState().sync.marks.clockOffset).toISOString();
