import { createPlateMatcher } from '@baytill/domain';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { selectFleet } from './vehicles';

// Every check-in changes a vehicle, but seldom a plate.
const matcherOf = lruMemoize(createPlateMatcher, shallowEqual);

export const selectPlateMatcher = createSelector(selectFleet, fleet =>
  matcherOf(fleet.listed.map(({ plateNorm }) => plateNorm)),
);
