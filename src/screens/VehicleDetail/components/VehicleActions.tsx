import { deleteVehicle } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { IconButton, MoreMenu, type Tone } from '../../../components';
import { useDeletion } from '../../../components/dialog/useDeletion';
import { useAppSelector } from '../../../redux/hooks';
import { selectInWorkshop, selectVehicle } from '../../../redux/selectors/vehicles';

export function VehicleActions({ vehicleId, tone, onDeleted }: { vehicleId: string; tone: Tone; onDeleted(): void }) {
  const navigation = useNavigation();
  const askToDelete = useDeletion();
  const vehicle = useAppSelector(state => selectVehicle(state, vehicleId));
  if (!vehicle || vehicle.deleted) {
    return null;
  }
  const remove = () =>
    askToDelete({
      name: vehicle.plate,
      consequence:
        'It can no longer be found by its plate. Its work orders and receipts stay with their customer. If it was sold, change its owner instead.',
      changes: state => deleteVehicle(selectVehicle(state, vehicle.id)!, selectInWorkshop(state).has(vehicle.id)),
      onDeleted,
    });
  return (
    <>
      <IconButton
        icon="create-outline"
        label="Edit vehicle"
        tone={tone}
        onPress={() => navigation.navigate('VehicleEdit', { vehicleId })}
      />
      <MoreMenu
        title={vehicle.plate}
        tone={tone}
        actions={[{ title: 'Delete vehicle', icon: 'trash-outline', tone: 'brand', onPress: remove }]}
      />
    </>
  );
}
