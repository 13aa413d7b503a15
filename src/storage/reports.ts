import {
  type AccountRow,
  addTallies,
  type DayRange,
  daysIn,
  type DuesList,
  listDues,
  recordsOf,
  reportOf,
  settleAccount,
  settleAccountAsAt,
  type Settlement,
  type Tallies,
  topItems,
} from '@baytill/domain';
import { batchesOf } from './inBatches';
import { type Reader, refsIn } from './Reader';

// Long reads go in steps, between which the screen draws and a sale can be stored.
const DAYS_PER_STEP = 60;
const ACCOUNTS_PER_STEP = 500;

export async function readReport(read: Reader, range: DayRange) {
  const tables: Tallies[] = [];
  for (const days of batchesOf(daysIn(range), DAYS_PER_STEP)) {
    tables.push(...(await read.indexes('dayTotals', days)));
  }
  return reportOf(tables);
}

export async function readTopItems(read: Reader, range: DayRange, most: number) {
  const items: Tallies = {};
  for (const days of batchesOf(daysIn(range), DAYS_PER_STEP)) {
    (await read.indexes('dayItems', days)).reduce(addTallies, items);
  }
  return topItems(items, most);
}

async function settleEach(
  read: Reader,
  customerIds: readonly string[],
  settle: (accounts: AccountRow[][]) => Promise<Settlement[]> | Settlement[],
) {
  const settled: (Settlement & { id: string })[] = [];
  for (const ids of batchesOf(customerIds, ACCOUNTS_PER_STEP)) {
    const accounts = await settle((await read.indexes('account', ids)).map(rows => Object.values(rows)));
    settled.push(...accounts.map((account, index) => ({ ...account, id: ids[index]! })));
  }
  return settled;
}

/** Reads only the accounts that have a balance or may hold a deposit. */
export async function readDuesToday(read: Reader, today: string): Promise<DuesList> {
  const [balances, open] = await Promise.all([read.index('balances'), read.index('open')]);
  const inWorkshop = new Set(recordsOf(await read.records(refsIn(open)), 'WorkOrder').map(order => order.customerId));
  const customerIds = Object.keys(balances).filter(id => balances[id]!.owed || inWorkshop.has(id));
  const openIds = new Set(Object.keys(open));
  return listDues(
    await settleEach(read, customerIds, accounts => accounts.map(rows => settleAccount(rows, openIds))),
    today,
  );
}

export async function readDuesAsAt(read: Reader, day: string, timeZone: string): Promise<DuesList> {
  const settled = await settleEach(read, Object.keys(await read.index('balances')), async accounts => {
    const deposits = accounts.flat().filter(row => row.kind === 'deposit' && row.day <= day);
    const found = await read.records(deposits.map(row => ({ entity: 'WorkOrder', id: row.orderId! })));
    const orders = new Map(recordsOf(found, 'WorkOrder').map(order => [order.id, order]));
    return accounts.map(rows =>
      settleAccountAsAt(
        rows,
        rows.flatMap(row => orders.get(row.orderId ?? '') ?? []),
        day,
        timeZone,
      ),
    );
  });
  return listDues(settled, day);
}
