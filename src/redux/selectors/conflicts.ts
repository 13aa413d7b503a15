import { type Conflict, openConflicts } from '@baytill/domain';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../types';
import { selectCan } from './session';
import { selectHistoryLoaded } from './sync';
import { selectFleet } from './vehicles';

const NONE: Conflict[] = [];

const selectMergedVehicles = createSelector(
  selectFleet,
  (state: RootState) => state.records.Vehicle,
  ({ mergedIds }, byId) => new Map([...mergedIds].flat(2).map(id => [id, byId.get(id)!])),
);

const selectOpen = createSelector(
  (state: RootState) => state.records.marked,
  selectMergedVehicles,
  (state: RootState) => state.records.Resolution,
  openConflicts,
);

/** Empty for anyone but an owner, and until all that a conflict may refer to has arrived. */
export const selectConflicts = (state: RootState) =>
  selectCan(state, 'manage') && selectHistoryLoaded(state) ? selectOpen(state) : NONE;
