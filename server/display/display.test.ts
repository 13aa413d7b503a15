import { once } from 'node:events';
import { billOnDisplay, DISPLAY_GONE, DISPLAY_REFUSED, LIMITS, priceBill } from '@baytill/domain';
import WebSocket from 'ws';
import { sampleLine } from '../../test/support/samples';
import { apiClient, newTestShop, request, withBackend } from '../../test/support/testBackend';
import { openSocket } from '../../test/support/testSocket';

const backend = withBackend();
const redeem = (code: string) => request(`${backend.serverUrl}/display/pair`, { body: { code } });
const socketTo = (path: string, token: string) => openSocket(backend.serverUrl + path, { token });

async function newTill() {
  const till = await apiClient(backend, (await newTestShop(backend)).staff.cashier.email);
  const offer = async () => (await till.call('/display/code', {})).body;
  return { ...till, offer, pair: async () => (await redeem((await offer()).code)).body };
}

test('a code works once, and not after it expires or is replaced', async () => {
  const till = await newTill();
  const replaced = await till.offer();
  const expired = await till.offer();
  await backend.db
    .updateTable('displays')
    .set({ code_expires_at: new Date(0) })
    .where('id', '=', expired.pairId)
    .execute();
  expect((await redeem(replaced.code)).status).toBe(401);
  expect((await redeem(expired.code)).status).toBe(401);
  expect((await till.call('/display')).body).toEqual({ paired: false });

  const { code } = await till.offer();
  expect((await redeem(code)).body.shopName).toBe(till.shop.name);
  expect((await redeem(code)).status).toBe(401);
  expect((await till.call('/display')).body).toEqual({ paired: true });
});

test('the largest cart crosses instances, and leaves the display and the server with its till', async () => {
  const till = await newTill();
  const { pairId, token } = await till.pair();
  const lines = Array.from({ length: LIMITS.linesPerBill }, () => sampleLine(100, { name: 'Масло '.repeat(33) }));
  const view = { shopName: till.shop.name, sale: billOnDisplay(priceBill(till.shop, { lines }), [], till.shop) };
  const instance = await backend.startInstance();
  try {
    const feed = new WebSocket(`${instance.url}/display/${pairId}/till`);
    feed.on('open', () => feed.send(JSON.stringify({ token: till.token })));
    feed.on('message', () => feed.send(JSON.stringify({ ...view, customer: 'Elm Farm' })));
    const display = await socketTo(`/display/${pairId}`, token);
    expect(await display.next()).toBe('');
    expect(JSON.parse(await display.next())).toEqual(view);

    feed.terminate();
    while ((await display.next()) !== 'null') {}
    expect(await backend.db.selectFrom('displays').select('shown').where('id', '=', pairId).execute()).toEqual([
      { shown: null },
    ]);

    await till.call('/display', undefined, 'DELETE');
    expect(await display.closed).toBe(DISPLAY_REFUSED);
  } finally {
    await instance.stop();
  }
}, 60_000);

test('a display that unpairs itself is gone from its till too', async () => {
  const till = await newTill();
  const { pairId, token } = await till.pair();
  const display = new WebSocket(`${backend.serverUrl}/display/${pairId}`);
  display.on('open', () => display.send(JSON.stringify({ token })));
  display.on('message', () => display.send('unpair'));
  expect((await once(display, 'close'))[0]).toBe(DISPLAY_REFUSED);
  expect((await till.call('/display')).body).toEqual({ paired: false });
});

test("a display's credential opens its own socket and no other route", async () => {
  const [till, other] = await Promise.all([newTill(), newTill()]);
  const [{ pairId, token }, others] = await Promise.all([till.pair(), other.pair()]);
  expect(await (await socketTo(`/display/${others.pairId}`, token)).closed).toBe(DISPLAY_REFUSED);
  expect(await (await socketTo(`/display/${pairId}`, till.token)).closed).toBe(DISPLAY_REFUSED);
  expect(await (await socketTo(`/display/${pairId}/till`, other.token)).closed).toBe(DISPLAY_GONE);

  const { paths } = (await request(`${backend.serverUrl}/openapi.json`)).body;
  const guarded = Object.entries<Record<string, { security?: []; summary?: string }>>(paths)
    .flatMap(([path, methods]) => Object.entries(methods).map(([method, route]) => ({ path, method, ...route })))
    .filter(route => !route.security);
  expect(guarded.map(route => route.path)).toContain('/sync/pull');
  for (const { path, method, summary } of guarded) {
    const filled = path.replace(/\{\w+\}/g, pairId);
    const refusal = /WebSocket/.test(summary ?? '')
      ? (await (await socketTo(filled, token)).closed) - 4000
      : (await request(backend.serverUrl + filled, { token, method: method.toUpperCase() })).status;
    expect([method, path, refusal]).toEqual([method, path, 401]);
  }
});

test('guessing codes is cut short', async () => {
  const guesses = await Promise.all(Array.from({ length: 11 }, () => redeem('00000000')));
  expect(guesses.map(({ status }) => status)).toContain(429);
});
