import { checkIn, receiveStock } from '@baytill/domain';
import type { Locator } from '@playwright/test';
import { sampleCustomer, sampleVehicle } from '../support/deskSamples';
import { sampleLine, sampleSale, sampleShift } from '../support/samples';
import { expect, test } from './support/fixtures';
import type { Till } from './support/Till';

test.beforeEach(({ garage }) =>
  garage.seed(script => {
    for (let size = 100; size < 160; size++) {
      const name = `Bolt ${size}${size % 3 ? '' : ' with a washer and a locking nut'}`;
      script.add('Item', { name, type: 'part', price: size, modifierGroupIds: [] });
      script.add('Customer', { name: `Depot ${size}` });
    }
  }),
);

const scrollTo = (till: Till, row: Locator) =>
  expect(async () => {
    await till.page.mouse.wheel(0, 2000);
    await expect(row).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 15_000 });

/** Searches for all sixty, scrolls to the last, then types on. */
async function scrollThenNarrow(till: Till, box: string, word: string, screenful: number) {
  const row = (number: number | '') => till.button(new RegExp(`^${word} ${number}`));
  await till.fill({ [box]: word });
  await row(100).hover();
  await scrollTo(till, row(159));

  await till.field(box).pressSequentially(' 1', { delay: 100 });
  await expect(row(100)).toBeInViewport();
  await expect(row('')).toHaveCount(screenful);

  await till.page.keyboard.type('47', { delay: 100 });
  await expect(row('')).toHaveCount(1);
  await row(147).click();
}

test('a long catalogue scrolls to its end, and a search draws one screenful from its top', async ({
  device,
  garage,
}) => {
  const till = await device(garage.staff.owner);

  await test.step("the Counter's tiles", async () => {
    await till.tab('Counter');
    await scrollThenNarrow(till, 'Item name or SKU', 'Bolt', 10);
    await till.tap(/^Cart/);
    await till.seesRow('Total', '$1.47');
  });

  await test.step('a picker', async () => {
    await till.tap('Add customer');
    await scrollThenNarrow(till, 'Name or phone', 'Depot', 9);
    await till.sees('Depot 147');
    await expect(till.page.getByRole('dialog')).toHaveCount(0);
  });

  await test.step('a list screen', async () => {
    await till.home();
    await till.tab('Settings');
    await till.tap(/^Catalogue/);
    await till.tap(/^Items/);
    await scrollThenNarrow(till, 'Name, SKU or barcode', 'Bolt', 10);
    await expect(till.field('Price')).toHaveValue('1.47');
  });
});

test("a search of receipts scrolls back to a regular's first, and finds an old number at once", async ({
  device,
  garage,
}) => {
  await garage.seed(script => {
    const customer = script.add('Customer', { name: 'Quay 1 Taxis' });
    for (let day = 1; day <= 130; day++) {
      script.now = new Date(Date.UTC(2025, 0, day, 12)).toISOString();
      sampleSale(script, sampleShift(script), [sampleLine(700)], { customer });
    }
  });
  const till = await device(garage.staff.owner);
  await till.tab('Counter');
  await till.tap('Receipts');
  await till.fill({ 'Number, name, plate or amount': 'taxis' });
  await till.text('Sale K7Q-130').hover();
  await scrollTo(till, till.text('Sale K7Q-1'));

  await till.fill({ 'Number, name, plate or amount': '1' });
  await expect(till.text(/^Sale K7Q/).nth(0)).toHaveText('Sale K7Q-1');
  await expect(till.text(/^Sale K7Q/).nth(1)).toHaveText('Sale K7Q-130');
});

test('low rows fill the list after a search that found tall ones', async ({ device, garage }) => {
  const till = await device(garage.staff.owner);
  await till.tab('Settings');
  await till.tap(/^Catalogue/);
  await till.tap(/^Items/);
  await till.fill({ 'Name, SKU or barcode': 'washer' });
  await expect(till.button(/^Bolt/)).toHaveCount(8);

  await till.fill({ 'Name, SKU or barcode': 'bolt' });
  await expect(till.button(/^Bolt/)).toHaveCount(10);
  await expect(till.button(/^Bolt/).last()).not.toBeInViewport({ ratio: 1 });
});

test("the desk's board is where it was left once a search is cleared", async ({ device, garage }) => {
  await garage.seed(script => {
    const customerId = sampleCustomer(script).id;
    for (let number = 10; number < 30; number++) {
      const vehicle = sampleVehicle(script, { customerId, plate: `VAN ${number}` });
      script.run(ctx => checkIn(ctx, { vehicle }));
    }
  });
  const till = await device(garage.staff.advisor);
  await till.text(/^VAN/).first().hover();
  await expect(async () => {
    await till.page.mouse.wheel(0, 2000);
    await expect(till.button('New Work Order')).not.toBeInViewport({ timeout: 300 });
  }).toPass();

  await till.fill({ 'Plate, name or phone': 'depot 147' });
  await till.sees('Depot 147');
  await expect(till.text(/^VAN/)).toHaveCount(0);

  await till.tap('Clear search');
  await expect(till.text('Depot 147')).toHaveCount(0);
  await expect(till.text(/^VAN/).last()).toBeVisible();
  await expect(till.button('New Work Order')).not.toBeInViewport();
});

test("an item's movements name their source, back to the oldest", async ({ device, garage }) => {
  await garage.seed(script => {
    const { id } = script.add('Item', {
      name: 'Fuse',
      type: 'part',
      price: 90,
      modifierGroupIds: [],
      tracksStock: true,
    });
    for (let day = 1; day <= 60; day++) {
      script.now = new Date(Date.UTC(2025, 0, day, 12)).toISOString();
      script.run(ctx => receiveStock(ctx, [{ itemId: id, qty: 2 }], `DN ${day}`));
    }
  });
  const till = await device(garage.staff.owner);
  await till.tab('Settings');
  await till.tap(/^Stock/);
  await till.tap(/^Fuse/);
  await till.text('Received · DN 60').hover();
  await scrollTo(till, till.text('Received · DN 1'));
  await till.sees('2 left');
});
