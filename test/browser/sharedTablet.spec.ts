import { recordsOf } from '@baytill/domain';
import type { Stack } from '../../dev/stack/startStack';
import { endSessions, findSession } from '../../server/auth/sessions';
import { newTestShop, quickClient } from '../support/testBackend';
import { counterShop } from './support/counterShop';
import { expect, test } from './support/fixtures';
import type { Till } from './support/Till';

const PINS = { Dana: '2580', Priya: '1397', Marco: '8246' };

async function enter(till: Till, ...pins: string[]) {
  for (const pin of pins) {
    await expect(till.page.getByRole('img', { name: '0 of 4 digits entered' })).toBeVisible();
    for (const digit of pin) {
      await till.tap(digit);
    }
  }
}

async function prove(till: Till, { mail }: Stack, { email }: { email: string }) {
  await till.fill({ 'E-mail': email });
  await till.fill({ Passcode: await mail.passcodeAfter(email, () => till.tap('Send passcode')) });
  await till.tap('Sign in');
}

async function unlockAs(till: Till, name: keyof typeof PINS) {
  await till.tap(new RegExp(`^${name} \\w+ `));
  await enter(till, PINS[name]);
}

async function openPeople(till: Till) {
  await till.tab('Settings');
  await till.tap(/^People and PINs/);
}

const SWITCH = /lock or switch person$/i;

const sessionsOf = ({ db }: Stack, { id }: { id: string }) =>
  expect.poll(() => db.selectFrom('sessions').select('device_id').where('user_id', '=', id).execute());

test('shared tablet: people switch by PIN offline, and their work travels under their own tokens', async ({
  device,
  garage,
  stack,
}) => {
  const { owner, cashier } = garage.staff;
  await garage.seed(counterShop);
  const till = await device(owner, { size: 'tablet' });
  await till.tab('Counter');
  await till.tap(/^Screenwash/);
  await expect(till.button(SWITCH)).toHaveCount(0);
  await openPeople(till);
  await till.look('people-alone');
  await till.tap('Add a person');
  await enter(till, '1234');
  await till.sees(/too easy to guess/);
  await enter(till, PINS.Dana, '2581');
  await till.sees(/The two PINs differ/);
  await till.look('pin-choice');
  await enter(till, PINS.Dana, PINS.Dana);
  await till.sees('Sign in once');
  await till.look('add-person');
  await prove(till, stack, cashier);
  await enter(till, PINS.Priya, PINS.Priya);
  await till.synced();

  await till.connection('offline');
  await expect(till.page.getByRole('tab', { name: 'Reports' })).toHaveCount(0);
  await till.look('counter-shared');
  await till.tap('Exact cash');
  await till.openShift();
  await till.tap('Refund');
  await till.tap('Faulty');
  await till.tap('Refund $7.20');
  await enter(till, PINS.Priya);
  await till.sees('That PIN is wrong.');
  await till.tap('Close');
  await till.tap('Refund $7.20');
  await till.look('refund-approval');
  await enter(till, PINS.Dana);
  await expect(till.heading(/^Refund \w+-1$/)).toBeVisible();
  await till.home();
  await expect(till.button(SWITCH)).toHaveText(/Priya/);

  await till.tap(/^Engine oil/);
  await till.tap(SWITCH);
  await till.look('lock');
  await unlockAs(till, 'Dana');
  await till.seesRow('Total', '$14.40');
  await till.tap('Exact cash');
  await till.tap('New sale');
  await till.restart();
  await unlockAs(till, 'Priya');

  const pushes = [];
  till.page.on('request', sent => sent.url().endsWith('/api/sync/push') && pushes.push(sent));
  await expect(till.badge()).toHaveAccessibleName(/Offline · 4 pending/);
  await till.connection('online');
  await till.synced();
  const carried = [];
  for (const push of pushes) {
    const { role } = await findSession(stack.db, push.headers().authorization.split(' ')[1]);
    const bills = push.postDataJSON().ops.filter(({ payload }) => payload.total);
    carried.push(...bills.map(({ entity, payload }) => `${entity} ${payload.total} as ${role}`));
  }
  expect(carried).toEqual(['Sale 720 as cashier', 'Refund 720 as owner', 'Sale 1440 as owner']);

  const { changes } = await (await quickClient(stack, owner)).pullAll();
  expect(recordsOf(changes, 'Sale').sort((a, b) => a.number - b.number)).toMatchObject([
    { total: 720, authorId: cashier.id, authorName: cashier.name },
    { total: 1440, authorId: owner.id, authorName: owner.name },
  ]);
  expect(recordsOf(changes, 'Refund')).toMatchObject([{ total: 720, authorId: owner.id }]);
});

test('shared tablet: wrong PINs are slowed, and signing in again replaces a forgotten one', async ({
  device,
  garage,
  stack,
}) => {
  const { cashier } = garage.staff;
  const till = await device(cashier);
  await openPeople(till);
  await till.tap('Set a PIN');
  await enter(till, PINS.Priya, PINS.Priya);
  await till.home();
  await till.tap('Lock the till');
  await enter(till, '0001', '0002', '0003', '0004', '0005');
  await till.sees(/^Too many wrong PINs/);
  await till.restart();
  await till.sees(/^Too many wrong PINs. Try again in 0:\d\d/);
  await expect(till.button('1')).toBeDisabled();
  await till.look('lock-waiting');

  await till.tap('Forgot your PIN?');
  await expect(till.field('E-mail')).toHaveValue(cashier.email);
  await prove(till, stack, cashier);
  await enter(till, '9137', '9137');
  await openPeople(till);
  await sessionsOf(stack, cashier).toHaveLength(1);
  await till.tap('Change your PIN');
  await enter(till, PINS.Priya);
  await till.sees('That PIN is wrong.');
  await enter(till, '9137', '6482', '6482');
  await till.tap('Turn off your PIN');
  await enter(till, '6482');
  await till.sees('Share this device');
  await till.restart();
  await expect(till.heading('Counter')).toBeVisible();
});

test('shared tablet: only the shop’s staff join, and one person leaving leaves the others', async ({
  device,
  garage,
  stack,
}) => {
  const { owner, advisor, cashier } = garage.staff;
  const stranger = (await newTestShop(stack, { name: 'Rival Motors' })).staff.owner;
  const till = await device(cashier);
  await openPeople(till);
  await till.tap('Add a person');
  await enter(till, PINS.Priya, PINS.Priya);
  await prove(till, stack, stranger);
  await till.sees(/^This device is in use at New Garage, and your account belongs to Rival Motors/);
  await sessionsOf(stack, stranger).toHaveLength(0);

  await till.tap('Change e-mail');
  await prove(till, stack, owner);
  await till.tap('Close');
  await till.sees('Who is at the till?');
  await sessionsOf(stack, owner).toHaveLength(0);

  async function join(person: { email: string }, pin: string) {
    await till.tap('Add a person');
    await prove(till, stack, person);
    await enter(till, pin, pin);
    await till.tab('Settings');
  }
  await join(advisor, PINS.Marco);
  await till.tap(SWITCH);
  await join(owner, PINS.Dana);
  await till.look('settings-shared');
  await till.tap(/^People and PINs/);
  await till.look('people');

  await (await quickClient(stack, owner)).call(`/staff/${advisor.id}`, undefined, 'DELETE');
  await expect(till.text(advisor.name)).toHaveCount(0);
  await till.home();
  await endSessions(stack.db, { user_id: owner.id });
  await till.connection('offline');
  await till.connection('online');
  await till.sees('Dana Whitlock is no longer signed in here.');
  await till.look('lock-pin');
  await enter(till, PINS.Priya);
  await till.synced();

  await till.tab('Settings');
  await till.tap('Lock the till');
  await join(owner, PINS.Dana);
  await till.tap(/^People and PINs/);
  await till.tap('Sign out Priya Nair');
  await till.tap('Sign out');
  await sessionsOf(stack, cashier).toHaveLength(0);
  await till.home();
  await till.synced();
});

test('shared tablet: a till that is left alone locks, and its PIN brings back what was typed', async ({
  device,
  garage,
}) => {
  const till = await device(garage.staff.owner);
  const minutesOn = (minutes: number) => till.moveClock(minutes * 60_000);
  await openPeople(till);
  await till.tap('Set a PIN');
  await enter(till, PINS.Dana, PINS.Dana);
  await till.home();
  await minutesOn(3);
  await till.tap(/^Shop details/);
  await minutesOn(6);
  await till.fill({ Phone: '555 0142' });
  await till.tap('Letter');

  await minutesOn(12);
  await till.sees('Who is at the till?');
  await expect(till.button('Save')).toHaveCount(0);
  await till.look('lock-idle');
  await enter(till, PINS.Priya);
  await till.sees('That PIN is wrong.');
  await enter(till, PINS.Dana);
  await expect(till.field('Phone')).toHaveValue('555 0142');
});
