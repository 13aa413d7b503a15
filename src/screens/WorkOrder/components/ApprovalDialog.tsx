import {
  answerLines,
  approvalForm,
  type CustomerAnswer,
  orderBill,
  priceBill,
  proposedLines,
  recordApproval,
} from '@baytill/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { BillCard, BillRow, ChipsField, Divider, FormDialog, TextField, Txt, useZodForm } from '../../../components';
import { useMoney, useShop } from '../../../redux/hooks';
import { LINE_STATES, WAYS } from '../choices';
import { useJobCommit } from '../hooks/useJobCommit';
import type { SheetProps } from '../types';

/** Takes the customer's answer. Before an invoice every proposed line needs one, and none is assumed. */
export function ApprovalDialog({ view, thenInvoice, onClose }: SheetProps & { thenInvoice?(): void }) {
  const shop = useShop();
  const money = useMoney();
  const change = useJobCommit(view.order.id);
  const last = view.order.approvals?.at(-1);
  // Fixed as the dialog opens: a line that syncs in meanwhile was not put to the customer.
  const [asked] = useState(() => {
    const lines = last || thenInvoice ? proposedLines(view) : view.lines.filter(line => line.state !== 'declined');
    return priceBill(shop, { lines, customer: view.customer }).lines;
  });
  const form = useZodForm(approvalForm(Boolean(thenInvoice)), {
    by: last?.by ?? view.customer?.name ?? '',
    how: last?.how ?? 'in_person',
    decisions: Object.fromEntries(asked.map(({ id }) => [id, thenInvoice ? 'proposed' : 'approved'] as const)),
  });
  const decisions = useWatch({ control: form.control, name: 'decisions' });
  const { total } = priceBill(shop, orderBill({ ...view, lines: answerLines(view.lines, decisions) }));

  async function save(answer: CustomerAnswer) {
    await change((ctx, job) => recordApproval(ctx, job, answer));
    thenInvoice?.();
  }

  return (
    <FormDialog
      title={thenInvoice ? 'Some work is still proposed' : 'Record approval'}
      form={form}
      saveLabel={thenInvoice ? 'Save and invoice' : 'Save'}
      onSave={save}
      onClose={onClose}
    >
      <Txt size={14} tone="slate">
        {thenInvoice
          ? 'Only approved lines are billed. Declined work is offered again at the next visit.'
          : 'Lines added after this start as proposed.'}
      </Txt>
      {asked.map(line => (
        <ChipsField
          key={line.id}
          form={form}
          name={`decisions.${line.id}`}
          label={`${line.name} · ${money(line.lineTotal)}`}
          choices={LINE_STATES.filter(({ value }) => !thenInvoice || value !== 'proposed')}
        />
      ))}
      <BillCard>
        <BillRow label="Approved total" amount={total} strong />
      </BillCard>
      <Divider />
      <TextField form={form} name="by" label="Who answered" kind="name" />
      <ChipsField form={form} name="how" label="How" choices={WAYS} />
    </FormDialog>
  );
}
