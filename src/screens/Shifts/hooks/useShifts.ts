import { isOwnShift, type Shift } from '@baytill/domain';
import { useCallback } from 'react';
import { useShiftPages } from '../../../components/shifts/useShiftPages';
import { useAppSelector, useCan } from '../../../redux/hooks';
import { selectAuthor } from '../../../redux/selectors/session';
import { selectCurrentShift } from '../../../redux/selectors/shifts';

/** This device's shift, and the others that this person may see. */
export function useShifts() {
  const currentId = useAppSelector(state => selectCurrentShift(state)?.id);
  const author = useAppSelector(selectAuthor);
  const prefix = useAppSelector(state => state.profile.device.prefix);
  const seesAll = useCan('manage');
  const matches = useCallback(
    (shift: Shift) => shift.id !== currentId && (seesAll || isOwnShift(shift, author, prefix)),
    [currentId, seesAll, author, prefix],
  );
  return { currentId, others: useShiftPages({ matches }) };
}
