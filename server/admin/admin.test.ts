import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runEntry } from '../../test/support/runEntry';
import { apiClient, newOwner, withBackend } from '../../test/support/testBackend';

const backend = withBackend();
const admin = (...args: string[]) => runEntry('server/admin/main.ts', args, { DATABASE_URL: backend.databaseUrl });

const flags = (email: string) =>
  Object.entries({
    name: 'Officina Bruno',
    currency: 'EUR',
    'time-zone': 'Europe/Rome',
    'owner-email': email,
    'owner-name': 'Bruno',
  }).flatMap(([flag, value]) => [`--${flag}`, value]);

test('create-shop makes an empty shop whose owner can sign in, and no second shop for that owner', async () => {
  const { shopId } = JSON.parse((await admin('create-shop', ...flags(' Bruno@Example.test'))).stdout);
  const owner = await apiClient(backend, 'bruno@example.test');
  expect(owner.shop).toMatchObject({ id: shopId, name: 'Officina Bruno', currency: 'EUR', timeZone: 'Europe/Rome' });
  expect((await owner.pullAll()).changes.map(change => change.entity)).toEqual(['Shop', 'User']);

  const shops = () => backend.db.selectFrom('shops').select('id').execute();
  const before = await shops();
  expect(await admin('create-shop', ...flags('bruno@example.test'))).toMatchObject({
    code: 1,
    stderr: 'bruno@example.test already has an account.\n',
  });
  expect(await shops()).toEqual(before);
});

test.each([
  [['create-shop', '--name', 'Officina'], '--currency: It is missing.'],
  [['create-shop', ...flags('carla@example.test'), '--time-zone', 'Rome'], '"Rome" is not a time zone'],
  [[], 'Usage:'],
])('%j is refused with the reason', async (args, reason) => {
  expect(await admin(...args)).toMatchObject({ code: 1, stderr: expect.stringContaining(reason) });
});

test('load-accounts lets a retail account sign in', async () => {
  const folder = await mkdtemp(path.join(tmpdir(), 'baytill-'));
  const file = path.join(folder, 'accounts.csv');
  await writeFile(
    file,
    'Account ID,E-mail,Name,Role,Shop ID,Shop name,Currency,Time zone\nr-1,kenji@example.test,Kenji,Manager,s-1,Mori Auto,JPY,Asia/Tokyo\n',
  );
  const { stdout } = await admin('load-accounts', file).finally(() => rm(folder, { recursive: true }));
  expect(JSON.parse(stdout)).toEqual({ shopsCreated: 1, added: 1, updated: 0, unchanged: 0 });
  expect(await apiClient(backend, 'kenji@example.test')).toMatchObject({
    user: { authSubject: 'r-1', role: 'owner' },
    shop: { name: 'Mori Auto', currencyDigits: 0 },
  });
});

test('after-restore ends every session, and an old cursor is answered from the start', async () => {
  const owner = await newOwner(backend);
  const { epoch } = (await owner.call('/sync/pull')).body;
  const { cursor, changes } = await owner.pullAll();
  await admin('after-restore');
  expect((await owner.call('/sync/pull')).status).toBe(401);
  const again = await apiClient(backend, owner.user.email);
  expect((await again.call(`/sync/pull?since=${cursor}`)).body.epoch).not.toBe(epoch);
  expect((await again.pullAll(cursor)).changes).toEqual(changes);
});
