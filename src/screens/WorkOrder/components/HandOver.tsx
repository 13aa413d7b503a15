import { describeNextService, readyMessage, serviceStanding } from '@baytill/domain';
import { View } from 'react-native';
import { Row, RowGroup, SectionTitle } from '../../../components';
import { ContactButtons } from '../../../components/customers/ContactButtons';
import { useAppSelector, useShop, useToday } from '../../../redux/hooks';
import { selectVehicle } from '../../../redux/selectors/vehicles';
import { styles } from '../styles';
import type { OrderProps } from '../types';

/** What may follow once the work is done. None of it stands in the way of the invoice. */
export function HandOver({ view: { order, customer, bill, deposit, sale }, show }: OrderProps) {
  const shop = useShop();
  const today = useToday();
  const vehicle = useAppSelector(state => selectVehicle(state, order.vehicleId));
  // A quick job goes straight to its invoice, so its next service can still be set that day.
  if (!vehicle || vehicle.deleted || (order.status !== 'completed' && sale?.day !== today)) {
    return null;
  }
  const planned = describeNextService(vehicle, shop);
  const stale = planned && serviceStanding(vehicle, today) !== 'later';
  const contact = customer?.phone || customer?.email;
  return (
    <>
      <SectionTitle title="Hand-over" />
      <RowGroup>
        {order.status === 'completed' && contact ? (
          <View style={styles.contact}>
            <Row icon="key-outline" title="Say that it is ready" detail={`${customer.name} · ${contact}`} />
            <ContactButtons customer={customer} message={readyMessage(shop, customer, vehicle, bill.total - deposit)} />
          </View>
        ) : null}
        <Row
          icon="calendar-outline"
          title="Next service"
          detail={stale ? `Still shows as due: ${planned}` : planned || 'Set a date or an odometer'}
          onPress={() => show({ name: 'nextService' })}
        />
      </RowGroup>
    </>
  );
}
