import {
  addMonths,
  assignNewTechnician,
  checkIn,
  editOrder,
  finishSale,
  type Job,
  orderBill,
  type OrderStep,
  planService,
  priceBill,
  recordApproval,
  stepOrder,
  type Tender,
  type Vehicle,
} from '@baytill/domain';
import { byCard, payInFull } from './counter';
import { FLEETS } from './customers';
import type { Garage } from './Garage';
import type { Work } from './priceList';

const TECHNICIANS = ['Sam Okafor', 'Lena Brandt', 'Luis Ortega'];

export const isFleets = (garage: Garage, { customerId }: { customerId: string }) =>
  garage.get('Customer', customerId).name in FLEETS;

export function jobOf(garage: Garage, orderId: string): Job {
  const order = garage.get('WorkOrder', orderId);
  const lines = garage.all('WorkOrderLine').filter(line => line.orderId === orderId);
  return { order, lines, customer: garage.get('Customer', order.customerId) };
}

/** Returns the new order's id. */
export function arrive(garage: Garage, vehicle: Vehicle, work: Work, promisedAt: string): string {
  const warranty = work.warrantyMonths ? { months: work.warrantyMonths } : null;
  const lines = garage.lines(work.lines).map(line => (line.type === 'part' ? { ...line, warranty } : line));
  const odometer = vehicle.odometer! + garage.dice.between(400, 2400);
  const orderId = garage.as('advisor', ctx =>
    checkIn(ctx, { vehicle, odometer, complaint: work.complaint, promisedAt, lines }),
  );
  if (isFleets(garage, vehicle)) {
    const terms = { discount: garage.discount('Trade'), customerReference: `PO ${garage.dice.like('1042')}` };
    garage.as('advisor', () => editOrder(garage.get('WorkOrder', orderId), terms));
  }
  return orderId;
}

export const advance = (garage: Garage, orderId: string, status: OrderStep) =>
  garage.as('advisor', ctx => stepOrder(ctx, garage.get('WorkOrder', orderId), status));

/** The customer agrees to the work and turns down any extras, and a technician starts. */
export function startWork(garage: Garage, orderId: string): void {
  const job = jobOf(garage, orderId);
  const extras = job.lines.filter(line => line.state === 'proposed');
  const decisions = Object.fromEntries(extras.map(({ id }) => [id, 'declined' as const]));
  const how = garage.dice.pick(['in_person', 'phone'] as const);
  garage.as('advisor', ctx => recordApproval(ctx, job, { by: job.customer!.name, how, decisions }));

  const order = garage.get('WorkOrder', orderId);
  const name = garage.dice.pick(TECHNICIANS);
  const known = garage.all('Technician').find(technician => technician.name === name);
  garage.as('advisor', ctx =>
    known ? editOrder(order, { technicianId: known.id }) : assignNewTechnician(ctx, order, name),
  );
  advance(garage, orderId, 'in_progress');
}

/** Fleets put it on account. Others pay, unless they leave a part for later. */
export function invoice(garage: Garage, orderId: string, { leavesPart = false } = {}): void {
  const job = jobOf(garage, orderId);
  const vehicle = garage.get('Vehicle', job.order.vehicleId);
  const bill = orderBill(job);
  const { total } = priceBill(garage.script.shop, bill);
  const paid = leavesPart ? [byCard(garage, garage.money(10 * garage.dice.between(2, 8)))] : payInFull(garage, total);
  const tenders: Tender[] = isFleets(garage, vehicle) ? [{ tender: 'on_account', amount: total }] : paid;
  garage.as('advisor', ctx =>
    finishSale(ctx, { ...bill, saleId: ctx.newId(), shift: garage.shift, tenders, job: { order: job.order, vehicle } }),
  );
  if (bill.lines.some(line => line.name === 'Oil filter')) {
    garage.as('advisor', ctx =>
      planService(vehicle, { day: addMonths(ctx.day, 6), odometer: vehicle.odometer! + 15_000 }),
    );
  }
}
