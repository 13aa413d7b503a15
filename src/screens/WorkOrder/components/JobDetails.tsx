import { formatNearTime, isOpenOrder, lateness } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { Icon, type IconName, Row, RowGroup, SectionTitle } from '../../../components';
import { customerRow } from '../../../components/customers/customerRow';
import { useNow, useRecord, useShop } from '../../../redux/hooks';
import type { OrderProps, Sheet } from '../types';
import { Fact } from './Fact';

/** A closed order leaves out what was never filled in. */
export function JobDetails({ view: { order, customer }, show }: OrderProps) {
  const navigation = useNavigation();
  const shop = useShop();
  const now = useNow();
  const technician = useRecord('Technician', order.technicianId);
  const open = isOpenOrder(order);
  const promised = order.promisedAt && formatNearTime(order.promisedAt, now, shop);

  const fact = (
    icon: IconName,
    label: string,
    value: string | null | undefined,
    sheet: Sheet,
    alert?: string | null,
  ) =>
    open || value ? <Fact {...{ icon, label, value, alert }} onPress={open ? () => show(sheet) : undefined} /> : null;

  return (
    <>
      <SectionTitle title="The job" />
      <RowGroup>
        {customer && (
          <Row
            {...customerRow(customer)}
            trailing={<Icon name="chevron-forward" tone="muted" />}
            onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
          />
        )}
        {fact('time-outline', 'Promised time', promised, { name: 'arrival' }, lateness(order, now))}
        {fact('build-outline', 'Technician', technician?.name, { name: 'technician' })}
        {fact('chatbox-ellipses-outline', 'Note for the customer', order.customerNote, { name: 'notes' })}
        {fact('eye-off-outline', 'Note for staff', order.staffNote, { name: 'notes' })}
        {fact('bookmark-outline', "Customer's order reference", order.customerReference, { name: 'notes' })}
      </RowGroup>
    </>
  );
}
