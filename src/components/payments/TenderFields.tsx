import { TENDER_NAMES, type TenderKind } from '@baytill/domain';
import { type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { Chips } from '../basics/Chips';
import { type BoundProps, Field } from '../form/Field';
import { TextField } from '../form/TextField';

interface TenderFieldsProps<Values extends FieldValues> extends Pick<BoundProps<Values>, 'form' | 'label'> {
  tenders: readonly TenderKind[];
}

/** A form's `tender`, and its `reference` where that tender has one. */
export function TenderFields<Values extends { tender: string; reference: string }>({
  form,
  label,
  tenders,
}: TenderFieldsProps<Values>) {
  const tender = useController({ control: form.control, name: 'tender' as FieldPath<Values> });
  const reference = useController({ control: form.control, name: 'reference' as FieldPath<Values> }).field;
  const chosen: string = tender.field.value;
  function choose(next: string) {
    tender.field.onChange(next);
    if (next !== chosen) {
      reference.onChange('');
    }
  }
  return (
    <>
      <Field label={label} error={tender.fieldState.error?.message}>
        <Chips
          wrap
          choices={tenders.map(value => ({ value, label: TENDER_NAMES[value] }))}
          value={chosen}
          onChange={choose}
        />
      </Field>
      {(chosen === 'card' || chosen === 'transfer') && (
        <TextField form={form} name={reference.name} label="Reference" kind="code" placeholder="Optional" />
      )}
    </>
  );
}
