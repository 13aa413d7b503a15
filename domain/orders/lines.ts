import { type CommandContext, newRecord } from '../command';
import { addQty } from '../money';
import { type BillLine, billLineSchema, type Change, type LineState, type WorkOrderLine } from '../records';
import { RuleError } from '../RuleError';
import { checkBill } from '../sales/bill';
import { twinLine } from '../sales/cart';
import { assertOpenOrder, type Job } from './job';

/** A line from the catalogue, a package or an earlier order. The order's copy gets an id of its own. */
export type NewOrderLine = BillLine & Pick<WorkOrderLine, 'carriedFromId'>;

function writeLines(ctx: CommandContext, job: Job, written: readonly WorkOrderLine[]): Change[] {
  assertOpenOrder(job.order);
  const untouched = job.lines.filter(line => !written.some(({ id }) => id === line.id));
  checkBill(ctx.shop, { lines: [...untouched, ...written] });
  return written.map(record => ({ entity: 'WorkOrderLine', record }));
}

/** Lines start approved, or proposed once the customer has approved an estimate. */
const firstState = ({ order }: Job): LineState => (order.approvals?.length ? 'proposed' : 'approved');

export function addOrderLines(
  ctx: CommandContext,
  job: Job,
  lines: readonly NewOrderLine[],
  state = firstState(job),
): Change[] {
  // Lines are listed by their time, so each gets its own.
  const first = Math.max(Date.parse(ctx.now), ...job.lines.map(line => Date.parse(line.createdAt) + 1));
  const added = lines.map((line, index) => ({
    // Parsing drops what belongs to the sale or the order that the line came from.
    ...billLineSchema.parse(line),
    ...newRecord(ctx),
    orderId: job.order.id,
    createdAt: new Date(first + index).toISOString(),
    state,
    carriedFromId: line.carriedFromId,
  }));
  return writeLines(ctx, job, added);
}

/** A second scan of a part raises its line's quantity, as at the Counter. */
export function addScannedLine(ctx: CommandContext, job: Job, scanned: BillLine): Change[] {
  const twin = twinLine(
    job.lines.filter(line => line.state === firstState(job) && !line.free),
    scanned,
  );
  return twin
    ? writeLines(ctx, job, [{ ...twin, qty: addQty(twin.qty, scanned.qty) }])
    : addOrderLines(ctx, job, [scanned]);
}

function lineOf(job: Job, lineId: string): WorkOrderLine {
  const line = job.lines.find(({ id }) => id === lineId);
  if (!line) {
    throw new RuleError('This line has been removed on another device.');
  }
  return line;
}

type LineEdits = Partial<Omit<BillLine, 'id'> & Pick<WorkOrderLine, 'state'>>;

export const editOrderLine = (ctx: CommandContext, job: Job, lineId: string, edits: LineEdits): Change[] =>
  writeLines(ctx, job, [{ ...lineOf(job, lineId), ...edits }]);

export function removeOrderLine(job: Job, lineId: string): Change[] {
  assertOpenOrder(job.order);
  return [{ entity: 'WorkOrderLine', record: { ...lineOf(job, lineId), deleted: true } }];
}

/** Undoes a removal. */
export const restoreOrderLine = (ctx: CommandContext, job: Job, line: WorkOrderLine): Change[] =>
  writeLines(ctx, job, [{ ...line, deleted: false }]);
