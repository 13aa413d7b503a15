import { randomUUID } from 'node:crypto';
import { passcodeIn } from '../../dev/stack/mailCatcher';
import type { ServerProcess } from '../../dev/stack/serverProcess';
import { newTestShop, request, withBackend } from '../../test/support/testBackend';
import { until } from '../../test/support/until';
import { addressOf } from '../http/rateLimit';

const backend = withBackend({ TRUSTED_PROXY: '127.0.0.1' });
let second: ServerProcess;
beforeAll(async () => {
  second = await backend.startInstance();
});
afterAll(() => second.stop());

const ownerEmail = async () => (await newTestShop(backend)).staff.owner.email;

/** Someone behind the trusted proxy, whose requests go to the two instances in turn. */
function visitor(email: string, address: string, installationId: string = randomUUID()) {
  let turn = 0;
  const send = (path: string, body: object) =>
    request((turn++ % 2 ? second.url : backend.serverUrl) + path, {
      body: { email, ...body },
      headers: { 'x-forwarded-for': address },
    });
  const ask = () => send('/auth/start', { installationId });
  const enter = (passcode = 'wrong') =>
    send('/auth/verify', { passcode, device: { id: 'phone', installationId, name: 'Phone' } });
  const passcode = () => backend.mail.passcodeAfter(email, ask);
  return { ask, enter, passcode, signIn: async () => (await enter(await passcode())).status };
}

async function triesUntilRefused(attempt: (count: number) => Promise<{ status: number }>): Promise<number> {
  let count = 0;
  while (count < 200 && (await attempt(count)).status !== 429) {
    count++;
  }
  return count;
}

test('honest sign-ins from one address never add up to a limit', async () => {
  const email = await ownerEmail();
  for (let count = 0; count < 35; count++) {
    expect(await visitor(email, '192.0.2.1').signIn()).toBe(200);
  }
});

test("a stranger is stopped across instances, and the owner's passcode still works", async () => {
  const email = await ownerEmail();
  const [owner, stranger] = [visitor(email, '192.0.2.2'), visitor(email, '192.0.2.3')];
  const passcode = await owner.passcode();
  expect(await triesUntilRefused(stranger.ask)).toBe(10);
  expect(await triesUntilRefused(() => stranger.enter())).toBe(15);
  const refusal = await stranger.enter(passcode);
  expect(refusal.body.message).toMatch(/^Too many tries\. Try again in \d+ minutes\.$/);
  expect(Number(refusal.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await owner.enter(passcode)).status).toBe(200);
});

test("guesses from many addresses stop at the account's limit, and the owner still gets in from anywhere", async () => {
  const email = await ownerEmail();
  await visitor(email, '192.0.2.4', 'tablet').signIn();
  expect(await triesUntilRefused(count => visitor(email, `198.51.100.${count}`).enter())).toBe(90);
  expect(await visitor(email, '192.0.2.4', 'a new phone at the garage').signIn()).toBe(200);
  expect(await visitor(email, '198.51.100.1', 'tablet').signIn()).toBe(200);

  const atHome = visitor(email, '192.0.2.7');
  expect((await atHome.enter('123456')).body.message).toMatch(/Ask for a new passcode/);
  const long = await atHome.passcode();
  expect(long).toMatch(/^\d{4} \d{4} \d{4} \d{4}$/);
  expect((await atHome.enter('1'.repeat(16))).status).toBe(401);
  expect((await visitor(await ownerEmail(), '192.0.2.7').enter(long)).status).toBe(401);
  expect([(await atHome.enter(long)).status, (await atHome.enter(long)).status]).toEqual([200, 401]);
});

test("strangers who use up an account's passcodes leave the owner one that works anywhere, until it expires", async () => {
  const email = await ownerEmail();
  const longOnes = () =>
    backend.mail.mails.flatMap(mail => (mail.to === email && /long/.test(mail.text) ? passcodeIn(mail) : []));
  const owner = visitor(email, '192.0.2.8');
  await triesUntilRefused(count => visitor(email, `198.51.100.${count}`).ask());
  await until(async () => longOnes().length === 1);
  await backend.db
    .updateTable('passcodes')
    .set({ expires_at: new Date(0) })
    .where('asker', '=', 'anyone')
    .execute();
  expect((await owner.enter(longOnes()[0])).status).toBe(401);

  const refusals = await Promise.all([owner.ask(), owner.ask(), owner.ask()]);
  expect(refusals.map(({ body }) => body.message)).toEqual(Array(3).fill(expect.stringMatching(/long passcode/)));
  await until(async () => longOnes().length > 1);
  await visitor(await ownerEmail(), '192.0.2.8').signIn();
  expect(longOnes()).toHaveLength(2);
  expect((await owner.enter(longOnes()[1])).status).toBe(200);
});

test("a stranger on the shop's own network cannot lock out a device that the shop knows", async () => {
  const email = await ownerEmail();
  const [tablet, guest] = [visitor(email, '192.0.2.5'), visitor(email, '192.0.2.5')];
  await tablet.signIn();
  expect(await triesUntilRefused(() => guest.enter())).toBe(15);
  expect(await tablet.signIn()).toBe(200);
});

test('passcodes are limited by account and by address, whether the account exists or not', async () => {
  expect(await triesUntilRefused(count => visitor('nobody@example.test', `203.0.113.${count}`).ask())).toBe(30);
  expect(await triesUntilRefused(count => visitor(`${count}@example.test`, '192.0.2.6').ask())).toBe(100);
});

test('a forwarded address is believed only from the trusted proxy', async () => {
  const direct = await backend.startInstance({ TRUSTED_PROXY: '' });
  const tries = await triesUntilRefused(count =>
    request(`${direct.url}/auth/start`, {
      body: { email: 'direct@example.test' },
      headers: { 'x-forwarded-for': `203.0.113.${count}` },
    }),
  ).finally(() => direct.stop());
  expect(tries).toBe(10);
});

test.each([
  ['::ffff:192.0.2.1', '192.0.2.1'],
  ['2001:db8:1:2:a:b:c:d', '2001:db8:1:2'],
  ['2001:db8::2:a:b:c:d', '2001:db8:0:2'],
  ['2001:db8::1', '2001:db8:0:0'],
])('%s counts as %s', (ip, address) => {
  expect(addressOf({ ip })).toBe(address);
});
