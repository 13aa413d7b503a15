import type { CommandContext } from '../command';
import type { Change, Customer, WorkOrder, WorkOrderLine } from '../records';
import { RuleError } from '../RuleError';
import type { Bill } from '../sales/bill';
import { compareText } from '../search';
import { isOpenOrder, moveOrder } from './status';

/** An order with all that its bill depends on. */
export interface Job {
  order: WorkOrder;
  /** Those not deleted, in the order that they were added. */
  lines: readonly WorkOrderLine[];
  customer?: Customer;
}

export const sortOrderLines = (lines: readonly WorkOrderLine[]) =>
  lines.filter(line => !line.deleted).sort((a, b) => compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id));

/** Only approved lines are billed. */
export const orderBill = ({ order, lines, customer }: Job): Bill => ({
  lines: lines.filter(line => line.state === 'approved'),
  discount: order.discount,
  customer,
});

export const proposedLines = ({ lines }: Pick<Job, 'lines'>) => lines.filter(line => line.state === 'proposed');

export const ORDER_CLOSED = 'This order has been invoiced or cancelled, so it cannot change.';

export function assertOpenOrder(order: WorkOrder): void {
  if (!isOpenOrder(order)) {
    throw new RuleError(ORDER_CLOSED);
  }
}

type OrderEdits = Partial<
  Pick<
    WorkOrder,
    | 'complaint'
    | 'odometerIn'
    | 'promisedAt'
    | 'discount'
    | 'technicianId'
    | 'customerNote'
    | 'staffNote'
    | 'customerReference'
    | 'approvals'
  >
>;

export function editOrder(order: WorkOrder, edits: OrderEdits): Change[] {
  assertOpenOrder(order);
  return [{ entity: 'WorkOrder', record: { ...order, ...edits } }];
}

export type OrderStep = 'in_progress' | 'awaiting_parts' | 'completed';

/** A quick job completed straight from check-in still passes through each state. */
export function asCompleted(ctx: CommandContext, order: WorkOrder): WorkOrder {
  const begun = order.status === 'checked_in' ? moveOrder(ctx, order, 'in_progress') : order;
  return begun.status === 'completed' ? begun : moveOrder(ctx, begun, 'completed');
}

export const stepOrder = (ctx: CommandContext, order: WorkOrder, status: OrderStep): Change[] => [
  { entity: 'WorkOrder', record: status === 'completed' ? asCompleted(ctx, order) : moveOrder(ctx, order, status) },
];

/** A deposit is no longer held after this: it counts against the customer's dues, or stands as their credit. */
export const cancelOrder = (ctx: CommandContext, order: WorkOrder): Change[] => [
  { entity: 'WorkOrder', record: moveOrder(ctx, order, 'cancelled') },
];
