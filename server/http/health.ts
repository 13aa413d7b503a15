import { sql } from 'kysely';
import { HttpError } from './errors';
import type { Feature } from './feature';

export const healthRoute: Feature = async (app, { db }) => {
  // Every device probes this, so it stays out of the request log.
  app.get('/health', { logLevel: 'warn' }, async () => {
    await sql`select 1`.execute(db).catch(() => {
      throw new HttpError(503, 'The database is unreachable.');
    });
    return { status: 'ok' };
  });
};
