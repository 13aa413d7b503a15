import { type CashMovement, cashMovementForm, moveCash, MOVEMENT_NAMES } from '@baytill/domain';
import { useWatch } from 'react-hook-form';
import { Chips, FormDialog, TextField, useZodForm } from '../../../components';
import { AmountField } from '../../../components/money/AmountField';
import { useCommit, useMoney, useShop } from '../../../redux/hooks';
import { selectCurrentShift } from '../../../redux/selectors/shifts';

const USUAL_REASONS = {
  pay_in: ['More change', 'From the safe'],
  pay_out: ['Supplier', 'To the bank', 'Expenses'],
};

interface CashMovementProps {
  type: CashMovement['type'];
  expected: number;
  onClose(): void;
}

export function CashMovementDialog({ type, expected, onClose }: CashMovementProps) {
  const commit = useCommit();
  const money = useMoney();
  const shop = useShop();
  const schema = cashMovementForm(shop);
  const form = useZodForm(schema, { amount: '', reason: '' });
  const typed = useWatch({ control: form.control });
  const overdraws = type === 'pay_out' && (schema.shape.amount.safeParse(typed.amount).data ?? -Infinity) > expected;
  return (
    <FormDialog
      title={MOVEMENT_NAMES[type]}
      saveLabel={MOVEMENT_NAMES[type]}
      form={form}
      onClose={onClose}
      onSave={movement => commit((ctx, { state }) => moveCash(ctx, selectCurrentShift(state), { type, ...movement }))}
    >
      <AmountField
        form={form}
        name="amount"
        label="Amount"
        warning={overdraws && `The drawer should hold only ${money(expected)}.`}
        autoFocus
      />
      <TextField form={form} name="reason" label="Reason" />
      <Chips
        wrap
        choices={USUAL_REASONS[type].map(reason => ({ value: reason, label: reason }))}
        value={typed.reason}
        onChange={reason => form.setValue('reason', reason, { shouldDirty: true, shouldValidate: true })}
      />
    </FormDialog>
  );
}
