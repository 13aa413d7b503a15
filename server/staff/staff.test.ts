import { LAST_OWNER_STAYS, SIGNED_OUT } from '@baytill/domain';
import { sampleAction } from '../../test/support/everyEntity';
import { type ApiClient, apiClient, newOwner, withBackend } from '../../test/support/testBackend';
import { openSocket } from '../../test/support/testSocket';
import { listStaff } from './staff';

const backend = withBackend();

async function hire(owner: ApiClient, role: string) {
  const email = owner.user.email.replace('owner', 'new');
  await owner.call('/staff', { name: ' Ana Souza ', email: ` ${email.toUpperCase()}`, role });
  return apiClient(backend, email);
}

test('someone who is added can sign in, and their address cannot be added twice', async () => {
  const owner = await newOwner(backend);
  const { user } = await hire(owner, 'advisor');
  expect(user).toMatchObject({ shopId: owner.shop.id, name: 'Ana Souza', role: 'advisor' });
  expect((await owner.call('/staff')).body[0]).toEqual({
    id: user.id,
    name: user.name,
    email: user.email,
    role: 'advisor',
  });
  for (const adder of [owner, await newOwner(backend)]) {
    expect(await adder.call('/staff', user)).toMatchObject({
      status: 400,
      body: { message: `${user.email} already has an account.` },
    });
  }
});

test('a new role binds at once, and reaches the device at its next pull', async () => {
  const owner = await newOwner(backend);
  const ana = await hire(owner, 'owner');
  const { cursor } = await ana.pullAll();
  await owner.call(`/staff/${ana.user.id}`, { role: 'cashier' }, 'PATCH');
  expect((await ana.pullAll(cursor)).changes).toEqual([
    { entity: 'User', record: { id: ana.user.id, name: 'Ana Souza', role: 'cashier', updatedAt: expect.any(String) } },
  ]);
  expect(await ana.push(sampleAction('Tax', ana))).toMatchObject([{ status: 'rejected' }]);
});

test('someone who is removed is signed out, and can be hired again', async () => {
  const owner = await newOwner(backend);
  const ana = await hire(owner, 'cashier');
  const { cursor } = await owner.pullAll();
  const socket = await openSocket(`${backend.serverUrl}/sync/live`, { token: ana.token });
  await socket.next();
  await owner.call(`/staff/${ana.user.id}`, undefined, 'DELETE');
  expect(await socket.closed).toBe(SIGNED_OUT);
  expect((await owner.pullAll(cursor)).changes).toMatchObject([{ record: { id: ana.user.id, deleted: true } }]);
  expect((await hire(owner, 'advisor')).user.role).toBe('advisor');
  expect((await ana.call('/sync/pull')).status).toBe(401);
});

test('the last owner can be renamed, but can neither step down nor be removed', async () => {
  const owner = await newOwner(backend);
  const path = `/staff/${owner.user.id}`;
  const refusal = { status: 409, body: { message: LAST_OWNER_STAYS } };
  expect(await owner.call(path, undefined, 'DELETE')).toMatchObject(refusal);
  expect(await owner.call(path, { role: 'cashier' }, 'PATCH')).toMatchObject(refusal);
  expect((await owner.call(path, { name: 'Dana Reyes' }, 'PATCH')).body).toMatchObject({
    name: 'Dana Reyes',
    role: 'owner',
  });
});

test('two owners who remove each other at once leave one', async () => {
  const owner = await newOwner(backend);
  const ana = await hire(owner, 'owner');
  await Promise.all([
    owner.call(`/staff/${ana.user.id}`, undefined, 'DELETE'),
    ana.call(`/staff/${owner.user.id}`, undefined, 'DELETE'),
  ]);
  expect((await listStaff(backend.db, owner.shop.id)).filter(({ role }) => role === 'owner')).toHaveLength(1);
});
