import { expect, test } from './support/fixtures';
import { addLine, seesStatus } from './support/orderSteps';
import type { Till } from './support/Till';

const ITEMS = [
  { type: 'Labour', Name: 'Replace front pads', Price: '80', Unit: 'h' },
  { type: 'Part', Name: 'Front brake pad set', Price: '64.50', Unit: '' },
  { type: 'Part', Name: 'Engine oil 5W-30', Price: '12', Unit: 'L' },
];

async function addCatalogue(till: Till) {
  await till.tab('Settings');
  await till.tap(/^Catalogue/);
  await till.tap(/^Taxes/);
  await till.tap('Add tax');
  await till.fill({ Name: 'VAT', Rate: '20' });
  await till.tap('Save');
  await till.tap('Back');
  await till.tap(/^Items/);
  for (const { type, ...fields } of ITEMS) {
    await till.tap('Add item');
    await till.tap(type);
    await till.fill(fields);
    await till.tap('Save');
    await expect(till.button(new RegExp(`^${fields.Name}`))).toBeVisible();
  }
  await till.home();
}

async function registerAndCheckIn(till: Till) {
  await till.tab('Service Desk');
  await till.tap('New Customer');
  await till.fill({ Name: 'Elm Farm' });
  await till.tap('Save');
  await till.tap('Add vehicle');
  await till.fill({ Plate: 'ab12 cd', Make: 'Toyota', Model: 'Hilux', Year: '2019' });
  await till.tap('Save');
  await till.tap('Check In');
  await till.fill({ Odometer: '84210', Complaint: 'Brakes squeal, oil service due' });
  await till.tap('Save');
}

async function billAndTakePayment(till: Till) {
  await till.tap('Start work');
  await addLine(till, 'Replace front pads', '1.5');
  await addLine(till, 'Front brake pad set');
  await addLine(till, 'Engine oil', '4,5');
  await till.sees('1.5 h × $80.00');
  await till.seesRow('VAT 20%', '$47.70');
  await till.look('work-order');
  await till.tap('Mark completed');
  await till.tap('Invoice $286.20');

  await till.openShift();
  await till.tap('Card');
  await till.fill({ Amount: '200', Reference: '4471' });
  await till.tap(/^Take card/);
  await till.tap('Cash');
  await till.fill({ 'Cash received': '46.20' });
  await till.tap(/^Take cash/);
  await till.tap('On account');
  await till.tap(/^Put on account/);
  await till.tap('Done');
}

async function seesHistoryAndDues(till: Till) {
  await till.fill({ 'Plate, name or phone': 'AB12CD' });
  await till.field('Plate, name or phone').press('Enter');
  await till.tap(/\$286\.20 Brakes squeal.*Invoiced$/);
  await seesStatus(till, 'Invoiced');
  await till.sees('84,210 km');
  await till.sees('4.5 L × $12.00');
  await till.tap(/^Elm Farm/);
  await till.seesRow('Dues', '$40.00');
  await till.home();
}

for (const [connection, how] of [
  ['offline', 'offline'],
  ['dead', 'on a connection that only says it is online'],
] as const) {
  test(`main job: an empty shop bills a car ${how}, and a second device sees it`, async ({ device, garage }) => {
    test.slow();
    const till = await device(garage.staff.owner);
    await till.connection(connection);
    await addCatalogue(till);
    await registerAndCheckIn(till);
    await billAndTakePayment(till);

    await till.restart();
    await seesHistoryAndDues(till);
    await expect(till.badge()).toHaveAccessibleName(/Offline · \d+ pending/);
    const second = await device(garage.staff.advisor);
    await second.fill({ 'Plate, name or phone': 'AB12CD' });
    await second.sees('Nothing found');

    await till.connection('online');
    await till.synced();
    await expect(second.button(/AB12 CD$/)).toBeVisible({ timeout: 45_000 });
    await seesHistoryAndDues(second);
  });
}
