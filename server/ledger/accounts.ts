import { settleAccountsAsAt, type Settlement, type Shop } from '@baytill/domain';
import type { Db } from '../db/tables';
import { inTurns } from '../inTurns';
import { findRecords } from '../sync/recordStore';
import { catchUp } from './catchUp';
import { readLists } from './rows';

/** Takes in even what a device with a fast clock dated tomorrow. */
const NOW = '9999-12-31';

const accountsOf = (db: Db, shop: Shop) =>
  db.selectFrom('balances').select('customer_id as id').where('shop_id', '=', shop.id);

/** The accounts that are not square now, or may not have been at the end of a day, as they then stood. */
export async function readUnsettled(db: Db, shop: Shop, day = NOW) {
  await catchUp(db, shop.id);
  const unsettled = await accountsOf(db, shop)
    .where(is => is('owed', '<>', 0).or('deposits', '<>', 0).or('last_day', '>', day))
    .execute();
  const settled: (Settlement & { id: string })[] = [];
  for await (const ids of inTurns(unsettled.map(({ id }) => id))) {
    const rows = await readLists(db, shop.id, 'account', ids);
    const accounts = await settleAccountsAsAt(rows, refs => findRecords(db, shop.id, { refs }), day, shop.timeZone);
    settled.push(...accounts.map((account, index) => ({ ...account, id: ids[index]! })));
  }
  return settled;
}

/** The dues of each customer who has an account. */
export async function readDues(db: Db, shop: Shop): Promise<Map<string, number>> {
  const unsettled = new Map((await readUnsettled(db, shop)).map(({ id, dues }) => [id, dues]));
  const accounts = await accountsOf(db, shop).where('entries', '>', 0).execute();
  return new Map(accounts.map(({ id }) => [id, unsettled.get(id) ?? 0]));
}
