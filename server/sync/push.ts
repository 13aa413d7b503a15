import { type IncomingOp, judgePush, type OpResult, readOps, type ShopRecords } from '@baytill/domain';
import { sql } from 'kysely';
import type { Session } from '../auth/sessions';
import type { Db } from '../db/tables';
import { findRecords, withShopLock, writeRecords } from './recordStore';

const shopRecords = (trx: Db, shopId: string): ShopRecords => ({
  find: wanted => findRecords(trx, shopId, wanted),
  async acceptedAmong(opIds) {
    const { rows } = await sql<{
      id: string;
    }>`select id from accepted_ops where shop_id = ${shopId} and id = any(${opIds}::uuid[])`.execute(trx);
    return rows.map(row => row.id);
  },
});

/** One transaction stores the records and the ids of the ops that wrote them, so a replay changes nothing. */
export function applyPush(db: Db, pusher: Session, ops: readonly IncomingOp[]): Promise<OpResult[]> {
  const { shopId } = pusher;
  const groups = readOps(ops);
  async function store(trx: Db) {
    const { results, writes, newlyAccepted } = await judgePush(groups, pusher, shopRecords(trx, shopId), Date.now());
    await writeRecords(trx, shopId, writes);
    await sql`insert into accepted_ops (shop_id, id) select ${shopId}, unnest(${newlyAccepted}::uuid[])`.execute(trx);
    return results;
  }
  return withShopLock(db, shopId, store, pusher.deviceId);
}
