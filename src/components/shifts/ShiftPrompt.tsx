import { formatDateTime } from '@baytill/domain';
import { useState } from 'react';
import { Button, Dialog, Txt } from '..';
import { useAppDispatch, useAppSelector, useShop } from '../../redux/hooks';
import { selectCurrentShift } from '../../redux/selectors/shifts';
import { chooseShift } from '../../redux/thunks/shifts';
import { layout } from '../../styles/layout';
import { CloseShiftDialog } from './CloseShiftDialog';
import { OpenShiftDialog } from './OpenShiftDialog';

/** Deals with a shift left open from an earlier day, if there is one, and otherwise opens one. */
export function ShiftPrompt({ onClose }: { onClose(): void }) {
  const dispatch = useAppDispatch();
  const shop = useShop();
  const current = useAppSelector(selectCurrentShift);
  const [leftOpen] = useState(current);
  const [counting, setCounting] = useState(false);

  if (!leftOpen || leftOpen.id !== current?.id) {
    return <OpenShiftDialog onClose={onClose} />;
  }
  if (counting) {
    return <CloseShiftDialog shiftId={leftOpen.id} onClose={() => setCounting(false)} />;
  }
  const carryOn = () => {
    dispatch(chooseShift(leftOpen.id));
    onClose();
  };
  return (
    <Dialog
      title="A shift is still open"
      onClose={onClose}
      footer={
        <>
          <Button kind="secondary" label="Continue" onPress={carryOn} style={layout.fill} />
          <Button label="Count and close" onPress={() => setCounting(true)} style={layout.fill} />
        </>
      }
    >
      <Txt tone="slate">
        {leftOpen.userName} opened it on {formatDateTime(leftOpen.openedAt, shop)}. Continue in it, or count the drawer
        and start a new shift for today.
      </Txt>
    </Dialog>
  );
}
