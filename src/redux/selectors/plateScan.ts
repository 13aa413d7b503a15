import { createPlateMatcher } from '@baytill/domain';
import { createSelector } from '@reduxjs/toolkit';
import { selectFleet } from './vehicles';

export const selectPlateMatcher = createSelector(selectFleet, fleet => createPlateMatcher(fleet.byPlate.keys()));
