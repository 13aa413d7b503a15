import { normalisePlate } from '@baytill/domain';
import { useDeferredValue, useState } from 'react';
import { useStore } from 'react-redux';
import { selectDeskMatches } from '../../../redux/selectors/deskSearch';
import type { RootState } from '../../../redux/types';
import type { Opener } from './useDetailOpener';

/** A sign alone, such as the + that starts a number, is not yet a search. */
const asQuery = (typed: string) => (normalisePlate(typed) ? typed.trim() : '');

export function useDeskSearch(open: Opener) {
  const store = useStore<RootState>();
  const [typed, setTyped] = useState('');
  const matchesOf = (query: string) => selectDeskMatches(store.getState(), query);

  /** The keyboard's search key opens a whole plate, or the only match. */
  function openSureMatch(query: string) {
    const { vehicles, customers, orders } = matchesOf(query);
    const [[vehicle], [customer], [order]] = [vehicles, customers, orders];
    if (vehicle && (vehicle.plateNorm === normalisePlate(query) || (vehicles.length === 1 && !customer))) {
      open.vehicle(vehicle.id);
    } else if (customer && customers.length === 1) {
      open.customer(customer.id);
    } else if (order && orders.length === 1 && !vehicle && !customer) {
      open.order(order.id);
    }
  }

  return {
    query: useDeferredValue(asQuery(typed)),
    box: {
      value: typed,
      onChange: setTyped,
      // A first search prepares every name and plate, so one runs while the keyboard rises.
      onFocus: () => matchesOf(asQuery(typed) || 'z'),
      onSubmitEditing: () => asQuery(typed) && openSureMatch(asQuery(typed)),
    },
  };
}
