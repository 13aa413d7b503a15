import { randomUUID } from 'node:crypto';
import { type Change, changeKey, newAuthored, recordsOf } from '@baytill/domain';
import fc from 'fast-check';
import { memoryShop } from '../../test/support/memoryShop';
import { MemoryStore } from '../../test/support/MemoryStore';
import { sampleLine, sampleSale, sampleScript, sampleShift } from '../../test/support/samples';
import { selectBalance, selectStock } from '../redux/selectors/records';
import { INDEX_PREFIX, META_KEY } from './keys';
import { type Migration, openMeta } from './meta';
import { rebuildIndexes } from './rebuildIndexes';
import { type DbEvent, ShopDb } from './ShopDb';
import { readTables } from './tables';
import { readUnconfirmed } from './unconfirmed';

async function open(store: MemoryStore, events: DbEvent[] = []) {
  const db = await ShopDb.open(store, event => events.push(event));
  await db.whole;
  return db;
}

/** Makes the store's call after this many fail, and every later one. Returns whether any has. */
function failAfter(store: MemoryStore, calls: number): () => boolean {
  store.before = () => {
    if (calls-- <= 0) {
      throw new Error('disk I/O error');
    }
  };
  return () => {
    store.before = () => {};
    return calls < 0;
  };
}

async function indexesOf(store: MemoryStore) {
  const names = [...store.values.keys()].filter(key => key.startsWith(INDEX_PREFIX) && !key.includes('#'));
  const tables = await readTables(store, names);
  return Object.fromEntries(
    names.map((name, index) => [name, tables[index]]).filter(([, rows]) => Object.keys(rows!).length > 0),
  );
}

const editMeta = (store: MemoryStore, fields: object) =>
  store.values.set(META_KEY, JSON.stringify({ ...JSON.parse(store.values.get(META_KEY)!), ...fields }));

test('a failure at any call of a commit leaves the whole action with its ops, or nothing', async () => {
  const device = await memoryShop().device();
  const customer = await device.save('Customer', { name: 'Elm Farm' });
  const order = await device.readyOrder(customer.id);
  await device.sync();
  const [disk, memory] = [new Map(device.store.values), device.state];

  let calls = 0;
  for (; ; calls++) {
    const failed = failAfter(device.store, calls);
    const outcome = await device
      .invoice(order.id, { tenders: [{ tender: 'card', amount: 6000 }] })
      .catch(error => error);
    if (!failed()) {
      break;
    }
    expect(outcome).toBeInstanceOf(Error);
    expect(device.store.values).toEqual(disk);
    expect(device.state).toBe(memory);
  }

  await device.restart();
  expect(calls).toBeGreaterThan(2);
  expect(device.db.queue.map(({ ops }) => ops.map(op => op.entity))).toEqual([
    ['Sale', 'Payment', 'Payment', 'WorkOrder'],
  ]);
  expect(device.db.queue[0]!.ops[0]!.payload).toMatchObject({ number: 1 });
  expect(selectBalance(device.state, customer.id)).toBe(4000);
});

test('a crash at any call of a sync loses nothing and doubles nothing', async () => {
  for (let calls = 0, crashed = true; crashed; calls++) {
    const shop = memoryShop();
    const [device, other] = [await shop.device(), await shop.device()];
    await Promise.all([device.sell(), other.sell()]);
    await other.sync();
    const failed = failAfter(device.store, calls);
    await device.sync().catch(() => {});
    crashed = failed();

    await device.restart();
    await device.sync();
    expect(device.db.queue).toEqual([]);
    expect(shop.server.all('Payment')).toHaveLength(2);
    expect(recordsOf(await device.everyRecord(), 'Payment')).toHaveLength(2);
  }
});

test('a full disk fails the action in words', async () => {
  const device = await memoryShop().device();
  device.store.setMany = () => Promise.reject(new Error('SQLITE_FULL'));
  await expect(device.sell()).rejects.toThrow('Free some storage space');
});

test('a read error never opens an empty shop, and nothing is stored in one that lacks its items', async () => {
  const device = await memoryShop().device();
  const customer = await device.save('Customer', { name: 'Elm Farm' });
  const item = await device.save('Item', { name: 'Oil filter', type: 'part', price: 1000, modifierGroupIds: [] });
  const disk = new Map(device.store.values);
  for (let calls = 0, broken = true; broken; calls++) {
    const events: DbEvent[] = [];
    const failed = failAfter(device.store, calls);
    const db = await ShopDb.open(device.store, event => events.push(event)).catch(() => undefined);
    const whole = await db?.whole.then(
      () => true,
      () => false,
    );
    broken = failed();
    expect(Boolean(whole)).toBe(!broken);
    const held = events.map(({ stored, itemsToCome }) => [itemsToCome, stored!.changes.map(({ record }) => record)]);
    const expected = [
      [true, expect.arrayContaining([customer])],
      [undefined, [item]],
    ];
    expect(held).toEqual(expected.slice(0, whole ? 2 : db ? 1 : 0));
    if (db && broken) {
      await expect(db.takePulled([], { cursor: 'moved' })).rejects.toThrow();
    }
    expect(device.store.values).toEqual(disk);
  }
});

test('a command given before the items have been read sees them', async () => {
  const device = await memoryShop().device();
  const item = await device.save('Item', { name: 'Oil filter', type: 'part', price: 1000, modifierGroupIds: [] });
  const held: Change[] = [];
  const db = await ShopDb.open(device.store, ({ stored }) => held.push(...stored!.changes));
  expect(recordsOf(held, 'Item')).toEqual([]);
  const saw = jest.fn(() => []);
  await db.commit({ decide: () => saw(recordsOf(held, 'Item')) });
  expect(saw).toHaveBeenCalledWith([item]);
});

test('sales made at the same moment take numbers in turn', async () => {
  const device = await memoryShop().device();
  const sales = await Promise.all([device.sell(), device.sell(), device.sell()]);
  expect(sales.map(sale => sale.number)).toEqual([1, 2, 3]);
});

test('a cart restored after a crash cannot be charged twice', async () => {
  const device = await memoryShop().device();
  const saleId = randomUUID();
  await device.sell({ saleId });
  await expect(device.sell({ saleId })).rejects.toThrow('Sale D1-1 is already finished');
});

test('an action too large for one push is refused whole', async () => {
  const device = await memoryShop().device();
  const customers = (count: number, notes: string) =>
    device.commit(ctx =>
      Array.from({ length: count }, () => ({
        entity: 'Customer',
        record: { ...newAuthored(ctx), name: 'Sam', notes },
      })),
    );
  await expect(customers(501, '')).rejects.toThrow('too much to save');
  await expect(customers(400, 'x'.repeat(2000))).rejects.toThrow('too much to save');
  expect(device.state.records.Customer.size).toBe(0);
});

test('tables split, so no value grows with the shop and a sale rewrites little', async () => {
  const device = await memoryShop().device();
  const script = sampleScript();
  const customers = Array.from({ length: 4000 }, (_, index) => script.add('Customer', { name: `Customer ${index}` }));
  const line = sampleLine(1000, { itemId: randomUUID(), tracksStock: true });
  const onAccount = {
    lines: [line],
    customer: customers[0],
    tenders: [{ tender: 'on_account' as const, amount: 1000 }],
  };
  const shift = sampleShift(script);
  for (let count = 0; count < 1500; count++) {
    sampleSale(script, shift, [line], onAccount);
  }
  await device.db.takePulled(script.changes, {});
  await device.restart();

  const before = new Map(device.store.values);
  await device.sell(onAccount);
  const rewritten = [...device.store.values].filter(([key, text]) => before.get(key) !== text);
  expect(rewritten.flat().join('').length).toBeLessThan(30_000);
  expect(Math.max(...[...before.values()].map(text => text.length))).toBeLessThan(100_000);
  expect(device.state.records.Customer.size).toBe(4000);
  expect(Object.keys(await device.db.read.index('account', customers[0]!.id))).toHaveLength(1501);
  expect(selectStock(device.state, line.itemId!)).toBe(-1501);
});

test('a sale does not wait for a large shop to be listed after a restore, and the list is whole', async () => {
  const device = await memoryShop().device();
  await device.sync();
  const script = sampleScript();
  Array.from({ length: 11_000 }, (_, index) => script.add('Customer', { name: `Customer ${index}` }));
  await device.db.takePulled(
    script.changes.filter(({ entity }) => entity === 'Customer'),
    {},
  );
  const held = (await device.everyRecord()).filter(({ entity }) => entity !== 'User').map(changeKey);

  // The second finds the first one's list in its way.
  for (const epoch of ['first', 'second']) {
    const listing = device.db.startEpoch(epoch);
    await device.sell();
    expect(device.db.sync.epoch).toBeUndefined();
    await listing;
    expect(device.db.sync).toMatchObject({ epoch, unconfirmed: held.length });
    expect((await readUnconfirmed(device.store)).map(changeKey).sort()).toEqual(held.sort());
  }
});

test('indexes kept by commits and pulls equal a rebuild, even one that crashed first', async () => {
  const shop = memoryShop();
  const [device, other] = [await shop.device(), await shop.device()];
  const order = await device.readyOrder((await device.save('Customer', { name: 'Elm Farm' })).id);
  await device.save('WorkOrderLine', { id: order.lineId, itemId: randomUUID(), tracksStock: true });
  await device.sync();
  await other.sync();
  await other.invoice(order.id, { tenders: [] });
  await other.sync();
  await device.refund((await device.invoice(order.id)).id);
  await device.sell({ ticket: await device.park() });
  await device.sync();

  const kept = await indexesOf(device.store);
  editMeta(device.store, { indexVersion: 0 });
  for (let calls = 0, crashed = true; crashed; calls++) {
    const failed = failAfter(device.store, calls);
    await open(device.store).catch(() => {});
    crashed = failed();
  }
  expect(Object.keys(kept)).toContain('i:attention:');
  expect(await indexesOf(device.store)).toEqual(kept);
});

test.each([0, Infinity])('a rebuild of many steps that holds %p characters makes the same indexes', async mostHeld => {
  const script = sampleScript();
  const customer = script.add('Customer', { name: 'Elm Farm' });
  const line = sampleLine(1000, { itemId: randomUUID(), tracksStock: true });
  const shift = sampleShift(script);
  for (let count = 0; count < 2600; count++) {
    sampleSale(script, shift, [line], { customer, tenders: [{ tender: 'on_account', amount: 1000 }] });
  }
  const store = new MemoryStore();
  await (await open(store)).takePulled(script.changes, {});
  const kept = await indexesOf(store);
  store.values.set(`${INDEX_PREFIX}retired:`, '[["a",1]]').set(`${INDEX_PREFIX}balances:`, '[["b",{"owed":1}]]');

  const reports: number[] = [];
  await rebuildIndexes(store, await openMeta(store), done => reports.push(done), mostHeld);
  expect(await indexesOf(store)).toEqual(kept);
  expect(reports).toEqual(reports.toSorted((a, b) => a - b));
  expect([reports[0], reports.at(-1)]).toEqual([0, expect.closeTo(1, 1)]);
});

test('stock comes to the same level whatever the order and grouping of arrival', async () => {
  const script = sampleScript();
  const shift = sampleShift(script);
  const itemId = randomUUID();
  const at = (hour: number) => (script.now = `2026-03-02T1${hour}:00:00.000Z`);
  const entry = (kind: 'count' | 'received', qty: number) =>
    script.add('StockEntry', { ...newAuthored(script.ctx), itemId, kind, qty });
  const sale = (qty: number) => sampleSale(script, shift, [sampleLine(100, { itemId, tracksStock: true, qty })]);
  [
    () => entry('count', 50),
    () => sale(7),
    () => entry('count', 20),
    () => sale(4.5),
    () => entry('received', 6),
    () => sale(0.1),
  ].forEach((step, hour) => at(hour) && step());
  const moves = script.changes.filter(({ entity }) => entity === 'Sale' || entity === 'StockEntry');

  await fc.assert(
    fc.asyncProperty(
      fc.shuffledSubarray(moves, { minLength: moves.length }),
      fc.integer({ min: 1, max: 6 }),
      async (arrivals, size) => {
        const events: DbEvent[] = [];
        const db = await open(new MemoryStore(), events);
        for (let start = 0; start < arrivals.length; start += size) {
          await db.takePulled(arrivals.slice(start, start + size), {});
        }
        expect(new Map(events.at(-1)!.stored!.stock).get(itemId)).toBe(21.4);
      },
    ),
    { seed: 1 },
  );
});

test('fields and entities from a newer version survive an edit and a rebuild', async () => {
  const { server, device: newDevice } = memoryShop();
  const stamp = () => ({ id: randomUUID(), updatedAt: '2026-01-01T00:00:00.000Z' });
  const customer = { ...stamp(), name: 'Elm Farm', loyalty: { points: 12 } };
  const booking = { entity: 'Booking', record: { ...stamp(), bay: 2 } } as unknown as Change;
  server.store([{ entity: 'Customer', record: customer }, booking]);
  const device = await newDevice();
  editMeta(device.store, { indexVersion: 0 });
  await device.restart();
  await device.save('Customer', { id: customer.id, name: 'Elm Farm Ltd' });
  await device.sync();

  expect(server.get('Customer', customer.id)).toMatchObject({ name: 'Elm Farm Ltd', loyalty: { points: 12 } });
  expect(await device.everyRecord()).toContainEqual(booking);
});

describe('migrations', () => {
  test('run in order, and go on from where a crash stopped them', async () => {
    const { store } = await memoryShop().device();
    const ran: string[] = [];
    const step =
      (name: string): Migration =>
      async (_store, meta) => {
        ran.push(name);
        return meta;
      };
    await expect(openMeta(store, [step('first'), () => Promise.reject(new Error('crash'))])).rejects.toThrow('crash');
    expect((await openMeta(store, [step('first'), step('second')])).format).toBe(3);
    await openMeta(store, [step('first'), step('second')]);
    expect(ran).toEqual(['first', 'second']);
  });

  test("leave a newer version's data alone", async () => {
    const { store } = await memoryShop().device();
    editMeta(store, { format: 99 });
    await expect(open(store)).rejects.toThrow('Update the app');
  });
});
