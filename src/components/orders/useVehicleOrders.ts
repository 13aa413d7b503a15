import { useCallback } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector, useStored } from '../../redux/hooks';
import { selectVehicleIds } from '../../redux/selectors/vehicles';
import { readVehicleOrders } from '../../storage/queries/orders';

/** A vehicle's orders, newest first, with those of the vehicles merged into it. */
export function useVehicleOrders(vehicleId: string) {
  const ids = useAppSelector(state => selectVehicleIds(state, vehicleId), shallowEqual);
  return useStored(useCallback(read => readVehicleOrders(read, ids), [ids]));
}
