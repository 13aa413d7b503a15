import { pairingForm, RuleError } from '@baytill/domain';
import { Button, EmptyState, messageOf, Screen, submitForm, TextField, useZodForm } from '../../../components';
import { useAppDispatch } from '../../../redux/hooks';
import { becomeDisplay } from '../../../redux/thunks/display';
import { layout } from '../../../styles/layout';

export function PairForm() {
  const dispatch = useAppDispatch();
  const form = useZodForm(pairingForm, { code: '' });
  const pair = () =>
    submitForm(form, ({ code }) =>
      dispatch(becomeDisplay(code)).catch(error => {
        throw new RuleError(messageOf(error), 'code');
      }),
    );
  return (
    <Screen title="Customer display" footer={<Button label="Pair" onPress={pair} style={layout.fill} />}>
      <EmptyState
        icon="tv-outline"
        title="Show customers their sale"
        message="On the till, open Settings, then Customer display, and ask for a pairing code. This device needs no account."
      />
      <TextField form={form} name="code" label="Pairing code" kind="whole" onSubmitEditing={pair} />
    </Screen>
  );
}
