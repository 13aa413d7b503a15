import { playDemoShop } from '../../dev/seed/demo';
import { expect, test } from './support/fixtures';
import { moveToMidday } from './support/midday';
import { outsizeShop } from './support/outsizeShop';
import type { Till } from './support/Till';

/** A button to tap, with a name for the picture of what it opens. */
type Stop = [button: string | RegExp, picture?: string];

const BACK: Stop = ['Back'];
const CLOSE: Stop = ['Close'];

const OUTSIZE: Record<string, Stop[][]> = {
  'Service Desk': [
    [[/^WWW 8888/, 'order'], ['Add a line', 'add-line'], CLOSE, ['Record approval', 'approval'], CLOSE],
    [[/^Technician/, 'technician'], CLOSE, [/^Promised time/], [/^Promised time: /, 'date'], CLOSE, CLOSE],
    [['More'], ['Cancel order', 'cancel-order'], CLOSE],
    [['More'], ['Take a deposit', 'open-shift'], [/^Join/, 'deposit'], BACK],
    [[/^WWW 8888/], ['Check In', 'check-in'], BACK, BACK, BACK],
    [['New Work Order'], [/^Find a known/, 'vehicle-picker'], CLOSE, BACK],
    [[/^Due for service/, 'service-due'], BACK],
    [
      ['Customers', 'customers'],
      [/^Northumberland/, 'customer'],
      [/^Statement/, 'statement'],
    ],
    [['Share statement', 'share'], CLOSE, BACK],
    [['Take Payment', 'dues-payment'], BACK, [/^2019.*MMM 8888 MMM$/, 'vehicle'], ['Edit vehicle', 'vehicle-edit']],
  ],
  Counter: [
    [[/^Reconditioned/, 'modifiers'], CLOSE, [/^Open Tickets/, 'open-tickets'], [/^White articulated/, 'cart']],
    [['Discount', 'discount'], CLOSE, [/^Charge/], [/^Join/, 'payment'], ['On account', 'on-account']],
    [[/^Put on account/, 'receipt'], ['New sale'], ['Shifts', 'shifts'], ['Close Shift', 'close-shift'], CLOSE],
    [['Pay in', 'pay-in'], CLOSE],
    [['Summary', 'shift-summary'], BACK, BACK, ['Receipts', 'receipts'], [/^Sale K7Q-1/, 'invoice']],
    [['More', 'receipt-menu'], CLOSE, ['Refund', 'refund']],
  ],
  Reports: [[['Dues', 'dues']]],
  Settings: [
    [[/^Stock/, 'stock'], [/^Reconditioned/, 'item-stock'], ['Count stock', 'count'], BACK, BACK, BACK],
    [[/^Catalogue/], [/^Items/, 'items'], [/^Reconditioned/, 'item-edit']],
    [[/^Category: /, 'category-picker'], CLOSE, BACK, BACK],
    [[/^Categories/, 'categories'], BACK, [/^Service packages/, 'packages'], BACK, [/^Discounts/, 'discounts']],
    [['Add discount', 'discount-edit'], CLOSE, BACK],
    [[/^Taxes/, 'taxes'], BACK, [/^Modifier groups/, 'modifier-groups'], [/^Fitting/, 'modifier-group-edit']],
  ],
};

const EMPTY: Record<string, Stop[][]> = {
  'Service Desk': [
    [[/^Miles or/, 'odometer-question'], CLOSE],
    [['Customers', 'customers'], BACK, ['Due for service', 'service-due']],
  ],
  Counter: [[[/^Cart/, 'cart'], BACK, ['Open Tickets', 'open-tickets'], BACK, ['Receipts', 'receipts']]],
  Reports: [[['Dues', 'dues']]],
  Settings: [
    [[/^Stock/, 'stock'], BACK, [/^Printer/, 'printer'], BACK, [/^Customer display/, 'display'], BACK],
    [[/^Receipt header/, 'receipt-header'], BACK, [/^Catalogue/, 'catalogue'], [/^Taxes/, 'taxes']],
  ],
};

async function walk(till: Till, shop: string, tab: string, legs: Stop[][]) {
  await till.tab(tab);
  await expect(till.heading(tab)).toBeVisible();
  await till.look(`${shop}-${tab.toLowerCase().replace(' ', '-')}`);
  for (const [button, picture] of legs.flat()) {
    await till.tap(button);
    if (picture) {
      await till.look(`${shop}-${picture}`);
    }
  }
}

test.skip(!process.env.SCREENSHOTS, 'The tour is for its pictures.');

for (const [tab, legs] of Object.entries(OUTSIZE)) {
  test(`tour: ${tab} with long names and large amounts`, async ({ device, garage }) => {
    test.slow();
    await garage.seed(moveToMidday);
    await garage.seed(outsizeShop);
    await walk(await device(garage.staff.owner), 'outsize', tab, legs);
  });
}

test('tour: an empty shop', async ({ device, garage }) => {
  test.slow();
  const till = await device(garage.staff.owner);
  for (const [tab, legs] of Object.entries(EMPTY)) {
    await walk(till, 'empty', tab, legs);
    await till.home();
  }
});

test('tour: the demo shop, as the README shows it', async ({ device, garage }) => {
  test.slow();
  await garage.seed(moveToMidday);
  await garage.seed(script => playDemoShop(script, garage.staff, 21));
  const till = await device(garage.staff.owner);
  await walk(till, 'demo', 'Reports', [[['Last 7 days', 'week']]]);
  await expect(till.button('Last 7 days')).toHaveAttribute('aria-pressed', 'true');
  await walk(till, 'demo', 'Service Desk', [
    [[/^AB12 CD/, 'order'], ['Mark completed'], [/^Invoice \$/], [/^Join/], ['Card']],
  ]);
  await till.fill({ Amount: '200', Reference: '4471' });
  await till.tap(/^Take card/);
  await till.tap('$100');
  await till.look('demo-payment');
  await till.tap(/^Take cash/);
  await till.tap('Done');
  await walk(till, 'demo', 'Counter', [[[/^Screenwash/], [/^Screenwash/], [/^Coolant/], [/^Engine oil 5W/, 'sale']]]);
});
