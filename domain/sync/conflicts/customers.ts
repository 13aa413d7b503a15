import { accountRow } from '../../indexes/accountEntries';
import { sumOf } from '../../money';
import { type AnyRecord, recordsOf } from '../../records';
import type { ShopView } from '../ShopView';
import { stampAfter } from '../stamp';
import { mergePlates } from './plates';
import type { Written } from './Written';

const undeleted = (record: AnyRecord) => ({ deleted: false, updatedAt: stampAfter(record, record.updatedAt) });

/** Brings back a deleted customer who owes, is in credit or has an open order, with the vehicles that went with them. */
export async function restoreIfNeeded(view: ShopView, id: string): Promise<void> {
  await view.load({ refs: [{ entity: 'Customer', id }] });
  const customer = view.get('Customer', id);
  if (!customer?.deleted) {
    return;
  }
  await view.load({ customerIds: [id] });
  const dealings = view.ofCustomer(id);
  const balance = sumOf(dealings, held =>
    held.entity === 'Payment' || held.entity === 'Adjustment' ? accountRow(held)!.amount : 0,
  );
  const orders = recordsOf(dealings, 'WorkOrder');
  if (balance === 0 && orders.length === 0) {
    return;
  }
  view.amend('Customer', id, undeleted(customer));
  // The records of one action share a stamp.
  const vehicles = recordsOf(dealings, 'Vehicle')
    .filter(vehicle => vehicle.updatedAt === customer.updatedAt || orders.some(order => order.vehicleId === vehicle.id))
    .map((before): Written<'Vehicle'> => ({ entity: 'Vehicle', before, record: { ...before, ...undeleted(before) } }));
  vehicles.forEach(({ record }) => view.amend('Vehicle', record.id, record));
  for (const vehicle of vehicles) {
    await mergePlates(view, vehicle, vehicles);
  }
}
