import { INDEX_VERSION } from '@baytill/domain';
import { sql } from 'kysely';
import type { Db } from '../db/tables';
import type { Feature } from '../http/feature';
import { doRounds } from '../rounds';
import { catchUp } from './catchUp';

const ROUND_MS = 3_600_000;

/** One shop's failure does not hold up the others. */
export async function catchUpAll(db: Db, onFailure: (error: unknown) => void, stopping?: AbortSignal): Promise<void> {
  const behind = await db
    .selectFrom('shops')
    .leftJoin('ledgers', 'shop_id', 'id')
    .select('id')
    .where(sql<boolean>`(ledgers.seq, index_version) is distinct from (shops.seq, ${INDEX_VERSION})`)
    .execute();
  for (const { id } of behind) {
    await catchUp(db, id, stopping).catch(onFailure);
  }
}

/** Catches every ledger up each hour, so that an export has little left to take in. */
export const ledgerKeeper: Feature = async (app, services) =>
  doRounds(app, services, ROUND_MS, stopping =>
    catchUpAll(services.db, err => app.log.error({ err }, 'A ledger did not catch up'), stopping),
  );
