import { apiClient, newOwner, newTestShop, withBackend } from '../../test/support/testBackend';

const backend = withBackend();

test("the owner sees a device's last sync, and signs out everyone on it", async () => {
  const { staff } = await newTestShop(backend);
  const tablet = { id: 'tablet', installationId: 'first', name: 'Counter tablet' };
  const owner = await apiClient(backend, staff.owner.email);
  const cashier = await apiClient(backend, staff.cashier.email, tablet);
  const advisor = await apiClient(backend, staff.advisor.email, tablet);
  await cashier.call('/sync/pull?pending=3&failed=2');

  const { body: devices } = await owner.call('/devices');
  expect(devices).toMatchObject([
    { current: true, lastSyncAt: null, people: ['Dana Whitlock'] },
    {
      ...cashier.device,
      name: tablet.name,
      current: false,
      lastSyncAt: expect.any(String),
      pending: 3,
      failed: 2,
      people: ['Marco Bellini', 'Priya Nair'],
    },
  ]);

  await owner.call(`/devices/${devices[1].id}/sign-out`, {});
  const pulls = await Promise.all([cashier, advisor, owner].map(client => client.call('/sync/pull')));
  expect(pulls.map(pull => pull.status)).toEqual([401, 401, 200]);
  expect((await owner.call('/devices')).body[1]).toMatchObject({ people: [], failed: 2 });
});

test('a pull is recorded only when it has news, or a minute has passed', async () => {
  const owner = await newOwner(backend);
  async function isRecorded(query: string, secondsSinceLast: number) {
    const last = new Date(Date.now() - secondsSinceLast * 1000);
    await backend.db.updateTable('devices').set({ last_sync_at: last }).where('shop_id', '=', owner.shop.id).execute();
    await owner.call(`/sync/pull?${query}`);
    return (await owner.call('/devices')).body[0].lastSyncAt !== last.toISOString();
  }
  expect(await isRecorded('failed=1', 5)).toBe(true);
  expect(await isRecorded('failed=1', 5)).toBe(false);
  expect(await isRecorded('', 5)).toBe(false);
  expect(await isRecorded('failed=1', 65)).toBe(true);
});
