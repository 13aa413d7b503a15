import { type Vehicle, vehicleTitle } from '@baytill/domain';
import { StyleSheet, View } from 'react-native';
import { Plate } from '../basics/Plate';
import type { RowProps } from '../list/Row';

/** How every list shows a vehicle. */
export const vehicleRow = (vehicle: Vehicle, detail?: string): RowProps => ({
  title: vehicleTitle(vehicle),
  detail,
  trailing: (
    <View style={styles.plate}>
      <Plate plate={vehicle.plate} size={14} />
    </View>
  ),
});

const styles = StyleSheet.create({
  plate: { maxWidth: '50%' },
});
