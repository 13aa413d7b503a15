import type { Receipt } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import type { StackNavigation } from '../../../types/routes';

/** Where a fresh receipt leads: the next sale, the desk, or back to where the money was asked for. */
export function useWayOn({ kind, record }: Receipt) {
  const navigation = useNavigation<StackNavigation>();
  if (kind !== 'sale') {
    return { label: 'Done', onPress: () => navigation.goBack() };
  }
  return record.source === 'counter'
    ? { label: 'New sale', onPress: () => navigation.popTo('Home', { screen: 'Counter' }) }
    : { label: 'Done', onPress: () => navigation.popTo('Home', { screen: 'ServiceDesk' }) };
}
