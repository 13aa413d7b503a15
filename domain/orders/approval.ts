import { z } from 'zod';
import type { CommandContext } from '../command';
import { type Approval, approvalSchema, type Change, TIMELINE_LENGTH, workOrderLineSchema } from '../records';
import { priceBill } from '../sales/bill';
import * as typed from '../typed';
import { editOrder, type Job, orderBill } from './job';
import { editOrderLine } from './lines';

export const APPROVAL_WAYS: Record<Approval['how'], string> = {
  in_person: 'In person',
  phone: 'By phone',
  message: 'By message',
};

/** A `final` answer, as before an invoice, leaves no line proposed. */
export const approvalForm = (final: boolean) =>
  z.object({
    by: typed.required('Enter who gave the answer.'),
    how: approvalSchema.shape.how,
    /** By line id. */
    decisions: z.record(
      z.string(),
      workOrderLineSchema.shape.state.refine(state => !final || state !== 'proposed', 'Choose one.'),
    ),
  });
export type CustomerAnswer = z.output<ReturnType<typeof approvalForm>>;

export const answerLines = (lines: Job['lines'], decisions: CustomerAnswer['decisions']) =>
  lines.map(line => ({ ...line, state: decisions[line.id] ?? line.state }));

/** Marks each line as answered, and notes who agreed to what total. A flat refusal approves nothing. */
export function recordApproval(ctx: CommandContext, job: Job, { by, how, decisions }: CustomerAnswer): Change[] {
  const lines = answerLines(job.lines, decisions);
  const answered = lines
    .filter((line, index) => line.state !== job.lines[index]!.state)
    .flatMap(({ id, state }) => editOrderLine(ctx, job, id, { state }));
  const bill = priceBill(ctx.shop, orderBill({ ...job, lines }));
  if (bill.lines.length === 0) {
    return answered;
  }
  const approvals = [...(job.order.approvals ?? []), { by, how, at: ctx.now, total: bill.total }];
  return [...editOrder(job.order, { approvals: approvals.slice(-TIMELINE_LENGTH) }), ...answered];
}
