import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { type Change, opsFor, type SyncOp } from '@baytill/domain';
import { ShopScript } from '../../dev/seed/ShopScript';
import { cutConnections } from '../../dev/stack/database';
import { sampleLine, sampleSale, sampleShift } from '../support/samples';
import { type ApiClient, newTestShop, quickClient, request, withBackend } from '../support/testBackend';

const WRITERS = 50;
const OPS_BETWEEN_FAULTS = 150;

const backend = withBackend({ LOG_LEVEL: 'silent' });

test('under 50 writers, a killed instance and cut connections lose, double and skip nothing', async () => {
  const { shop, staff } = await newTestShop(backend, { currencyLocked: true });
  const second = await backend.startInstance();
  const urls = [backend.serverUrl, second.url];
  const [reader, ...writers] = await Promise.all(
    Array.from({ length: WRITERS + 1 }, () => quickClient(backend, staff.cashier)),
  );
  const start = await reader.pullAll();
  const acknowledged: SyncOp[] = [];
  const seen: Change[] = [];
  const failures = { unreachable: 0, refused: 0 };
  let [turn, trading] = [0, true];

  /** As a device does: the same request again, until either instance answers it. */
  async function insist({ token }: ApiClient, path: string, body?: object) {
    for (;;) {
      const reply = await request(urls[turn++ % 2] + path, { token, body }).catch(() => undefined);
      if (reply && reply.status < 500) {
        expect(reply.status).toBe(200);
        return reply.body;
      }
      failures[reply ? 'refused' : 'unreachable']++;
      await sleep(20);
    }
  }

  async function trade(device: ApiClient) {
    const script = new ShopScript(shop, staff.cashier);
    script.device = { ...device.device, name: 'Till' };
    const shift = sampleShift(script);
    while (trading) {
      sampleSale(script, shift, [sampleLine(100 + turn)]);
      const ops = opsFor(script.changes.splice(0), randomUUID);
      expect((await insist(device, '/sync/push', { ops })).results).toEqual(
        ops.map(({ id }) => ({ id, status: 'accepted' })),
      );
      acknowledged.push(...ops);
    }
  }

  let { cursor } = start;
  async function follow() {
    for (let more = true; more || trading;) {
      const page = await insist(reader, `/sync/pull?since=${cursor}`);
      seen.push(...page.changes);
      [cursor, more] = [page.cursor, page.hasMore];
    }
  }

  async function misbehave() {
    const cut = () => cutConnections(backend.databaseUrl);
    for (const fault of [
      cut,
      () => backend.stopServer('SIGKILL'),
      cut,
      backend.startServer,
      cut,
      () => (trading = false),
    ]) {
      const due = acknowledged.length + OPS_BETWEEN_FAULTS;
      while (trading && acknowledged.length < due) {
        await sleep(5);
      }
      await fault();
    }
  }

  try {
    await Promise.all([misbehave(), follow(), ...writers.map(trade)]);
    await follow();
  } finally {
    trading = false;
    await second.stop();
  }

  expect(failures.unreachable).toBeGreaterThan(0);
  expect(failures.refused).toBeGreaterThan(0);
  const sorted = (changes: Change[]) => changes.map(({ record }) => JSON.stringify(record)).sort();
  const expected = acknowledged.map(({ entity, payload }) => ({ entity, record: payload }) as Change);
  expect([...new Set(sorted(seen))]).toEqual(sorted(expected));
  expect(sorted((await reader.pullAll()).changes)).toEqual(sorted([...start.changes, ...expected]));
  const stored = await backend.db.selectFrom('accepted_ops').select('id').execute();
  expect(stored.map(op => op.id).sort()).toEqual(acknowledged.map(op => op.id).sort());
}, 120_000);
