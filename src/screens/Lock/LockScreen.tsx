import { Button, Notice, OnBack, RowGroup } from '../../components';
import { PersonRow } from '../../components/people/PersonRow';
import { LockFrame } from './components/LockFrame';
import { PinCard } from './components/PinCard';
import { useLock } from './hooks/useLock';

export function LockScreen() {
  const { people, chosen, message, choose, unlock, signInAs } = useLock();
  return (
    <LockFrame>
      {chosen ? (
        <PinCard person={chosen} onProved={unlock} onSomeoneElse={() => choose(undefined)} />
      ) : (
        <RowGroup>
          {people.map(person => (
            <PersonRow key={person.id} person={person} onPress={() => choose(person.id)} />
          ))}
        </RowGroup>
      )}
      {chosen && people.length > 1 && <OnBack undo={() => choose(undefined)} />}
      {message ? <Notice message={message} /> : null}
      {chosen && <Button kind="link" label="Forgot your PIN?" onPress={() => signInAs(chosen.email)} />}
      {(!chosen || people.length === 1) && (
        <Button kind="link" icon="person-add-outline" label="Add a person" onPress={() => signInAs('')} />
      )}
    </LockFrame>
  );
}
