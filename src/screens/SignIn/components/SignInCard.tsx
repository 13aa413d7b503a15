import type { ReactNode } from 'react';
import { Card, Notice, Txt } from '../../../components';
import type { SignInFlow } from '../hooks/useSignIn';
import { styles } from '../styles';
import { EmailStep } from './EmailStep';
import { PasscodeStep } from './PasscodeStep';

/** Its children stand under the e-mail step. */
export function SignInCard({ title, flow, children }: { title: string; flow: SignInFlow; children: ReactNode }) {
  return (
    <Card style={styles.card}>
      <Txt role="heading" size={20} weight="bold">
        {flow.sent ? 'Check your e-mail' : title}
      </Txt>
      {flow.problem ? <Notice mood="bad" icon="alert-circle-outline" message={flow.problem} /> : null}
      {flow.sent ? <PasscodeStep flow={flow} /> : <EmailStep flow={flow} />}
      {!flow.sent && children}
    </Card>
  );
}
