import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppDispatch } from '../../../redux/hooks';
import { joinTill } from '../../../redux/thunks/signIn';
import { useSignIn } from './useSignIn';

export function useJoinTill(lastEmail: string) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [pinRequest, setPinRequest] = useState<{ name: string; answer(pin?: string): void }>();

  // Leaving the screen, before the question or during it, gives up the new session.
  useEffect(() => () => pinRequest?.answer(), [pinRequest]);
  const choosePin = ({ name }: { name: string }) =>
    new Promise<string | undefined>(answer =>
      navigation.isFocused() ? setPinRequest({ name, answer }) : answer(undefined),
    );

  const flow = useSignIn({
    lastEmail,
    onProof: proof => dispatch(joinTill(proof, choosePin)).finally(() => setPinRequest(undefined)),
  });
  return { flow, pinRequest };
}
