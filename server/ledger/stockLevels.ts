import { levelsAfter, type StockLevel } from '@baytill/domain';
import { sql } from 'kysely';
import type { Db } from '../db/tables';
import { type LedgerRow, readLists } from './rows';

type Moves = LedgerRow<'stock'>[];
type Stored = { id: string; level: StockLevel | null };

const byItem = ({ rows }: { rows: Stored[] }) => {
  const levels = new Map(rows.map(({ id, level }) => [id, level]));
  return (itemId: string): StockLevel => levels.get(itemId) ?? { qty: 0 };
};

/** Gives the way to look up any item's level, as far as the ledger has caught up. */
export const readLevels = (db: Db, shopId: string) =>
  sql<Stored>`select item_id as id, level from stock_levels where shop_id = ${shopId}`.execute(db).then(byItem);

/** Call it before the rows themselves are replaced. */
export async function moveLevels(db: Db, shopId: string, removed: Moves, added: Moves): Promise<void> {
  const stored = await sql<Stored>`
    select id, (select level from stock_levels where shop_id = ${shopId} and item_id = id)
    from unnest(${[...new Set(added.map(({ scope }) => scope))]}::uuid[]) id
  `.execute(db);
  const levels = await levelsAfter(removed, added, {
    levelOf: byItem(stored),
    readMoves: itemIds => readLists(db, shopId, 'stock', itemIds),
  });
  await sql`
    insert into stock_levels select ${shopId}, key::uuid, value from json_each(${JSON.stringify(Object.fromEntries(levels))}::json)
    on conflict (shop_id, item_id) do update set level = excluded.level
  `.execute(db);
}
