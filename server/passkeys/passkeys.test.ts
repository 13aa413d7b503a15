import { NO_PASSKEYS_HERE, type PasskeyAssertion } from '@baytill/domain';
import { newTestShop, quickClient, request, withBackend } from '../../test/support/testBackend';
import { PASSKEY_DOMAIN, PASSKEY_SETTINGS, TestPasskey } from '../../test/support/TestPasskey';
import { readConfig } from '../config';

const FINGERPRINT = Array(32).fill('FB').join(':');
const ANDROID_ORIGIN = `android:apk-key-hash:${'-_v7'.repeat(10)}-_s`;

const backend = withBackend({ ...PASSKEY_SETTINGS, TRUSTED_PROXY: '127.0.0.1' });

const device = { id: 'phone', installationId: 'first', name: 'Own phone' };
const challenge = async () => (await request(`${backend.serverUrl}/auth/challenge`, { body: {} })).body;
const verify = (assertion: PasskeyAssertion, url = backend.serverUrl) =>
  request(`${url}/auth/verify`, { body: { assertion, device } });

async function enrolled(origin?: string) {
  const { staff } = await newTestShop(backend);
  const [owner, cashier] = await Promise.all([staff.owner, staff.cashier].map(user => quickClient(backend, user)));
  const passkey = new TestPasskey(origin);
  expect((await passkey.addTo(cashier)).status).toBe(200);
  return { owner, cashier, passkey };
}

test.each([`https://${PASSKEY_DOMAIN}`, ANDROID_ORIGIN])('a passkey signs in from %s', async origin => {
  const { cashier, passkey } = await enrolled(origin);
  const { body } = await verify(passkey.sign(await challenge()));
  expect(body.user).toEqual(cashier.user);
  const listed = await request(`${backend.serverUrl}/passkeys`, { token: body.token });
  expect(listed.body.passkeys).toMatchObject([{ name: 'Test phone', lastUsedAt: expect.any(String) }]);
});

test('an assertion sent to two instances at once works once', async () => {
  const { passkey } = await enrolled();
  const other = await backend.startInstance();
  const assertion = passkey.sign(await challenge());
  const replies = await Promise.all([verify(assertion), verify(assertion, other.url)]).finally(() => other.stop());
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);
});

test('an assertion is refused unless all of it is right', async () => {
  const { cashier, passkey } = await enrolled();
  const stale = passkey.sign(await challenge());
  await backend.db
    .updateTable('passkey_challenges')
    .set({ expires_at: new Date(0) })
    .execute();
  expect((await verify(stale)).status).toBe(401);

  const wrong = [
    passkey.sign({ ...(await challenge()), challenge: 'never-given' }),
    passkey.sign({ ...(await cashier.call('/passkeys/options', {})).body, rpId: PASSKEY_DOMAIN }),
    passkey.sign({ ...(await challenge()), rpId: 'elsewhere.test' }),
    passkey.sign(await challenge(), { verified: false }),
    { ...new TestPasskey().sign(await challenge()), id: stale.id },
    { ...stale, response: { ...stale.response, clientDataJSON: 'AAAA' } },
    Object.assign(passkey, { origin: 'https://elsewhere.test' }).sign(await challenge()),
  ];
  const replies = await Promise.all(wrong.map(assertion => verify(assertion)));
  expect(replies.map(({ status }) => status)).toEqual(wrong.map(() => 401));
});

test('a passkey is added once, and only by the person who was offered it', async () => {
  const { owner, cashier, passkey } = await enrolled();
  expect((await passkey.addTo(owner)).status).toBe(409);
  expect((await new TestPasskey('https://elsewhere.test').addTo(owner)).status).toBe(400);
  const made = new TestPasskey().create((await cashier.call('/passkeys/options', {})).body);
  expect((await owner.call('/passkeys', made)).status).toBe(400);
  expect((await owner.call('/passkeys')).body.passkeys).toEqual([]);
});

test('one address gets 100 challenges, and others are not held up', async () => {
  const ask = (from: string) =>
    request(`${backend.serverUrl}/auth/challenge`, { body: {}, headers: { 'x-forwarded-for': from } });
  const replies = await Promise.all(Array.from({ length: 101 }, () => ask('192.0.2.1')));
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(1);
  expect((await ask('192.0.2.2')).status).toBe(200);
});

test('the well-known files name the two apps', async () => {
  const apple = await request(`${backend.serverUrl}/.well-known/apple-app-site-association`);
  expect(apple.body).toEqual({ webcredentials: { apps: ['A1B2C3D4E5.com.baytill.app'] } });
  expect((await request(`${backend.serverUrl}/.well-known/assetlinks.json`)).body).toEqual([
    {
      relation: expect.arrayContaining(['delegate_permission/common.get_login_creds']),
      target: { namespace: 'android_app', package_name: 'com.baytill.app', sha256_cert_fingerprints: [FINGERPRINT] },
    },
  ]);
});

test('a server without the settings says so', async () => {
  const { cashier } = await enrolled();
  const { url, stop } = await backend.startInstance({ PASSKEY_DOMAIN: '', APPLE_TEAM_ID: '' });
  const [asked, listed, apple] = await Promise.all([
    request(`${url}/auth/challenge`, { body: {} }),
    request(`${url}/passkeys`, { token: cashier.token }),
    request(`${url}/.well-known/apple-app-site-association`),
  ]).finally(stop);
  expect(asked).toMatchObject({ status: 404, body: { message: NO_PASSKEYS_HERE } });
  expect(listed.body.available).toBe(false);
  expect(apple).toMatchObject({ status: 404, body: { message: expect.stringContaining('APPLE_TEAM_ID') } });
});

test.each([
  ['PASSKEY_DOMAIN', 'https://baytill.test'],
  ['APPLE_TEAM_ID', 'A1B2C3D4E5.com.baytill.app'],
  ['ANDROID_CERT_FINGERPRINTS', Array(20).fill('FB').join(':')],
])('a mistyped %s is named', (name, value) => {
  expect(() => readConfig({ [name]: value })).toThrow(`${name} must`);
});
