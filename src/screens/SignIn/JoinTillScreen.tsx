import { Dialog, Screen, Txt } from '../../components';
import { PinChoice } from '../../components/people/PinChoice';
import type { RouteProps } from '../../types/routes';
import { SignInCard } from './components/SignInCard';
import { useJoinTill } from './hooks/useJoinTill';

/** It takes no passkey: one kept on this device would let its screen lock stand in for anyone's PIN. */
export function JoinTillScreen({ route, navigation }: RouteProps<'JoinTill'>) {
  const { email } = route.params;
  const { flow, pinRequest } = useJoinTill(email);
  return (
    <Screen title={email ? 'Replace your PIN' : 'Add a person'}>
      <SignInCard title={email ? 'Sign in again' : 'Sign in once'} flow={flow}>
        <Txt size={14} tone="muted" align="center">
          Then you choose a {email ? 'new ' : ''}PIN for this device. Everyone else stays signed in.
        </Txt>
      </SignInCard>
      {pinRequest && (
        <Dialog title={`A PIN for ${pinRequest.name}`} onClose={navigation.goBack}>
          <PinChoice onChosen={pinRequest.answer} />
        </Dialog>
      )}
    </Screen>
  );
}
