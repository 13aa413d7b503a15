import { type Vehicle, vehicleTitle } from '@baytill/domain';
import { View } from 'react-native';
import { Plate } from '../basics/Plate';
import type { RowProps } from '../list/Row';

/** How every list shows a vehicle. */
export const vehicleRow = (vehicle: Vehicle, detail?: string): RowProps => ({
  title: vehicleTitle(vehicle),
  detail,
  trailing: null,
  aside: (
    <View>
      <Plate plate={vehicle.plate} size={14} />
    </View>
  ),
});
