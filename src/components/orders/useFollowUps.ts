import { useCallback } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector, useStored } from '../../redux/hooks';
import { selectVehicleIds } from '../../redux/selectors/vehicles';
import { readFollowUps } from '../../storage/queries/orders';

/** What a vehicle's orders leave behind: work that was declined, and warranties, whether or not they still last. */
export function useFollowUps(vehicleId: string) {
  const ids = useAppSelector(state => selectVehicleIds(state, vehicleId), shallowEqual);
  return useStored(useCallback(read => readFollowUps(read, ids), [ids]));
}
