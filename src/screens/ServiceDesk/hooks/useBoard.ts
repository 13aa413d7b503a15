import { compareText, STATUS_NAMES, type WorkOrder } from '@baytill/domain';
import { useMemo } from 'react';
import { useAll } from '../../../redux/hooks';

export const STATUSES = ['checked_in', 'in_progress', 'awaiting_parts', 'completed'] as const;

/** A status's heading, or one order under it. */
type BoardEntry = { id: string; title: string; count: number } | WorkOrder;

/** What is promised soonest comes first, then what came in first. */
const byUrgency = (a: WorkOrder, b: WorkOrder) =>
  Number(!a.promisedAt) - Number(!b.promisedAt) ||
  compareText(a.promisedAt ?? a.createdAt, b.promisedAt ?? b.createdAt);

export function useBoard(shows: (order: WorkOrder) => boolean): BoardEntry[] {
  const orders = useAll('WorkOrder');
  return useMemo(() => {
    const shown = orders.filter(shows).sort(byUrgency);
    return STATUSES.flatMap(status => {
      const group = shown.filter(order => order.status === status);
      return group.length === 0 ? [] : [{ id: status, title: STATUS_NAMES[status], count: group.length }, ...group];
    });
  }, [orders, shows]);
}
