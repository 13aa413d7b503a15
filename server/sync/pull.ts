import type { PullReply } from '@baytill/domain';
import { sql } from 'kysely';
import type { Db } from '../db/tables';
import { type Cursor, decodeCursor, encodeCursor } from './cursor';

const PAGE = 1000;

interface Page {
  rows: { id: string; entity: string; seq: number; json: string }[];
  next: Cursor;
  hasMore: boolean;
}

async function readPage(db: Db, shopId: string, cursor: Cursor): Promise<Page> {
  const records = db
    .selectFrom('records')
    .select(['id', 'entity', 'seq', sql<string>`body::text`.as('json')])
    .where('shop_id', '=', shopId);

  if (cursor.stage === 'working_set') {
    const rows = await records
      .where(sql<boolean>`working`)
      .where('seq', '>', cursor.at)
      .orderBy('seq')
      .limit(PAGE)
      .execute();
    const orderIds = rows.filter(row => row.entity === 'WorkOrder').map(row => row.id);
    const ofOrders = orderIds.length > 0 ? await records.where('link', 'in', orderIds).execute() : [];
    const next: Cursor =
      rows.length === PAGE ? { ...cursor, at: rows.at(-1)!.seq } : { ...cursor, stage: 'history', at: cursor.head + 1 };
    return { rows: [...rows, ...ofOrders], next, hasMore: true };
  }

  const live = await records.where('seq', '>', cursor.live).orderBy('seq').limit(PAGE).execute();
  const next = { ...cursor, live: live.at(-1)?.seq ?? cursor.live };
  const room = PAGE - live.length;
  if (cursor.stage === 'live' || room === 0) {
    return { rows: live, next, hasMore: room === 0 };
  }
  const history = await records
    .where(sql<boolean>`not working`)
    .where('seq', '<', cursor.at)
    .orderBy('seq', 'desc')
    .limit(room)
    .execute();
  const hasMore = history.length === room;
  return {
    rows: [...live, ...history],
    next: hasMore ? { ...next, at: history.at(-1)!.seq } : { ...next, stage: 'live', at: 0, head: 0 },
    hasMore,
  };
}

/** One page of changes, as the JSON of a PullReply. Stored bodies go out without being parsed. */
export async function pullPage(db: Db, shopId: string, since: string | undefined): Promise<string> {
  const given = since ? decodeCursor(since) : undefined;
  const { epoch, seq } = await db
    .selectFrom('shops')
    .select(['epoch', 'seq'])
    .where('id', '=', shopId)
    .executeTakeFirstOrThrow();
  const cursor: Cursor = given?.epoch === epoch ? given : { epoch, live: seq, stage: 'working_set', at: 0, head: seq };
  const { rows, next, hasMore } = await readPage(db, shopId, cursor);
  const rest: Omit<PullReply, 'changes'> = {
    cursor: encodeCursor(next),
    hasMore,
    epoch,
    serverTime: new Date().toISOString(),
    firstPull:
      next.stage === 'live'
        ? undefined
        : { stage: next.stage, done: next.stage === 'history' ? 1 - next.at / (next.head + 1) : 0 },
  };
  const changes = rows.map(row => `{"entity":"${row.entity}","record":${row.json}}`).join(',');
  return `{"changes":[${changes}],${JSON.stringify(rest).slice(1)}`;
}
