import { execFileSync } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import Fastify from 'fastify';
import { sql } from 'kysely';
import { createDatabaseIfMissing, cutConnections, dropDatabase } from '../../dev/stack/database';
import { newDatabaseUrl } from '../../test/support/testBackend';
import { closeDatabase, openDatabase } from '../db/connect';
import { openBus } from './bus';

const url = newDatabaseUrl();
const ear = new EventEmitter();
let db, here, there;

async function heardAfter(act: () => unknown) {
  const [heard] = await Promise.all([once(ear, 'heard', { signal: AbortSignal.timeout(30_000) }), act()]);
  return heard;
}

beforeAll(() => createDatabaseIfMissing(url));
afterAll(() => dropDatabase(url));

beforeEach(async () => {
  db = await openDatabase(url);
  const { log } = Fastify();
  [here, there] = await Promise.all([openBus(db, url, log), openBus(db, url, log)]);
  there.subscribe('bay', message => ear.emit('heard', message));
});
afterEach(() => Promise.all([here.close(), there.close(), closeDatabase(db)]));

test('a message reaches another instance, before and after its connection is cut', async () => {
  here.publish('another topic', 'unheard');
  expect(await heardAfter(() => here.publish('bay', 'one'))).toEqual(['one']);
  expect(await heardAfter(() => cutConnections(url))).toEqual([undefined]);
  expect(await heardAfter(() => here.publish('bay', 'two'))).toEqual(['two']);
});

test('a message arrives though the connection that first takes it is already dead', async () => {
  const { rows } = await sql`select pg_backend_pid() as pid`.execute(db);
  // This holds the event loop, so the pool still offers the connection.
  execFileSync('psql', ['-c', `select pg_terminate_backend(${rows[0].pid})`, url]);
  expect(await heardAfter(() => here.publish('bay', 'one'))).toEqual(['one']);
});
