import type { Shift } from '@baytill/domain';
import { Button, Notice } from '../../../components';
import { useAppDispatch, useAppSelector, useToday } from '../../../redux/hooks';
import { selectShiftIsReady } from '../../../redux/selectors/shifts';
import { shiftLeft } from '../../../redux/slices/drawerSlice';
import { chooseShift } from '../../../redux/thunks/shifts';

/** Says when the current shift is from an earlier day, or belongs to another device. */
export function DrawerNotices({ shift }: { shift: Shift }) {
  const dispatch = useAppDispatch();
  const today = useToday();
  const ready = useAppSelector(state => selectShiftIsReady(state, today));
  const joined = useAppSelector(state => state.profile.device.prefix !== shift.prefix);
  return (
    <>
      {!ready && (
        <Notice icon="moon-outline" message="This shift was left open from an earlier day.">
          <Button kind="link" label="Continue" onPress={() => dispatch(chooseShift(shift.id))} />
        </Notice>
      )}
      {joined && (
        <Notice
          mood="info"
          icon="people-outline"
          message={`Shared with ${shift.deviceName}. Sync both before you count.`}
        >
          <Button kind="link" label="Leave" onPress={() => dispatch(shiftLeft())} />
        </Notice>
      )}
    </>
  );
}
