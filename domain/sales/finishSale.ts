import { type CommandContext, newAuthored } from '../command';
import { showNumber } from '../numbering';
import { moveOrder } from '../orders/status';
import type { Change, Payment, Sale, Shift, Vehicle, WorkOrder } from '../records';
import { RuleError } from '../RuleError';
import { openShiftId } from '../shifts/openShift';
import { shopHour } from '../time';
import { type Bill, checkBill } from './bill';
import { balanceAfter, type Tender } from './tenders';

export interface Charge extends Bill {
  /** Chosen before charging, so that a cart restored after a crash cannot be charged twice. */
  saleId: string;
  shift: Shift | undefined;
  tenders: readonly Tender[];
  /** The parked ticket that the cart came from. */
  ticket?: Sale;
  /** The completed order that this invoices. Only an invoice may be left partly unpaid. */
  job?: { order: WorkOrder; vehicle: Vehicle | undefined };
}

export function assertUncharged(ticket: Sale | undefined): void {
  if (ticket?.saleId) {
    throw new RuleError('This ticket has already been charged on another device.');
  }
}

/** A priced bill as a Sale with nothing paid: the part that tickets and finished sales share. */
export const draftSale = (ctx: CommandContext, id: string, bill: Bill): Sale => ({
  ...newAuthored(ctx, id),
  ...checkBill(ctx.shop, bill),
  source: 'counter',
  status: 'parked',
  hour: shopHour(ctx.now, ctx.shop.timeZone),
  customerId: bill.customer?.id,
  customerName: bill.customer?.name,
  paid: 0,
});

const invoiceFields = ({ order, vehicle }: NonNullable<Charge['job']>): Partial<Sale> => ({
  source: 'work_order',
  originId: order.id,
  orderNumber: showNumber(order),
  vehicleId: order.vehicleId,
  plate: vehicle?.plate,
  odometer: order.odometerIn,
  customerNote: order.customerNote,
  customerReference: order.customerReference,
});

/** The numbered sale, its payments, and its ticket or order closed. */
export function finishSale(ctx: CommandContext, charge: Charge): Change[] {
  const { saleId, customer, tenders, ticket, job } = charge;
  const shiftId = openShiftId(charge.shift);
  const draft = draftSale(ctx, saleId, charge);
  const unpaid = balanceAfter(draft.total, tenders);
  if (!job && draft.lines.length === 0) {
    throw new RuleError('Add something to the sale first.');
  }
  if (unpaid < 0) {
    throw new RuleError('The payments come to more than the total. Remove one.');
  }
  if (unpaid > 0 && !job) {
    throw new RuleError('A counter sale must be paid in full.');
  }
  if (!customer && (unpaid > 0 || tenders.some(({ tender }) => tender === 'on_account'))) {
    throw new RuleError('Choose a customer to put this on account.', 'customer');
  }
  assertUncharged(ticket);

  const sale: Sale = {
    ...draft,
    ...ctx.nextNumber('Sale'),
    status: unpaid > 0 ? 'partially_paid' : 'paid',
    shiftId,
    originId: ticket?.id,
    paid: draft.total - unpaid,
    ...(job && invoiceFields(job)),
  };
  const pay = (tender: Tender, purpose: Payment['purpose']): Change => ({
    entity: 'Payment',
    record: {
      ...newAuthored(ctx),
      ...tender,
      purpose,
      saleId,
      shiftId,
      customerId: customer?.id,
      // Lets the order's deposit settle this debt before any other.
      orderId: tender.tender === 'on_account' ? job?.order.id : undefined,
    },
  });

  const changes: Change[] = [{ entity: 'Sale', record: sale }, ...tenders.map(tender => pay(tender, 'sale'))];
  if (unpaid > 0) {
    changes.push(pay({ tender: 'on_account', amount: unpaid }, 'left_unpaid'));
  }
  if (job) {
    changes.push({
      entity: 'WorkOrder',
      record: { ...moveOrder(ctx, job.order, 'invoiced'), saleId, total: sale.total },
    });
  }
  if (ticket) {
    changes.push({ entity: 'Sale', record: { ...ticket, status: 'parked', saleId } });
  }
  return changes;
}
