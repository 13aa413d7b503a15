import { sql } from 'kysely';
import { z } from 'zod';
import { HttpError } from './errors';
import type { Feature } from './feature';

const schema = {
  summary: 'Check the server and its database',
  security: [],
  response: { 200: z.object({ status: z.string() }) },
};

export const healthRoute: Feature = async (app, { db }) => {
  // Every device probes this, so it stays out of the request log.
  app.get('/health', { logLevel: 'warn', schema }, async () => {
    await sql`select 1`.execute(db).catch(() => {
      throw new HttpError(503, 'The database is unreachable.');
    });
    return { status: 'ok' };
  });
};
