import type { Refund, Sale, WorkOrder, WorkOrderLine } from '../records';
import { refundableLines } from '../refunds/preview';
import { addMonths } from '../time';
import { sortOrderLines } from './job';

/** A warranty given on an invoice. It ends at whichever limit comes first. */
export interface GivenWarranty {
  /** The line's id. */
  id: string;
  name: string;
  orderId: string;
  orderNumber: string;
  untilDay: string | null;
  untilOdometer: number | null;
}

/** Those of an invoice's lines, but for lines that were refunded whole. */
export function warrantiesOf(sale: Sale, refunds: readonly Refund[]): GivenWarranty[] {
  return refundableLines({ sale, refunds }).flatMap(({ line: { id, name, warranty }, left }) => {
    const untilDay = warranty?.months ? addMonths(sale.day, warranty.months) : null;
    const untilOdometer = warranty?.distance && sale.odometer != null ? sale.odometer + warranty.distance : null;
    return left > 0 && sale.originId && (untilDay || untilOdometer)
      ? { id, name, orderId: sale.originId, orderNumber: sale.orderNumber ?? '', untilDay, untilOdometer }
      : [];
  });
}

export const warrantyLasts = ({ untilDay, untilOdometer }: GivenWarranty, day: string, odometer?: number | null) =>
  (untilDay === null || day <= untilDay) && (untilOdometer === null || (odometer ?? 0) <= untilOdometer);

/** What was declined on a vehicle's orders and has not been taken up since. Cancelling an order gives its share back. */
export function declinedWork(
  orders: readonly Pick<WorkOrder, 'id' | 'status'>[],
  allLines: readonly WorkOrderLine[],
): WorkOrderLine[] {
  const cancelled = new Set(orders.filter(order => order.status === 'cancelled').map(order => order.id));
  const lines = sortOrderLines(allLines);
  const takenUp = new Set(
    lines.filter(line => line.state === 'declined' || !cancelled.has(line.orderId)).map(line => line.carriedFromId),
  );
  return lines.filter(line => line.state === 'declined' && !takenUp.has(line.id));
}

/** Lines that another device added while this order was being invoiced. */
export const unbilledLines = (lines: readonly WorkOrderLine[], sale: Sale) =>
  lines.filter(line => line.state === 'approved' && !sale.lines.some(({ id }) => id === line.id));
