import { normalisePlate } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { ScrollView } from 'react-native';
import { NoMatches, Row, RowGroup, SectionTitle } from '../../../components';
import { customerRow } from '../../../components/customers/customerRow';
import { FirstFew } from '../../../components/list/FirstFew';
import { OrderCard } from '../../../components/orders/OrderCard';
import { vehicleRow } from '../../../components/vehicles/vehicleRow';
import { useAppSelector } from '../../../redux/hooks';
import { layout } from '../../../styles/layout';
import { useDeskSearch } from '../hooks/useDeskSearch';
import type { Opener } from '../hooks/useDetailOpener';
import { CountedTitle } from './CountedTitle';

/** A first letter matches most open orders, and their cards are slow to draw. */
const MOST_ORDERS = 5;

function AddWhatWasTyped({ query }: { query: string }) {
  const { navigate } = useNavigation();
  const plate = query.toUpperCase();
  // Letters with digits make a plate, not a name or a phone.
  const person = /\p{L}/u.test(query) && /\d/.test(query) ? undefined : query;
  return (
    <RowGroup>
      <Row
        icon="car-sport-outline"
        title="Register vehicle"
        detail={plate}
        onPress={() => navigate('VehicleEdit', { plate })}
      />
      <Row
        icon="clipboard-outline"
        title="Check in a new vehicle"
        detail={plate}
        onPress={() => navigate('CheckIn', { plate })}
      />
      <Row
        icon="person-add-outline"
        title="Add a customer"
        detail={person}
        onPress={() => navigate('CustomerEdit', { query: person })}
      />
    </RowGroup>
  );
}

export const SearchResults = memo(({ query, open, openId }: { query: string; open: Opener; openId?: string }) => {
  const search = useDeskSearch();
  const { customers, vehicles, orders } = useMemo(() => search(query), [search, query]);
  const owners = useAppSelector(state => state.records.Customer);
  const anyFound = customers.length + vehicles.length + orders.length > 0;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[layout.padded, layout.stack]}
    >
      {vehicles.length > 0 && (
        <>
          <CountedTitle title="Vehicles" count={vehicles.length} />
          <FirstFew
            entries={vehicles}
            renderRow={vehicle => (
              <Row
                {...vehicleRow(vehicle, owners[vehicle.customerId]?.name)}
                onPress={() => open.vehicle(vehicle.id)}
              />
            )}
          />
        </>
      )}
      {customers.length > 0 && (
        <>
          <CountedTitle title="Customers" count={customers.length} />
          <FirstFew
            entries={customers}
            renderRow={customer => <Row {...customerRow(customer)} onPress={() => open.customer(customer.id)} />}
          />
        </>
      )}
      {orders.length > 0 && <SectionTitle title="Open work orders" />}
      {orders.slice(0, MOST_ORDERS).map(({ id }) => (
        <OrderCard key={id} orderId={id} onPress={open.order} selected={id === openId} />
      ))}
      {vehicles[0]?.plateNorm !== normalisePlate(query) && (
        <>
          {anyFound ? <SectionTitle title="Not here?" /> : <NoMatches query={query} />}
          <AddWhatWasTyped query={query} />
        </>
      )}
    </ScrollView>
  );
});
