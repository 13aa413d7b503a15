import type { CommandContext } from '../command';
import { TIMELINE_LENGTH, type WorkOrder, type WorkOrderStatus } from '../records';
import { RuleError } from '../RuleError';

export const STATUS_NAMES: Record<WorkOrderStatus, string> = {
  checked_in: 'Checked in',
  in_progress: 'In progress',
  awaiting_parts: 'Awaiting parts',
  completed: 'Completed',
  invoiced: 'Invoiced',
  cancelled: 'Cancelled',
};

const NEXT: Record<WorkOrderStatus, readonly WorkOrderStatus[]> = {
  checked_in: ['in_progress', 'cancelled'],
  in_progress: ['awaiting_parts', 'completed', 'cancelled'],
  awaiting_parts: ['in_progress', 'completed', 'cancelled'],
  completed: ['invoiced', 'cancelled'],
  invoiced: [],
  cancelled: [],
};

export const isOpenOrder = ({ status }: Pick<WorkOrder, 'status'>) => status !== 'invoiced' && status !== 'cancelled';

/** The order one step on, with the step in its timeline. */
export function moveOrder(ctx: CommandContext, order: WorkOrder, status: WorkOrderStatus): WorkOrder {
  if (!NEXT[order.status].includes(status)) {
    throw new RuleError(
      `This order is ${STATUS_NAMES[order.status].toLowerCase()}, so it cannot be marked ${STATUS_NAMES[status].toLowerCase()}.`,
    );
  }
  return {
    ...order,
    status,
    completedAt: status === 'completed' ? ctx.now : order.completedAt,
    timeline: [...(order.timeline ?? []), { status, at: ctx.now, by: ctx.author.name }].slice(-TIMELINE_LENGTH),
  };
}
