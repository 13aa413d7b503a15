import {
  addOrderLines,
  checkIn,
  type CustomerDetails,
  recordsOf,
  saveCustomer,
  saveVehicle,
  type Shift,
  stepOrder,
  type Vehicle,
  type WorkOrder,
} from '@baytill/domain';
import type { ShopScript } from '../../dev/seed/ShopScript';
import { sampleLine, sampleSale } from './samples';

export const sampleCustomer = (script: ShopScript, details: Partial<CustomerDetails> = {}) =>
  recordsOf(
    script.run(ctx => saveCustomer(ctx, { name: 'Elm Farm', ...details })),
    'Customer',
  )[0]!;

export function sampleVehicle(script: ShopScript, details: Partial<Vehicle> = {}) {
  const customerId = details.customerId ?? sampleCustomer(script).id;
  const all = { plate: 'AB12 CD', make: 'Toyota', model: 'Hilux', year: 2019, ...details, customerId };
  return recordsOf(
    script.run(ctx => saveVehicle(ctx, all)),
    'Vehicle',
  )[0]!;
}

/** An open order with one line. */
export function sampleVisit(script: ShopScript, vehicle: Vehicle, price: number, details: Partial<WorkOrder> = {}) {
  const [fresh] = recordsOf(
    script.run(ctx => checkIn(ctx, { vehicle })),
    'WorkOrder',
  );
  const order = script.add('WorkOrder', { ...fresh!, ...details });
  const added = script.run(ctx => addOrderLines(ctx, { order, lines: [] }, [sampleLine(price)]));
  return { order, lines: recordsOf(added, 'WorkOrderLine') };
}

/** A visit that was invoiced and left unpaid. */
export function sampleDebt(
  script: ShopScript,
  shift: Shift,
  vehicle: Vehicle,
  price: number,
  details?: Partial<WorkOrder>,
) {
  const { order, lines } = sampleVisit(script, vehicle, price, { ...details, status: 'in_progress' });
  const [completed] = recordsOf(
    script.run(ctx => stepOrder(ctx, order, 'completed')),
    'WorkOrder',
  );
  const customer = recordsOf(script.changes, 'Customer').find(({ id }) => id === vehicle.customerId);
  return sampleSale(script, shift, lines, { customer, tenders: [], job: { order: completed!, vehicle } });
}
