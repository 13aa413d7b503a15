import { declinedWork, recordsOf, warrantiesOf } from '@baytill/domain';
import { useCallback } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector, useStored } from '../../redux/hooks';
import { selectVehicleIds } from '../../redux/selectors/vehicles';
import type { Reader } from '../../storage/Reader';
import { readVehicleOrders } from '../vehicles/useVehicleOrders';

async function readFollowUps(read: Reader, vehicleIds: readonly string[]) {
  const orders = await readVehicleOrders(read, vehicleIds);
  const lines = recordsOf(await read.children(orders.map(({ id }) => id)), 'WorkOrderLine');
  const warranted = new Set(lines.flatMap(line => (line.warranty ? line.orderId : [])));
  const saleIds = orders.flatMap(({ id, saleId }) => (saleId && warranted.has(id) ? saleId : []));
  const sales = recordsOf(await read.records(saleIds.map(id => ({ entity: 'Sale', id }))), 'Sale');
  const refunds = recordsOf(await read.children(saleIds), 'Refund');
  return {
    orders,
    lines,
    declined: declinedWork(orders, lines),
    warranties: sales.flatMap(sale => warrantiesOf(sale, refunds)),
  };
}

export type FollowUps = Awaited<ReturnType<typeof readFollowUps>>;

/** What a vehicle's orders leave behind: work that was declined, and warranties, whether or not they still last. */
export function useFollowUps(vehicleId: string) {
  const ids = useAppSelector(state => selectVehicleIds(state, vehicleId), shallowEqual);
  return useStored(useCallback(read => readFollowUps(read, ids), [ids]));
}
