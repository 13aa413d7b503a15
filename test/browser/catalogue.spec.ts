import { lineFromItem } from '@baytill/domain';
import { playDemoShop } from '../../dev/seed/demo';
import { sampleSale, sampleShift } from '../support/samples';
import { expect, test } from './support/fixtures';
import type { Till } from './support/Till';

async function openList(till: Till, title: string) {
  await till.home();
  await till.tab('Settings');
  await till.tap(/^Catalogue/);
  await till.tap(new RegExp(`^${title}`));
}

const toggle = (till: Till, name: string) => till.page.getByRole('switch', { name });

test('catalogue: a first item gets a new category, tax and modifier group offline, without losing its form', async ({
  device,
  garage,
}) => {
  const till = await device(garage.staff.owner);
  await till.connection('offline');
  await openList(till, 'Items');
  await till.sees('Add your first item.');
  await till.look('items-empty');

  await till.tap('Add item');
  await till.fill({ Name: 'Wiper blade 22"', SKU: 'WIP-22' });
  await till.tap('Save');
  await till.sees('Enter an amount, like 12.50.');
  await till.fill({ Price: '10' });
  await till.tap(/^Category: /);
  await till.fill({ Name: 'Accessories' });
  await till.page.getByRole('radio', { name: 'Indigo' }).click();
  await till.look('category-edit');
  await till.tap('Save');
  await till.tap(/^Tax: /);
  await till.fill({ Name: 'Sales tax', Rate: '8.875' });
  await expect(toggle(till, 'Default tax')).toBeChecked();
  await till.look('tax-edit');
  await till.tap('Save');

  await till.tap('New modifier group');
  await till.fill({ Name: 'Fitting', 'Option 1': 'Fitted', Adds: '2' });
  await till.tap('Add option');
  await till.tap('Save');
  await till.sees('Enter its name.');
  await till.look('modifier-group-edit');
  await till.tap('Remove option 2');
  await till.tap('Save');
  await toggle(till, 'Fitting').click();
  await toggle(till, 'Track stock').click();
  await till.look('item-edit-stock');
  await till.tap('Save');

  await till.tap('Add item');
  await expect(till.button('Tax: Sales tax 8.875%')).toBeVisible();
  await till.fill({ Name: 'Special order', SKU: 'wip-22' });
  await toggle(till, 'Open price').click();
  await till.tap('Save');
  await till.sees('Wiper blade 22" already has this SKU.');
  await till.fill({ SKU: '' });
  await till.tap('Save');
  await expect(till.button(/^Special order.*Open price/)).toBeVisible();

  await till.home();
  await till.connection('online');
  await till.synced();
  const other = await device(garage.staff.owner);
  await openList(other, 'Items');
  await other.tap(/^Wiper blade 22".*\$10\.00/);
  await expect(other.button('Category: Accessories')).toBeVisible();
  await expect(toggle(other, 'Fitting')).toBeChecked();
  await other.look('item-edit');
});

test('catalogue: lists search, filter and reorder, and a deletion says what uses it', async ({ device, garage }) => {
  await garage.seed(script => playDemoShop(script, garage.staff, 0));
  const till = await device(garage.staff.owner);
  await openList(till, 'Items');
  await till.look('items');
  await till.tap('Filters');
  await expect(till.button(/\$/)).toHaveCount(4);
  await till.tap('All');
  await till.fill({ 'Name, SKU or barcode': 'brkpf' });
  await expect(till.button(/\$/)).toHaveCount(1);
  await till.tap(/^Front brake pad set/);
  await till.fill({ Price: '70' });
  await till.tap('Delete');
  await till.sees(/used by 1 open work order \(K7Q-\d+\) and 1 service package \(Front brakes\)/);
  await till.look('delete-in-use');
  await till.tap('Delete');
  await till.sees('Nothing found');

  await till.tap('Back');
  await till.look('catalogue');
  await till.tap(/^Categories/);
  await till.tap('Move Filters up');
  await expect(till.button(/\d items$/).first()).toHaveAccessibleName('Filters 4 items');
  await till.look('categories');

  await openList(till, 'Modifier groups');
  await till.look('modifier-groups');
  await openList(till, 'Discounts');
  await till.tap(/^Trade/);
  await till.fill({ 'Percent off': '120' });
  await till.tap('Save');
  await till.sees('A discount cannot be over 100%.');
  await till.look('discount-edit');
  await till.fill({ 'Percent off': '12.5' });
  await till.tap('Save');
  await expect(till.button('Trade 12.5%')).toBeVisible();
});

test('catalogue: no edit changes a past sale', async ({ device, garage }) => {
  await garage.seed(script => {
    const tax = script.add('Tax', { name: 'VAT', rateBp: 2000 });
    const category = script.add('Category', { name: 'Filters', colour: '#0A84FF', sort: 0 });
    const links = { taxId: tax.id, categoryId: category.id, modifierGroupIds: [] };
    const item = script.add('Item', { ...links, name: 'Oil filter', type: 'part', price: 1000 });
    sampleSale(script, sampleShift(script), [lineFromItem(script.newId(), item, { tax, category })]);
  });
  const till = await device(garage.staff.owner);
  await openList(till, 'Items');
  await till.tap(/^Oil filter/);
  await till.fill({ Name: 'Premium filter', Price: '25' });
  await till.tap('Save');
  await till.sees('$25.00');
  await openList(till, 'Taxes');
  await till.tap(/^VAT/);
  await till.fill({ Name: 'GST', Rate: '5' });
  await till.tap('Save');
  await till.sees('5%');
  await openList(till, 'Categories');
  await till.tap(/^Filters/);
  await till.tap('Delete');
  await till.sees(/used by 1 item \(Premium filter\)/);
  await till.tap('Delete');
  await till.sees('Add your first category.');

  await till.home();
  await till.tap(/^Receipts/);
  await till.tap(/K7Q-1/);
  await till.sees(/Oil filter/);
  await till.sees(/VAT 20%/);
  await till.sees(/12\.00/);
  await till.home();
  await till.tab('Reports');
  await till.seesRow('Filters', '$10.00');
});
