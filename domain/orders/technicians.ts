import { type CommandContext, newRecord } from '../command';
import type { Change, Technician, WorkOrder } from '../records';
import * as typed from '../typed';
import { editOrder } from './job';

/** Puts a technician who is new to the shop on an order. */
export function assignNewTechnician(ctx: CommandContext, order: WorkOrder, name: string): Change[] {
  const record = { ...newRecord(ctx), name: typed.required("Enter the technician's name.").parse(name) };
  return [{ entity: 'Technician', record }, ...editOrder(order, { technicianId: record.id })];
}

/** Their other orders keep their name. */
export const retireTechnician = (order: WorkOrder, technician: Technician): Change[] => [
  { entity: 'Technician', record: { ...technician, deleted: true } },
  ...editOrder(order, { technicianId: null }),
];
