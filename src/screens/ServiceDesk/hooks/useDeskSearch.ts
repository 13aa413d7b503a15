import { createSearch, findVehicles, showNumber, survivingVehicle, type WorkOrder } from '@baytill/domain';
import { useCallback } from 'react';
import { useCustomerSearch } from '../../../components/customers/useCustomerSearch';
import { useAll, useAppSelector } from '../../../redux/hooks';
import { selectFleet } from '../../../redux/selectors/vehicles';

const byNumber = createSearch<WorkOrder>(order => [showNumber(order)]);

/** Finds customers, vehicles and the open orders of either, or an open order by its number. */
export function useDeskSearch() {
  const findCustomers = useCustomerSearch();
  const fleet = useAppSelector(selectFleet);
  const vehiclesById = useAppSelector(state => state.records.Vehicle);
  const openOrders = useAll('WorkOrder');
  return useCallback(
    (query: string) => {
      const customers = findCustomers(query);
      const vehicles = findVehicles(fleet, query, customers);
      const numbered = byNumber(openOrders, query);
      const customerIds = new Set(customers.map(({ id }) => id));
      const orders = openOrders.filter(
        order =>
          numbered.includes(order) ||
          customerIds.has(order.customerId) ||
          vehicles.includes(survivingVehicle(vehiclesById, order.vehicleId)!),
      );
      return { customers, vehicles, orders };
    },
    [findCustomers, fleet, vehiclesById, openOrders],
  );
}
