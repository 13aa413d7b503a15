import { carryLine, checkIn, checkInForm, checkInStranger, recordsOf, type WorkOrderLine } from '@baytill/domain';
import { useState } from 'react';
import type { z } from 'zod';
import { toast, useZodForm } from '../../../components';
import { useAppDispatch, useAppSelector, useCommit, useRecord, useShop } from '../../../redux/hooks';
import { selectPriceList } from '../../../redux/selectors/orders';
import { selectById } from '../../../redux/selectors/records';
import { selectVehicle, selectVehicleByPlate } from '../../../redux/selectors/vehicles';
import { attachPhotos } from '../../../redux/thunks/photos';
import type { StackRoutes } from '../../../types/routes';

export function useCheckIn({ plate = '', repeat, ...start }: StackRoutes['CheckIn']) {
  const { locale } = useShop();
  const dispatch = useAppDispatch();
  const commit = useCommit();
  const [vehicleId, setVehicleId] = useState(start.vehicleId);
  const [customerId, chooseCustomer] = useState<string>();
  const [carried, setCarried] = useState<WorkOrderLine[]>([]);
  const vehicle = useAppSelector(state => selectVehicle(state, vehicleId));
  const customer = useRecord('Customer', customerId);
  const schema = checkInForm(locale, { vehicle: Boolean(vehicle), customer: Boolean(vehicle ?? customer) });
  const form = useZodForm(schema, {
    plate,
    name: '',
    phone: '',
    odometer: '',
    complaint: repeat?.complaint ?? '',
    promisedAt: null,
    photos: [],
  });

  function chooseVehicle(id: string | undefined) {
    setVehicleId(id);
    setCarried([]);
  }

  const carries = (line: WorkOrderLine) => carried.some(({ id }) => id === line.id);
  const toggleCarried = (line: WorkOrderLine) =>
    setCarried(carries(line) ? carried.filter(({ id }) => id !== line.id) : [...carried, line]);

  /** Gives the new order, or nothing if the stranger's plate turns out to be known. */
  async function save({ photos, ...values }: z.output<typeof schema>) {
    const stored = await commit((ctx, { state }) => {
      if (vehicle) {
        return checkIn(ctx, {
          ...values,
          vehicle: selectVehicle(state, vehicle.id)!,
          customerId: repeat?.customerId,
          customerReference: repeat?.customerReference,
          lines: [...(repeat?.lines ?? []), ...carried.map(line => carryLine(line, selectPriceList(state)))],
        });
      }
      const known = selectVehicleByPlate(state, values.plate);
      if (known) {
        chooseVehicle(known.id);
        toast.problem('This plate is already registered. Check its owner, then save.');
        return [];
      }
      return checkInStranger(ctx, { ...values, customer: selectById(state, 'Customer', customerId) });
    });
    const [order] = recordsOf(stored, 'WorkOrder');
    if (order) {
      // The order stands either way, and saving again would make a second.
      await dispatch(attachPhotos(order.id, 'check_in', photos)).catch(toast.problem);
    }
    return order;
  }

  return { form, vehicle, chooseVehicle, customer, chooseCustomer, carries, toggleCarried, save };
}

export type CheckInState = ReturnType<typeof useCheckIn>;
