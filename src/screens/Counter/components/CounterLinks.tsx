import { useNavigation } from '@react-navigation/native';
import { HeaderPill } from '../../../components';
import { useAll } from '../../../redux/hooks';

export function CounterLinks() {
  const navigation = useNavigation();
  const parked = useAll('Sale').length;
  return (
    <>
      <HeaderPill
        icon="albums-outline"
        label={parked > 0 ? `Open Tickets · ${parked}` : 'Open Tickets'}
        onPress={() => navigation.navigate('OpenTickets')}
      />
      <HeaderPill icon="receipt-outline" label="Receipts" onPress={() => navigation.navigate('Receipts')} />
      <HeaderPill icon="time-outline" label="Shifts" onPress={() => navigation.navigate('Shifts')} />
    </>
  );
}
