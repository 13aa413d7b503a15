import { type CommandContext, newRecord } from '../command';
import type { Change, Vehicle, WorkOrder } from '../records';
import { RuleError } from '../RuleError';
import { addOrderLines, type NewOrderLine } from './lines';

export interface Arrival {
  vehicle: Vehicle;
  odometer?: number | null;
  complaint?: string | null;
  promisedAt?: string | null;
  /** Work agreed at the desk, such as what was declined last time. */
  lines?: readonly NewOrderLine[];
}

/** The new order first, then its lines, and the vehicle if its odometer has moved. */
export function checkIn(
  ctx: CommandContext,
  { vehicle, odometer = null, complaint, promisedAt, lines = [] }: Arrival,
): Change[] {
  if (vehicle.deleted) {
    throw new RuleError('This vehicle has been deleted.');
  }
  const order: WorkOrder = {
    ...newRecord(ctx),
    ...ctx.nextNumber('WorkOrder'),
    vehicleId: vehicle.id,
    customerId: vehicle.customerId,
    status: 'checked_in',
    complaint: complaint ?? '',
    odometerIn: odometer,
    promisedAt,
    createdAt: ctx.now,
    timeline: [{ status: 'checked_in', at: ctx.now, by: ctx.author.name }],
  };
  return [
    { entity: 'WorkOrder', record: order },
    ...addOrderLines(ctx, { order, lines: [] }, lines),
    ...readOdometer(vehicle, odometer),
  ];
}

/** A lower reading is taken too: clusters get replaced, and the last one may have been mistyped. */
export const readOdometer = (vehicle: Vehicle, odometer: number | null): Change[] =>
  odometer === null || odometer === vehicle.odometer ? [] : [{ entity: 'Vehicle', record: { ...vehicle, odometer } }];
