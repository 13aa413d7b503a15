import {
  adjustDues,
  adjustmentForm,
  amountAsText,
  formatDay,
  MONEY_TENDERS,
  payBackCredit,
  payBackForm,
  writeOffDues,
  writeOffForm,
} from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAppSelector, useCommit, useMoney, useShop, useToday } from '../../redux/hooks';
import { selectDues } from '../../redux/selectors/dues';
import { selectCurrentShift } from '../../redux/selectors/shifts';
import { toast } from '../basics/toast';
import { DateDialog } from '../form/DateDialog';
import { PressField } from '../form/Field';
import { FormDialog } from '../form/FormFrames';
import { TextField } from '../form/TextField';
import { useZodForm } from '../form/useZodForm';
import { AmountField } from '../money/AmountField';
import { TenderFields } from '../payments/TenderFields';

interface AccountDialogProps {
  customerId: string;
  onClose(): void;
}

export function WriteOffDialog({ customerId, onClose }: AccountDialogProps) {
  const shop = useShop();
  const money = useMoney();
  const commit = useCommit();
  const dues = useAppSelector(state => selectDues(state, customerId));
  const form = useZodForm(writeOffForm(shop), { amount: amountAsText(dues, shop), reason: '' });
  return (
    <FormDialog
      title="Write off dues"
      form={form}
      saveLabel="Write off"
      onClose={onClose}
      onSave={async values => {
        await commit((ctx, { state }) =>
          writeOffDues(ctx, { ...values, customerId, dues: selectDues(state, customerId) }),
        );
        toast.done(`${money(values.amount)} written off`);
      }}
    >
      <AmountField
        form={form}
        name="amount"
        label="Amount"
        hint={`They owe ${money(dues)}. The oldest debt goes first.`}
      />
      <TextField form={form} name="reason" label="Reason" />
    </FormDialog>
  );
}

export function OpeningDuesDialog({ customerId, onClose }: AccountDialogProps) {
  const shop = useShop();
  const commit = useCommit();
  const [picking, setPicking] = useState(false);
  const form = useZodForm(adjustmentForm(shop), { amount: '', reason: 'Opening balance', day: useToday() });
  const day = form.watch('day');
  return (
    <>
      <FormDialog
        title="Add opening dues"
        form={form}
        saveLabel="Add to dues"
        onClose={onClose}
        onSave={async values => {
          await commit(ctx => adjustDues(ctx, { ...values, customerId }));
          toast.done('Dues updated');
        }}
      >
        <AmountField form={form} name="amount" label="Amount" kind="signed" hint="Start with a minus for credit." />
        <PressField
          label="Owed since"
          icon="calendar-outline"
          value={formatDay(day, shop)}
          error={form.formState.errors.day?.message}
          onPress={() => setPicking(true)}
        />
        <TextField form={form} name="reason" label="Reason" />
      </FormDialog>
      {picking && (
        <DateDialog
          title="Owed since"
          mode="date"
          value={day}
          onPick={picked => form.setValue('day', picked, { shouldDirty: true, shouldValidate: true })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

export function PayBackDialog({ customerId, onClose }: AccountDialogProps) {
  const navigation = useNavigation();
  const shop = useShop();
  const money = useMoney();
  const commit = useCommit();
  const credit = -useAppSelector(state => selectDues(state, customerId));
  const form = useZodForm(payBackForm(shop), { amount: amountAsText(credit, shop), tender: 'cash', reference: '' });
  return (
    <FormDialog
      title="Pay back credit"
      form={form}
      saveLabel="Pay back"
      onClose={onClose}
      onSave={async values => {
        const [payment] = await commit((ctx, { state }) =>
          payBackCredit(ctx, {
            ...values,
            customerId,
            dues: selectDues(state, customerId),
            shift: selectCurrentShift(state),
          }),
        );
        navigation.navigate('Receipt', { kind: 'dues', id: payment!.record.id, fresh: true });
      }}
    >
      <AmountField form={form} name="amount" label="Amount" hint={`They have ${money(credit)} of credit.`} />
      <TenderFields form={form} label="Give back by" tenders={MONEY_TENDERS} />
    </FormDialog>
  );
}
