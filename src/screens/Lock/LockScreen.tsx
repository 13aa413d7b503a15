import { View } from 'react-native';
import { Button, Card, Divider, Icon, Notice, OnBack, RowGroup, Txt } from '../../components';
import { PersonRow } from '../../components/people/PersonRow';
import { PinCheck } from '../../components/people/PinCheck';
import { WelcomeFrame } from '../../components/people/WelcomeFrame';
import { useShop } from '../../redux/hooks';
import { useLock } from './hooks/useLock';
import { styles } from './styles';

export function LockScreen() {
  const shop = useShop();
  const { people, chosen, message, choose, unlock, signInAs } = useLock();
  const hero = (
    <View style={styles.hero}>
      <Icon name="lock-closed" size={26} tone="onBrand" />
      <Txt role="heading" size={24} weight="bold" tone="onBrand" align="center">
        Who is at the till?
      </Txt>
      <Txt size={14} tone="onBrand" numberOfLines={1}>
        {shop.name}
      </Txt>
    </View>
  );
  return (
    <WelcomeFrame hero={hero}>
      {chosen ? (
        <Card style={styles.card}>
          <PersonRow
            person={chosen}
            trailing={people.length > 1 && <Button kind="link" label="Not you?" onPress={() => choose(undefined)} />}
          />
          {people.length > 1 && <OnBack undo={() => choose(undefined)} />}
          <Divider />
          <PinCheck userId={chosen.id} prompt="Enter your PIN" onProved={unlock} />
        </Card>
      ) : (
        <RowGroup>
          {people.map(person => (
            <PersonRow key={person.id} person={person} onPress={() => choose(person.id)} />
          ))}
        </RowGroup>
      )}
      {message ? <Notice message={message} /> : null}
      {chosen && <Button kind="link" label="Forgot your PIN?" onPress={() => signInAs(chosen.email)} />}
      {(!chosen || people.length === 1) && (
        <Button kind="link" icon="person-add-outline" label="Add a person" onPress={() => signInAs('')} />
      )}
    </WelcomeFrame>
  );
}
