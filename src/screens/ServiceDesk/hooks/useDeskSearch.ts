import { normalisePlate } from '@baytill/domain';
import { useDeferredValue, useState } from 'react';
import { useStore } from 'react-redux';
import { selectDeskMatches } from '../../../redux/selectors/deskSearch';
import type { RootState } from '../../../redux/types';
import type { Opener } from './useDetailOpener';

/** A sign alone, such as the + that starts a number, is not yet a search. */
const asQuery = (typed: string) => (normalisePlate(typed) ? typed.trim() : '');

/** Sought unseen while the keyboard rises. That prepares every name and plate, and builds the rows for the first key. */
const REHEARSED = 'z';

export function useDeskSearch(open: Opener) {
  const store = useStore<RootState>();
  const [typed, setTyped] = useState('');
  const [focused, setFocused] = useState(false);
  const query = useDeferredValue(asQuery(typed));

  /** The keyboard's search key opens a whole plate, or the only match. */
  function openSureMatch(entered: string) {
    const { vehicles, customers, orders } = selectDeskMatches(store.getState(), entered);
    const [[vehicle], [customer], [order]] = [vehicles, customers, orders];
    if (vehicle && (vehicle.plateNorm === normalisePlate(entered) || (vehicles.length === 1 && !customer))) {
      open.vehicle(vehicle.id);
    } else if (customer && customers.length === 1) {
      open.customer(customer.id);
    } else if (order && orders.length === 1 && !vehicle && !customer) {
      open.order(order.id);
    }
  }

  return {
    query,
    sought: query || (focused ? REHEARSED : ''),
    box: {
      value: typed,
      onChange: setTyped,
      onFocus: () => setFocused(true),
      onBlur: () => setFocused(false),
      onSubmitEditing: () => asQuery(typed) && openSureMatch(asQuery(typed)),
    },
  };
}
