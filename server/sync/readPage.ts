import { sql } from 'kysely';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import type { Cursor } from './cursor';

export const PAGE_RECORDS = 1000;
const PAGE_BYTES = 2_000_000;

interface Row {
  seq: number;
  /** The JSON of a Change. */
  change: string;
  /** Its id, if it is a work order. */
  orderId: string | null;
}

// Each value that Node has to decode slows a first pull, so PostgreSQL joins them.
const COLUMNS = `seq, '{"entity":"' || entity || '","record":' || body::text || '}' as change,
  case when entity = 'WorkOrder' then id end as "orderId"`;

/** Reads records in sequence order from `$2`, up to the one that fills a page. `stoppedAt` is set if there may be more. */
function walker(name: string, which: string, order = 'seq') {
  // Values that the planner cannot see keep it on the index. With stale statistics it would sort the whole shop.
  const read = prepared<Row & { total: number }>(
    `walk ${name}`,
    `select ${COLUMNS}, total from (
      select *, sum(bytes) over (order by ${order} rows unbounded preceding) as total
      from records where shop_id = $1 and ${which} order by ${order} limit (select ${PAGE_RECORDS})
    ) page where total - bytes < ${PAGE_BYTES} order by ${order}`,
  );
  return async (db: Db, shopId: string, from: number) => {
    const rows = await read(db, [shopId, from]);
    const last = rows.at(-1);
    const isFull = last && (rows.length === PAGE_RECORDS || last.total >= PAGE_BYTES);
    return { rows, stoppedAt: isFull ? last.seq : undefined };
  };
}

const walkWorkingSet = walker('working set', 'working and seq > $2');
export const walkChanges = walker('changes', 'seq > $2');
const walkHistory = walker('history', 'working = (select false) and seq < $2', 'seq desc');

/** The next records for a cursor, where `latestSeq` is the shop's sequence number. */
export async function readPage(
  db: Db,
  shopId: string,
  cursor: Cursor,
  latestSeq: number,
): Promise<{ rows: Row[]; next: Cursor; hasMore: boolean }> {
  if (cursor.stage === 'working_set') {
    const { rows, stoppedAt } = await walkWorkingSet(db, shopId, cursor.at);
    const orderIds = rows.flatMap(row => row.orderId ?? []);
    const ofOrders = await sql<Row>`
      select ${sql.raw(COLUMNS)} from records where shop_id = ${shopId} and link = any(${orderIds}::text[])
    `.execute(db);
    const next: Cursor = stoppedAt
      ? { ...cursor, at: stoppedAt }
      : { ...cursor, stage: 'history', at: cursor.head + 1 };
    return { rows: [...rows, ...ofOrders.rows], next, hasMore: true };
  }

  const live =
    cursor.live < latestSeq ? await walkChanges(db, shopId, cursor.live) : { rows: [], stoppedAt: undefined };
  const next = { ...cursor, live: live.rows.at(-1)?.seq ?? cursor.live };
  if (cursor.stage === 'live' || live.stoppedAt) {
    return { rows: live.rows, next, hasMore: Boolean(live.stoppedAt) };
  }
  const { rows, stoppedAt } = await walkHistory(db, shopId, cursor.at);
  return {
    rows: [...live.rows, ...rows],
    next: stoppedAt ? { ...next, at: stoppedAt } : { ...next, stage: 'live', at: 0, head: 0 },
    hasMore: Boolean(stoppedAt),
  };
}
