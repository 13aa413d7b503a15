import { type CommandContext, newAuthored } from '../command';
import { standingPayments } from '../dues';
import { groupBy } from '../lists';
import { showNumber } from '../numbering';
import { checkIn, stepOrder } from '../orders';
import {
  type ById,
  type Change,
  type Payment,
  recordsOf,
  type Refund,
  type Sale,
  type Shift,
  type Vehicle,
  type WorkOrder,
  type WorkOrderLine,
} from '../records';
import { RuleError } from '../RuleError';
import { compareText } from '../search';
import { openShiftId } from '../shifts/openShift';

/** A conflict that the server has kept safe, and that only the owner can settle. */
export type Conflict = { id: string; at: string } & (
  | { kind: 'charge'; sale: Sale }
  | { kind: 'refund'; refund: Refund }
  | { kind: 'lines'; lines: WorkOrderLine[] }
  | { kind: 'owners'; vehicle: Vehicle; survivor: Vehicle }
);

export type ConflictOf<Kind extends Conflict['kind']> = Extract<Conflict, { kind: Kind }>;

/** The conflicts that are still to settle, newest first. `marked` are the records in the `attention` index. */
export function openConflicts(
  marked: Readonly<Record<string, Change>>,
  vehicles: ById<Vehicle>,
  resolutions: ById<unknown>,
): Conflict[] {
  const open = Object.values(marked).filter(({ record }) => !resolutions.has(record.id));
  const linesByOrder = groupBy(recordsOf(open, 'WorkOrderLine'), line => line.orderId);
  const conflicts: Conflict[] = [
    ...recordsOf(open, 'Sale').map(sale => ({ kind: 'charge' as const, id: sale.id, at: sale.createdAt, sale })),
    // The refund of a duplicate charge carries its mark, but is how that charge gets settled.
    ...recordsOf(open, 'Refund')
      .filter(refund => !marked[refund.saleId])
      .map(refund => ({ kind: 'refund' as const, id: refund.id, at: refund.createdAt, refund })),
    ...[...linesByOrder].map(([id, lines]) => ({ kind: 'lines' as const, id, at: lines.at(-1)!.createdAt, lines })),
  ];
  for (const vehicle of vehicles.values()) {
    const survivor = vehicle.mergedInto && !vehicle.deleted && vehicles.get(vehicle.mergedInto);
    if (survivor && survivor.customerId !== vehicle.customerId) {
      conflicts.push({ kind: 'owners', id: vehicle.id, at: vehicle.updatedAt, vehicle, survivor });
    }
  }
  return conflicts.sort((a, b) => compareText(b.at, a.at));
}

export const markSettled = (ctx: CommandContext, records: readonly { id: string }[], note?: string): Change[] =>
  records.map(({ id }) => ({ entity: 'Resolution', record: { ...newAuthored(ctx, id), note } }));

/** Puts the money of a walk-in's duplicate refund back into the current shift, by the tenders that it left by. */
export function takeBackRefund(
  ctx: CommandContext,
  refund: Refund,
  payments: readonly Payment[],
  shift: Shift | undefined,
): Change[] {
  const returned = standingPayments(payments).map((payment): Change => ({
    entity: 'Payment',
    record: {
      ...payment,
      ...newAuthored(ctx),
      shiftId: openShiftId(shift),
      amount: -payment.amount,
      reversesId: payment.id,
      replacesId: undefined,
    },
  }));
  return [...returned, ...markSettled(ctx, [refund], 'Money returned')];
}

/** A completed order, ready to invoice, for the lines that missed their own order's invoice. It comes first. */
export function billLateLines(
  ctx: CommandContext,
  order: WorkOrder,
  vehicle: Vehicle | undefined,
  lines: readonly WorkOrderLine[],
): Change[] {
  if (!vehicle) {
    throw new RuleError('Its vehicle has not reached this device yet.');
  }
  const [opened, ...copies] = checkIn(ctx, {
    // The work was done for whoever owned the car at the time.
    vehicle: { ...vehicle, customerId: order.customerId },
    complaint: `Work not billed on ${showNumber(order)}`,
    lines,
  });
  const followUp = opened!.record as WorkOrder;
  return [
    ...stepOrder(ctx, followUp, 'completed'),
    ...copies,
    ...markSettled(ctx, lines, `Moved to ${showNumber(followUp)}`),
  ];
}

/** Gives both records of a merged vehicle the one owner. Past orders and dues stay where they are. */
export const chooseOwner = (vehicles: readonly Vehicle[], customerId: string): Change[] =>
  vehicles.flatMap(vehicle =>
    vehicle.customerId === customerId ? [] : { entity: 'Vehicle', record: { ...vehicle, customerId } },
  );
