import { vehicleTitle } from '@baytill/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector, useRecord } from '../../redux/hooks';
import { selectVehicle } from '../../redux/selectors/vehicles';
import { layout } from '../../styles/layout';
import { Plate } from '../basics/Plate';
import { Txt } from '../basics/Txt';

interface VehicleSummaryProps {
  vehicleId: string;
  /** An order's customer, who may not be today's owner. */
  customerId?: string;
  /** At the right of the plate. */
  children?: ReactNode;
}

/** The plate, with "2019 Toyota Hilux · Elm Farm" under it. */
export function VehicleSummary({ vehicleId, customerId, children }: VehicleSummaryProps) {
  const vehicle = useAppSelector(state => selectVehicle(state, vehicleId));
  const customer = useRecord('Customer', customerId ?? vehicle?.customerId);
  return (
    <View style={styles.summary}>
      <View style={[layout.spread, styles.top]}>
        {vehicle && <Plate plate={vehicle.plate} />}
        {children}
      </View>
      <Txt weight="bold" numberOfLines={3}>
        {vehicleTitle(vehicle ?? {})}
        {customer && <Txt size={14} tone="muted">{` · ${customer.name}`}</Txt>}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 8 },
  top: { flexWrap: 'wrap', rowGap: 6 },
});
