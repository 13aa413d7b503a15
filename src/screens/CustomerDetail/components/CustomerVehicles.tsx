import { compareText, formatOdometer } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { Button, Row, SectionTitle } from '../../../components';
import { FirstFew } from '../../../components/list/FirstFew';
import { vehicleRow } from '../../../components/vehicles/vehicleRow';
import { useAppSelector, useShop } from '../../../redux/hooks';
import { selectCustomerVehicles } from '../../../redux/selectors/vehicles';

export function CustomerVehicles({ customerId }: { customerId: string }) {
  const navigation = useNavigation();
  const shop = useShop();
  const vehicles = useAppSelector(state => selectCustomerVehicles(state, customerId));
  return (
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
        entries={[...vehicles].sort((a, b) => compareText(a.plateNorm, b.plateNorm))}
        none="Add their first vehicle to check it in."
        renderRow={vehicle => (
          <Row
            {...vehicleRow(vehicle, vehicle.odometer ? formatOdometer(vehicle.odometer, shop) : undefined)}
            onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}
          />
        )}
      />
    </>
  );
}
