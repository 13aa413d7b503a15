import { owedOnSale, recordsOf, type Sale, type SaleStanding, settleAccount, type Settlement } from '@baytill/domain';
import type { Reader } from './Reader';

/** What a customer owes now, debt by debt. */
export async function readAccount(read: Reader, customerId: string): Promise<Settlement> {
  const [rows, open] = await Promise.all([read.index('account', customerId), read.index('open')]);
  return settleAccount(Object.values(rows), new Set(Object.keys(open)));
}

export async function readSaleStanding(read: Reader, sale: Sale): Promise<SaleStanding> {
  const related = await read.children([sale.id]);
  return {
    sale,
    payments: recordsOf(related, 'Payment'),
    refunds: recordsOf(related, 'Refund'),
    stillOwed: sale.customerId ? owedOnSale(await readAccount(read, sale.customerId), sale.id) : 0,
  };
}
