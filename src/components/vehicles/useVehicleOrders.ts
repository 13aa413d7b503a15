import { compareText, type OrderRow } from '@baytill/domain';
import { useCallback } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector, useStored } from '../../redux/hooks';
import { selectVehicleIds } from '../../redux/selectors/vehicles';
import type { Reader } from '../../storage/Reader';

export const newestOrders = (tables: readonly Record<string, OrderRow>[]) =>
  tables.flatMap(rows => Object.values(rows)).sort((a, b) => compareText(b.createdAt, a.createdAt));

/** `vehicleIds` comes from `selectVehicleIds`. */
export const readVehicleOrders = async (read: Reader, vehicleIds: readonly string[]) =>
  newestOrders(await read.indexes('vehicleOrders', vehicleIds));

/** A vehicle's orders, newest first, with those of the vehicles merged into it. */
export function useVehicleOrders(vehicleId: string) {
  const ids = useAppSelector(state => selectVehicleIds(state, vehicleId), shallowEqual);
  return useStored(useCallback(read => readVehicleOrders(read, ids), [ids]));
}
