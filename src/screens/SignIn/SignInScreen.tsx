import { View } from 'react-native';
import { BrandMark, Button, Txt } from '../../components';
import { WelcomeFrame } from '../../components/people/WelcomeFrame';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { signIn } from '../../redux/thunks/signIn';
import { DisplayLink } from './components/DisplayLink';
import { SignInCard } from './components/SignInCard';
import { useSignIn } from './hooks/useSignIn';
import { styles } from './styles';

export function SignInScreen() {
  const dispatch = useAppDispatch();
  const flow = useSignIn({
    lastEmail: useAppSelector(state => state.profile.account?.email ?? ''),
    whyEnded: useAppSelector(state => state.session.message),
    onProof: proof => dispatch(signIn(proof)),
  });
  const brand = (
    <View style={styles.brand}>
      <View style={styles.mark}>
        <BrandMark size={46} />
      </View>
      <Txt size={28} weight="bold" tone="onBrand">
        Baytill
      </Txt>
      <Txt tone="onBrand" align="center">
        Service desk and counter till
      </Txt>
    </View>
  );
  return (
    <WelcomeFrame hero={brand}>
      <SignInCard title="Welcome" flow={flow}>
        <Button kind="secondary" icon="finger-print-outline" label="Use a passkey" onPress={flow.signInByPasskey} />
      </SignInCard>
      <DisplayLink />
    </WelcomeFrame>
  );
}
