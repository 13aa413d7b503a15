import { useNavigation } from '@react-navigation/native';
import { Body, Button, Notice, SectionTitle, Skeleton } from '../../../components';
import { VehicleFollowUps } from '../../../components/orders/VehicleFollowUps';
import { OrderHistory } from '../../../components/vehicles/OrderHistory';
import { useVehicleOrders } from '../../../components/vehicles/useVehicleOrders';
import { useAppSelector } from '../../../redux/hooks';
import { selectVehicle } from '../../../redux/selectors/vehicles';
import { layout } from '../../../styles/layout';
import { OwnerSection } from './OwnerSection';
import { NextServiceRow, VehicleCard } from './VehicleCard';

export function VehiclePane({ vehicleId }: { vehicleId: string }) {
  const navigation = useNavigation();
  const vehicle = useAppSelector(state => selectVehicle(state, vehicleId));
  const orders = useVehicleOrders(vehicleId);
  if (!vehicle) {
    return (
      <Body>
        <Skeleton />
      </Body>
    );
  }
  const checkIn = () => navigation.navigate('CheckIn', { vehicleId: vehicle.id });
  return (
    <Body
      footer={
        !vehicle.deleted && <Button label="Check In" icon="clipboard-outline" onPress={checkIn} style={layout.fill} />
      }
    >
      <VehicleCard vehicle={vehicle} />
      {vehicle.deleted ? (
        <Notice mood="neutral" icon="trash-outline" message="This vehicle has been deleted." />
      ) : (
        <NextServiceRow vehicle={vehicle} />
      )}
      <OwnerSection vehicle={vehicle} />
      <VehicleFollowUps vehicleId={vehicle.id} />
      <SectionTitle title="Service history" />
      <OrderHistory orders={orders} none="No visits yet. Check it in to start its history." />
    </Body>
  );
}
