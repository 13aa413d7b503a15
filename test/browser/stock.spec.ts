import { checkIn, countStock, type Item, lineFromItem } from '@baytill/domain';
import type { ShopScript } from '../../dev/seed/ShopScript';
import { sampleVehicle } from '../support/deskSamples';
import { expect, test } from './support/fixtures';
import { scan } from './support/scanner';
import type { Till } from './support/Till';

const UPC = '036000291452';
const EAN = '5012345678900';

/** Three oil filters, two of them on an open order; one bulb; plenty of oil. */
function shelves(script: ShopScript) {
  const categoryId = script.add('Category', { name: 'Parts', colour: '#0A84FF', sort: 0 }).id;
  function stocked(name: string, qty: number, more: Partial<Item>) {
    const fields = { name, price: 1000, categoryId, modifierGroupIds: [], tracksStock: true, ...more };
    const item = script.add('Item', { type: 'part', ...fields });
    script.run(ctx => countStock(ctx, [{ itemId: item.id, qty }]));
    return item;
  }
  const filter = stocked('Oil filter', 3, { barcode: EAN, sku: 'OF-100', lowStock: 1, cost: 450 });
  stocked('Headlamp bulb', 1, { barcode: UPC });
  stocked('Fully synthetic long-life engine oil 5W-30, from the drum', 1204.5, { unit: 'L', price: 121_150 });
  script.add('Item', { name: 'Wheel balance', type: 'service', price: 1400, modifierGroupIds: [] });
  const vehicle = sampleVehicle(script);
  script.run(ctx => checkIn(ctx, { vehicle, lines: [{ ...lineFromItem(ctx.newId(), filter, {}), qty: 2 }] }));
  return vehicle;
}

const seesButton = (till: Till, name: RegExp) => expect(till.button(name)).toBeVisible();

async function showCamera(till: Till, code: string) {
  await till.fill({ 'What the camera sees': code });
  await till.field('What the camera sees').press('Enter');
}

test('a scanner sells at the Counter, below zero with a warning, and a refund restocks', async ({ device, garage }) => {
  await garage.seed(shelves);
  const till = await device(garage.staff.cashier, { size: 'tablet' });
  await seesButton(till, /^Oil filter 3 left 2 reserved/);
  await scan(till, UPC);
  await till.sees('Headlamp bulb added');
  await till.tap(/^Wheel balance/);
  await scan(till, `0${UPC}`);
  await till.sees('Only 1 in stock, so you are 1 short.');

  await till.fill({ 'Item name or SKU': 'whe' });
  await till.page.keyboard.type(`${EAN}\n`);
  await scan(till, EAN);
  await till.sees('3 in stock, with 2 reserved for other jobs.');
  await scan(till, '4006381333931');
  await till.sees('No item has the barcode 4006381333931.');
  await expect(till.button('Add item')).toHaveCount(0);
  await till.look('counter-stock');

  await till.tap('Exact cash');
  await till.openShift();
  await till.tap('New sale');
  await seesButton(till, /^Headlamp bulb -1 left/);
  await till.synced();

  const owner = await device(garage.staff.owner);
  await owner.tab('Reports');
  await owner.seesRow('Margin', '$11.00');
  await owner.tab('Settings');
  await owner.tap(/^Stock/);
  await owner.tap(/^Headlamp bulb -1 Out of stock/);
  await owner.tap(/^Sold · /);
  await owner.tap('Refund');
  await expect(owner.page.getByRole('switch', { name: 'Put back in stock' })).toBeChecked();
  await owner.tap('Faulty');
  await owner.tap('Refund $54.00');
  await owner.openShift();
  await owner.tap('Refund');
  await owner.tap('Done');
  await seesButton(till, /^Headlamp bulb 1 left/);
});

test('the scanner and the camera add parts to a work order, and the owner adds an unknown one', async ({
  device,
  garage,
}) => {
  const { plate } = await garage.seed(shelves);
  const till = await device(garage.staff.owner);
  await till.tap(new RegExp(plate));
  await scan(till, EAN);
  await scan(till, EAN);
  await till.sees('Oil filter: Only 3 in stock, so you are 1 short.');

  await till.tap('Scan a barcode');
  await showCamera(till, UPC);
  await till.sees('1 × Headlamp bulb on the order');
  // The bulb stays in view while the app stalls, and must not count again.
  await till.page.evaluate('for (const end = Date.now() + 2000; Date.now() < end; );');
  await till.look('barcode-camera');
  await showCamera(till, '4006381333931');
  await till.tap('Add item');
  await expect(till.field('Barcode')).toHaveValue('4006381333931');
  await till.page.getByRole('switch', { name: 'Track stock' }).click();
  await till.fill({ Name: 'Spark plug', Price: '7', 'In stock now': '8' });
  await till.look('item-first-count');
  await till.tap('Save');
  await till.tap('Done');

  await till.tap('Add a line');
  await seesButton(till, /^Spark plug.*8 left/);
  await till.look('add-line-stock');
  await scan(till, '4006381333931');
  await till.seesRow('Total', '$57.00');
  await till.look('order-short');
});

test('the owner receives and counts stock, and the low list follows', async ({ device, garage }) => {
  await garage.seed(shelves);
  const till = await device(garage.staff.owner);
  await till.connection('offline');
  await till.tab('Settings');
  await till.tap(/^Stock/);
  await till.look('stock');
  await till.tap('Low stock · 1');
  await seesButton(till, /^Oil filter/);

  await till.tap('Receive stock');
  await till.look('receive-empty');
  await scan(till, UPC);
  await scan(till, UPC);
  await till.tap('Find an item');
  await till.tap(/^Oil filter/);
  const filters = till.page.getByRole('group', { name: 'Oil filter' }).getByRole('textbox');
  await expect(filters).toBeFocused();
  await till.page.keyboard.type(`${EAN}\n`);
  await till.sees('That is a barcode.');
  await filters.fill('12');
  await expect(till.text('That is a barcode.')).toHaveCount(0);
  await till.fill({ 'Supplier or delivery note': 'DN 4471' });
  await till.sees('1 now, 3 after');
  await till.look('receive');
  await till.tap('Add to stock');
  await till.sees('Nothing is running low');

  await till.tap('All · 3');
  await till.tap(/^Oil filter/);
  await till.tap('Count stock');
  await till.sees(/^Include the 2 fitted to open orders/);
  await till.fill({ Counted: '14' });
  await till.sees('15 expected, 1 short');
  await till.look('count');
  await till.tap('Save count');
  await till.seesRow('Free to sell', '12');
  await till.sees('Received · DN 4471');
  await till.look('item-stock');
});

async function startCount(till: Till) {
  await till.tab('Settings');
  await till.tap(/^Stock/);
  await till.tap(/^Count/);
}

test('an unsaved count survives a restart, and is gone once saved', async ({ device, garage }) => {
  await garage.seed(shelves);
  const till = await device(garage.staff.owner);
  await startCount(till);
  await scan(till, UPC);
  await scan(till, UPC);
  await till.sees('2 × Headlamp bulb');
  await till.restart();
  await startCount(till);
  await till.sees('Carrying on where you left off');
  await till.tap('Save count');
  await seesButton(till, /^Headlamp bulb 2/);
  await till.tap(/^Count/);
  await scan(till, UPC);
  await till.sees('1 × Headlamp bulb');
});

test('a count lists its newest item first, and removing one leaves the rest their figures', async ({
  device,
  garage,
}) => {
  await garage.seed(shelves);
  const till = await device(garage.staff.owner);
  await startCount(till);
  for (const code of [UPC, EAN, EAN]) {
    await scan(till, code);
  }
  await expect(till.page.getByRole('group')).toHaveText([/^Oil filter/, /^Headlamp bulb/]);
  await till.tap('Remove Headlamp bulb');
  await expect(till.field('Counted')).toHaveValue('2');
  await till.fill({ Counted: '7' });
  await till.tap('Save count');
  await seesButton(till, /^Oil filter.* 7$/);
  await seesButton(till, /^Headlamp bulb 1/);
});

test('a removed line leaves no figure, error or draft behind', async ({ device, garage }) => {
  await garage.seed(shelves);
  const till = await device(garage.staff.owner);
  const counted = (name: string) => till.page.getByRole('group', { name }).getByRole('textbox');
  await startCount(till);
  for (const code of [UPC, UPC, EAN]) {
    await scan(till, code);
  }
  await counted('Headlamp bulb').clear();
  await till.tap('Save count');
  await till.sees('Enter how many.');
  await expect(counted('Headlamp bulb')).toBeFocused();
  await till.tap('Remove Headlamp bulb');
  await expect(till.text('Enter how many.')).toHaveCount(0);

  await till.restart();
  await startCount(till);
  await expect(till.page.getByRole('group')).toHaveText([/^Oil filter/]);
  await till.tap('Find an item');
  await till.tap(/^Oil filter/);
  await expect(counted('Oil filter')).toBeFocused();
  await till.tap('Back');
  await till.confirm('Keep editing');
  await till.tap('Remove Oil filter');
  await till.tap('Save count');
  await till.sees('Add an item first.');
  await scan(till, EAN);
  await expect(counted('Oil filter')).toHaveValue('1');
  await till.tap('Save count');
  await seesButton(till, /^Oil filter.* 1( |$)/);
});
