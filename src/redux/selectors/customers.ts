import { createNameSorter, type Customer, type CustomerTies } from '@baytill/domain';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../types';
import { selectDues } from './dues';
import { selectAll } from './records';
import { selectHistoryLoaded } from './sync';
import { selectCustomerVehicles, selectInWorkshop } from './vehicles';

export const selectCustomersByName = createSelector(
  (state: RootState) => selectAll(state, 'Customer'),
  createNameSorter<Customer>(),
);

/** Null until the device holds all the history that dues are made of. */
export const selectKnownDues = (state: RootState, customerId: string) =>
  selectHistoryLoaded(state) ? selectDues(state, customerId) : null;

export const selectCustomerTies = (state: RootState, customerId: string): CustomerTies => ({
  dues: selectKnownDues(state, customerId),
  hasOpenOrder: selectAll(state, 'WorkOrder').some(order => order.customerId === customerId),
  vehicles: selectCustomerVehicles(state, customerId),
  inWorkshop: selectInWorkshop(state),
});
