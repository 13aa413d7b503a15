import { closeShift, closeShiftForm, withTotal } from '@baytill/domain';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FormDialog, Loadable, Money, Notice, toast, Txt, useZodForm } from '..';
import { useAppSelector, useCommit, useShop } from '../../redux/hooks';
import { selectPartPayments } from '../../redux/selectors/checkout';
import { layout } from '../../styles/layout';
import { AmountField } from '../money/AmountField';
import { DifferencePill } from './DifferencePill';
import { FigureCard } from '../money/FigureCard';
import { useShiftDetails } from './useShiftDetails';

interface CloseShiftProps {
  shiftId: string;
  onClose(): void;
  /** Runs once the shift's close is stored. */
  onCounted?(): void;
}

export function CloseShiftDialog({ shiftId, onClose, onCounted }: CloseShiftProps) {
  const commit = useCommit();
  const shop = useShop();
  const details = useShiftDetails(shiftId);
  const partPaid = useAppSelector(state => selectPartPayments(state).length > 0);
  const schema = closeShiftForm(shop);
  const form = useZodForm(schema, { counted: '' });
  const typed = schema.safeParse(useWatch({ control: form.control })).data;

  async function save({ counted }: { counted: number }) {
    await commit(async (ctx, { read }) =>
      closeShift(ctx, (await read.record('Shift', shiftId))!, await read.index('shiftTotals', shiftId), counted),
    );
    toast.done('Shift closed');
    onCounted?.();
  }

  return (
    <FormDialog title="Close Shift" saveLabel="Close Shift" form={form} onSave={save} onClose={onClose}>
      {partPaid && (
        <Notice message="A payment on this device is only part taken. Its cash is not in these figures until you finish it." />
      )}
      <AmountField
        form={form}
        name="counted"
        label="Counted cash"
        autoFocus
        hint="All the cash in the drawer, with the float."
      />
      <Loadable from={details} cards={1}>
        {({ working, expected }) => (
          <>
            <View style={layout.row}>
              <Txt size={20} weight="bold" style={layout.fill}>
                Difference
              </Txt>
              {typed ? (
                <>
                  <DifferencePill difference={typed.counted - expected} />
                  <Money size={20} amount={typed.counted - expected} />
                </>
              ) : (
                <Txt size={14} tone="muted">
                  Not counted yet
                </Txt>
              )}
            </View>
            <FigureCard rows={withTotal(working, 'Expected cash')} />
          </>
        )}
      </Loadable>
    </FormDialog>
  );
}
