import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { type Change, changeKey, recordsOf } from '@baytill/domain';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/stack/database';
import { type Backend, startBackend } from '../../dev/stack/startBackend';
import { createHttp } from '../../src/services/http';
import { awaitingOwner } from '../../src/storage/meta';
import { httpTransport } from '../../src/sync/transport';
import { Clerk, syncInTurn } from '../support/memoryShop';
import { apiClient, newDatabaseUrl, newTestShop } from '../support/testBackend';

const run = promisify(execFile);
const [liveUrl, restoredUrl] = [newDatabaseUrl(), newDatabaseUrl()];
let backend: Backend;
let folder: string;

beforeAll(async () => {
  folder = await mkdtemp(path.join(tmpdir(), 'baytill-backup-'));
  backend = await startBackend({ databaseUrl: liveUrl });
});

afterAll(async () => {
  await backend.stop();
  await Promise.all([dropDatabase(liveUrl), dropDatabase(restoredUrl), rm(folder, { recursive: true })]);
});

function phone() {
  const identity = { id: 'test', installationId: randomUUID(), name: 'Test phone' };
  const clerk = new Clerk(httpTransport(createHttp({ serverAddress: () => backend.serverUrl })));
  return Object.assign(clerk, {
    async signInAs({ email }: { email: string }) {
      await clerk.signIn(await apiClient(backend, email, identity));
      await clerk.sync();
    },
  });
}

const byKey = (changes: Change[]) => Object.fromEntries(changes.map(change => [changeKey(change), change.record]));

test('a server restored from pg_dump regains all that was done after the backup', async () => {
  const { staff } = await newTestShop(backend);
  const [office, counter] = [phone(), phone()];
  await office.signInAs(staff.owner);
  await office.openShift();
  const customer = await office.save('Customer', { name: 'Elm Farm' });
  const order = await office.readyOrder(customer.id);
  const ticket = await office.park();
  await office.sell();
  await office.sync();

  const dump = path.join(folder, 'baytill.dump');
  await run('pg_dump', ['--format=custom', `--file=${dump}`, liveUrl]);

  // The counter is a device that the backup has never heard of.
  await counter.signInAs(staff.cashier);
  await counter.openShift();
  await office.save('Customer', { id: customer.id, phone: '555 0100' });
  await office.invoice(order.id, { tenders: [{ tender: 'card', amount: 6000 }] });
  const stands = await office.sell({ ticket });
  const duplicate = await counter.sell({ ticket });
  await office.refund((await office.sell()).id);
  await syncInTurn(office, counter);
  const before = byKey(await office.everyRecord());

  await backend.stop();
  await createDatabaseIfMissing(restoredUrl);
  await run('pg_restore', ['--no-owner', '--single-transaction', `--dbname=${restoredUrl}`, dump]);
  await run('npm', ['run', 'admin', '--', 'after-restore'], { env: { ...process.env, DATABASE_URL: restoredUrl } });
  backend = await startBackend({ databaseUrl: restoredUrl });
  const reader = await apiClient(backend, staff.owner.email);
  const onServer = async () => (await reader.pullAll()).changes;
  expect(recordsOf(await onServer(), 'Payment')).toHaveLength(1);

  await expect(counter.sync()).rejects.toMatchObject({ status: 401 });
  await counter.signInAs(staff.cashier);
  // A cashier may send counter sales, but not the invoice or the refund, and keeps those.
  expect(recordsOf(await onServer(), 'Payment')).toHaveLength(4);
  expect(awaitingOwner(counter.db.sync)).toBe(6);
  expect(byKey(await counter.everyRecord())).toEqual(before);

  await office.signInAs(staff.owner);
  await counter.sync();
  expect(byKey(await onServer())).toEqual(before);
  expect(before[`Sale:${duplicate.id}`]).toMatchObject({ duplicateOf: stands.id });
  expect([office, counter].map(({ db }) => [db.queue, awaitingOwner(db.sync)])).toEqual([
    [[], 0],
    [[], 0],
  ]);
  expect(await counter.sell()).toMatchObject({ prefix: duplicate.prefix, number: 2 });
}, 180_000);
