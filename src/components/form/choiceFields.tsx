import { createSearch } from '@baytill/domain';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Chips, type Choice } from '../basics/Chips';
import { Icon } from '../basics/Icon';
import { MenuDialog } from '../dialog/MoreMenu';
import { PickerDialog } from '../dialog/PickerDialog';
import { type BoundProps, Field, PressField } from './Field';

type ChoiceProps<Values extends FieldValues> = BoundProps<Values> & { choices: readonly Choice<unknown>[] };

/** One of a few, all in view. */
export function ChipsField<Values extends FieldValues>({ form, name, choices, ...frame }: ChoiceProps<Values>) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field {...frame} error={fieldState.error?.message}>
      <Chips wrap choices={choices} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

const searchChoices = createSearch<Choice<unknown>>(choice => [choice.label]);
const FITS_WITHOUT_SEARCH = 8;

/** One of many, chosen in a dialog. */
export function SelectField<Values extends FieldValues>({
  form,
  name,
  choices,
  ...frame
}: ChoiceProps<Values> & { placeholder?: string }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const [open, setOpen] = useState(false);
  const chosen = choices.find(choice => choice.value === field.value);
  const dialog = { title: frame.label, onClose: () => setOpen(false) };
  const describe = (choice: Choice<unknown>) => ({
    title: choice.label,
    trailing: choice === chosen && <Icon name="checkmark" tone="brand" />,
  });
  const pick = (choice: Choice<unknown>) => {
    field.onChange(choice.value);
    setOpen(false);
  };
  return (
    <>
      <PressField {...frame} value={chosen?.label} error={fieldState.error?.message} onPress={() => setOpen(true)} />
      {open &&
        (choices.length > FITS_WITHOUT_SEARCH ? (
          <PickerDialog
            {...dialog}
            placeholder="Search"
            find={query => searchChoices(choices, query)}
            describe={describe}
            onPick={pick}
          />
        ) : (
          <MenuDialog
            {...dialog}
            actions={choices.map(choice => ({ ...describe(choice), onPress: () => pick(choice) }))}
          />
        ))}
    </>
  );
}
