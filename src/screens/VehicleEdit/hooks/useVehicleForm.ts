import { odometerWarning, recordsOf, saveVehicle, type VehicleDetails, vehicleForm } from '@baytill/domain';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useStore } from 'react-redux';
import { useZodForm } from '../../../components';
import { useAppSelector, useCommit, useShop } from '../../../redux/hooks';
import { selectVehicle, selectVehicleByPlate } from '../../../redux/selectors/vehicles';
import type { RootState } from '../../../redux/types';
import type { StackRoutes } from '../../../types/routes';

export function useVehicleForm(start: StackRoutes['VehicleEdit']) {
  const shop = useShop();
  const commit = useCommit();
  const stored = useAppSelector(state => selectVehicle(state, start.vehicleId));
  const store = useStore<RootState>();
  const schema = useMemo(
    () => vehicleForm(shop.locale, typed => Boolean(selectVehicleByPlate(store.getState(), typed))),
    [shop.locale, store],
  );
  const form = useZodForm(schema, {
    plate: stored?.plate ?? start.plate ?? '',
    customerId: stored?.customerId ?? start.customerId ?? '',
    make: stored?.make ?? '',
    model: stored?.model ?? '',
    year: String(stored?.year ?? ''),
    vin: stored?.vin ?? '',
    colour: stored?.colour ?? '',
    odometer: String(stored?.odometer ?? ''),
  });
  const [plate, make, odometer] = useWatch({ control: form.control, name: ['plate', 'make', 'odometer'] });
  const samePlate = useAppSelector(state => selectVehicleByPlate(state, plate));

  async function save(details: VehicleDetails) {
    const changes = await commit((ctx, { state }) =>
      saveVehicle(ctx, details, {
        stored: selectVehicle(state, start.vehicleId),
        samePlate: selectVehicleByPlate(state, details.plate),
      }),
    );
    return recordsOf(changes, 'Vehicle')[0]!;
  }

  return {
    form,
    stored,
    make,
    /** Another vehicle with the plate as typed. */
    duplicate: samePlate === stored ? undefined : samePlate,
    odometerUnit: shop.odometerUnit,
    lowOdometer: odometerWarning(odometer, stored?.odometer, shop),
    save,
  };
}

export type VehicleForm = ReturnType<typeof useVehicleForm>['form'];
