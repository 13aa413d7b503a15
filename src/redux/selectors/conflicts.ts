import { type Conflict, openConflicts } from '@baytill/domain';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../types';
import { selectCan } from './session';
import { selectHistoryLoaded } from './sync';

const NONE: Conflict[] = [];

const selectOpen = createSelector(
  (state: RootState) => state.records.marked,
  (state: RootState) => state.records.Vehicle,
  (state: RootState) => state.records.Resolution,
  openConflicts,
);

/** Empty for anyone but an owner, and until all that a conflict may refer to has arrived. */
export const selectConflicts = (state: RootState) =>
  selectCan(state, 'manage') && selectHistoryLoaded(state) ? selectOpen(state) : NONE;
