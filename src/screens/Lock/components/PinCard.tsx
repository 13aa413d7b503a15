import type { Account, Author } from '@baytill/domain';
import { Button, Card, Divider } from '../../../components';
import { PersonRow } from '../../../components/people/PersonRow';
import { PinCheck } from '../../../components/people/PinCheck';
import { useAppSelector } from '../../../redux/hooks';
import { selectIsShared } from '../../../redux/selectors/people';
import { styles } from '../styles';

interface PinCardProps {
  person: Author;
  onProved(person: Account): unknown;
  onSomeoneElse(): unknown;
}

export function PinCard({ person, onProved, onSomeoneElse }: PinCardProps) {
  const shared = useAppSelector(selectIsShared);
  return (
    <Card style={styles.card}>
      <PersonRow person={person} trailing={shared && <Button kind="link" label="Not you?" onPress={onSomeoneElse} />} />
      <Divider />
      <PinCheck userId={person.id} prompt="Enter your PIN" onProved={onProved} />
    </Card>
  );
}
