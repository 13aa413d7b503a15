import { arrangeFleet, dueForService, survivingVehicle, vehicleWithPlate } from '@baytill/domain';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../types';
import { selectAll } from './records';

export const selectFleet = createSelector((state: RootState) => state.records.Vehicle, arrangeFleet);

/** One vehicle, even if it is deleted. The id of a merged vehicle gives its survivor. */
export const selectVehicle = (state: RootState, id: string | null | undefined) =>
  survivingVehicle(state.records.Vehicle, id ?? '');

/** The plate may be written in any way. */
export const selectVehicleByPlate = (state: RootState, plate: string) => vehicleWithPlate(selectFleet(state), plate);

export const selectCustomerVehicles = (state: RootState, customerId: string) => selectFleet(state).ownedBy(customerId);

/** Every id that a vehicle's orders may name. A new array each time, so compare it with `shallowEqual`. */
export function selectVehicleIds(state: RootState, vehicleId: string): string[] {
  const id = selectVehicle(state, vehicleId)?.id ?? vehicleId;
  return [id, ...(selectFleet(state).mergedIds.get(id) ?? [])];
}

/** The ids of the vehicles that have an open order. */
export const selectInWorkshop = createSelector(
  (state: RootState) => state.records.Vehicle,
  (state: RootState) => selectAll(state, 'WorkOrder'),
  (byId, orders): ReadonlySet<string> =>
    new Set(orders.flatMap(order => survivingVehicle(byId, order.vehicleId)?.id ?? [])),
);

const selectAllDue = createSelector(
  (state: RootState) => selectFleet(state).listed,
  (_: RootState, today: string) => today,
  dueForService,
);

/** One that is in the workshop needs no reminder. */
export const selectDueForService = createSelector(selectAllDue, selectInWorkshop, (due, inWorkshop) =>
  due.filter(({ id }) => !inWorkshop.has(id)),
);
