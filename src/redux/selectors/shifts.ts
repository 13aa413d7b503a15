import type { RootState } from '../types';
import { selectAll, selectById } from './records';

/** The open shift that this device takes money in: its own, or one that it has joined. */
export const selectCurrentShift = (state: RootState) =>
  selectAll(state, 'Shift').find(shift => shift.prefix === state.profile.device.prefix) ??
  selectById(state, 'Shift', state.drawer.shiftId);

/** Whether the current shift opened today, or someone has chosen today to carry on in it. */
export function selectShiftIsReady(state: RootState, today: string): boolean {
  const shift = selectCurrentShift(state);
  const chosen = state.drawer;
  return shift !== undefined && (shift.day >= today || (chosen.shiftId === shift.id && chosen.day === today));
}
