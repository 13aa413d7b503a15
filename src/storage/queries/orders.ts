import {
  type Album,
  compareText,
  declinedWork,
  depositsAmong,
  type Job,
  type OrderRow,
  recordsOf,
  type Refund,
  type Sale,
  sortOrderLines,
  sortPhotos,
  warrantiesOf,
} from '@baytill/domain';
import { type Reader, refsIn } from '../Reader';

export interface StoredOrder extends Job {
  deposit: number;
  sale?: Sale;
  refunds: readonly Refund[];
}

/** Any order from storage. Null if it has not reached this device. */
export async function readOrder(read: Reader, orderId: string): Promise<StoredOrder | null> {
  const order = await read.record('WorkOrder', orderId);
  if (!order) {
    return null;
  }
  const parts = await read.children(order.saleId ? [orderId, order.saleId] : [orderId]);
  return {
    order,
    lines: sortOrderLines(recordsOf(parts, 'WorkOrderLine')),
    customer: await read.record('Customer', order.customerId),
    deposit: depositsAmong(recordsOf(parts, 'Payment')),
    sale: await read.record('Sale', order.saleId),
    refunds: recordsOf(parts, 'Refund'),
  };
}

const newestOrders = (tables: readonly Record<string, OrderRow>[]) =>
  tables.flatMap(rows => Object.values(rows)).sort((a, b) => compareText(b.createdAt, a.createdAt));

export const readCustomerOrders = async (read: Reader, customerId: string) =>
  newestOrders(await read.indexes('customerOrders', [customerId]));

/** `vehicleIds` comes from `selectVehicleIds`. */
export const readVehicleOrders = async (read: Reader, vehicleIds: readonly string[]) =>
  newestOrders(await read.indexes('vehicleOrders', vehicleIds));

export async function readFollowUps(read: Reader, vehicleIds: readonly string[]) {
  const orders = await readVehicleOrders(read, vehicleIds);
  const listed = await read.indexes(
    'followUps',
    orders.map(({ id }) => id),
  );
  const lines = recordsOf(await read.records(listed.flatMap(refsIn)), 'WorkOrderLine');
  const warranted = new Set(lines.flatMap(line => (line.warranty ? line.orderId : [])));
  const saleIds = orders.flatMap(({ id, saleId }) => (saleId && warranted.has(id) ? saleId : []));
  const sales = recordsOf(await read.records(saleIds.map(id => ({ entity: 'Sale', id }))), 'Sale');
  const refunds = recordsOf(await read.children(saleIds), 'Refund');
  return {
    orders,
    lines,
    declined: declinedWork(orders, lines),
    warranties: sales.flatMap(sale => warrantiesOf(sale, refunds)),
  };
}

export type FollowUps = Awaited<ReturnType<typeof readFollowUps>>;

export const readPhotos = async (read: Reader, orderId: string) =>
  sortPhotos(recordsOf(await read.children([orderId]), 'Photo'));

export async function readAlbum(read: Reader, orderId: string): Promise<Album> {
  const order = (await read.record('WorkOrder', orderId))!;
  return { order, sale: await read.record('Sale', order.saleId), photos: await readPhotos(read, orderId) };
}
