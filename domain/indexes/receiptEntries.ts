import { showNumber } from '../numbering';
import { type Change, isFinishedSale } from '../records';
import { type IndexEntry, putRow, type ReceiptRow } from './tables';

const listed = (day: string, row: ReceiptRow): IndexEntry[] => [
  putRow('days', '', day, true),
  // Every sale rewrites its day's list, which needs the customer's id only to find a name.
  putRow('receipts', day, row.id, row.customerName ? { ...row, customerId: undefined } : row),
  ...(row.customerId ? [putRow('customerReceipts', row.customerId, row.id, row)] : []),
];

export function receiptEntries({ entity, record }: Change): IndexEntry[] {
  if (entity === 'Refund' || (entity === 'Sale' && isFinishedSale(record))) {
    return listed(record.day, {
      id: record.id,
      kind: entity === 'Sale' ? 'sale' : 'refund',
      at: record.createdAt,
      total: entity === 'Sale' ? record.total : -record.total,
      number: showNumber(record),
      customerId: record.customerId ?? undefined,
      customerName: record.customerName ?? undefined,
      plate: record.plate ?? undefined,
      saleId: entity === 'Refund' ? record.saleId : undefined,
      duplicate: record.duplicateOf ? true : undefined,
    });
  }
  if (entity === 'Payment' && (record.purpose === 'dues' || record.purpose === 'deposit')) {
    return listed(record.day, {
      id: record.id,
      kind: record.purpose,
      at: record.createdAt,
      total: record.amount,
      reversesId: record.reversesId ?? undefined,
      customerId: record.customerId ?? undefined,
    });
  }
  return [];
}
