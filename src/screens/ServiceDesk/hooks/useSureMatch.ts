import { normalisePlate } from '@baytill/domain';
import { useStore } from 'react-redux';
import { selectDeskMatches } from '../../../redux/selectors/deskSearch';
import type { RootState } from '../../../redux/types';
import type { Opener } from './useDetailOpener';

/** The keyboard's search key opens a whole plate, or the only match. */
export function useSureMatch(open: Opener) {
  const store = useStore<RootState>();
  return (entered: string) => {
    const { vehicles, customers, orders } = selectDeskMatches(store.getState(), entered);
    const [[vehicle], [customer], [order]] = [vehicles, customers, orders];
    if (vehicle && (vehicle.plateNorm === normalisePlate(entered) || (vehicles.length === 1 && !customer))) {
      open.vehicle(vehicle.id);
    } else if (customer && customers.length === 1) {
      open.customer(customer.id);
    } else if (order && orders.length === 1 && !vehicle && !customer) {
      open.order(order.id);
    }
  };
}
