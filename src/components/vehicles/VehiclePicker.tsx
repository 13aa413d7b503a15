import { findVehicles, type Vehicle } from '@baytill/domain';
import { useCallback } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectFleet } from '../../redux/selectors/vehicles';
import { useCustomerSearch } from '../customers/useCustomerSearch';
import { PickerDialog } from '../dialog/PickerDialog';
import { vehicleRow } from './vehicleRow';

interface VehiclePickerProps {
  onPick(vehicle: Vehicle): unknown;
  /** Also called after a pick. */
  onClose(): void;
}

/** Finds a vehicle by its plate, or by its owner's name or phone. */
export function VehiclePicker({ onPick, onClose }: VehiclePickerProps) {
  const fleet = useAppSelector(selectFleet);
  const customers = useAppSelector(state => state.records.Customer);
  const findOwners = useCustomerSearch();
  const pick = (vehicle: Vehicle) => {
    onClose();
    return onPick(vehicle);
  };
  return (
    <PickerDialog
      title="Choose a vehicle"
      placeholder="Plate, name or phone"
      find={useCallback((query: string) => findVehicles(fleet, query, findOwners(query)), [fleet, findOwners])}
      describe={vehicle => vehicleRow(vehicle, customers.get(vehicle.customerId)?.name)}
      onPick={pick}
      onClose={onClose}
      emptyMessage="No vehicles yet."
    />
  );
}
