import { abandonShift, isOpenShift } from '@baytill/domain';
import { toast, useConfirm } from '../../../components';
import { useShiftDetails } from '../../../components/shifts/useShiftDetails';
import { useAppSelector, useCan, useCommit } from '../../../redux/hooks';
import { selectById } from '../../../redux/selectors/records';
import { selectCurrentShift } from '../../../redux/selectors/shifts';

const ABANDON = {
  title: 'Abandon this shift?',
  message:
    'Do this when its device is lost or broken. Its sales stay in your reports, and the drawer is left uncounted.',
  yes: 'Abandon',
};

export function useShiftSummary(shiftId: string) {
  const commit = useCommit();
  const confirm = useConfirm();
  const details = useShiftDetails(shiftId);
  const shift = details.data?.shift;
  const isOwner = useCan('manage');
  const isCurrent = useAppSelector(state => selectCurrentShift(state)?.id === shiftId);
  const openedHere = useAppSelector(state => state.profile.device.prefix === shift?.prefix);
  return {
    details,
    isOwner,
    canClose: shift !== undefined && !shift.closedAt && (isCurrent || openedHere || isOwner),
    canAbandon: shift !== undefined && isOpenShift(shift) && isOwner && !openedHere,
    async abandon() {
      if (await confirm(ABANDON)) {
        await commit((ctx, { state }) => abandonShift(ctx, selectById(state, 'Shift', shiftId)));
        toast.done('Shift abandoned');
      }
    },
  };
}
