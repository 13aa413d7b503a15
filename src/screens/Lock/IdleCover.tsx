import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../components';
import { Cover } from '../../components/dialog/Cover';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectAuthor } from '../../redux/selectors/session';
import { tillLocked } from '../../redux/slices/sessionSlice';
import { LockFrame } from './components/LockFrame';
import { PinCard } from './components/PinCard';

/** Stands over the open screens rather than closing them, so that whoever stepped away loses nothing that they typed. */
export function IdleCover({ onProved }: { onProved(): void }) {
  const dispatch = useAppDispatch();
  const person = useAppSelector(selectAuthor);
  const lock = () => dispatch(tillLocked('counter'));
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Cover onClose={() => {}}>
      <LockFrame>
        <PinCard person={person} onProved={onProved} onSomeoneElse={lock} />
        <Button kind="link" label="Sign in another way" onPress={lock} />
      </LockFrame>
    </Cover>
  );
}
