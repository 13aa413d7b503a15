import {
  type Arrival,
  type Change,
  checkIn,
  finishSale,
  type Job,
  orderBill,
  priceBill,
  recordsOf,
  type Shift,
  sortOrderLines,
  stepOrder,
  type Vehicle,
} from '@baytill/domain';
import type { ShopScript } from '../../dev/seed/ShopScript';

/** An order as the script has left it so far. */
export function jobIn(script: ShopScript, orderId: string): Job {
  const latest: Change[] = [...new Map(script.changes.map(change => [change.record.id, change])).values()];
  const order = recordsOf(latest, 'WorkOrder').find(({ id }) => id === orderId)!;
  return {
    order,
    lines: sortOrderLines(recordsOf(latest, 'WorkOrderLine').filter(line => line.orderId === orderId)),
    customer: recordsOf(latest, 'Customer').find(({ id }) => id === order.customerId),
  };
}

export const sampleJob = (script: ShopScript, arrival: Arrival) =>
  jobIn(script, script.run(ctx => checkIn(ctx, arrival))[0]!.record.id);

/** Completes an order and invoices it, paid by card. */
export function sampleInvoice(script: ShopScript, shift: Shift, orderId: string, vehicle?: Vehicle) {
  script.run(ctx => stepOrder(ctx, jobIn(script, orderId).order, 'completed'));
  const job = jobIn(script, orderId);
  const bill = orderBill(job);
  const tenders = [{ tender: 'card' as const, amount: priceBill(script.shop, bill).total }];
  const changes = script.run(ctx =>
    finishSale(ctx, { ...bill, saleId: ctx.newId(), shift, tenders, job: { order: job.order, vehicle } }),
  );
  return { sale: recordsOf(changes, 'Sale')[0]!, payments: recordsOf(changes, 'Payment') };
}
