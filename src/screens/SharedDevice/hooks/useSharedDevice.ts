import type { Account } from '@baytill/domain';
import { useState } from 'react';
import { toast, useConfirm } from '../../../components';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectPeople } from '../../../redux/selectors/people';
import { selectAuthor } from '../../../redux/selectors/session';
import { tillLocked } from '../../../redux/slices/sessionSlice';
import { setOwnPin } from '../../../redux/thunks/people';
import { signOut } from '../../../redux/thunks/signIn';

/** What the open PIN dialog asks for: the present PIN, or a new one. */
type PinStep = { title: string } & ({ onProved(): unknown } | { onChosen(pin: string): unknown });

export function useSharedDevice() {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const me = useAppSelector(selectAuthor);
  const people = useAppSelector(selectPeople);
  const [step, setStep] = useState<PinStep>();

  async function savePin(pin: string | null) {
    await dispatch(setOwnPin(pin));
    setStep(undefined);
    toast.done(pin ? 'Your PIN is set' : 'Your PIN is off');
  }
  const lockForNewPerson = () => dispatch(tillLocked('new_person'));

  return {
    me,
    people,
    step,
    closeStep: () => setStep(undefined),
    setPin: () => setStep({ title: 'Set your PIN', onChosen: savePin }),
    changePin: () =>
      setStep({ title: 'Change your PIN', onProved: () => setStep({ title: 'Your new PIN', onChosen: savePin }) }),
    turnOffPin: () => setStep({ title: 'Turn off your PIN', onProved: () => savePin(null) }),
    addPerson: () =>
      people.length > 0
        ? lockForNewPerson()
        : setStep({ title: 'First, set your own PIN', onChosen: pin => savePin(pin).then(lockForNewPerson) }),
    async signOutOther({ id, name }: Account) {
      const message = 'Their work is kept. They will need a connection to sign in here again.';
      if (await confirm({ title: `Sign out ${name}?`, message, yes: 'Sign out' })) {
        await dispatch(signOut(id));
      }
    },
  };
}
