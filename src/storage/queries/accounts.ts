import {
  owedOnSale,
  recordsOf,
  type Sale,
  type SaleStanding,
  settleAccount,
  type Settlement,
  writtenOffOnSale,
} from '@baytill/domain';
import type { Reader } from '../Reader';

async function readLedger(read: Reader, customerId: string) {
  const [rows, open] = await Promise.all([read.index('account', customerId), read.index('open')]);
  return [Object.values(rows), new Set(Object.keys(open))] as const;
}

/** What a customer owes now, debt by debt. */
export const readAccount = async (read: Reader, customerId: string): Promise<Settlement> =>
  settleAccount(...(await readLedger(read, customerId)));

/** An account with the orders that its deposits name, which say when each was held. */
export async function readAccountHistory(read: Reader, customerId: string) {
  const rows = Object.values(await read.index('account', customerId));
  const deposits = rows.filter(row => row.kind === 'deposit');
  const orders = await read.records(deposits.map(row => ({ entity: 'WorkOrder', id: row.orderId! })));
  return { rows, orders: recordsOf(orders, 'WorkOrder') };
}

export async function readSaleStanding(read: Reader, sale: Sale): Promise<SaleStanding> {
  const related = await read.children([sale.id]);
  const ledger = sale.customerId && (await readLedger(read, sale.customerId));
  return {
    sale,
    payments: recordsOf(related, 'Payment'),
    refunds: recordsOf(related, 'Refund'),
    stillOwed: ledger ? owedOnSale(settleAccount(...ledger), sale.id) : 0,
    writtenOff: ledger ? writtenOffOnSale(...ledger, sale.id) : 0,
  };
}

/** Those of a sale or a refund, or those that correct a payment. */
export const readPayments = async (read: Reader, id: string) => recordsOf(await read.children([id]), 'Payment');
