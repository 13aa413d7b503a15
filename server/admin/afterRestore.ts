import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { endSessions } from '../auth/sessions';
import type { Db } from '../db/tables';
import { type AdminCommand, readFlags, withDatabase } from './adminCommand';

/**
 * A new epoch makes devices pull from the start and send what the backup lacks.
 * Sessions end because the backup brings back those that were signed out since.
 * The time is kept because a mail that the backup holds as waiting may have gone since.
 */
export async function afterRestore(db: Db): Promise<{ shops: number; sessionsEnded: number }> {
  const { numUpdatedRows } = await db
    .updateTable('shops')
    .set({ epoch: randomUUID(), restored_at: new Date() })
    .executeTakeFirstOrThrow();
  await db.deleteFrom('passcodes').execute();
  return { shops: Number(numUpdatedRows), sessionsEnded: await endSessions(db, 'all') };
}

export const afterRestoreCommand: AdminCommand = {
  usage: '',
  async run(args) {
    readFlags(args, z.object({}));
    return withDatabase(afterRestore);
  },
};
