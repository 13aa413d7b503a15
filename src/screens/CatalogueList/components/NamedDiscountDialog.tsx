import { catalogueDiscountForm, saveDiscount, typedDiscount } from '@baytill/domain';
import { useWatch } from 'react-hook-form';
import { ChipsField, FormDialog, TextField, useZodForm } from '../../../components';
import { DeleteButton } from '../../../components/catalogue/DeleteButton';
import type { EditorProps } from '../../../components/catalogue/EditorProps';
import { useCommit, useRecord, useShop } from '../../../redux/hooks';
import { selectById } from '../../../redux/selectors/records';

const KIND_CHOICES = [
  { value: 'percent', label: 'Percent' },
  { value: 'amount', label: 'Amount' },
];

export function NamedDiscountDialog({ id, onClose }: EditorProps) {
  const shop = useShop();
  const commit = useCommit();
  const discount = useRecord('Discount', id);
  const form = useZodForm(catalogueDiscountForm(shop), {
    name: discount?.name ?? '',
    kind: discount?.kind ?? 'percent',
    value: typedDiscount(discount && { kind: discount.kind, value: discount.value }, shop).discountValue,
  });
  const isPercent = useWatch({ control: form.control, name: 'kind' }) === 'percent';
  return (
    <FormDialog
      title={id ? 'Edit discount' : 'New discount'}
      form={form}
      onClose={onClose}
      onSave={fields => commit((ctx, { state }) => saveDiscount(ctx, fields, selectById(state, 'Discount', id)))}
      secondary={id ? <DeleteButton entity="Discount" id={id} onDeleted={onClose} /> : null}
    >
      <TextField form={form} name="name" label="Name" placeholder="Trade" autoFocus={!id} />
      <ChipsField form={form} name="kind" label="Kind" choices={KIND_CHOICES} />
      <TextField
        form={form}
        name="value"
        label={isPercent ? 'Percent off' : 'Amount off'}
        kind="decimal"
        suffix={isPercent ? '%' : shop.currency}
      />
    </FormDialog>
  );
}
