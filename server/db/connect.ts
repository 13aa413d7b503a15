import { userInfo } from 'node:os';
import { Kysely, PostgresDialect } from 'kysely';
import { defaults, Pool, types } from 'pg';
import { migrate } from './migrate';
import type { Db, Tables } from './tables';

// Sequence numbers stay far below 2^53.
types.setTypeParser(types.builtins.INT8, Number);
// As psql does. pg itself reads only $USER, which containers often lack.
defaults.user ??= userInfo().username;

/** Connects and brings the schema up to date. */
export async function openDatabase(connectionString: string): Promise<Db> {
  const pool = new Pool({ connectionString, connectionTimeoutMillis: 10_000 });
  // A cut connection fails its own query and leaves the pool. Unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
