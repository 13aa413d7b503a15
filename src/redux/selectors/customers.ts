import { sortByName } from '@baytill/domain';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../types';
import { selectAll } from './records';

export const selectCustomersByName = createSelector(
  (state: RootState) => selectAll(state, 'Customer'),
  customers => sortByName(customers),
);
