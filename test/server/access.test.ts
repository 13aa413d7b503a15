import { randomUUID } from 'node:crypto';
import { type Change, type Entity, opsFor, recordsOf, ROLES } from '@baytill/domain';
import { publish } from '../../server/bus/publish';
import { displayTopic } from '../../server/display/pairings';
import { beginImport } from '../../server/import/progress';
import { sampleDebt, sampleVehicle } from '../support/deskSamples';
import { ENTITIES, sampleAction } from '../support/everyEntity';
import { sampleShift } from '../support/samples';
import { type ApiClient, clientOf, newTestShop, quickClient, request, withBackend } from '../support/testBackend';
import { PASSKEY_DOMAIN, PASSKEY_SETTINGS, TestPasskey } from '../support/TestPasskey';
import { openSocket } from '../support/testSocket';
import { until } from '../support/until';
import { listRoutes } from './listRoutes';

const backend = withBackend(PASSKEY_SETTINGS);

/** A shop whose cashier's till has a display, and everyone who might call on it. */
async function newScene() {
  const { staff, seed } = await newTestShop(backend);
  const { staff: rivals } = await newTestShop(backend);
  const [owner, advisor, cashier, rival, revoked] = await Promise.all(
    [staff.owner, staff.advisor, staff.cashier, rivals.owner, staff.owner].map(user => quickClient(backend, user)),
  );
  await revoked.call('/auth/sign-out', {});
  const { code } = (await cashier.call('/display/code', {})).body;
  const { pairId, token } = (await request(`${backend.serverUrl}/display/pair`, { body: { code } })).body;
  const holding = (credential: string) => clientOf(backend.serverUrl, { ...owner, token: credential });
  const till = (await owner.call('/devices')).body.find(({ prefix }) => prefix === cashier.device.prefix);
  await new TestPasskey().addTo(cashier);
  const [passkey] = (await cashier.call('/passkeys')).body.passkeys;
  const [photo] = sampleAction('Photo', owner);
  await owner.push([photo]);
  await owner.call(`/photos/${photo.record.id}`, { picture: '/9j/' }, 'PUT');
  const { sale } = await seed(script => sampleDebt(script, sampleShift(script), sampleVehicle(script), 100));
  return {
    callers: { owner, advisor, cashier, rival, display: holding(token), revoked, nobody: holding('') },
    ids: {
      staff: staff.advisor.id,
      devices: till.id,
      display: pairId,
      photos: photo.record.id,
      imports: (await beginImport(backend.db, owner.shop.id, 0)).id,
      passkeys: passkey.id,
      orders: sale.originId,
      sales: sale.id,
      vehicles: sale.vehicleId,
      customers: sale.customerId,
    },
  };
}

const STAFF = [...ROLES];
const ANY_SESSION = [...STAFF, 'rival'];
const ANYONE = [...ANY_SESSION, 'display', 'revoked', 'nobody'];
const ANY_OWNER = ['owner', 'rival'];

function sheet() {
  const form = new FormData();
  form.append('file', new Blob(['Name,Price\nBulb,5']));
  return form;
}

/** Who gets in. An id in a path is one of the scene's shop; otherwise a rival acts on their own. */
const ROUTES: Record<string, { admits: string[]; body?: (caller: ApiClient) => object; socket?: true }> = {
  'GET /health': { admits: ANYONE },
  'GET /openapi.json': { admits: ANYONE },
  'POST /auth/start': { admits: ANYONE, body: () => ({ email: 'nobody@example.test' }) },
  'POST /auth/verify': {
    admits: [],
    body: () => ({
      email: 'nobody@example.test',
      passcode: '000000',
      device: { id: 'a', installationId: 'b', name: 'c' },
    }),
  },
  'POST /auth/sign-out': { admits: ANY_SESSION },
  'POST /auth/challenge': { admits: ANYONE },
  'GET /.well-known/apple-app-site-association': { admits: ANYONE },
  'GET /.well-known/assetlinks.json': { admits: ANYONE },
  'GET /passkeys': { admits: ANY_SESSION },
  'POST /passkeys/options': { admits: ANY_SESSION },
  'POST /passkeys': {
    admits: ANY_SESSION,
    body: async ({ call }) =>
      new TestPasskey().create({ ...(await call('/passkeys/options', {})).body, rp: { id: PASSKEY_DOMAIN } }),
  },
  'DELETE /passkeys/{id}': { admits: ['cashier'] },
  'POST /sync/push': { admits: ANY_SESSION, body: () => ({ ops: [] }) },
  'GET /sync/pull': { admits: ANY_SESSION },
  'GET /sync/live': { admits: ANY_SESSION, socket: true },
  'GET /staff': { admits: ANY_OWNER },
  'POST /staff': {
    admits: ANY_OWNER,
    body: () => ({ name: 'Ana', email: `${randomUUID()}@example.test`, role: 'owner' }),
  },
  'PATCH /staff/{id}': { admits: ['owner'], body: () => ({ role: 'owner' }) },
  'DELETE /staff/{id}': { admits: ['owner'] },
  'GET /devices': { admits: ANY_OWNER },
  'POST /devices/{id}/sign-out': { admits: ['owner'] },
  'GET /catalogue/makes': { admits: ANY_SESSION },
  'GET /catalogue/models?make=Ford': { admits: ANY_SESSION },
  'PUT /photos/{id}': { admits: ['owner', 'advisor'], body: () => ({ picture: '/9j/' }) },
  'GET /photos/{id}': { admits: ['owner', 'advisor'] },
  'POST /photos/missing': { admits: ['owner', 'advisor', 'rival'], body: () => ({ ids: [] }) },
  'POST /imports/preview?kind=items': { admits: ANY_OWNER, body: sheet },
  'POST /imports?kind=items': { admits: ANY_OWNER, body: sheet },
  'GET /imports/{id}': { admits: ['owner'] },
  'GET /export/{subject}': { admits: ANY_OWNER },
  'GET /orders/{id}/estimate.pdf': { admits: ['owner', 'advisor'] },
  'GET /sales/{id}/invoice.pdf': { admits: STAFF },
  'GET /vehicles/{id}/history.pdf': { admits: ['owner', 'advisor'] },
  'GET /customers/{id}/statement.pdf?from=2027-01-01&to=2027-01-31': { admits: ['owner', 'advisor'] },
  'GET /display': { admits: ANY_SESSION },
  'DELETE /display': { admits: ANY_SESSION },
  'POST /display/code': { admits: ANY_SESSION },
  'POST /display/pair': { admits: [], body: () => ({ code: '00000000' }) },
  'GET /display/{pairId}': { admits: ['display'], socket: true },
  'GET /display/{pairId}/till': { admits: ['cashier'], socket: true },
};

test("the table holds each of the server's routes", async () => {
  const served = (await listRoutes(backend)).map(({ method, path }) => `${method} ${path}`);
  expect(
    Object.keys(ROUTES)
      .map(route => route.split('?')[0])
      .sort(),
  ).toEqual(served.sort());
});

test.each(Object.entries(ROUTES))('%s admits only those that it should', async (route, { admits, body, socket }) => {
  const { callers, ids } = await newScene();
  const [method, template] = route.split(' ');
  const path = template.replace('{subject}', 'records').replace(/{\w+}/, ids[template.split('/')[1]]);

  async function hearsAnything({ token }: ApiClient): Promise<boolean> {
    const opened = await openSocket(backend.serverUrl + path, { token });
    // A display hears nothing until its till shows something.
    const showing = setInterval(() => publish(backend.db, displayTopic(ids.display), 'shown'), 50);
    await Promise.race([opened.next(), opened.closed]).finally(() => clearInterval(showing));
    opened.close();
    return opened.heard.length > 0;
  }

  async function isAnswered(caller: ApiClient): Promise<boolean> {
    const reply = await caller.call(path, await body?.(caller), method);
    expect([200, 401, 403, 404]).toContain(reply.status);
    if (caller === callers.rival) {
      expect(JSON.stringify(reply.body)).not.toMatch(
        new RegExp([callers.owner.shop.id, ...Object.values(ids)].join('|')),
      );
    }
    return reply.status === 200;
  }

  const admitted: string[] = [];
  // The owner goes last, as what the owner does would shut others out.
  for (const [name, caller] of Object.entries(callers).reverse()) {
    if (await (socket ? hearsAnything : isAnswered)(caller)) {
      admitted.unshift(name);
    }
  }
  expect(admitted).toEqual(admits);
});

const OWNER = ['owner'];
const DESK = ['owner', 'advisor'];

const WRITERS: Record<Entity, string[]> = {
  User: [],
  Shop: OWNER,
  Resolution: OWNER,
  Item: OWNER,
  Category: OWNER,
  ModifierGroup: OWNER,
  Discount: OWNER,
  Tax: OWNER,
  ServicePackage: OWNER,
  StockEntry: OWNER,
  Refund: OWNER,
  Adjustment: OWNER,
  Vehicle: DESK,
  WorkOrder: DESK,
  WorkOrderLine: DESK,
  Technician: DESK,
  Photo: DESK,
  /** Against dues. */
  Payment: DESK,
  /** At the counter. */
  Sale: ['owner', 'cashier'],
  Customer: STAFF,
  Shift: STAFF,
  CashMovement: STAFF,
  Mail: STAFF,
};

describe.each([false, true])('with staff covering for each other set to %s', staffCover => {
  let callers: Awaited<ReturnType<typeof newScene>>['callers'];
  beforeAll(async () => {
    ({ callers } = await newScene());
    Object.assign(callers.owner.shop, { staffCover });
    await callers.owner.push(sampleAction('Shop', callers.owner));
  });

  test.each(ENTITIES)('a %s is written only by those who may', async entity => {
    const { owner } = callers;
    const writers: string[] = [];
    let { cursor } = await owner.pullAll();
    for (const [name, caller] of Object.entries(callers)) {
      const ops = opsFor(sampleAction(entity, { ...caller, shop: owner.shop }), randomUUID);
      const { body } = await caller.call('/sync/push', {
        ops: ops.map(op => ({ ...op, payload: { ...op.payload, by: ops[0].id } })),
      });
      const pulled = await owner.pullAll(cursor);
      const isStored = JSON.stringify(pulled.changes).includes(ops[0].id);
      expect(body.results?.[0].status === 'accepted' && name !== 'rival').toBe(isStored);
      writers.push(...(isStored ? [name] : []));
      cursor = pulled.cursor;
    }
    expect(writers).toEqual(staffCover && WRITERS[entity].length > 1 ? STAFF : WRITERS[entity]);
  });
});

test("another shop's records can be neither read nor overwritten by naming their ids", async () => {
  const { owner, rival } = (await newScene()).callers;
  const marked = (changes: Change[], fields: object) =>
    changes.map(({ entity, record }) => ({ entity, record: { ...record, ...fields } }) as Change);
  const actions = ENTITIES.map(entity => sampleAction(entity, owner));
  for (const action of actions) {
    await owner.push(marked(action, { note: 'ours alone' }));
  }
  // The server itself marks the mail once it has tried to send it.
  await until(async () => recordsOf((await owner.pullAll()).changes, 'Mail').every(mail => mail.delivery));
  const before = await owner.pullAll();
  for (const action of actions) {
    // A losing or rejected op makes the server send back what stands.
    for (const updatedAt of ['never', '2000-01-01T00:00:00.000Z', '2200-01-01T00:00:00.000Z']) {
      await rival.push(marked(action, { updatedAt }));
    }
    await rival.push(marked(action, { deleted: true }));
  }
  expect(await owner.pullAll()).toEqual(before);
  expect(JSON.stringify((await rival.pullAll()).changes)).not.toContain('ours alone');
});
