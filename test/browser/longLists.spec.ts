import type { Locator } from '@playwright/test';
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
    await scrollThenNarrow(till, 'Item name or SKU', 'Bolt', 12);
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
    await scrollThenNarrow(till, 'Name, SKU or barcode', 'Bolt', 12);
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
