import { typed } from '@baytill/domain';
import { z } from 'zod';
import { Button, submitForm, TextField, Txt, useZodForm } from '../../../components';
import type { SignInFlow } from '../hooks/useSignIn';

const emailForm = z.object({ email: typed.email });

export function EmailStep({ flow }: { flow: SignInFlow }) {
  const form = useZodForm(emailForm, { email: flow.email });
  const send = () => submitForm(form, ({ email }) => flow.sendPasscode(email));
  return (
    <>
      <Txt size={14} tone="muted">
        Use the e-mail address of your account. We will send you a passcode.
      </Txt>
      <TextField
        form={form}
        name="email"
        label="E-mail"
        kind="email"
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={send}
      />
      <Button label="Send passcode" onPress={send} />
    </>
  );
}
