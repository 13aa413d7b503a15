import { randomUUID } from 'node:crypto';
import type { ImportProgress } from '@baytill/domain';
import { type Generated, sql } from 'kysely';
import type { Db } from '../db/tables';
import { HttpError } from '../http/errors';
import { withShopLock } from '../sync/recordStore';

declare module '../db/tables' {
  interface Tables {
    imports: { id: string; shop_id: string; done: Generated<number>; total: number; heard_at: Generated<Date> };
  }
}

/** An import that has gone quiet lost its instance. */
const state = sql<ImportProgress['state']>`
  case when done = total then 'done' when heard_at > now() - interval '45 seconds' then 'running' else 'stopped' end`;

/** A shop runs one import at a time, as each plan is made from what the last one left. */
export const beginImport = (db: Db, shopId: string, total: number) =>
  withShopLock(db, shopId, async trx => {
    const ours = trx.selectFrom('imports').select('id').where('shop_id', '=', shopId);
    if (await ours.where(state, '=', 'running').executeTakeFirst()) {
      throw new HttpError(409, 'Another import is still running. Try again when it has finished.');
    }
    const id = randomUUID();
    await trx.insertInto('imports').values({ id, shop_id: shopId, total }).execute();
    return readProgress(trx, shopId, id);
  });

export const advanceImport = (db: Db, id: string, steps: number) =>
  sql`update imports set done = done + ${steps}, heard_at = now() where id = ${id}`.execute(db);

export const stopImport = (db: Db, id: string) =>
  sql`update imports set heard_at = 'epoch' where id = ${id}`.execute(db);

export const readProgress = (db: Db, shopId: string, id: string): Promise<ImportProgress> =>
  db
    .selectFrom('imports')
    .select(['id', 'done', 'total', state.as('state')])
    .where('shop_id', '=', shopId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new HttpError(404, 'There is no such import.'));
