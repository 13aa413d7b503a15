import { ScrollView, View } from 'react-native';
import { BrandMark, Card, Frame, Notice, Txt, useHeaderInsets } from '../../components';
import { BRAND_GRADIENT } from '../../constants/palette';
import { useDevices } from '../../devices/useDevices';
import { DisplayLink } from './components/DisplayLink';
import { EmailStep } from './components/EmailStep';
import { PasscodeStep } from './components/PasscodeStep';
import { useSignIn } from './hooks/useSignIn';
import { styles } from './styles';

export function SignInScreen() {
  const { Gradient } = useDevices();
  const insets = useHeaderInsets();
  const flow = useSignIn();
  return (
    <Frame header={null}>
      <ScrollView keyboardShouldPersistTaps="handled" bounces={false}>
        <Gradient colours={BRAND_GRADIENT} style={[styles.hero, insets]}>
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
        </Gradient>
        <View style={styles.content}>
          <Card style={styles.card}>
            <Txt role="heading" size={20} weight="bold">
              {flow.sent ? 'Check your e-mail' : 'Welcome'}
            </Txt>
            {flow.problem ? <Notice mood="bad" icon="alert-circle-outline" message={flow.problem} /> : null}
            {flow.sent ? <PasscodeStep flow={flow} /> : <EmailStep flow={flow} />}
          </Card>
          <DisplayLink />
        </View>
      </ScrollView>
    </Frame>
  );
}
