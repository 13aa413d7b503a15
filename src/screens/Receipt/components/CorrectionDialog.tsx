import {
  amountAsText,
  correctionForm,
  correctionTenders,
  correctPayment,
  isAgainstDues,
  type Payment,
} from '@baytill/domain';
import { useState } from 'react';
import type { z } from 'zod';
import { FormDialog, PressField, toast, Txt, useZodForm } from '../../../components';
import { CustomerPicker } from '../../../components/customers/CustomerPicker';
import { AmountField } from '../../../components/money/AmountField';
import { TenderFields } from '../../../components/payments/TenderFields';
import { useCommit, useRecord, useShop } from '../../../redux/hooks';
import { readPayments } from '../../../storage/queries/accounts';

export function CorrectionDialog({ payment, onClose }: { payment: Payment; onClose(): void }) {
  const shop = useShop();
  const commit = useCommit();
  const [picking, setPicking] = useState(false);
  const schema = correctionForm(shop);
  const form = useZodForm(schema, {
    tender: payment.tender,
    reference: payment.reference ?? '',
    amount: amountAsText(Math.abs(payment.amount), shop),
    customerId: payment.customerId,
  });
  const customer = useRecord('Customer', form.watch('customerId'));

  async function save({ amount, ...correction }: z.output<typeof schema>) {
    await commit(async (ctx, { read }) =>
      correctPayment(ctx, payment, await readPayments(read, payment.id), {
        ...correction,
        amount: amount * Math.sign(payment.amount),
      }),
    );
    toast.done('Payment corrected');
  }

  return (
    <>
      <FormDialog title="Correct the payment" form={form} saveLabel="Save correction" onSave={save} onClose={onClose}>
        <Txt size={14} tone="muted">
          Enter what really happened. The payment's own shift and day are put right, and no money moves.
        </Txt>
        <TenderFields form={form} label="Paid by" tenders={correctionTenders(payment)} />
        {isAgainstDues(payment) && (
          <AmountField form={form} name="amount" label="Amount" hint="Enter 0 to cancel the payment." />
        )}
        {payment.purpose === 'dues' && (
          <PressField label="Customer" value={customer?.name} onPress={() => setPicking(true)} />
        )}
      </FormDialog>
      {picking && (
        <CustomerPicker
          onPick={({ id }) => form.setValue('customerId', id, { shouldDirty: true })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
