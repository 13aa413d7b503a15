import { formatNearTime, openShift, openShiftForm } from '@baytill/domain';
import { Button, FormDialog, Row, RowGroup, Txt, useZodForm } from '..';
import { useAll, useAppDispatch, useAppSelector, useCommit, useNow, useShop } from '../../redux/hooks';
import { selectCurrentShift } from '../../redux/selectors/shifts';
import { chooseShift } from '../../redux/thunks/shifts';
import { AmountField } from '../money/AmountField';

export function OpenShiftDialog({ onClose }: { onClose(): void }) {
  const dispatch = useAppDispatch();
  const commit = useCommit();
  const shop = useShop();
  const now = useNow();
  const prefix = useAppSelector(state => state.profile.device.prefix);
  const elsewhere = useAll('Shift').filter(shift => shift.prefix !== prefix);
  const form = useZodForm(openShiftForm(shop), { openingFloat: '' });

  function join(shiftId: string) {
    dispatch(chooseShift(shiftId));
    onClose();
  }

  return (
    <FormDialog
      title="Open Shift"
      saveLabel="Open Shift"
      form={form}
      onClose={onClose}
      onSave={({ openingFloat }) => commit((ctx, { state }) => openShift(ctx, openingFloat, selectCurrentShift(state)))}
    >
      <AmountField
        form={form}
        name="openingFloat"
        label="Opening float"
        hint="The cash in the drawer now. Enter 0 if there is none."
        autoFocus={elsewhere.length === 0}
      />
      {elsewhere.length > 0 && (
        <Txt size={14} weight="medium" tone="slate">
          Sharing a drawer? Join its shift.
        </Txt>
      )}
      <RowGroup>
        {elsewhere.map(({ id, deviceName, userName, openedAt }) => (
          <Row
            key={id}
            icon="people-outline"
            title={deviceName}
            detail={`${userName}\n${formatNearTime(openedAt, now, shop)}`}
            trailing={<Button kind="link" label="Join" aria-label={`Join ${deviceName}`} onPress={() => join(id)} />}
          />
        ))}
      </RowGroup>
    </FormDialog>
  );
}
