import { restoreCustomer } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { Body, Button, Row, RowGroup, Skeleton } from '../../../components';
import { DrawnLater } from '../../../components/states/DrawnLater';
import { DeletedNotice } from '../../../components/states/DeletedNotice';
import { useAppSelector, useCan, useRecord } from '../../../redux/hooks';
import { selectKnownDues } from '../../../redux/selectors/customers';
import { selectById } from '../../../redux/selectors/records';
import { layout } from '../../../styles/layout';
import { ContactCard } from './ContactCard';
import { CustomerOrders, CustomerReceipts } from './CustomerHistory';
import { CustomerVehicles } from './CustomerVehicles';
import { DuesCard } from './DuesCard';

export function CustomerPane({ customerId }: { customerId: string }) {
  const navigation = useNavigation();
  const customer = useRecord('Customer', customerId);
  const dues = useAppSelector(state => selectKnownDues(state, customerId));
  const atDesk = useCan('desk');
  if (!customer) {
    return (
      <Body>
        <Skeleton />
      </Body>
    );
  }
  const takePayment = () => navigation.navigate('Payment', { kind: 'dues', customerId });
  const owes = dues !== null && dues > 0;
  return (
    <Body
      footer={
        atDesk && owes && <Button label="Take Payment" icon="cash-outline" onPress={takePayment} style={layout.fill} />
      }
    >
      {customer.deleted && (
        <DeletedNotice
          what="customer"
          restore={(_, { state }) => restoreCustomer(selectById(state, 'Customer', customerId))}
        />
      )}
      <ContactCard customer={customer} />
      <DuesCard customerId={customerId} dues={dues} />
      {atDesk && (
        <RowGroup>
          <Row
            icon="document-text-outline"
            title="Statement"
            detail="Invoices and payments for a period"
            onPress={() => navigation.navigate('Statement', { customerId })}
          />
        </RowGroup>
      )}
      <DrawnLater>
        {atDesk && !customer.deleted && <CustomerVehicles customerId={customerId} />}
        {atDesk && <CustomerOrders customerId={customerId} />}
        <CustomerReceipts customerId={customerId} />
      </DrawnLater>
    </Body>
  );
}
