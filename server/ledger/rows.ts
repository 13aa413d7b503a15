import { accountEntries, type Change, type Entity, groupBy, type Indexes, stockEntries } from '@baytill/domain';
import { sql } from 'kysely';
import type { Db } from '../db/tables';

type Kept = 'stock' | 'account';

/** One record's row in the stock of an item, or in the account of a customer: its `scope`. */
export type LedgerRow<Index extends Kept = Kept> = {
  [I in Index]: { entity: Entity; index: I; scope: string; row: Indexes[I] };
}[Index];

/** The rows that a device would index for a record. */
export const rowsOf = (change: Change) =>
  [...stockEntries(change), ...accountEntries(change)].flatMap(entry =>
    'row' in entry
      ? ({ entity: change.entity, index: entry.index, scope: entry.scope, row: entry.row } as LedgerRow)
      : [],
  );

export const rowsIn = <I extends Kept>(index: I, rows: LedgerRow[]) =>
  rows.filter(row => row.index === index) as LedgerRow<I>[];

/** `offset 0` keeps each look-up on its index, whatever the planner's statistics say. */
export async function findRows(db: Db, shopId: string, by: 'record_id' | 'scope', ids: string[]): Promise<LedgerRow[]> {
  const { rows } = await sql<LedgerRow>`
    select found.* from unnest(${[...new Set(ids)]}::uuid[]) key, lateral (
      select entity, index, scope, body as row from ledger_rows where shop_id = ${shopId} and ${sql.ref(by)} = key offset 0
    ) found
  `.execute(db);
  return rows;
}

/** One list for each item or customer, in their order. */
export async function readLists<I extends Kept>(db: Db, shopId: string, index: I, scopes: string[]) {
  const byScope = groupBy(rowsIn(index, await findRows(db, shopId, 'scope', scopes)), ({ scope }) => scope);
  return scopes.map(scope => byScope.get(scope)?.map(({ row }) => row) ?? []);
}

const asTable = (rows: LedgerRow[]) => sql`
  json_to_recordset(${JSON.stringify(rows.map(each => ({ ...each, id: each.row.id })))}::json)
    as given(id uuid, entity text, index text, scope uuid, row json)
`;

export async function replaceRows(db: Db, shopId: string, removed: LedgerRow[], added: LedgerRow[]): Promise<void> {
  // Few rows are ever taken back: those of a refund or payment that turns out to be a duplicate.
  for (const { entity, scope, row } of removed) {
    await sql`
      delete from ledger_rows where (shop_id, record_id, entity, scope) = (${shopId}, ${row.id}, ${entity}, ${scope})
    `.execute(db);
  }
  await sql`
    insert into ledger_rows (shop_id, record_id, entity, index, scope, body) select ${shopId}, given.* from ${asTable(added)}
  `.execute(db);
}
