import {
  findVehicles,
  MOST_PLATE_SUGGESTIONS,
  normalisePlate,
  type PlateMatch,
  type Vehicle,
  vehicleWithPlate,
} from '@baytill/domain';
import { useState } from 'react';
import { useStore } from 'react-redux';
import { useAppSelector } from '../../../redux/hooks';
import { selectPlateMatcher } from '../../../redux/selectors/plateScan';
import { selectWorkingSetLoaded } from '../../../redux/selectors/sync';
import { selectFleet } from '../../../redux/selectors/vehicles';
import type { RootState } from '../../../redux/types';

/** A plate that has not opened a vehicle, with those that it may be. */
export interface PlateOffer {
  plate: string;
  isKnown: boolean;
  vehicles: Vehicle[];
}

const WHOLE_VIEW = { x: 0, y: 0, width: 1, height: 1 };

export function usePlateScan(open: (vehicle: Vehicle) => void) {
  const fleet = useAppSelector(selectFleet);
  const store = useStore<RootState>();
  const [typed, setTyped] = useState('');
  const [seen, setSeen] = useState<PlateMatch>();

  const vehiclesOf = (plates: string[]) => plates.flatMap(plate => vehicleWithPlate(fleet, plate) ?? []);
  const openPlate = (plate: string) => vehiclesOf([plate]).forEach(open);
  const offerOf = (plate: string, vehicles: readonly Vehicle[]): PlateOffer => ({
    plate,
    isKnown: vehicleWithPlate(fleet, plate) !== undefined,
    vehicles: vehicles.slice(0, MOST_PLATE_SUGGESTIONS),
  });

  // People mistake O for 0 as cameras do.
  function resembling() {
    const near = selectPlateMatcher(store.getState())([{ text: normalisePlate(typed), ...WHOLE_VIEW }]);
    return vehiclesOf(near.open ? [near.open] : near.suggestions);
  }

  function typedOffer(): PlateOffer {
    const containing = findVehicles(fleet, typed, []);
    return offerOf(typed.trim().toUpperCase(), containing.length > 0 ? containing : resembling());
  }

  return {
    loading: !useAppSelector(selectWorkingSetLoaded),
    typed,
    setTyped,
    openPlate,
    takeMatch: (found: PlateMatch) => (found.open ? openPlate(found.open) : setSeen(found)),
    offer: normalisePlate(typed) ? typedOffer() : seen && offerOf(seen.read, vehiclesOf(seen.suggestions)),
  };
}
