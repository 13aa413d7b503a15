import { type Change, changeKey, INDEX_VERSION, recordKey } from '@baytill/domain';
import { type Generated, sql } from 'kysely';
import type { Db } from '../db/tables';
import { walkChanges } from '../sync/readPage';
import { moveBalances } from './balances';
import { findRows, type LedgerRow, replaceRows, rowsIn, rowsOf } from './rows';
import { moveLevels } from './stockLevels';

// A shop's ledger holds its stock levels and balances. It follows the records by their sequence,
// as a device does, so a push pays nothing for it.

declare module '../db/tables' {
  interface Tables {
    ledgers: {
      shop_id: string;
      index_version: number;
      /** It has taken in the shop's records up to this one. */
      seq: Generated<number>;
    };
  }
}

/** Holds the ledger for this transaction, and gives how far it has got. One that other rules made starts again. */
async function holdLedger(trx: Db, shopId: string): Promise<number> {
  const ledger = await trx
    .insertInto('ledgers')
    .values({ shop_id: shopId, index_version: INDEX_VERSION })
    .onConflict(conflict => conflict.column('shop_id').doUpdateSet({ shop_id: shopId }))
    .returningAll()
    .executeTakeFirstOrThrow();
  if (ledger.index_version === INDEX_VERSION) {
    return ledger.seq;
  }
  for (const table of ['ledger_rows', 'stock_levels', 'balances']) {
    await sql`delete from ${sql.table(table)} where shop_id = ${shopId}`.execute(trx);
  }
  return 0;
}

function without(rows: LedgerRow[], others: LedgerRow[]): LedgerRow[] {
  const texts = new Set(others.map(row => JSON.stringify(row)));
  return rows.filter(row => texts.size === 0 || !texts.has(JSON.stringify(row)));
}

/** A record comes again whenever it gets a new sequence number, so only what differs from its stored rows counts. */
async function takeIn(trx: Db, shopId: string, changes: Change[]): Promise<void> {
  const keys = new Set(changes.map(changeKey));
  const ids = changes.map(({ record }) => record.id);
  const before = (await findRows(trx, shopId, 'record_id', ids)).filter(({ entity, row }) =>
    keys.has(recordKey(entity, row.id)),
  );
  const after = changes.flatMap(rowsOf);
  const [removed, added] = [without(before, after), without(after, before)];
  await moveLevels(trx, shopId, rowsIn('stock', removed), rowsIn('stock', added));
  await moveBalances(trx, shopId, rowsIn('account', removed), rowsIn('account', added));
  await replaceRows(trx, shopId, removed, added);
}

/** Says whether there may be more. */
const takePage = (db: Db, shopId: string) =>
  db.transaction().execute(async trx => {
    const from = await holdLedger(trx, shopId);
    const { rows, stoppedAt } = await walkChanges(trx, shopId, from);
    await takeIn(
      trx,
      shopId,
      rows.map(row => JSON.parse(row.change)),
    );
    await trx
      .updateTable('ledgers')
      .set({ seq: rows.at(-1)?.seq ?? from, index_version: INDEX_VERSION })
      .where('shop_id', '=', shopId)
      .execute();
    return stoppedAt !== undefined;
  });

/** Brings a shop's ledger up to its latest record. Do this before reading it. Any number may run at once. */
export async function catchUp(db: Db, shopId: string, signal?: AbortSignal): Promise<void> {
  for (let more = true; more && !signal?.aborted;) {
    more = await takePage(db, shopId);
  }
}
