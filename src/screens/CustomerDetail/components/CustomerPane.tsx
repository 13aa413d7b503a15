import { formatOdometer, restoreCustomer } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { Body, Button, Loadable, Row, RowGroup, SectionTitle, Skeleton } from '../../../components';
import { FirstFew } from '../../../components/list/FirstFew';
import { ReceiptListRow } from '../../../components/receipts/ReceiptListRow';
import { BelowTheFold } from '../../../components/states/BelowTheFold';
import { DeletedNotice } from '../../../components/states/DeletedNotice';
import { OrderHistory } from '../../../components/orders/OrderHistory';
import { vehicleRow } from '../../../components/vehicles/vehicleRow';
import { useCan, useShop } from '../../../redux/hooks';
import { selectById } from '../../../redux/selectors/records';
import { layout } from '../../../styles/layout';
import { useCustomerDetail } from '../hooks/useCustomerDetail';
import { ContactCard } from './ContactCard';
import { DuesCard } from './DuesCard';

export function CustomerPane({ customerId }: { customerId: string }) {
  const navigation = useNavigation();
  const shop = useShop();
  const { customer, dues, vehicles, orders, receipts } = useCustomerDetail(customerId);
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
      {atDesk && !customer.deleted && (
        <>
          <SectionTitle title="Vehicles">
            <Button
              kind="link"
              label="+ Add"
              aria-label="Add vehicle"
              onPress={() => navigation.navigate('VehicleEdit', { customerId })}
            />
          </SectionTitle>
          <FirstFew
            entries={vehicles}
            none="Add their first vehicle to check it in."
            renderRow={vehicle => (
              <Row
                {...vehicleRow(vehicle, vehicle.odometer ? formatOdometer(vehicle.odometer, shop) : undefined)}
                onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}
              />
            )}
          />
        </>
      )}
      <BelowTheFold>
        {atDesk && (
          <>
            <SectionTitle title="Work orders" />
            <OrderHistory orders={orders} showPlate none="No work orders yet." />
          </>
        )}
        <SectionTitle title="Receipts" />
        <Loadable from={dues === null ? { ...receipts, data: undefined } : receipts} cards={1}>
          {({ rows, markOf }) => (
            <FirstFew
              entries={rows}
              none="No receipts yet."
              renderRow={row => <ReceiptListRow row={row} mark={markOf(row)} showDay />}
            />
          )}
        </Loadable>
      </BelowTheFold>
    </Body>
  );
}
