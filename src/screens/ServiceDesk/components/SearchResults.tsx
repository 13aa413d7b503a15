import { normalisePlate } from '@baytill/domain';
import { Fragment, memo } from 'react';
import { ScrollView } from 'react-native';
import { Row, SectionTitle, Skeleton } from '../../../components';
import { customerRow } from '../../../components/customers/customerRow';
import { FirstFew } from '../../../components/list/FirstFew';
import { OrderCard } from '../../../components/orders/OrderCard';
import { vehicleRow } from '../../../components/vehicles/vehicleRow';
import { useAppSelector } from '../../../redux/hooks';
import { selectDeskMatches } from '../../../redux/selectors/deskSearch';
import { selectWorkingSetLoaded } from '../../../redux/selectors/sync';
import { layout } from '../../../styles/layout';
import type { Opener } from '../hooks/useDetailOpener';
import { AddWhatWasTyped, isLikeAPlate } from './AddWhatWasTyped';

export const SearchResults = memo(({ query, open, openId }: { query: string; open: Opener; openId?: string }) => {
  const { customers, vehicles, orders } = useAppSelector(state => selectDeskMatches(state, query));
  const owners = useAppSelector(state => state.records.Customer);
  const loaded = useAppSelector(selectWorkingSetLoaded);
  const anyFound = customers.length + vehicles.length + orders.length > 0;
  const plateNorm = normalisePlate(query);
  const sections = [
    vehicles.length > 0 && (
      <Fragment key="vehicles">
        <SectionTitle title="Vehicles" count={vehicles.length} />
        <FirstFew
          entries={vehicles}
          renderRow={vehicle => (
            <Row {...vehicleRow(vehicle, owners[vehicle.customerId]?.name)} onPress={() => open.vehicle(vehicle.id)} />
          )}
        />
      </Fragment>
    ),
    customers.length > 0 && (
      <Fragment key="customers">
        <SectionTitle title="Customers" count={customers.length} />
        <FirstFew
          entries={customers}
          renderRow={customer => <Row {...customerRow(customer)} onPress={() => open.customer(customer.id)} />}
        />
      </Fragment>
    ),
  ];
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[layout.padded, layout.stack]}
    >
      {isLikeAPlate(query) || vehicles[0]?.plateNorm.startsWith(plateNorm) ? sections : sections.reverse()}
      {orders.length > 0 && <SectionTitle title="Open work orders" count={orders.length} />}
      {orders.map(({ id }) => (
        <OrderCard key={id} orderId={id} onPress={open.order} selected={id === openId} />
      ))}
      {!loaded && <Skeleton />}
      {loaded && vehicles[0]?.plateNorm !== plateNorm && (
        <>
          <SectionTitle title={anyFound ? 'Not here?' : 'Nothing found'} />
          <AddWhatWasTyped query={query} />
        </>
      )}
    </ScrollView>
  );
});
