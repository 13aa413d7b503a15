import type { Socket } from 'node:net';
import { sql } from 'kysely';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/stack/database';
import { newDatabaseUrl } from '../../test/support/testBackend';
import { openPool } from './connect';

const url = newDatabaseUrl();
let opened: Awaited<ReturnType<typeof openPool>>;

beforeAll(async () => {
  await createDatabaseIfMissing(url);
  const withOptions = new URL(url);
  withOptions.searchParams.set('options', '-c work_mem=5MB');
  opened = await openPool(withOptions.href);
});

afterAll(async () => {
  await opened.pool.end();
  await dropDatabase(url);
});

test("the address's own options hold beside the server's settings", async () => {
  const names = ['work_mem', 'enable_seqscan', 'jit', 'statement_timeout'];
  const { rows } = await opened.pool.query('select current_setting(unnest($1::text[])) as value', [names]);
  expect(rows.map(({ value }) => value)).toEqual(['5MB', 'off', 'off', '20s']);
});

test('a connection that falls silent fails its query and is replaced', async () => {
  const { db, pool } = opened;
  let patience: number | undefined;
  pool.once('acquire', client => {
    const socket = client.connection.stream as Socket;
    patience = socket.timeout;
    socket.setTimeout(1);
  });
  await expect(sql`select pg_sleep(10)`.execute(db)).rejects.toThrow(/stopped answering/);
  expect(patience).toBe(30_000);
  expect((await sql`select 1 as one`.execute(db)).rows).toEqual([{ one: 1 }]);
});
