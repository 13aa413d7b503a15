import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { apiClient, newOwner, newTestShop, request, withBackend } from '../../test/support/testBackend';
import { hashToken } from './sessions';

const backend = withBackend();

const newDevice = () => ({ id: 'phone', installationId: randomUUID(), name: 'Front desk' });
const start = (email: string) => request(`${backend.serverUrl}/auth/start`, { body: { email } });
const verify = (email: string, passcode: string) =>
  request(`${backend.serverUrl}/auth/verify`, { body: { email, passcode, device: newDevice() } });

async function mailedPasscode() {
  const { shop, staff } = await newTestShop(backend);
  const { email, id } = staff.owner;
  const passcode = await backend.mail.passcodeAfter(email, () => start(`  ${email.toUpperCase()} `));
  return { shop, id, email, passcode, wrong: passcode === '000000' ? '000001' : '000000' };
}

describe('a passcode', () => {
  test('signs in however it and the address are spaced, and gives the account and shop', async () => {
    const { shop, id, email, passcode } = await mailedPasscode();
    const { body } = await verify(` ${email.toUpperCase()}`, `${passcode.slice(0, 3)} ${passcode.slice(3)} `);
    expect(body.user).toEqual({ id, authSubject: id, shopId: shop.id, role: 'owner', name: 'Dana Whitlock', email });
    expect(body.shop).toEqual(shop);
    expect(body.device.prefix).toMatch(/^[A-Z0-9]{3}$/);
  });

  test('is stored only as a hash, as is the token', async () => {
    const { id, email, passcode } = await mailedPasscode();
    const stored = await backend.db.selectFrom('passcodes').selectAll().where('user_id', '=', id).execute();
    expect(stored).toHaveLength(1);
    expect(JSON.stringify(stored)).not.toMatch(new RegExp(`\\b${passcode}\\b`));
    const { token } = (await verify(email, passcode)).body;
    const sessions = await backend.db.selectFrom('sessions').selectAll().where('user_id', '=', id).execute();
    expect(sessions).toMatchObject([{ token_hash: hashToken(token) }]);
    expect(JSON.stringify(sessions)).not.toContain(token);
  });

  test('works once, even when sent three times at once', async () => {
    const { email, passcode } = await mailedPasscode();
    const replies = await Promise.all([1, 2, 3].map(() => verify(email, passcode)));
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 401, 401]);
  });

  test.each([
    [9, 200],
    [10, 401],
  ])('after %i minutes is answered %i', async (minutes, status) => {
    const { id, email, passcode } = await mailedPasscode();
    await sql`update passcodes set expires_at = expires_at - make_interval(mins => ${minutes}) where user_id = ${id}`.execute(
      backend.db,
    );
    expect((await verify(email, passcode)).status).toBe(status);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong tries is answered %i, and a new one works', async (tries, status) => {
    const { email, passcode, wrong } = await mailedPasscode();
    await Promise.all(Array.from({ length: tries }, () => verify(email, wrong)));
    expect((await verify(email, passcode)).status).toBe(status);
    expect((await apiClient(backend, email)).token).toBeTruthy();
  });

  test("does not open someone else's account", async () => {
    const [mine, theirs] = [await mailedPasscode(), await mailedPasscode()];
    expect((await verify(theirs.email, mine.passcode)).status).toBe(401);
  });
});

test('an unknown address gets the same answers, and no mail', async () => {
  const unknown = 'nobody@example.test';
  const answers = async (email: string) =>
    [await start(email), await verify(email, 'wrong')].map(({ status, body }) => ({ status, body }));
  const forUnknown = await answers(unknown);
  expect(forUnknown).toEqual(await answers((await mailedPasscode()).email));
  expect(backend.mail.mails.map(mail => mail.to)).not.toContain(unknown);
});

test('an installation keeps its prefix whoever signs in, and a reinstall gets a new one', async () => {
  const { staff } = await newTestShop(backend);
  const device = newDevice();
  const { prefix } = (await apiClient(backend, staff.owner.email, device)).device;
  expect((await apiClient(backend, staff.cashier.email, device)).device.prefix).toBe(prefix);
  expect((await apiClient(backend, staff.owner.email, newDevice())).device.prefix).not.toBe(prefix);
});

test('a prefix that is taken is not given out again', async () => {
  const { shop, staff } = await newTestShop(backend);
  const device = newDevice();
  const { prefix } = (await apiClient(backend, staff.owner.email, device)).device;
  await backend.db
    .updateTable('devices')
    .set({ hardware_id: 'another phone' })
    .where('shop_id', '=', shop.id)
    .execute();
  expect((await apiClient(backend, staff.owner.email, device)).device.prefix).not.toBe(prefix);
});

describe('a session', () => {
  test('lasts while it is used, and ends after 90 idle days', async () => {
    const owner = await newOwner(backend);
    async function statusAfter(days: number) {
      await sql`update sessions set last_used_at = last_used_at - make_interval(days => ${days}) where user_id = ${owner.user.id}`.execute(
        backend.db,
      );
      return (await owner.call('/sync/pull')).status;
    }
    expect([await statusAfter(89), await statusAfter(89), await statusAfter(90)]).toEqual([200, 200, 401]);
  });

  test('ends on sign-out, on that device alone', async () => {
    const here = await newOwner(backend);
    const there = await apiClient(backend, here.user.email);
    await here.call('/auth/sign-out', {});
    expect([(await here.call('/sync/pull')).status, (await there.call('/sync/pull')).status]).toEqual([401, 200]);
  });
});
