import { restoreCustomer, saveVehicle } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { Body, Button, Skeleton } from '../../../components';
import { SentMails } from '../../../components/documents/SentMails';
import { DeletedNotice } from '../../../components/states/DeletedNotice';
import { AddedLater } from '../../../components/states/DrawnLater';
import { useAppSelector } from '../../../redux/hooks';
import { selectById } from '../../../redux/selectors/records';
import { selectVehicle, selectVehicleByPlate } from '../../../redux/selectors/vehicles';
import type { Command } from '../../../redux/thunks/commit';
import { layout } from '../../../styles/layout';
import { OwnerSection } from './OwnerSection';
import { ServiceHistory } from './ServiceHistory';
import { NextServiceRow, VehicleCard } from './VehicleCard';

const restoreWithOwner =
  (vehicleId: string): Command =>
  (ctx, { state }) => {
    const stored = selectVehicle(state, vehicleId)!;
    const { plate, customerId } = stored;
    return [
      ...restoreCustomer(selectById(state, 'Customer', customerId)),
      ...saveVehicle(ctx, { plate, customerId }, { stored, samePlate: selectVehicleByPlate(state, plate) }),
    ];
  };

export function VehiclePane({ vehicleId }: { vehicleId: string }) {
  const navigation = useNavigation();
  const vehicle = useAppSelector(state => selectVehicle(state, vehicleId));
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
        <DeletedNotice what="vehicle" restore={restoreWithOwner(vehicle.id)} />
      ) : (
        <NextServiceRow vehicle={vehicle} />
      )}
      <AddedLater>
        <OwnerSection vehicle={vehicle} />
        <ServiceHistory vehicle={vehicle} />
        <SentMails subjectId={vehicle.id} />
      </AddedLater>
    </Body>
  );
}
