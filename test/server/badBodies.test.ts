import { randomUUID } from 'node:crypto';
import { type Entity, opsFor, recordProblem } from '@baytill/domain';
import fc from 'fast-check';
import { runSql } from '../../dev/stack/database';
import { ENTITIES, sampleAction } from '../support/everyEntity';
import { type ApiClient, newOwner, quickClient, withBackend } from '../support/testBackend';
import { PASSKEY_SETTINGS } from '../support/TestPasskey';
import { listRoutes } from './listRoutes';

const backend = withBackend(PASSKEY_SETTINGS);
let owner: ApiClient;
let reader: ApiClient;
let cursor = '';
beforeAll(async () => {
  owner = await newOwner(backend);
  reader = await quickClient(backend, owner.user);
  ({ cursor } = await reader.pullAll());
});

// Bad values are JSON text, as some cannot be written from a JavaScript value.
const nested = (open: string, close: string) =>
  fc.constantFrom(9, 100, 10_000).map(depth => `${open.repeat(depth)}0${close.repeat(depth)}`);

/** Wrong in any field of any record. */
const neverValid = fc.oneof(
  fc
    .tuple(fc.string(), fc.constantFrom('\0', '\ud800', '\udfff'), fc.string(), fc.boolean())
    .map(([before, bad, after, asKey]) => JSON.stringify(asKey ? { [before + bad + after]: 1 } : before + bad + after)),
  fc.constantFrom('1e999', '-1e999', '1e300', '9007199254740993', JSON.stringify('x'.repeat(2001))),
  nested('[', ']'),
  nested('{"a":', '}'),
);

const anything = fc.oneof(
  neverValid,
  fc.json({ maxDepth: 2 }),
  fc.constantFrom(
    'null',
    '-1',
    '0.0001',
    '9007199254740991',
    '""',
    '"constructor"',
    '[null]',
    '{"__proto__":{"a":1}}',
    '{"toString":1}',
  ),
  fc.constantFrom('"0000-01-01T00:00:00Z"', '"9999-12-31T23:59:59.999Z"', '"2026-02-30"'),
);

const pathsIn = (value: unknown): string[][] =>
  typeof value === 'object' && value
    ? Object.entries(value).flatMap(([key, child]) => [[key], ...pathsIn(child).map(path => [key, ...path])])
    : [];

const pick = <T>(from: T[], index: number) => from[index % from.length];

function spoiled(value: object, path: string[], json: string): string {
  const copy = JSON.parse(JSON.stringify(value));
  path.slice(0, -1).reduce((parent, key) => parent[key], copy)[path.at(-1)] = 'SPOILED';
  return JSON.stringify(copy).replace('"SPOILED"', () => json);
}

const send = (method: string, path: string, { token }: ApiClient, body?: string) =>
  fetch(backend.serverUrl + path, {
    method,
    body,
    headers: { authorization: `Bearer ${token}`, ...(body !== undefined && { 'content-type': 'application/json' }) },
  });

/** Pushes an action whose first op is spoiled, and a good op behind it that must get through. */
async function pushSpoiled(entity: Entity, spoil: (op: object) => string) {
  const [first, ...rest] = opsFor(sampleAction(entity, owner), randomUUID);
  const [good] = opsFor(sampleAction('Customer', owner), randomUUID);
  const bad = spoil({ ...first, payload: { ...first.payload, [first.id]: true } });
  const reply = await send('POST', '/sync/push', owner, `{"ops":[${bad},${JSON.stringify([...rest, good]).slice(1)}}`);
  expect(reply.status).toBe(200);
  const { results } = await reply.json();
  expect(results).toHaveLength(rest.length + 2);
  expect(results.at(-1)).toEqual({ id: good.id, status: 'accepted' });

  const pulled = await reader.pullAll(cursor);
  cursor = pulled.cursor;
  expect(pulled.changes).toContainEqual({ entity: 'Customer', record: good.payload });
  expect(pulled.changes.map(change => recordProblem(change.entity, change.record)).filter(Boolean)).toEqual([]);
  return { ...results[0], arrived: pulled.changes.some(({ record }) => first.id in record) };
}

const REFUSED = { status: 'rejected', message: expect.any(String), arrived: false };
const entities = fc.constantFrom(...ENTITIES);

test('a record with unstorable text, a huge number or deep nesting anywhere is rejected', () =>
  fc.assert(
    fc.asyncProperty(entities, fc.nat(), neverValid, async (entity, where, json) => {
      const inPayload = (op: object) => pathsIn(op).filter(([key]) => key === 'payload');
      expect(await pushSpoiled(entity, op => spoiled(op, pick(inPayload(op), where), json))).toMatchObject(REFUSED);
    }),
    { seed: 1, numRuns: 200 },
  ));

test('any value in any place of an op is rejected, or leaves a valid record', () =>
  fc.assert(
    fc.asyncProperty(entities, fc.nat(), anything, async (entity, where, json) => {
      const outcome = await pushSpoiled(entity, op => spoiled(op, pick(pathsIn(op), where), json));
      expect(outcome).not.toMatchObject({ status: 'rejected', arrived: true });
    }),
    { seed: 1, numRuns: 400 },
  ));

test('something that is no op at all is rejected', () =>
  fc.assert(
    fc.asyncProperty(anything, async json => {
      expect(await pushSpoiled('Customer', () => json)).toMatchObject(REFUSED);
    }),
    { seed: 1, numRuns: 40 },
  ));

test('a sale or refund with any figure altered is rejected', () => {
  const figures = [
    ...['subtotal', 'discountTotal', 'taxTotal', 'total', 'paid'].map(field => ['Sale', field]),
    ...['qty', 'unitPrice', 'lineDiscount', 'lineTotal', 'saleDiscount', 'tax'].map(field => [
      'Sale',
      'lines',
      '1',
      field,
    ]),
    ...[['total'], ['taxTotal'], ['lines', '0', 'amount']].map(path => ['Refund', ...path]),
  ];
  return fc.assert(
    fc.asyncProperty(fc.constantFrom(...figures), fc.integer().filter(Boolean), async ([entity, ...path], by) => {
      const full = ['payload', ...path];
      const alter = (op: object) =>
        spoiled(op, full, String(Number(full.reduce((parent, key) => parent[key], op)) + by));
      expect(await pushSpoiled(entity as Entity, alter)).toMatchObject(REFUSED);
    }),
    { seed: 1, numRuns: 60 },
  );
});

test.each(['Shop', 'WorkOrder', 'Shift', 'Payment'] as const)(
  'a %s that calls itself deleted is rejected',
  async entity => {
    expect(await pushSpoiled(entity, op => spoiled(op, ['payload', 'deleted'], 'true'))).toMatchObject(REFUSED);
  },
);

test('no route fails on a bad body, query or path', async () => {
  const routes = (await listRoutes(backend)).filter(route => route.requestBody || route.parameters);
  const plausible = {
    email: 'a@example.test',
    installationId: 'b',
    passcode: '1',
    name: 'A',
    role: 'cashier',
    code: '00000000',
    ops: [],
    id: 'AAAA',
    response: { clientDataJSON: 'AAAA', attestationObject: 'AAAA' },
    device: { id: 'a', installationId: 'b', name: 'c' },
  };
  const inAddress = fc.oneof(
    fc.constantFrom('%00', '%ED%A0%80', '%', '1e999', '-1', 'constructor'),
    fc.string().map(encodeURIComponent),
  );
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...routes), fc.nat(), anything, inAddress, async (route, where, json, text) => {
      const fields = route.requestBody?.content['application/json'].schema.properties;
      const fitting = Object.fromEntries(Object.keys(fields ?? {}).map(key => [key, plausible[key] ?? null]));
      const body = fields && spoiled(plausible, pick(pathsIn(fitting), where), json);
      const query = route.parameters ? `?${pick<{ name: string }>(route.parameters, where).name}=${text}` : '';
      const path = route.path.replace(/{\w+}/, () => (body ? owner.user.id : text));
      const reply = await send(route.method, path + query, owner, body);
      if (reply.status === 429) {
        await runSql(backend.databaseUrl, 'delete from rate_limits');
      }
      expect(reply.status).toBeLessThan(500);
      expect({ ...(await reply.json()) }).toMatchObject(reply.ok ? {} : { message: expect.any(String) });
    }),
    { seed: 1, numRuns: 300 },
  );
});

test.each([
  ['/sync/push', '{"ops":[', 400, /not valid JSON/],
  ['/sync/push', 'null', 400, /^body: /],
  ['/sync/push', `"${'x'.repeat(4_000_000)}"`, 413, /limited to 4000 KB/],
  ['/auth/start', `"${'x'.repeat(100_000)}"`, 413, /limited to 100 KB/],
])('%s refuses a broken or oversized body with the reason (%#)', async (path, body, status, reason) => {
  const reply = await send('POST', path, owner, body);
  expect([reply.status, (await reply.json()).message]).toEqual([status, expect.stringMatching(reason)]);
});
