import { useNavigation } from '@react-navigation/native';
import { HeaderPill, useIsWide } from '../../../components';
import { SwitchPill } from '../../../components/people/lockControls';
import { useAll, useAppSelector } from '../../../redux/hooks';
import { selectIsShared } from '../../../redux/selectors/people';

export function CounterLinks() {
  const navigation = useNavigation();
  const parked = useAll('Sale').length;
  const wide = useIsWide();
  const compact = useAppSelector(selectIsShared) && !wide;
  return (
    <>
      <HeaderPill
        icon="albums-outline"
        label={parked > 0 ? `Open Tickets · ${parked}` : 'Open Tickets'}
        onPress={() => navigation.navigate('OpenTickets')}
      />
      <HeaderPill
        icon="receipt-outline"
        label="Receipts"
        compact={compact}
        onPress={() => navigation.navigate('Receipts')}
      />
      <HeaderPill icon="time-outline" label="Shifts" compact={compact} onPress={() => navigation.navigate('Shifts')} />
      <SwitchPill />
    </>
  );
}
