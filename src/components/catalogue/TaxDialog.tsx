import { numberAsText, percentOf, saveTax, taxForm } from '@baytill/domain';
import { useAll, useCommit, useRecord, useShop } from '../../redux/hooks';
import { selectById } from '../../redux/selectors/records';
import { FormDialog, SwitchField, TextField, useZodForm } from '..';
import { DeleteButton } from './DeleteButton';
import type { EditorProps } from './EditorProps';

export function TaxDialog({ id, onSaved, onClose }: EditorProps) {
  const shop = useShop();
  const commit = useCommit();
  const tax = useRecord('Tax', id);
  const isFirst = useAll('Tax').length === 0;
  const form = useZodForm(taxForm, {
    name: tax?.name ?? '',
    rateBp: tax ? numberAsText(percentOf(tax.rateBp), shop.locale) : '',
    isDefault: tax ? tax.id === shop.defaultTaxId : isFirst,
  });
  return (
    <FormDialog
      title={id ? 'Edit tax' : 'New tax'}
      form={form}
      onClose={onClose}
      onSave={async fields => {
        const [saved] = await commit((ctx, { state }) => saveTax(ctx, fields, selectById(state, 'Tax', id)));
        onSaved?.(saved!.record.id);
      }}
      secondary={id ? <DeleteButton entity="Tax" id={id} onDeleted={onClose} /> : null}
    >
      <TextField form={form} name="name" label="Name" placeholder="VAT or Sales tax" autoFocus={!id} />
      <TextField
        form={form}
        name="rateBp"
        label="Rate"
        kind="decimal"
        suffix="%"
        hint={`${shop.taxInclusive ? 'Your prices include tax' : 'Tax is added to your prices'}. Change that in Shop details.`}
      />
      <SwitchField form={form} name="isDefault" label="Default tax" hint="New items and one-off lines start with it." />
    </FormDialog>
  );
}
