import { type Customer, normalisePlate, type Vehicle } from '@baytill/domain';
import { Fragment, memo } from 'react';
import { ScrollView } from 'react-native';
import { Row, SectionTitle, Skeleton } from '../../../components';
import { customerRow } from '../../../components/customers/customerRow';
import { putKeyboardAway } from '../../../components/frame/keyboard';
import { FirstFew } from '../../../components/list/FirstFew';
import { OrderCard } from '../../../components/orders/OrderCard';
import { vehicleRow } from '../../../components/vehicles/vehicleRow';
import { useAppSelector, useRecord } from '../../../redux/hooks';
import { selectDeskMatches } from '../../../redux/selectors/deskSearch';
import { selectWorkingSetLoaded } from '../../../redux/selectors/sync';
import { layout } from '../../../styles/layout';
import type { Opener } from '../hooks/useDetailOpener';
import { AddWhatWasTyped, isLikeAPlate } from './AddWhatWasTyped';

// Most keys leave the first rows as they were.
const FoundVehicle = memo(({ vehicle, open }: { vehicle: Vehicle; open: Opener }) => (
  <Row
    {...vehicleRow(vehicle, useRecord('Customer', vehicle.customerId)?.name)}
    onPress={() => open.vehicle(vehicle.id)}
  />
));

const FoundCustomer = memo(({ customer, open }: { customer: Customer; open: Opener }) => (
  <Row {...customerRow(customer)} onPress={() => open.customer(customer.id)} />
));

/** With more matches than this, the next thing to do is to type on. */
const TOO_MANY = 50;

export const SearchResults = memo(({ query, open, openId }: { query: string; open: Opener; openId?: string }) => {
  const { customers, vehicles, orders } = useAppSelector(state => selectDeskMatches(state, query));
  const loaded = useAppSelector(selectWorkingSetLoaded);
  const found = customers.length + vehicles.length + orders.length;
  const plateNorm = normalisePlate(query);
  // Both kinds then start above the keyboard.
  const atFirst = customers.length > 0 && vehicles.length > 0 ? 3 : undefined;
  const sections = [
    vehicles.length > 0 && (
      <Fragment key="vehicles">
        <SectionTitle title="Vehicles" count={vehicles.length} />
        <FirstFew
          entries={vehicles}
          atFirst={atFirst}
          renderRow={vehicle => <FoundVehicle vehicle={vehicle} open={open} />}
        />
      </Fragment>
    ),
    customers.length > 0 && (
      <Fragment key="customers">
        <SectionTitle title="Customers" count={customers.length} />
        <FirstFew
          entries={customers}
          atFirst={atFirst}
          renderRow={customer => <FoundCustomer customer={customer} open={open} />}
        />
      </Fragment>
    ),
  ];
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={putKeyboardAway}
      contentContainerStyle={[layout.padded, layout.stack]}
    >
      {isLikeAPlate(query) || vehicles[0]?.plateNorm.startsWith(plateNorm) ? sections : sections.reverse()}
      {orders.length > 0 && <SectionTitle title="Open work orders" count={orders.length} />}
      {orders.map(({ id }) => (
        <OrderCard key={id} orderId={id} onPress={open.order} selected={id === openId} />
      ))}
      {!loaded && <Skeleton />}
      {loaded && found <= TOO_MANY && vehicles[0]?.plateNorm !== plateNorm && (
        <>
          <SectionTitle title={found > 0 ? 'Not here?' : 'Nothing found'} />
          <AddWhatWasTyped query={query} />
        </>
      )}
    </ScrollView>
  );
});
