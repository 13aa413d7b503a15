import {
  createSearch,
  findCustomers,
  findVehicles,
  showNumber,
  survivingVehicle,
  type WorkOrder,
} from '@baytill/domain';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { RootState } from '../types';
import { selectCustomersByName } from './customers';
import { selectAll } from './records';
import { selectShop } from './session';
import { selectFleet } from './vehicles';

const byNumber = createSearch<WorkOrder>(order => [showNumber(order)]);

/** A shorter query matches most open orders. */
const ORDERS_FROM_LENGTH = 3;

/** The customers and vehicles that a query finds, and the open orders of either or with that number. */
export const selectDeskMatches = createSelector(
  [
    selectCustomersByName,
    selectFleet,
    (state: RootState) => state.records.Vehicle,
    (state: RootState) => selectAll(state, 'WorkOrder'),
    (state: RootState) => selectShop(state).locale,
    (_: RootState, query: string) => query,
  ],
  (allCustomers, fleet, vehiclesById, openOrders, locale, query) => {
    const customers = findCustomers(allCustomers, query, locale);
    const vehicles = findVehicles(fleet, query, customers);
    const numbered = byNumber(openOrders, query);
    const isFound = (order: WorkOrder) =>
      numbered.includes(order) ||
      vehicles.includes(survivingVehicle(vehiclesById, order.vehicleId)!) ||
      customers.some(({ id }) => id === order.customerId);
    return { customers, vehicles, orders: query.length < ORDERS_FROM_LENGTH ? [] : openOrders.filter(isFound) };
  },
  // Only the last query's matches are worth their memory.
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);
