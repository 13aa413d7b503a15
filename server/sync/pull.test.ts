import { setTimeout as sleep } from 'node:timers/promises';
import { type Change, type Entity, type PullReply } from '@baytill/domain';
import { storeRecords } from '../../dev/seed/provision';
import { sampleAction } from '../../test/support/everyEntity';
import { type ApiClient, newOwner, withBackend } from '../../test/support/testBackend';

const backend = withBackend();

async function store(owner: ApiClient, entity: Entity, count: number, fields = {}): Promise<string[]> {
  const changes = Array.from({ length: count }, () => sampleAction(entity, owner)[0]!).map(
    ({ record }) => ({ entity, record: { ...record, ...fields } }) as Change,
  );
  await storeRecords(backend.db, owner.shop.id, changes);
  return changes.map(({ record }) => record.id);
}

async function pages(owner: ApiClient, cursor = '', betweenPages = async () => {}): Promise<PullReply[]> {
  const page: PullReply = (await owner.call(`/sync/pull?since=${cursor}`)).body;
  return page.hasMore ? [page, ...(await betweenPages().then(() => pages(owner, page.cursor, betweenPages)))] : [page];
}

const idsIn = (replies: PullReply[]) => replies.flatMap(page => page.changes.map(({ record }) => record.id));

test('a first pull pages through the working set, then the history, newest first', async () => {
  const owner = await newOwner(backend);
  const history = await store(owner, 'Payment', 1500);
  const [orderId] = await store(owner, 'WorkOrder', 1);
  const lines = await store(owner, 'WorkOrderLine', 2, { orderId });
  const customers = await store(owner, 'Customer', 1100);

  const replies = await pages(owner);
  expect(replies.map(page => page.firstPull?.stage)).toEqual(['working_set', 'history', 'history', undefined]);
  const early = new Set(idsIn(replies.slice(0, 2)));
  expect([owner.shop.id, orderId!, ...lines, ...customers].filter(id => !early.has(id))).toEqual([]);
  expect(history.filter(id => early.has(id))).toEqual([]);
  expect(idsIn(replies).slice(-history.length)).toEqual(history.reverse());
  expect(await pages(owner, replies.at(-1)!.cursor)).toMatchObject([{ changes: [], hasMore: false }]);
});

test('a first pull misses nothing that changes while it runs', async () => {
  const owner = await newOwner(backend);
  await store(owner, 'Payment', 1100);
  const orders = await store(owner, 'WorkOrder', 1100);
  const during = await pages(owner, '', async () => {
    for (const id of [orders.shift(), orders.pop()]) {
      await store(owner, 'WorkOrder', 1, { id, status: 'cancelled' });
    }
    await store(owner, 'Payment', 1);
    await store(owner, 'Customer', 1);
  });
  const latest = (replies: PullReply[]) =>
    Object.fromEntries(replies.flatMap(page => page.changes.map(({ record }) => [record.id, record])));
  expect(latest(during)).toEqual(latest(await pages(owner)));
});

test('large records make shorter pages', async () => {
  const owner = await newOwner(backend);
  const { cursor } = await owner.pullAll();
  const ids = await store(owner, 'Customer', 12, { bulk: Array(190).fill('x'.repeat(2000)) });
  const replies = await pages(owner, cursor);
  expect(replies.map(page => page.changes.length)).toEqual([6, 6, 0]);
  expect(idsIn(replies)).toEqual(ids);
});

test('a page that was read ahead keeps its accents, and tells the time at which it is sent', async () => {
  const owner = await newOwner(backend);
  const { cursor } = await owner.pullAll();
  const name = 'Zoë "Łuk" 山田 🚗';
  await store(owner, 'Customer', 1002, { name });
  let askedAt = '';
  const [, second] = await pages(owner, cursor, async () => {
    await sleep(200);
    askedAt = new Date().toISOString();
  });
  expect(second.changes).toMatchObject([{ record: { name } }, { record: { name } }]);
  expect(Date.parse(second.serverTime)).toBeGreaterThanOrEqual(Date.parse(askedAt));
});

test('a cursor past the end starts again, and a made-up one is refused', async () => {
  const owner = await newOwner(backend);
  const { cursor, changes } = await owner.pullAll();
  expect((await owner.pullAll(cursor.replace(/\.\d+\./, '.999.'))).changes).toEqual(changes);
  expect(await owner.call('/sync/pull?since=yesterday')).toMatchObject({ status: 400 });
});
