import { useCallback } from 'react';
import { type ReadResult, useAppSelector, useStored } from '../../redux/hooks';
import { selectHistoryLoaded } from '../../redux/selectors/sync';
import { readShift, type ShiftDetails } from '../../storage/queries/shifts';

/** Another device's shift stays loading until the first pull has brought all of its payments. */
export function useShiftDetails(shiftId: string): ReadResult<ShiftDetails> {
  const stored = useStored(useCallback(read => readShift(read, shiftId), [shiftId]));
  const whole = useAppSelector(
    state => selectHistoryLoaded(state) || stored.data?.shift.prefix === state.profile.device.prefix,
  );
  return whole ? stored : { ...stored, data: undefined };
}
