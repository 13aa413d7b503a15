import { randomUUID } from 'node:crypto';
import { LIMITS, newAuthored, type SyncOp } from '@baytill/domain';
import { type Clerk, memoryShop, syncInTurn } from '../../test/support/memoryShop';
import { sampleLine } from '../../test/support/samples';
import { selectStock } from '../redux/selectors/records';
import { RequestError } from '../services/http';
import { retryFailed } from './pushQueue';

const YEAR_MS = 365 * 86_400_000;

let shop: ReturnType<typeof memoryShop>;
beforeEach(() => {
  shop = memoryShop();
});

const failures = (device: Clerk) => device.db.queue.map(action => action.failure?.kind);
const saleNumbers = () => shop.server.all('Sale').map(sale => sale.number);

/** Fails each push that `when` picks, before or after the server has acted on it. */
function failPushes(hook: 'before' | 'after', status?: number, when = (_ops: SyncOp[]) => true) {
  shop.server[hook] = call => {
    if (call.route === 'push' && when(call.ops)) {
      throw new RequestError('Refused.', status);
    }
  };
  return () => (shop.server[hook] = () => {});
}

test('the queue goes in order, in batches under the limit that never part an action', async () => {
  const device = await shop.device();
  await device.save('Customer', { name: 'Elm Farm' });
  for (let count = 0; count < 300; count++) {
    await device.sell();
  }
  const queued = device.db.queue.flatMap(action => action.ops.map(op => op.id));
  const batches: SyncOp[][] = [];
  shop.server.before = call => call.route === 'push' && batches.push(call.ops);
  await device.sync();

  expect(batches.map(ops => ops.length)).toEqual([LIMITS.opsPerPush - 1, 102]);
  expect(batches.flat().map(op => op.id)).toEqual(queued);
  expect(device.db.queue).toEqual([]);
});

test('a first pull shows its progress, and goes on from where it was cut off', async () => {
  const first = await shop.device();
  for (let count = 0; count < 10; count++) {
    await first.sell();
  }
  await first.sync();
  first.store.values.clear();
  await first.restart();
  await shop.signIn(first, 'owner');
  shop.server.pageSize = 5;
  const cursors: unknown[] = [];
  shop.server.before = call => {
    if (call.route === 'pull' && cursors.push(call.request.since) === 3) {
      throw new RequestError('No connection.');
    }
  };
  await expect(first.sync()).rejects.toThrow('No connection.');
  await first.restart();
  expect(first.db.sync.firstPull?.done).toBeGreaterThan(0.3);

  await first.sync();
  expect(cursors[3]).toBe(cursors[2]);
  expect(first.db.sync.firstPull).toBeUndefined();
  expect(await first.everyRecord()).toHaveLength(shop.server.changes().length);
});

describe('a wrong clock', () => {
  test.each([YEAR_MS, -YEAR_MS])('of %d ms keeps its own edits in order, and blocks nobody', async error => {
    const [wrong, right] = [await shop.device(), await shop.device()];
    wrong.clock.error = error;
    const { id } = await wrong.save('Customer', { name: 'First' });
    await wrong.save('Customer', { id, name: 'Second' });
    await syncInTurn(wrong, right);
    expect(shop.server.get('Customer', id).name).toBe('Second');

    await right.save('Customer', { id, name: 'Third' });
    shop.wait(60_000);
    await wrong.save('Customer', { id, name: 'Fourth, by the corrected clock' });
    await syncInTurn(wrong, right);
    expect((await right.get('Customer', id))?.name).toBe('Fourth, by the corrected clock');
    expect(Date.parse(shop.server.get('Customer', id).updatedAt)).toBeLessThan(shop.server.now());
  });

  test('cannot date a stock count ahead of later sales', async () => {
    const [wrong, right] = [await shop.device(), await shop.device()];
    const itemId = randomUUID();
    const lines = [sampleLine(100, { itemId, tracksStock: true })];
    wrong.clock.error = YEAR_MS;
    await wrong.sell({ lines });
    await wrong.commit(ctx => [
      { entity: 'StockEntry', record: { ...newAuthored(ctx), itemId, kind: 'count', qty: 10 } },
    ]);
    await wrong.sell({ lines });
    await wrong.sync();
    await right.sell({ lines });
    await syncInTurn(right, wrong);
    expect([wrong, right].map(device => selectStock(device.state, itemId))).toEqual([8, 8]);
  });

  test("does not let a retried op undo the same device's later edit", async () => {
    const device = await shop.device();
    device.clock.error = YEAR_MS;
    const { id } = await device.save('Customer', { name: 'First' });
    const rejected = device.db.queue[0]!.ops[0]!.id;
    await device.save('Customer', { id, name: 'Second' });
    shop.server.rejects = op => op.id === rejected && 'Not now.';
    await device.sync();
    shop.server.rejects = () => false;
    await retryFailed(device.db);
    await device.sync();
    expect(shop.server.get('Customer', id).name).toBe('Second');
  });

  test('does not let a retried op undo what was done since', async () => {
    const [wrong, right] = [await shop.device(), await shop.device()];
    const { id } = await right.save('Customer', { name: 'Old' });
    await syncInTurn(right, wrong);
    wrong.clock.error = YEAR_MS;
    await wrong.save('Customer', { id, name: 'Stale' });
    shop.server.rejects = () => 'Not now.';
    await wrong.sync();
    shop.server.rejects = () => false;
    shop.wait(60_000);
    await right.save('Customer', { id, name: 'Fresh' });
    await retryFailed(wrong.db);
    await syncInTurn(right, wrong);
    expect((await wrong.get('Customer', id))?.name).toBe('Fresh');
  });
});

test('an op whose reply was lost is replayed and changes nothing', async () => {
  const [device, other] = [await shop.device(), await shop.device()];
  device.clock.error = YEAR_MS;
  const { id } = await device.save('Customer', { name: 'First' });
  const mend = failPushes('after');
  await expect(device.sync()).rejects.toThrow('Refused.');
  expect(device.db.queue).toMatchObject([{ attempts: 1, failure: undefined }]);
  mend();
  await other.sync();
  await other.save('Customer', { id, name: 'Second' });
  await syncInTurn(other, device);
  expect(device.db.queue).toEqual([]);
  expect((await device.get('Customer', id))?.name).toBe('Second');
});

test('a pull skips a record edited meanwhile, and brings it again if that edit loses', async () => {
  const [device, other] = [await shop.device(), await shop.device()];
  const { id } = await other.save('Customer', { name: 'Old' });
  await syncInTurn(other, device);
  await other.save('Customer', { id, name: 'Theirs' });
  await other.sync();
  shop.server.after = async () => {
    shop.server.after = () => {};
    device.clock.error = -YEAR_MS;
    await device.save('Customer', { id, name: 'Mine' });
  };
  await device.sync();
  expect((await device.get('Customer', id))?.name).toBe('Mine');
  await device.sync();
  expect((await device.get('Customer', id))?.name).toBe('Theirs');
});

describe('whose op it is', () => {
  test("an op travels under its author's token while the device holds it", async () => {
    const device = await shop.device('cashier');
    await device.sell();
    await shop.signIn(device, 'advisor');
    await device.addVehicle('AB12 CD');
    await device.sync();
    expect(device.db.queue).toEqual([]);
  });

  test("once that session has ended it has only the signed-in user's authority, until its author is back", async () => {
    const device = await shop.device('owner');
    await device.refund((await device.sell()).id);
    shop.server.endSession(device.tokens.get(shop.staff.owner!.id));
    await shop.signIn(device, 'cashier');
    await device.sync();
    expect(device.db.queue).toMatchObject([{ failure: { message: 'Only the owner can do this.' } }]);
    expect(shop.server.all('Payment')).toHaveLength(1);

    await shop.signIn(device, 'owner');
    await device.sync();
    expect(shop.server.all('Refund')).toHaveLength(1);
  });

  test("what its author's new role may not do goes through when the owner signs in", async () => {
    const device = await shop.device('cashier');
    await device.sell();
    shop.server.setUser({ ...shop.staff.cashier!, role: 'advisor' });
    await device.sync();
    expect(failures(device)).toEqual(['rejected']);
    await expect(device.sell()).rejects.toThrow('Only a cashier or the owner');

    await shop.signIn(device, 'owner');
    await device.sync();
    expect(saleNumbers()).toEqual([1]);
  });
});

test('a 401 leaves the queue for whoever signs in next', async () => {
  const device = await shop.device();
  await device.sell();
  shop.server.endSession(device.tokens.get(shop.staff.owner!.id));
  await expect(device.sync()).rejects.toMatchObject({ status: 401 });
  await device.restart();
  await shop.signIn(device, 'cashier');
  await device.sync();
  expect(saleNumbers()).toEqual([1]);
});

test('when the second of three sales is rejected, the others sync and it is kept with its reason', async () => {
  const device = await shop.device();
  const [, second] = [await device.sell(), await device.sell(), await device.sell()];
  shop.server.rejects = op => op.entityId === second.id && 'Not this one.';
  const reports: unknown[] = [];
  shop.server.before = call => call.route === 'pull' && reports.push(call.request);
  await device.sync();
  await device.restart();

  expect(saleNumbers()).toEqual([1, 3]);
  expect(shop.server.all('Payment')).toHaveLength(2);
  expect(device.db.queue).toMatchObject([{ failure: { kind: 'rejected', message: 'Not this one.' } }]);
  expect(await device.get('Sale', second.id)).toMatchObject({ number: 2 });
  expect(reports).toMatchObject([{ pending: 0, failed: 1 }]);
});

test('a 4xx marks the action at fault and holds the queue; refused again, it is set aside', async () => {
  const device = await shop.device();
  const [, second] = [await device.sell(), await device.sell(), await device.sell()];
  const mend = failPushes('before', 400, ops => ops.some(op => op.entityId === second.id));
  await device.sync();
  expect([saleNumbers(), failures(device)]).toEqual([[1], ['refused', undefined]]);

  await retryFailed(device.db);
  await device.sync();
  expect([saleNumbers(), failures(device)]).toEqual([[1, 3], ['set_aside']]);

  mend();
  await retryFailed(device.db);
  await device.sync();
  expect([saleNumbers(), failures(device)]).toEqual([[1, 3, 2], []]);
});

test.each([408, 429, 500, 503])('a %d only counts as an attempt', async status => {
  const device = await shop.device();
  await device.sell();
  failPushes('before', status);
  await expect(device.sync()).rejects.toMatchObject({ status });
  expect(device.db.queue).toMatchObject([{ attempts: 1, failure: undefined }]);
});

test('more failed actions than one storage call takes can be retried together', async () => {
  const device = await shop.device();
  for (let count = 0; count < 1000; count++) {
    await device.commit(ctx => [
      { entity: 'Adjustment', record: { ...newAuthored(ctx), customerId: ctx.newId(), amount: 1, reason: 'Opening' } },
    ]);
  }
  shop.server.rejects = () => 'Not now.';
  await device.sync();
  shop.server.rejects = () => false;
  await retryFailed(device.db);
  await device.restart();
  await device.sync();
  expect(shop.server.all('Adjustment')).toHaveLength(1000);
});

test('pages of the working set are stored together, and those before a failure are kept', async () => {
  const first = await shop.device();
  for (let count = 0; count < 30; count++) {
    await first.save('Customer', { name: `Customer ${count}` });
  }
  await first.sync();
  first.store.values.clear();
  await first.restart();
  await shop.signIn(first, 'owner');
  shop.server.pageSize = 5;
  const storedCursors: unknown[] = [];
  const asked: unknown[] = [];
  first.transport = {
    push: (ops, token) => shop.server.push(ops, token),
    async pull(request, token) {
      asked.push(request.since);
      if (storedCursors.push(first.db.sync.cursor) > 3) {
        throw new RequestError('No connection.');
      }
      return { ...(await shop.server.pull(request, token)), firstPull: { stage: 'working_set', done: 0 } };
    },
  };
  await expect(first.sync()).rejects.toThrow('No connection.');
  expect(storedCursors.map(Boolean)).toEqual([false, false, false, false, false]);
  expect(await first.everyRecord()).toHaveLength(15);
  expect(first.db.sync.cursor).toBe(asked[3]);

  first.transport = shop.server;
  await first.sync();
  expect(await first.everyRecord()).toHaveLength(shop.server.changes().length);
});
