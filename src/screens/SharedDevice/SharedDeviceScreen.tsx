import { IDLE_LOCK_MINUTES } from '@baytill/domain';
import { Button, Dialog, EmptyState, Pill, Row, RowGroup, Screen, SectionTitle, Txt } from '../../components';
import { PersonRow } from '../../components/people/PersonRow';
import { PinCheck } from '../../components/people/PinCheck';
import { PinChoice } from '../../components/people/PinChoice';
import { layout } from '../../styles/layout';
import { useSharedDevice } from './hooks/useSharedDevice';

export function SharedDeviceScreen() {
  const { me, people, step, ...actions } = useSharedDevice();
  const footer = (
    <>
      {people.length === 0 && (
        <Button kind="secondary" label="Set a PIN" onPress={actions.setPin} style={layout.fill} />
      )}
      <Button icon="person-add-outline" label="Add a person" onPress={actions.addPerson} style={layout.fill} />
    </>
  );
  return (
    <Screen title="People and PINs" footer={footer}>
      {people.length === 0 ? (
        <EmptyState
          icon="people-outline"
          title="Share this device"
          message="Each person signs in here once and picks a PIN. After that they switch by PIN, even offline, and every sale names who made it."
        />
      ) : (
        <>
          <SectionTitle title="Signed in here" />
          <RowGroup>
            {people.map(person => (
              <PersonRow
                key={person.id}
                person={person}
                trailing={
                  person.id === me.id ? (
                    <Pill label="You" mood="good" />
                  ) : (
                    me.role === 'owner' && (
                      <Button
                        kind="link"
                        label="Sign out"
                        aria-label={`Sign out ${person.name}`}
                        onPress={() => actions.signOutOther(person)}
                      />
                    )
                  )
                }
              />
            ))}
          </RowGroup>
          <SectionTitle title="Your PIN" />
          <RowGroup>
            <Row icon="keypad-outline" title="Change your PIN" onPress={actions.changePin} />
            {people.length === 1 && (
              <Row icon="lock-open-outline" title="Turn off your PIN" onPress={actions.turnOffPin} />
            )}
          </RowGroup>
          <Txt size={14} tone="muted">
            Your PIN works only on this device. Lock the till when you step away. It also locks each time the app
            starts, and after {IDLE_LOCK_MINUTES} minutes without a touch.
          </Txt>
        </>
      )}
      {step && (
        <Dialog title={step.title} onClose={actions.closeStep}>
          {'onChosen' in step ? (
            <PinChoice onChosen={step.onChosen} />
          ) : (
            <PinCheck userId={me.id} prompt="Enter your current PIN" onProved={step.onProved} />
          )}
        </Dialog>
      )}
    </Screen>
  );
}
