import { useNavigation } from '@react-navigation/native';
import { Row, RowGroup } from '../../../components';

/** Names have no digits, and a phone number has more of them than any plate. */
export const isLikeAPlate = (query: string) => /^\D*(\d\D*){1,8}$/.test(query);

export function AddWhatWasTyped({ query }: { query: string }) {
  const { navigate } = useNavigation();
  const [plate, person] = isLikeAPlate(query) ? [query.toUpperCase()] : [undefined, query];
  const addCustomer = (
    <Row
      icon="person-add-outline"
      title="New Customer"
      detail={person}
      onPress={() => navigate('CustomerEdit', { query: person })}
    />
  );
  return (
    <RowGroup>
      {!plate && addCustomer}
      <Row
        icon="clipboard-outline"
        title="Check in a new vehicle"
        detail={plate}
        onPress={() => navigate('CheckIn', { plate })}
      />
      <Row
        icon="car-sport-outline"
        title="Register vehicle"
        detail={plate}
        onPress={() => navigate('VehicleEdit', { plate })}
      />
      {!person && addCustomer}
    </RowGroup>
  );
}
