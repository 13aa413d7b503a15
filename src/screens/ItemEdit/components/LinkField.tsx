import { createSearch } from '@baytill/domain';
import { type ComponentType, useState } from 'react';
import { useController } from 'react-hook-form';
import { Button, type Choice, Icon, PickerDialog, PressField } from '../../../components';
import type { EditorProps } from '../../../components/catalogue/EditorProps';
import { layout } from '../../../styles/layout';
import type { ItemForm } from '../hooks/useItemEdit';

interface LinkFieldProps {
  form: ItemForm;
  name: 'categoryId' | 'taxId';
  label: string;
  choices: readonly Choice<string>[];
  Editor: ComponentType<EditorProps>;
}

const searchChoices = createSearch<Choice<string | null>>(choice => [choice.label]);

/** Chooses the item's category or tax, or adds one without leaving the form. */
export function LinkField({ form, name, label, choices, Editor }: LinkFieldProps) {
  const { field } = useController({ control: form.control, name });
  const [step, setStep] = useState<'choosing' | 'adding'>();
  const close = () => setStep(undefined);
  const noun = label.toLowerCase();
  const offered = [{ value: null, label: `No ${noun}` }, ...choices];
  const chosen = offered.find(choice => choice.value === field.value);
  return (
    <>
      <PressField
        label={label}
        value={chosen?.label}
        onPress={() => setStep(choices.length > 0 ? 'choosing' : 'adding')}
      />
      {step === 'choosing' && (
        <PickerDialog
          title={label}
          placeholder="Search"
          find={query => searchChoices(offered, query)}
          describe={choice => ({
            title: choice.label,
            trailing: choice === chosen && <Icon name="checkmark" tone="brand" />,
          })}
          onPick={({ value }) => {
            field.onChange(value);
            close();
          }}
          onClose={close}
          footer={
            <Button
              kind="secondary"
              icon="add"
              label={`New ${noun}`}
              onPress={() => setStep('adding')}
              style={layout.fill}
            />
          }
        />
      )}
      {step === 'adding' && <Editor onSaved={field.onChange} onClose={close} />}
    </>
  );
}
