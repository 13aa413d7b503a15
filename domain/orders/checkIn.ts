import { type CommandContext, newRecord } from '../command';
import { saveCustomer } from '../customers/details';
import type { Change, Customer, Vehicle, WorkOrder } from '../records';
import { RuleError } from '../RuleError';
import { saveVehicle } from '../vehicles/details';
import { editOrder } from './job';
import { addOrderLines, type NewOrderLine } from './lines';

export interface Arrival {
  vehicle: Vehicle;
  /** Who is billed, where that is not today's owner. */
  customerId?: string;
  odometer?: number | null;
  complaint?: string | null;
  promisedAt?: string | null;
  customerReference?: string | null;
  /** Work agreed at the desk, such as what was declined last time. */
  lines?: readonly NewOrderLine[];
}

/** The new order first, then its lines, and the vehicle if its odometer has moved. */
export function checkIn(
  ctx: CommandContext,
  {
    vehicle,
    customerId = vehicle.customerId,
    odometer = null,
    complaint,
    promisedAt,
    customerReference,
    lines = [],
  }: Arrival,
): Change[] {
  if (vehicle.deleted) {
    throw new RuleError('This vehicle has been deleted.');
  }
  const order: WorkOrder = {
    ...newRecord(ctx),
    ...ctx.nextNumber('WorkOrder'),
    vehicleId: vehicle.id,
    customerId,
    status: 'checked_in',
    complaint: complaint ?? '',
    odometerIn: odometer,
    promisedAt,
    customerReference,
    createdAt: ctx.now,
    timeline: [{ status: 'checked_in', at: ctx.now, by: ctx.author.name }],
  };
  return [
    { entity: 'WorkOrder', record: order },
    ...addOrderLines(ctx, { order, lines: [] }, lines),
    ...readOdometer(vehicle, odometer),
  ];
}

interface Stranger extends Omit<Arrival, 'vehicle'> {
  /** One that no vehicle of the shop has. */
  plate: string;
  name: string;
  phone: string | null;
  /** The owner, where only the car is new. */
  customer?: Customer;
}

/** Registers the owner and the car, and checks it in, as one action. */
export function checkInStranger(ctx: CommandContext, { plate, name, phone, customer, ...arrival }: Stranger): Change[] {
  const newOwner = customer ? [] : saveCustomer(ctx, { name, phone });
  const customerId = (customer ?? newOwner[0]!.record).id;
  const [registered] = saveVehicle(ctx, { plate, customerId, odometer: arrival.odometer });
  return [...newOwner, registered, ...checkIn(ctx, { ...arrival, vehicle: registered.record })];
}

/** A lower reading is taken too: clusters get replaced, and the last one may have been mistyped. */
const readOdometer = (vehicle: Vehicle, odometer: number | null): Change[] =>
  odometer === null || odometer === vehicle.odometer ? [] : [{ entity: 'Vehicle', record: { ...vehicle, odometer } }];

type ArrivalEdits = Pick<WorkOrder, 'complaint' | 'odometerIn' | 'promisedAt'>;

/** A corrected reading reaches the vehicle too, unless that has had a newer one since. */
export function correctArrival(order: WorkOrder, vehicle: Vehicle | undefined, edits: ArrivalEdits): Change[] {
  const follows = vehicle && (order.odometerIn === null || order.odometerIn === vehicle.odometer);
  return [...editOrder(order, edits), ...(follows ? readOdometer(vehicle, edits.odometerIn) : [])];
}
