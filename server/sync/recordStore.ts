import { randomUUID } from 'node:crypto';
import { type Change, type Held, linksOf, type Shop, type Wanted } from '@baytill/domain';
import { sql } from 'kysely';
import { publish } from '../bus/publish';
import type { Db } from '../db/tables';

export const changesTopic = (shopId: string) => `changes:${shopId}`;

export async function findRecords(
  db: Db,
  shopId: string,
  { refs = [], links = [], customerIds = [] }: Wanted,
): Promise<Held[]> {
  const select = sql`select entity, body as record, op_id as "opId" from records where shop_id = ${shopId}`;
  const { rows } = await sql<Held>`
    ${select} and (id, entity) in (select * from unnest(${refs.map(ref => ref.id)}::uuid[], ${refs.map(ref => ref.entity)}::text[]))
    union all ${select} and link = any(${links}::text[])
    union all ${select} and customer_id = any(${customerIds}::uuid[])
  `.execute(db);
  return rows;
}

export async function readShop(db: Db, shopId: string): Promise<Shop> {
  const [held] = await findRecords(db, shopId, { refs: [{ entity: 'Shop', id: shopId }] });
  return held!.record as Shop;
}

/**
 * Runs `work` in a transaction that holds the shop's sequence row. Writers of
 * one shop therefore commit in sequence order, and a reader's cursor skips nothing.
 * Once it commits, the shop's devices are told to pull, all but the one that wrote.
 */
export async function withShopLock<T>(
  db: Db,
  shopId: string,
  work: (trx: Db) => Promise<T>,
  writerDeviceId?: string,
): Promise<T> {
  const result = await db.transaction().execute(async trx => {
    await trx.selectFrom('shops').select('seq').where('id', '=', shopId).forNoKeyUpdate().executeTakeFirstOrThrow();
    return work(trx);
  });
  publish(db, changesTopic(shopId), writerDeviceId);
  return result;
}

/** Stores records under the shop's next sequence numbers. Call it inside `withShopLock`. */
export async function writeRecords(
  trx: Db,
  shopId: string,
  writes: readonly (Change & { opId?: string })[],
): Promise<void> {
  if (writes.length === 0) {
    return;
  }
  const rows = writes.map((write, index) => ({
    back: writes.length - 1 - index,
    id: write.record.id,
    entity: write.entity,
    opId: write.opId ?? randomUUID(),
    body: write.record,
    ...linksOf(write),
  }));
  await sql`
    with shop as (update shops set seq = seq + ${writes.length} where id = ${shopId} returning id, seq)
    insert into records (shop_id, id, entity, seq, op_id, body, working, link, customer_id)
    select shop.id, r.id, r.entity, shop.seq - r.back, r."opId", r.body, r.working, r.link, r."customerId"
    from shop, json_to_recordset(${JSON.stringify(rows)}::json)
      as r(back int, id uuid, entity text, "opId" uuid, body json, working boolean, link text, "customerId" uuid)
    on conflict (shop_id, id, entity) do update set
      seq = excluded.seq, op_id = excluded.op_id, body = excluded.body,
      working = excluded.working, link = excluded.link, customer_id = excluded.customer_id
  `.execute(trx);
}
