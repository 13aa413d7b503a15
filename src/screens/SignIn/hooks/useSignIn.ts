import { useEffect, useState } from 'react';
import { messageOf } from '../../../components';
import { useDevices } from '../../../devices/useDevices';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { requestPasscode } from '../../../redux/thunks/passcode';
import { signIn } from '../../../redux/thunks/session';
import { isUnreachable } from '../../../services/backend';
import { useReachServerQuery } from '../../../services/signInService';

const OFFLINE = 'Connect once to sign in.';

export function useSignIn() {
  const dispatch = useAppDispatch();
  const { network } = useDevices();
  const lastEmail = useAppSelector(state => state.profile.account?.email ?? '');
  const whyEnded = useAppSelector(state => state.session.message);
  const { error: probeError, refetch: probe } = useReachServerQuery();
  const [email, setEmail] = useState(lastEmail);
  const [sent, setSent] = useState(false);
  const [refusal, setRefusal] = useState(whyEnded);

  useEffect(() => network.onChange(() => probe()), [network, probe]);

  async function attempt(step: () => Promise<unknown>) {
    setRefusal(undefined);
    probe();
    await step().catch(error => setRefusal(isUnreachable(error) ? OFFLINE : messageOf(error)));
  }

  return {
    email,
    sent,
    problem: isUnreachable(probeError) ? OFFLINE : refusal,
    sendPasscode: (to: string) =>
      attempt(async () => {
        await dispatch(requestPasscode(to));
        setEmail(to);
        setSent(true);
      }),
    verify: (passcode: string) => attempt(() => dispatch(signIn({ email, passcode }))),
    changeEmail() {
      setRefusal(undefined);
      setSent(false);
    },
  };
}

export type SignInFlow = ReturnType<typeof useSignIn>;
