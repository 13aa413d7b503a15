import { sortByName, type WorkOrder } from '@baytill/domain';
import { useMemo, useState } from 'react';
import { useAll } from '../../../redux/hooks';

const EVERYONE = 'everyone';
const NOBODY = 'nobody';

/** Offers the technicians who have open work, so a garage that names none sees no filter. */
export function useTechnicianFilter() {
  const orders = useAll('WorkOrder');
  const technicians = useAll('Technician');
  const [chosen, onChange] = useState(EVERYONE);
  return useMemo(() => {
    const whose = (order: WorkOrder) => technicians.find(({ id }) => id === order.technicianId)?.id ?? NOBODY;
    const busy = new Set(orders.map(whose));
    const named = sortByName(technicians).filter(({ id }) => busy.has(id));
    const choices = [
      { value: EVERYONE, label: 'Everyone' },
      ...named.map(({ id, name }) => ({ value: id, label: name })),
      ...(busy.has(NOBODY) ? [{ value: NOBODY, label: 'Unassigned' }] : []),
    ];
    const value = busy.has(chosen) ? chosen : EVERYONE;
    return {
      chips: named.length > 0 && { choices, value, onChange },
      shows: (order: WorkOrder) => value === EVERYONE || whose(order) === value,
    };
  }, [orders, technicians, chosen]);
}

export type TechnicianFilter = ReturnType<typeof useTechnicianFilter>;
