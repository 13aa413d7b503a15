import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

/** DATABASE_URL, or `baytill_dev` on localhost as the current user. */
export function devDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? `postgres://${encodeURIComponent(userInfo().username)}@localhost/baytill_dev`;
}

/** Another database on the same PostgreSQL. */
export const siblingUrl = (url: string, name: string) => Object.assign(new URL(url), { pathname: `/${name}` }).href;

export async function runSql(url: string, text: string, values?: unknown[]): Promise<Record<string, unknown>[]> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 5000 });
  await client.connect();
  const { rows } = await client.query(text, values).finally(() => client.end());
  return rows;
}

const nameIn = (url: string) => decodeURIComponent(new URL(url).pathname.slice(1));
const NO_SUCH_DATABASE = '3D000';

export async function createDatabaseIfMissing(url: string): Promise<void> {
  await runSql(url, 'select 1').catch(error => {
    if (error.code !== NO_SUCH_DATABASE) {
      throw new Error(
        `PostgreSQL is unreachable at ${new URL(url).host} (${error.message || error.code}). Start it, or set DATABASE_URL.`,
      );
    }
    return runSql(
      siblingUrl(url, 'postgres'),
      `create database ${escapeIdentifier(nameIn(url))} encoding 'UTF8' template template0`,
    );
  });
}

export const dropDatabase = (url: string) =>
  runSql(siblingUrl(url, 'postgres'), `drop database if exists ${escapeIdentifier(nameIn(url))} with (force)`);

/** Ends every connection to this one database. */
export const cutConnections = (url: string) =>
  runSql(
    siblingUrl(url, 'postgres'),
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and backend_type = 'client backend'",
    [nameIn(url)],
  );
