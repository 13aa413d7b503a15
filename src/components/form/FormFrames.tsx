import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { layout } from '../../styles/layout';
import { Button } from '../basics/Button';
import { Dialog } from '../dialog/Dialog';
import { useConfirm } from '../dialog/DialogHost';
import { Screen } from '../frame/Screen';
import { type Form, submitForm } from './useZodForm';

interface FormProps<Typed extends FieldValues, Parsed> {
  title: string;
  form: Form<Typed, Parsed>;
  onSave(values: Parsed): unknown;
  saveLabel?: string;
  /** A second button, to the left of Save. */
  secondary?: ReactNode;
  children: ReactNode;
}

const DISCARD = {
  title: 'Discard your changes?',
  message: 'What you typed has not been saved.',
  yes: 'Discard',
  no: 'Keep editing',
};

/** A form as a screen. `onSave` navigates on when it is done. Leaving with changes asks first. */
export function FormScreen<Typed extends FieldValues, Parsed>({
  form,
  onSave,
  saveLabel = 'Save',
  secondary,
  ...screen
}: FormProps<Typed, Parsed> & { actions?: ReactNode }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const saving = useRef(false);
  usePreventRemove(useFormState({ control: form.control }).isDirty, async ({ data }) => {
    if (saving.current || (await confirm(DISCARD))) {
      navigation.dispatch(data.action);
    }
  });

  async function save() {
    saving.current = true;
    await submitForm(form, onSave);
    saving.current = false;
  }

  return (
    <Screen
      {...screen}
      footer={
        <>
          {secondary}
          <Button label={saveLabel} onPress={save} style={layout.fill} />
        </>
      }
    />
  );
}

/** A form in a dialog, which closes once `onSave` has succeeded. */
export function FormDialog<Typed extends FieldValues, Parsed>({
  form,
  onSave,
  saveLabel = 'Save',
  secondary,
  onClose,
  ...dialog
}: FormProps<Typed, Parsed> & { onClose(): void }) {
  const confirm = useConfirm();
  const { isDirty } = useFormState({ control: form.control });
  const leave = async () => (!isDirty || (await confirm(DISCARD))) && onClose();
  const save = () =>
    submitForm(form, async values => {
      await onSave(values);
      onClose();
    });

  return (
    <Dialog
      {...dialog}
      onClose={leave}
      footer={
        <>
          {secondary}
          <Button label={saveLabel} onPress={save} style={layout.fill} />
        </>
      }
    />
  );
}
