import { type Change, type Entity, isDeleted, type Records } from '@baytill/domain';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../db/tables';

/** Small, as other requests wait while a page is worked on. */
const PAGE_RECORDS = 100;

interface Scan<E extends Entity> {
  /** All of them unless given. */
  entities?: readonly E[];
  where?: RawBuilder<unknown>;
  order?: RawBuilder<unknown>;
}

/**
 * A shop's records, a page at a time. One statement lists them first, so each comes once whatever is written
 * meanwhile, and no connection is held while a slow reader takes a page.
 */
export async function* scanRecords<E extends Entity>(
  db: Db,
  shopId: string,
  { entities, where = sql`true`, order = sql`seq` }: Scan<E>,
): AsyncGenerator<Change<E>[]> {
  const pages = await sql<{ ids: string; entities: string }>`
    select array_agg(id order by place)::text as ids, array_agg(entity order by place)::text as entities from (
      select id, entity, row_number() over (order by ${order}) as place from records
      where shop_id = ${shopId} and ${entities ? sql`entity = any(${entities}::text[])` : sql`true`} and ${where}
    ) listed group by place / ${sql.lit(PAGE_RECORDS)} order by min(place)
  `.execute(db);
  for (const page of pages.rows) {
    // A subquery for each record keeps the planner on the key, whatever its statistics say.
    const { rows } = await sql<Change<E>>`
      select entity, (select body from records r where (shop_id, r.id, r.entity) = (${shopId}, page.id, page.entity)) as record
      from unnest(${page.ids}::uuid[], ${page.entities}::text[]) with ordinality as page(id, entity, place) order by place
    `.execute(db);
    yield rows;
  }
}

/** Every record of one kind, the deleted too. */
export async function allRecords<E extends Entity>(db: Db, shopId: string, entity: E): Promise<Records[E][]> {
  const records: Records[E][] = [];
  for await (const page of scanRecords(db, shopId, { entities: [entity] })) {
    records.push(...page.map(change => change.record));
  }
  return records;
}

export const liveRecords = async <E extends Entity>(db: Db, shopId: string, entity: E) =>
  (await allRecords(db, shopId, entity)).filter(record => !isDeleted(record));
