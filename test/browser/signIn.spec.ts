import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import { expect, test } from './support/fixtures';

test('sign-in refuses a wrong passcode with the message of the server, then takes the right one', async ({
  device,
  garage,
  stack,
}) => {
  const { email } = garage.staff.owner;
  const till = await device();
  await till.fill({ 'E-mail': ` ${email.toUpperCase()} ` });
  await till.look('sign-in');
  const passcode = await stack.mail.passcodeAfter(email, () => till.tap('Send passcode'));

  await till.fill({ Passcode: passcode === '000000' ? '000001' : '000000' });
  await till.tap('Sign in');
  await till.sees('That passcode is wrong or has expired.');
  await till.look('sign-in-passcode');

  await till.fill({ Passcode: passcode });
  await till.tap('Sign in');
  await till.synced();
});

test("an owner signs in by a long passcode once strangers have used up the account's tries", async ({
  device,
  garage,
  stack,
}) => {
  const { email } = garage.staff.owner;
  const key = `mail-account-15:${createHash('sha256').update(`${email} elsewhere`).digest('base64url')}`;
  await sql`insert into rate_limits values (${key}, 30, ${Date.now() + 600_000})`.execute(stack.db);
  const till = await device();
  await till.fill({ 'E-mail': email });
  const passcode = await stack.mail.passcodeAfter(email, () => till.tap('Send passcode'));
  await till.sees(/Enter the long passcode/);
  await till.fill({ Passcode: passcode });
  await till.look('sign-in-long');
  await till.tap('Sign in');
  await till.synced();
});

test('sign-in asks for a connection once, then opens offline on the cached session', async ({ device, garage }) => {
  const till = await device();
  await till.connection('offline');
  await till.restart();
  await till.sees('Connect once to sign in.');

  await till.connection('online');
  await till.signIn(garage.staff.owner.email);
  await till.connection('offline');
  await till.restart();
  await expect(till.badge()).toContainText('Offline');
});

test('a 401 returns to sign-in with the queue intact', async ({ device, garage, stack }) => {
  const { owner } = garage.staff;
  const till = await device(owner);
  await till.connection('offline');
  await till.tab('Settings');
  await till.tap(/^Shop details/);
  await till.fill({ 'Shop name': 'Quay Street Autos' });
  await till.tap('Save');
  await expect(till.badge()).toContainText('1 pending');

  await stack.db.deleteFrom('sessions').where('user_id', '=', owner.id).execute();
  await till.connection('online');
  await till.sees('Your session has ended. Sign in again.');
  await till.signIn(owner.email);
  await till.synced();

  await (await device(garage.staff.advisor)).sees('Quay Street Autos');
});
