import { passcodeForm } from '@baytill/domain';
import { View } from 'react-native';
import { Button, OnBack, submitForm, TextField, Txt, useZodForm } from '../../../components';
import { layout } from '../../../styles/layout';
import type { SignInFlow } from '../hooks/useSignIn';

export function PasscodeStep({ flow }: { flow: SignInFlow }) {
  const form = useZodForm(passcodeForm, { passcode: '' });
  const verify = () => submitForm(form, ({ passcode }) => flow.verify(passcode));
  return (
    <>
      {!flow.problem && (
        <Txt size={14} tone="muted">
          If {flow.email} has an account, a passcode is on its way. It lasts 10 minutes.
        </Txt>
      )}
      <TextField
        form={form}
        name="passcode"
        label="Passcode"
        kind="whole"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={verify}
      />
      <Button label="Sign in" onPress={verify} />
      <View style={layout.spread}>
        <Button kind="link" label="Change e-mail" onPress={flow.changeEmail} />
        <Button
          kind="link"
          label="Send a new passcode"
          onPress={() => flow.sendPasscode(flow.email).then(() => form.reset())}
        />
      </View>
      <OnBack undo={flow.changeEmail} />
    </>
  );
}
