import { findVehicles, normalisePlate, placeholderPlate } from '@baytill/domain';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button, Card, Row, RowGroup, TextField, Txt } from '../../../components';
import { customerRow } from '../../../components/customers/customerRow';
import { PhoneField } from '../../../components/customers/PhoneField';
import { useCustomerSearch } from '../../../components/customers/useCustomerSearch';
import { VehiclePicker } from '../../../components/vehicles/VehiclePicker';
import { vehicleRow } from '../../../components/vehicles/vehicleRow';
import { newId } from '../../../devices/newId';
import { useDevices } from '../../../devices/useDevices';
import { useAppSelector, useShop } from '../../../redux/hooks';
import { selectFleet } from '../../../redux/selectors/vehicles';
import { layout } from '../../../styles/layout';
import type { CheckInState } from '../hooks/useCheckIn';
import { styles } from '../styles';

const MATCHES_SHOWN = 3;
/** Fewer letters than this would match half the shop. */
const TELLING_LENGTH = 3;

/** What is typed in a field, once it is enough to search by. */
function useQuery({ control }: CheckInState['form'], name: 'plate' | 'name') {
  const typed = useDeferredValue(useWatch({ control, name }));
  return normalisePlate(typed).length >= TELLING_LENGTH ? typed : null;
}

const Matches = ({ title, children }: { title: string; children: ReactElement[] }) =>
  children.length > 0 && (
    <View style={styles.matches}>
      <Txt size={12} weight="semibold" tone="brand">
        {title}
      </Txt>
      {children}
    </View>
  );

function KnownPlates({ form, chooseVehicle }: CheckInState) {
  const fleet = useAppSelector(selectFleet);
  const customers = useAppSelector(state => state.records.Customer);
  const query = useQuery(form, 'plate');
  const found = useMemo(() => (query ? findVehicles(fleet, query, []) : []), [fleet, query]);
  const choose = (id: string) => () => {
    // What was typed was only a search, so leaving need not ask about it.
    form.resetField('plate');
    chooseVehicle(id);
  };
  return (
    <Matches title="Already registered">
      {found.slice(0, MATCHES_SHOWN).map(vehicle => (
        <Row
          key={vehicle.id}
          {...vehicleRow(vehicle, customers.get(vehicle.customerId)?.name)}
          onPress={choose(vehicle.id)}
        />
      ))}
    </Matches>
  );
}

function KnownNames({ form, chooseCustomer }: CheckInState) {
  const find = useCustomerSearch();
  const query = useQuery(form, 'name');
  const found = useMemo(() => (query ? find(query) : []), [find, query]);
  return (
    <Matches title="Already a customer">
      {found.slice(0, MATCHES_SHOWN).map(customer => (
        <Row key={customer.id} {...customerRow(customer)} onPress={() => chooseCustomer(customer.id)} />
      ))}
    </Matches>
  );
}

/** Registers a car and its owner, and offers those that the shop knows as they are typed. */
export function StrangerFields(checkIn: CheckInState) {
  const { form, customer, chooseCustomer, chooseVehicle } = checkIn;
  const devices = useDevices();
  const shop = useShop();
  const hasVehicles = useAppSelector(state => selectFleet(state).listed.length > 0);
  const [finding, setFinding] = useState(false);
  const [scanned] = useState(() => form.getValues('plate') !== '');
  const noPlate = () =>
    form.setValue('plate', placeholderPlate(newId(devices)), { shouldDirty: true, shouldValidate: true });
  return (
    <>
      <RowGroup>
        {hasVehicles && (
          <Row
            icon="search-outline"
            title="Find a known vehicle"
            detail="By plate, name or phone"
            onPress={() => setFinding(true)}
          />
        )}
      </RowGroup>
      <Card style={styles.card}>
        <View style={layout.pair}>
          <TextField form={form} name="plate" label="Plate" kind="code" autoFocus={!scanned} style={layout.fill} />
          <Button kind="secondary" label="No plate" onPress={noPlate} style={styles.besideField} />
        </View>
        <KnownPlates {...checkIn} />
        {customer ? (
          <Row
            {...customerRow(customer)}
            trailing={
              <Button
                kind="link"
                label="Change"
                aria-label="Change customer"
                onPress={() => chooseCustomer(undefined)}
              />
            }
          />
        ) : (
          <>
            <TextField form={form} name="name" label="Name" kind="name" autoFocus={scanned} />
            <KnownNames {...checkIn} />
            <PhoneField form={form} name="phone" />
          </>
        )}
        <TextField form={form} name="odometer" label="Odometer" kind="whole" suffix={shop.odometerUnit} />
      </Card>
      {finding && <VehiclePicker onPick={({ id }) => chooseVehicle(id)} onClose={() => setFinding(false)} />}
    </>
  );
}
