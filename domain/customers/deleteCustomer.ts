import { formatMoney, type MoneyStyle } from '../money';
import type { Change, Customer, Vehicle } from '../records';
import { RuleError } from '../RuleError';
import { deleteVehicle } from '../vehicles/details';

/** What still binds a customer to the shop. */
export interface CustomerTies {
  /** Null while the device is still fetching the shop's history. */
  dues: number | null;
  hasOpenOrder: boolean;
  vehicles: readonly Vehicle[];
  /** The ids of all vehicles with an open order, which may be an earlier owner's. */
  inWorkshop: ReadonlySet<string>;
}

/** Deletes a customer with their vehicles. Past orders and receipts stay. */
export function deleteCustomer(style: MoneyStyle, customer: Customer, ties: CustomerTies): Change[] {
  const { dues, hasOpenOrder, vehicles, inWorkshop } = ties;
  if (hasOpenOrder) {
    throw new RuleError(`${customer.name} has an open work order. Invoice or cancel it first.`);
  }
  if (dues === null) {
    throw new RuleError('Dues are still loading. Try again when this device has synced.');
  }
  if (dues > 0) {
    throw new RuleError(`${customer.name} owes ${formatMoney(dues, style)}. It must be paid or written off first.`);
  }
  if (dues < 0) {
    throw new RuleError(`${customer.name} has ${formatMoney(-dues, style)} of credit. It must be paid back first.`);
  }
  return [
    { entity: 'Customer', record: { ...customer, deleted: true } },
    ...vehicles.flatMap(vehicle => deleteVehicle(vehicle, inWorkshop.has(vehicle.id))),
  ];
}

export const restoreCustomer = (customer: Customer | undefined): Change[] =>
  customer?.deleted ? [{ entity: 'Customer', record: { ...customer, deleted: false } }] : [];
