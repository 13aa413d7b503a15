import {
  duesAt,
  newestReceipts,
  type Payment,
  type Receipt,
  receiptMarks,
  receiptOfSale,
  type ReceiptRow,
  recordsOf,
  standingPayments,
} from '@baytill/domain';
import { readAccount, readAccountHistory, readPayments, readSaleStanding } from './accounts';
import type { Reader } from '../Reader';

export async function readStanding(read: Reader, saleId: string) {
  return readSaleStanding(read, found(await read.record('Sale', saleId)));
}

function found<T>(record: T | undefined): T {
  if (!record) {
    throw new Error('This receipt has not reached this device yet. Connect, and it will sync.');
  }
  return record;
}

const saleReceipt = async (read: Reader, id: string) => receiptOfSale(await readStanding(read, id));

async function refundReceipt(read: Reader, id: string): Promise<Receipt> {
  const record = found(await read.record('Refund', id));
  return { kind: 'refund', record, payments: standingPayments(await readPayments(read, id)) };
}

/** Each tender against dues is a payment of its own. Those taken in one go share a receipt. */
async function takenWith(read: Reader, payment: Payment): Promise<Payment[]> {
  const rows = standingPayments(Object.values(await read.index('account', payment.customerId!)));
  const others = rows.filter(
    ({ id, at, kind }) => at === payment.createdAt && kind === payment.purpose && id !== payment.id,
  );
  return recordsOf(await read.records(others.map(({ id }) => ({ entity: 'Payment', id }))), 'Payment');
}

async function duesAround(read: Reader, customerId: string, paidAt: string) {
  const { rows, orders } = await readAccountHistory(read, customerId);
  const { dues } = await readAccount(read, customerId);
  return { dues, duesThen: duesAt(rows, orders, paidAt) };
}

async function accountReceipt(read: Reader, id: string): Promise<Receipt> {
  const record = found(await read.record('Payment', id));
  const followers = await readPayments(read, id);
  const corrected = followers.some(({ reversesId }) => reversesId === id);
  return {
    kind: 'account',
    record,
    payments: corrected || record.reversesId ? [record] : [record, ...(await takenWith(read, record))],
    order: await read.record('WorkOrder', record.orderId),
    ...(record.purpose === 'dues' && (await duesAround(read, record.customerId!, record.createdAt))),
    correction: corrected ? { replacementId: followers.find(({ replacesId }) => replacesId === id)?.id } : undefined,
  };
}

const READERS = { sale: saleReceipt, refund: refundReceipt, dues: accountReceipt, deposit: accountReceipt };

export async function readReceipt(read: Reader, kind: ReceiptRow['kind'], id: string): Promise<Receipt> {
  const receipt = await READERS[kind](read, id);
  return { ...receipt, customer: await read.record('Customer', receipt.record.customerId) };
}

export async function readCustomerReceipts(read: Reader, customerId: string) {
  const rows = newestReceipts((await read.lists('customerReceipts', [customerId]))[0]!);
  // Their own page need not repeat their name on each row.
  return { rows: rows.map(row => ({ ...row, customerName: undefined })), markOf: receiptMarks([{ rows }]) };
}
