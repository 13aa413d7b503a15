import { expect, test } from './support/fixtures';

test('settings edits the shop, asks before losing what was typed, and warns at sign-out', async ({
  device,
  garage,
}) => {
  const till = await device(garage.staff.owner);
  await till.tab('Settings');
  await till.look('settings');
  await till.connection('offline');

  await till.tap(/^Shop details/);
  await till.fill({ 'Shop name': '', Address: '4 Quay Street' });
  await till.tap('Save');
  await till.sees("Enter the shop's name.");
  await till.look('shop-details');
  await till.tap('Back');
  await till.look('discard-changes');
  await till.tap('Keep editing');
  await till.fill({ 'Shop name': 'Quay Street Autos' });
  await till.tap(/^Currency: /);
  await till.fill({ Search: 'euro' });
  await till.look('select-dialog');
  await till.tap('EUR · Euro');
  await till.tap('Save');

  await till.tap(/^Receipt header/);
  await till.fill({ Header: 'Open 8 to 6' });
  await till.sees(/4 Quay Street\s+Open 8 to 6/);
  await till.look('receipt-header');
  await till.tap('Save');

  await till.tap('Sign out');
  await till.sees(/^2 changes have not synced yet/);
  await till.look('sign-out');
  await till.tap('Sign out');
  await expect(till.field('E-mail')).toHaveValue(garage.staff.owner.email);
});

test('settings hides what a cashier may not use', async ({ device, garage }) => {
  const till = await device(garage.staff.cashier);
  await till.tab('Settings');
  await expect(till.button(/^Receipts/)).toBeVisible();
  await expect(till.button(/^Shop details|^Catalogue/)).toHaveCount(0);
});
