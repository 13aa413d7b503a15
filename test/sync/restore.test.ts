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
let backend: Backend;
let folder: string;

beforeAll(async () => {
  folder = await mkdtemp(path.join(tmpdir(), 'baytill-backup-'));
  backend = await startBackend({ databaseUrl: newDatabaseUrl() });
});

afterAll(async () => {
  await backend.stop();
  await Promise.all([dropDatabase(backend.databaseUrl), rm(folder, { recursive: true })]);
});

/** Returns the way to restore this backup, as docs/server.md says to. */
async function backUp() {
  const [dump, liveUrl, databaseUrl] = [path.join(folder, 'baytill.dump'), backend.databaseUrl, newDatabaseUrl()];
  await run('pg_dump', ['--format=custom', `--file=${dump}`, liveUrl]);
  return async () => {
    await backend.stop();
    await dropDatabase(liveUrl);
    await createDatabaseIfMissing(databaseUrl);
    await run('pg_restore', ['--no-owner', '--single-transaction', `--dbname=${databaseUrl}`, dump]);
    await run('npm', ['run', 'admin', '--', 'after-restore'], { env: { ...process.env, DATABASE_URL: databaseUrl } });
    backend = await startBackend({ databaseUrl });
  };
}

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

  const restore = await backUp();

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

  await restore();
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

test("an owner's device makes again the removals and demotions that a restore undid, and no promotion", async () => {
  const { staff } = await newTestShop(backend);
  const boss = await apiClient(backend, staff.owner.email);
  const partner = { name: 'Partner', email: `partner.${staff.owner.email}`, role: 'owner' };
  const { id } = (await boss.call('/staff', partner)).body;
  const restore = await backUp();
  await boss.call(`/staff/${id}`, { role: 'advisor' }, 'PATCH');
  await boss.call(`/staff/${staff.cashier.id}`, { role: 'owner' }, 'PATCH');
  await boss.call(`/staff/${staff.advisor.id}`, undefined, 'DELETE');
  const tablet = phone();
  await tablet.signInAs(staff.owner);

  await restore();
  const [reader, removed] = [
    await apiClient(backend, staff.owner.email),
    await apiClient(backend, staff.advisor.email),
  ];
  const roles = async () => Object.fromEntries((await reader.call('/staff')).body.map(each => [each.id, each.role]));
  await tablet.signInAs(staff.cashier);
  expect(await roles()).toMatchObject({ [id]: 'owner', [staff.advisor.id]: 'advisor' });

  await tablet.signInAs(staff.owner);
  expect(await roles()).toEqual({ [staff.owner.id]: 'owner', [id]: 'advisor', [staff.cashier.id]: 'cashier' });
  expect((await removed.call('/sync/pull')).status).toBe(401);

  await reader.call(`/staff/${id}`, { role: 'owner' }, 'PATCH');
  await tablet.sync();
  expect(await roles()).toMatchObject({ [id]: 'owner' });
}, 180_000);
