import {
  type AccountRow,
  addMonths,
  addTallies,
  batchesOf,
  daysIn,
  type DuesList,
  listDues,
  settleAccount,
  settleAccountsAsAt,
  type Settlement,
  type Tallies,
} from '@baytill/domain';
import type { Reader } from '../Reader';

// Long reads go in steps, between which the screen draws and a sale can be stored.
const ACCOUNTS_PER_STEP = 500;
const MONTHS_PER_STEP = 24;

async function settleEach(
  read: Reader,
  customerIds: readonly string[],
  settle: (accounts: AccountRow[][]) => Promise<Settlement[]> | Settlement[],
) {
  const settled: (Settlement & { id: string })[] = [];
  for (const ids of batchesOf(customerIds, ACCOUNTS_PER_STEP)) {
    const accounts = await settle(await read.lists('account', ids));
    settled.push(...accounts.map((account, index) => ({ ...account, id: ids[index]! })));
  }
  return settled;
}

/** The customers with a balance, or perhaps a deposit, before the `later` changes. No other account needs reading. */
async function unsettledBefore(read: Reader, later: Tallies = {}): Promise<string[]> {
  return Object.entries(await read.index('balances'))
    .filter(
      ([id, { owed = 0, deposits = 0 }]) => owed !== (later[id]?.owed ?? 0) || deposits !== (later[id]?.deposits ?? 0),
    )
    .map(([id]) => id);
}

export async function readDuesToday(read: Reader, today: string): Promise<DuesList> {
  const openIds = new Set(Object.keys(await read.index('open')));
  const settled = await settleEach(read, await unsettledBefore(read), accounts =>
    accounts.map(rows => settleAccount(rows, openIds)),
  );
  return listDues(settled, today);
}

/** Those unsettled at the end of the day's month, and those whose account moved during it. */
async function unsettledAround(read: Reader, day: string, today: string): Promise<string[]> {
  // One month past today, for records from a device whose clock ran ahead.
  const [month, ...laterMonths] = new Set(daysIn({ from: day, to: addMonths(today, 1) }).map(each => each.slice(0, 7)));
  const later: Tallies = {};
  for (const months of batchesOf(laterMonths, MONTHS_PER_STEP)) {
    (await read.indexes('balanceChanges', months)).reduce(addTallies, later);
  }
  return [
    ...new Set([...(await unsettledBefore(read, later)), ...Object.keys(await read.index('balanceChanges', month))]),
  ];
}

export async function readDuesAsAt(read: Reader, day: string, today: string, timeZone: string): Promise<DuesList> {
  const settled = await settleEach(read, await unsettledAround(read, day, today), accounts =>
    settleAccountsAsAt(accounts, read.records, day, timeZone),
  );
  return listDues(settled, day);
}
