import { addDays, adjustDues } from '@baytill/domain';
import { playDemoShop } from '../../dev/seed/demo';
import { expect, test } from './support/fixtures';
import { moveToMidday } from './support/midday';
import type { Till } from './support/Till';

async function pickDay(till: Till, opener: string | RegExp, day: string) {
  await till.tap(opener);
  await till.page.getByLabel('Date', { exact: true }).fill(day);
  await till.tap('Done');
}

async function wholeReport(till: Till) {
  await till.tab('Reports');
  // These parts are drawn after the top of the page.
  await expect(till.page.getByTestId('report')).toHaveAttribute('aria-busy', 'false');
  await till.sees('Top items');
  await till.sees('Dues today');
  await expect(till.page.getByRole('progressbar')).toHaveCount(0);
  return till.page.getByTestId('report').ariaSnapshot();
}

test.beforeEach(({ garage }) => garage.seed(moveToMidday));

test('trading day: a whole day offline, then the same report on a second device', async ({ device, garage }) => {
  await garage.seed(script => {
    const taxId = script.add('Tax', { name: 'VAT', rateBp: 2000 }).id;
    const categoryId = script.add('Category', { name: 'Fluids', colour: '#FF9500', sort: 0 }).id;
    script.add('Item', {
      name: 'Coolant',
      type: 'part',
      price: 1000,
      cost: 600,
      taxId,
      categoryId,
      modifierGroupIds: [],
    });
  });
  const till = await device(garage.staff.owner);
  await till.connection('offline');
  await till.tab('Reports');
  await till.sees('No sales on this day');
  await till.look('reports-empty');

  await test.step('add an item', async () => {
    await till.tab('Settings');
    await till.tap(/^Catalogue/);
    await till.tap(/^Items/);
    await till.tap('Add item');
    await till.fill({ Name: 'Puncture repair', Price: '25' });
    await till.tap('Service');
    await till.tap('Save');
    await till.sees('$25.00');
    await till.home();
  });

  await test.step('sell three coolants, by card and cash', async () => {
    await till.tab('Counter');
    for (let taps = 0; taps < 3; taps++) {
      await till.tap(/^Coolant/);
    }
    await till.tap(/^Charge/);
    await till.openShift('50');
    await till.tap('Card');
    await till.fill({ Amount: '20', Reference: '4471' });
    await till.tap(/^Take card/);
    await till.tap('Cash');
    await till.fill({ 'Cash received': '20' });
    await till.tap(/^Take cash/);
    await till.tap('New sale');
  });

  await test.step("put a repair on a new customer's account", async () => {
    await till.tap(/^Puncture repair/);
    await till.tap(/^Cart/);
    await till.tap('Add customer');
    await till.tap('New Customer');
    await till.fill({ Name: 'Elm Farm' });
    await till.tap('Add customer');
    await till.tap(/^Charge/);
    await till.tap('On account');
    await till.tap(/^Put on account/);
    await till.tap('New sale');
  });

  await test.step('refund one coolant', async () => {
    await till.tap('Receipts');
    await till.tap(/^Sale .*\$36\.00/);
    await till.tap('Refund');
    await till.fill({ 'Quantity of Coolant': '1', Reason: 'Wrong type' });
    await till.tap('Cash');
    await till.tap('Refund $12.00');
    await till.tap('Refund');
    await till.tap('Done');
    await till.home();
  });

  await test.step('collect some dues', async () => {
    await till.tab('Reports');
    await till.tap('Dues');
    await till.tap(/^Elm Farm/);
    await till.tap('Take Payment');
    await till.fill({ 'Cash received': '10' });
    await till.tap(/^Take cash/);
    await till.tap('Done');
    await till.home();
  });

  await test.step('pay in, count and close', async () => {
    await till.tab('Counter');
    await till.tap('Shifts');
    await till.tap('Pay in');
    await till.fill({ Amount: '5' });
    await till.tap('More change');
    await till.tap('Pay in');
    await till.seesRow('Expected cash', '$69.00');
    await till.tap('Close Shift');
    await till.fill({ 'Counted cash': '68.50' });
    await till.tap('Close Shift');
    await till.seesRow('Counted', '$68.50');
  });

  await till.restart();
  const offline = await wholeReport(till);
  await till.sees(/Other devices' sales may be missing/);
  const figures = {
    Gross: '$55.00',
    'Refunds, without tax': '-$10.00',
    Net: '$45.00',
    Tax: '$4.00',
    Total: '$49.00',
    Cash: '$4.00',
    Card: '$20.00',
    'On account': '$25.00',
    'Dues collected (cash)': '$10.00',
    Fluids: '$20.00',
    'Labour and services': '$25.00',
    Margin: '$8.00',
    '0–30 days': '$15.00',
  };
  for (const [label, amount] of Object.entries(figures)) {
    await till.seesRow(label, amount);
  }
  await till.sees('$0.50 short');

  await till.connection('online');
  await till.synced();
  expect(await wholeReport(await device(garage.staff.owner))).toBe(offline);
});

test('a report that was seen before takes in later sales', async ({ device, garage }) => {
  await garage.seed(script => script.add('Item', { name: 'Coolant', type: 'part', price: 1000, modifierGroupIds: [] }));
  const till = await device(garage.staff.owner);
  await till.tab('Counter');
  await till.tap(/^Charge/);
  await till.openShift();
  for (const net of ['$10.00', '$20.00']) {
    await till.tab('Counter');
    await till.tap(/^Coolant/);
    await till.tap('Exact cash');
    await till.tap('New sale');
    await till.tab('Reports');
    await till.tap('Today');
    await till.seesRow('Net sales', net);
    await till.tap('Earlier');
    await till.sees('No sales on this day');
  }
});

test('reports cover chosen days, and dues are aged as at any date', async ({ device, garage }) => {
  const today = await garage.seed(script => {
    const { day } = script.ctx;
    const customerId = script.add('Customer', { name: 'Zeta Haulage and Plant Hire (Northern) Limited' }).id;
    for (const [amount, daysAgo] of [
      [1_250_000, 100],
      [300_000, 45],
      [-250_000, 10],
    ]) {
      script.run(ctx => adjustDues(ctx, { customerId, amount, reason: 'Agreed', day: addDays(day, -daysAgo) }));
    }
    playDemoShop(script, garage.staff, 21);
    return day;
  });
  const till = await device(garage.staff.owner);
  await till.tab('Reports');
  await till.tap('Last 7 days');
  await till.sees('By day');
  await till.look('reports');

  await till.tap(/^Days: /);
  await pickDay(till, /^First day/, addDays(today, -20));
  await pickDay(till, /^Last day/, addDays(today, -25));
  await till.sees('Choose a last day that is not before the first.');
  await till.look('report-days');
  await pickDay(till, /^Last day/, today);
  await till.tap('Show report');
  const chart = till.page.getByRole('img', { name: /^By day/ });
  await chart.click({ position: { x: 45, y: 60 } });
  await till.sees(new RegExp(` ${Number(addDays(today, -20).slice(8))} · `));
  await till.tap('See all shifts');
  await till.sees('Balanced');
  await till.look('shift-history');
  await till.home();

  await till.tap('Dues');
  await till.sees('Over 90 days · $10,000.00');
  await till.sees('31–60 days · $3,000.00');
  await till.look('dues');
  await pickDay(till, 'As at a date', addDays(today, -50));
  await till.seesRow(/^Zeta Haulage/, '$12,500.00');
  await till.tap(/^Zeta Haulage.*31–60 days$/);
  await till.sees('$13,000.00');
});
