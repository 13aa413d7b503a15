import { showNumber } from '../numbering';
import { isOpenOrder } from '../orders/status';
import { type Change, isOpenShift, isOpenTicket, type WorkOrder } from '../records';
import { type IndexEntry, type OrderRow, putRow } from './tables';

/** Whether this is an order, a ticket or a shift that is still open. */
export const isOpenRecord = ({ entity, record }: Change) =>
  (entity === 'WorkOrder' && isOpenOrder(record)) ||
  (entity === 'Sale' && isOpenTicket(record)) ||
  (entity === 'Shift' && isOpenShift(record));

/** The ids of the records that this one belongs to. */
function parentIds({ entity, record }: Change): string[] {
  switch (entity) {
    case 'WorkOrderLine':
    case 'Photo':
      return [record.orderId];
    case 'Payment':
      return [record.saleId, record.refundId, record.orderId, record.reversesId, record.replacesId].filter(
        id => typeof id === 'string',
      );
    case 'Refund':
      return [record.saleId];
    case 'CashMovement':
      return [record.shiftId];
    case 'Mail':
      return [record.subjectId];
    default:
      return [];
  }
}

export const needsAttention = ({ entity, record }: Change) =>
  entity === 'Sale' || entity === 'Refund'
    ? Boolean(record.duplicateOf)
    : entity === 'WorkOrderLine' && record.notBilled === true;

const orderRow = (order: WorkOrder): OrderRow => ({
  id: order.id,
  number: showNumber(order),
  status: order.status,
  createdAt: order.createdAt,
  complaint: [...order.complaint].slice(0, 120).join(''),
  odometerIn: order.odometerIn,
  total: order.total,
  vehicleId: order.vehicleId,
  customerId: order.customerId,
  saleId: order.saleId,
});

/** The entries by which a record is found from another. */
export function linkEntries(change: Change): IndexEntry[] {
  const { entity, record } = change;
  const entries = parentIds(change).map(parentId => putRow('children', parentId, record.id, entity));
  if (isOpenRecord(change)) {
    entries.push(putRow('open', '', record.id, entity));
  }
  if (needsAttention(change)) {
    entries.push(putRow('attention', '', record.id, entity));
  }
  if (entity === 'WorkOrder') {
    const row = orderRow(record);
    entries.push(
      putRow('customerOrders', row.customerId, row.id, row),
      putRow('vehicleOrders', row.vehicleId, row.id, row),
    );
  }
  if (entity === 'WorkOrderLine' && (record.state === 'declined' || record.carriedFromId || record.warranty)) {
    entries.push(putRow('followUps', record.orderId, record.id, entity));
  }
  if (entity === 'Shift') {
    const month = record.day.slice(0, 7);
    entries.push(putRow('shiftMonths', '', month, true), putRow('shifts', month, record.id, record));
  }
  return entries;
}
