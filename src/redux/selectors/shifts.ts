import type { RootState } from '../types';
import { selectAll } from './records';

/** The open shift that this device takes money in. */
export const selectCurrentShift = (state: RootState) =>
  selectAll(state, 'Shift').find(shift => shift.prefix === state.profile.device.prefix);
