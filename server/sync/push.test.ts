import { randomUUID } from 'node:crypto';
import { type Change, LIMITS, opsFor, recordsOf } from '@baytill/domain';
import { runSql } from '../../dev/stack/database';
import { ENTITIES, sampleAction } from '../../test/support/everyEntity';
import {
  type ApiClient,
  apiClient,
  newOwner,
  newTestShop,
  quickClient,
  untilPushWaits,
  withBackend,
} from '../../test/support/testBackend';
import { withShopLock, writeRecords } from './recordStore';

const backend = withBackend();
let owner: ApiClient;
let other: ApiClient;
beforeAll(async () => {
  owner = await newOwner(backend);
  other = await apiClient(backend, owner.user.email);
});

const opsOf = (changes: Change[]) => opsFor(changes, randomUUID);
const all = (ops: { id: string }[], status: string) => ops.map(({ id }) => ({ id, status }));
const edited = ({ entity, record }: Change, fields: object) => ({ entity, record: { ...record, ...fields } }) as Change;

describe.each(ENTITIES.filter(entity => entity !== 'User'))('a %s', entity => {
  test('reaches another device once, however often it is sent, with fields that the server does not know', async () => {
    const { cursor } = await other.pullAll();
    const changes = sampleAction(entity, owner).map(change => edited(change, { fromNewerApp: { kept: [1] } }));
    const ops = opsOf(changes);
    for (const results of await Promise.all([owner.pushOps(ops), owner.pushOps(ops)])) {
      expect(results).toEqual(all(ops, 'accepted'));
    }
    for (const pulled of [await other.pullAll(cursor), await other.pullAll()]) {
      for (const change of changes) {
        expect(pulled.changes.filter(({ record }) => record.id === change.record.id)).toMatchObject([
          JSON.parse(JSON.stringify(change)),
        ]);
      }
    }
  });

  test('is rejected with the field that is wrong', async () => {
    const ops = opsOf(sampleAction(entity, owner)).map(op =>
      op.entity === entity ? { ...op, payload: { ...op.payload, updatedAt: 'yesterday' } } : op,
    );
    const results = await owner.pushOps(ops);
    expect(results).toMatchObject(all(ops, 'rejected'));
    expect(results[0].message).toContain(`${entity}. updatedAt`);
  });
});

test('a replayed or stale op changes nothing, and its sender pulls what stands', async () => {
  // In the shared shop, the server is still marking the Mail sent above.
  const sender = await newOwner(backend);
  const [customer] = sampleAction('Customer', sender);
  const version = (name: string, day: number) =>
    edited(customer!, { name, updatedAt: `2026-01-0${day}T00:00:00.000Z` });
  const first = opsOf([version('First', 2)]);
  await sender.pushOps(first);
  await sender.push([version('Latest', 3)]);
  for (const ops of [
    first,
    [{ ...first[0]!, payload: version('Altered replay', 4).record }],
    opsOf([version('Stale', 1)]),
  ]) {
    const { cursor } = await sender.pullAll();
    expect(await sender.pushOps(ops)).toEqual(all(ops, 'accepted'));
    expect((await sender.pullAll(cursor)).changes).toEqual([version('Latest', 3)]);
  }
});

test('the shop comes from the token, not from the record', async () => {
  const { cursor } = await other.pullAll();
  await owner.push(sampleAction('Customer', owner).map(change => edited(change, { shopId: randomUUID() })));
  expect(recordsOf((await other.pullAll(cursor)).changes, 'Customer')).toMatchObject([{ shopId: owner.shop.id }]);
});

test('a change of role holds from the very next push', async () => {
  const { staff } = await newTestShop(backend);
  const [boss, clerk] = await Promise.all([quickClient(backend, staff.owner), quickClient(backend, staff.cashier)]);
  const verdicts = [];
  for (const role of ['cashier', 'owner', 'cashier']) {
    await clerk.push(sampleAction('Customer', clerk));
    await boss.call(`/staff/${clerk.user.id}`, { role }, 'PATCH');
    verdicts.push((await clerk.push(sampleAction('Tax', clerk)))[0].status);
  }
  expect(verdicts).toEqual(['rejected', 'accepted', 'rejected']);
  expect(recordsOf((await boss.pullAll()).changes, 'Tax')).toHaveLength(1);
});

test("a change of the shop's rules on another instance holds from the very next push", async () => {
  const { shop, staff, seed } = await newTestShop(backend);
  const clerk = await quickClient(backend, staff.cashier);
  const verdicts = [];
  for (const staffCover of [false, true, false]) {
    await seed(script => script.add('Shop', { ...shop, staffCover }));
    verdicts.push((await clerk.push(sampleAction('Vehicle', clerk)))[0].status);
  }
  expect(verdicts).toEqual(['rejected', 'accepted', 'rejected']);
});

test('a push may reach each limit, and past it is refused with the limit named', async () => {
  const ops = Array.from({ length: LIMITS.opsPerPush + 1 }, () => opsOf(sampleAction('Customer', owner))).flat();
  expect(await owner.pushOps(ops.slice(1))).toEqual(all(ops.slice(1), 'accepted'));
  expect(await owner.call('/sync/push', { ops })).toMatchObject({
    status: 400,
    body: { message: 'ops: A push is limited to 500 ops.' },
  });

  const refusal = async (fields: object) =>
    (await owner.pushOps([{ ...ops[0], payload: { ...ops[0]!.payload, ...fields } }]))[0].message;
  expect(await refusal({ notes: 'x'.repeat(LIMITS.textLength + 1) })).toContain('2000');
  expect(await refusal({ deep: [[[[[[[[1]]]]]]]] })).toContain('8 levels');
  expect(await refusal({ wide: Array(200).fill('x'.repeat(LIMITS.textLength)) })).toContain('400 KB');
});

test.each([
  ['/sync/push', { ops: 'none' }],
  ['/sync/pull?pending=many', undefined],
])('a malformed call of %s is told why, or that its session has just ended', async (route, body) => {
  const client = await quickClient(backend, (await newTestShop(backend)).staff.owner);
  expect((await client.call(route, body)).status).toBe(400);
  await client.pullAll();
  await client.call('/auth/sign-out', {});
  expect((await client.call(route, body)).status).toBe(401);
});

describe('pushes that overlap', () => {
  /** Sends the first while another writer holds the shop, and the rest once that one waits for it. */
  async function behindWriter(shopId: string, written: Change[], [first, ...rest]: (() => Promise<unknown>)[]) {
    const replies = await withShopLock(backend.db, shopId, async trx => {
      await writeRecords(trx, shopId, written);
      const sent = [first!()];
      await untilPushWaits(backend);
      sent.push(...rest.map(send => send()));
      await owner.call('/health');
      return sent;
    });
    return Promise.all(replies);
  }

  test('are each judged by their own role, and answered in their own order', async () => {
    const { shop, staff } = await newTestShop(backend);
    const clients = await Promise.all([staff.owner, staff.cashier].map(user => quickClient(backend, user)));
    const pushes = Array.from({ length: 12 }, (_, index) => {
      const client = clients[index % 2]!;
      return { client, customer: opsOf(sampleAction('Customer', client)), tax: opsOf(sampleAction('Tax', client)) };
    });
    const sends = pushes.map(push => () => push.client.pushOps([...push.customer, ...push.tax]));
    expect(await behindWriter(shop.id, [], sends)).toMatchObject(
      pushes.map(({ client, customer, tax }) => [
        ...all(customer, 'accepted'),
        ...all(tax, client.user.role === 'owner' ? 'accepted' : 'rejected'),
      ]),
    );
    const { changes } = await clients[0]!.pullAll();
    expect([recordsOf(changes, 'Customer').length, recordsOf(changes, 'Tax').length]).toEqual([12, 6]);
  });

  test('store nothing for those signed out or removed since their last, and all for the rest', async () => {
    const { shop, staff } = await newTestShop(backend);
    const users = [staff.owner, staff.cashier, staff.advisor, staff.cashier];
    const clients = await Promise.all(users.map(user => quickClient(backend, user)));
    const sends = clients.map(
      client => async () => (await client.call('/sync/push', { ops: opsOf(sampleAction('Customer', client)) })).status,
    );
    await Promise.all(sends.map(send => send()));
    await clients[1]!.call('/auth/sign-out', {});
    await clients[0]!.call(`/staff/${staff.advisor.id}`, undefined, 'DELETE');
    const { cursor } = await clients[0]!.pullAll();
    expect(await behindWriter(shop.id, [], sends)).toEqual([200, 401, 401, 200]);
    expect((await clients[0]!.pullAll(cursor)).changes).toHaveLength(2);
  });

  test.each([0, 1])('see each other, and the %d vehicles that another writer stored meanwhile', async stored => {
    const client = await quickClient(backend, (await newTestShop(backend)).staff.owner);
    const [vehicle] = sampleAction('Vehicle', client);
    const samePlate = () => edited(vehicle!, { id: randomUUID() });
    const written = Array.from({ length: stored }, samePlate);
    // Each is full, so that it is judged while the one before it is being stored.
    const pushes = Array.from({ length: 4 }, () => [
      ...opsOf([samePlate()]),
      ...Array.from({ length: LIMITS.opsPerPush - 1 }, () => opsOf(sampleAction('Customer', client))).flat(),
    ]);
    const sends = pushes.map(ops => () => client.pushOps(ops));
    expect(await behindWriter(client.shop.id, written, sends)).toEqual(pushes.map(ops => all(ops, 'accepted')));

    const firstId = written[0]?.record.id ?? pushes[0]![0]!.entityId;
    const marks = recordsOf((await client.pullAll()).changes, 'Vehicle').map(({ mergedInto }) => mergedInto);
    expect(marks).toEqual([undefined, ...Array(pushes.length + stored - 1).fill(firstId)]);
  });

  test('one of only new records sees what another writer stored before it, or while it waited', async () => {
    const client = await quickClient(backend, (await newTestShop(backend)).staff.owner);
    await client.push(sampleAction('Customer', client));
    const [vehicle] = sampleAction('Vehicle', client);
    const pushSamePlate = () => client.push([edited(vehicle!, { id: randomUUID() })]);
    await behindWriter(client.shop.id, [vehicle!], [pushSamePlate]);
    const marks = async () =>
      recordsOf((await client.pullAll()).changes, 'Vehicle').map(({ mergedInto }) => mergedInto);
    expect(await marks()).toEqual([undefined, vehicle!.record.id]);
    await pushSamePlate();
    expect(await marks()).toEqual([undefined, vehicle!.record.id, vehicle!.record.id]);
  });

  test('go on after one that the database fails, which leaves no trace', async () => {
    const failing = opsOf(sampleAction('Tax', owner));
    await runSql(backend.databaseUrl, "alter table records add constraint failing check (entity <> 'Tax') not valid");
    expect(await owner.call('/sync/push', { ops: failing })).toMatchObject({ status: 500 });
    await runSql(backend.databaseUrl, 'alter table records drop constraint failing');
    const { cursor } = await other.pullAll();
    expect(await owner.pushOps(failing)).toEqual(all(failing, 'accepted'));
    expect(recordsOf((await other.pullAll(cursor)).changes, 'Tax')).toHaveLength(1);
  });
});
