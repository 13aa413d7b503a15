import { Card, FormScreen, SectionTitle } from '../../components';
import { ComplaintField, PromisedField } from '../../components/orders/ArrivalFields';
import { QuotedLines } from '../../components/orders/LineList';
import type { RouteProps } from '../../types/routes';
import { ArrivalPhotos } from './components/ArrivalPhotos';
import { KnownVehicle } from './components/KnownVehicle';
import { StrangerFields } from './components/StrangerFields';
import { useCheckIn } from './hooks/useCheckIn';
import { styles } from './styles';

export function CheckInScreen({ navigation, route: { params } }: RouteProps<'CheckIn'>) {
  const checkIn = useCheckIn(params);
  const { form, vehicle, save } = checkIn;
  const openOrder = (orderId: string) => navigation.replace('WorkOrder', { orderId });
  return (
    <FormScreen
      title="Check In"
      form={form}
      onSave={async values => {
        const order = await save(values);
        if (order) {
          openOrder(order.id);
        }
      }}
    >
      {vehicle ? (
        <KnownVehicle
          {...checkIn}
          vehicle={vehicle}
          customerId={params.repeat?.customerId ?? vehicle.customerId}
          canChange={!params.vehicleId}
          onOpenOrder={openOrder}
        />
      ) : (
        <StrangerFields {...checkIn} />
      )}
      <Card style={styles.card}>
        <ComplaintField form={form} name="complaint" />
        <PromisedField form={form} name="promisedAt" />
      </Card>
      <ArrivalPhotos form={form} />
      {params.repeat && (
        <>
          <SectionTitle title={`Repeated from ${params.repeat.number}`} />
          <QuotedLines lines={params.repeat.lines} />
        </>
      )}
    </FormScreen>
  );
}
