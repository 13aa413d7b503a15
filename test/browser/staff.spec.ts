import { apiClient } from '../support/testBackend';
import { expect, test } from './support/fixtures';

test('the owner adds someone, changes their role and removes them, and their phone follows', async ({
  garage,
  device,
}) => {
  const name = 'Anastasia Konstantinopoulou-Featherstonehaugh';
  const email = garage.staff.owner.email.replace('owner', 'anastasia.konstantinopoulou');
  const owner = await device(garage.staff.owner);
  await owner.tab('Settings');
  await owner.connection('offline');
  await owner.tap(/^Staff/);
  await owner.sees('This needs a connection');
  await owner.look('staff-offline');
  await owner.connection('online');

  await owner.tap('Add staff');
  await owner.fill({ Name: name, 'E-mail': garage.staff.cashier.email });
  await owner.tap('Save');
  await owner.sees(`${garage.staff.cashier.email} already has an account.`);
  await owner.look('staff-add');
  await owner.fill({ 'E-mail': email });
  await owner.tap('Save');
  await owner.sees(email);
  await owner.look('staff');

  const hired = await device({ email });
  const tab = (label: string) => hired.page.getByRole('tab', { name: label });
  await expect(tab('Counter')).toBeVisible();
  await owner.tap(/^Anastasia/);
  await owner.text('Service advisor').click();
  await owner.look('staff-edit');
  await owner.tap('Save');
  await expect(tab('Service Desk')).toBeVisible();
  await expect(tab('Counter')).toBeHidden();

  await owner.tap(/^Anastasia/);
  await owner.tap('Remove');
  await owner.tap('Yes, remove');
  await expect(owner.text(email)).toBeHidden();
  await hired.sees('Your session has ended. Sign in again.');
});

test('an owner can step down only once there is another', async ({ garage, device }) => {
  const owner = await device(garage.staff.owner);
  await owner.tab('Settings');
  await owner.tap(/^Staff/);
  await owner.tap(/^Dana Whitlock \(you\)/);
  await owner.sees(/^The only owner cannot step down/);
  await expect(owner.button('Remove')).toBeHidden();
  await owner.look('staff-last-owner');
  await owner.tap('Save');

  for (const [person, role] of [
    [/^Marco/, 'Owner'],
    [/^Dana/, 'Cashier'],
  ] as const) {
    await owner.tap(person);
    await owner.text(role).click();
    await owner.tap('Save');
    await expect(owner.heading('Service advisors')).toBeHidden();
  }
  await owner.tap('Step down');
  await expect(owner.heading('Settings')).toBeVisible();
  await expect(owner.button(/^Staff/)).toBeHidden();
});

test('the owner sees each device and signs a lost one out', async ({ garage, device, stack }) => {
  const lost = await device(garage.staff.cashier);
  const tablet = { id: 'tablet', installationId: 'first', name: 'Samsung Galaxy Tab Active4 Pro in the paint shop' };
  await (await apiClient(stack, garage.staff.advisor.email, tablet)).call('/sync/pull?pending=12&failed=2');
  const owner = await device(garage.staff.owner);
  await owner.tab('Settings');
  await owner.tap(/^Devices/);
  await owner.sees('2 failed');
  await owner.sees(/^Last sync: /);

  await owner.tap(/^Sign out (?!Samsung)/);
  await owner.look('devices-confirm');
  await owner.tap('Sign out device');
  await expect(owner.heading('Signed out')).toBeVisible();
  await owner.look('devices');
  await lost.sees('Your session has ended. Sign in again.');
});
