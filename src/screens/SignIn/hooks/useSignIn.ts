import { RuleError } from '@baytill/domain';
import { useEffect, useState } from 'react';
import { messageOf } from '../../../components';
import { useDevices } from '../../../devices/useDevices';
import { useAppDispatch } from '../../../redux/hooks';
import { requestPasscode } from '../../../redux/thunks/signIn';
import { type CallFailure, isUnreachable } from '../../../services/backend';
import { usePasskeyChallengeMutation } from '../../../services/passkeysService';
import { type Proof, useReachServerQuery } from '../../../services/signInService';

const OFFLINE = 'Connect once to sign in.';

interface SignInPlan {
  lastEmail: string;
  whyEnded?: string;
  onProof(proof: Proof): Promise<unknown>;
}

export function useSignIn({ lastEmail, whyEnded, onProof }: SignInPlan) {
  const dispatch = useAppDispatch();
  const { network, passkeys } = useDevices();
  const [passkeyChallenge] = usePasskeyChallengeMutation();
  const { error: probeError, refetch: probe } = useReachServerQuery();
  const [email, setEmail] = useState(lastEmail);
  const [sent, setSent] = useState(false);
  const [refusal, setRefusal] = useState(whyEnded);

  useEffect(() => network.onChange(() => probe()), [network, probe]);

  /** With a `field`, a refusal is thrown for its form to show there. */
  async function attempt(step: () => Promise<unknown>, field?: string) {
    setRefusal(undefined);
    probe();
    await step().catch(error => {
      if (field && !isUnreachable(error)) {
        throw new RuleError(messageOf(error), field);
      }
      setRefusal(isUnreachable(error) ? OFFLINE : messageOf(error));
    });
  }

  return {
    email,
    sent,
    problem: isUnreachable(probeError) ? OFFLINE : refusal,
    sendPasscode: (to: string) =>
      attempt(async () => {
        setEmail(to);
        await dispatch(requestPasscode(to)).catch((failure: CallFailure) => {
          // Past a limit, a passcode that works is already in their inbox.
          setSent(was => was || failure.status === 429);
          throw failure;
        });
        setSent(true);
      }),
    verify: (passcode: string) => attempt(() => onProof({ email, passcode }), 'passcode'),
    signInByPasskey: () =>
      attempt(async () => {
        const assertion = await passkeys.sign(await passkeyChallenge().unwrap());
        return assertion && onProof({ assertion });
      }),
    changeEmail() {
      setRefusal(undefined);
      setSent(false);
    },
  };
}

export type SignInFlow = ReturnType<typeof useSignIn>;
