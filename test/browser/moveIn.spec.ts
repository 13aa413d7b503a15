import { readFile } from 'node:fs/promises';
import { generatedBarcode, generatedItems, samplePath } from '../import/sheets';
import { expect, test } from './support/fixtures';
import { scan } from './support/scanner';
import type { Till } from './support/Till';

async function chooseFile(till: Till, file: string | Buffer) {
  const [chooser] = await Promise.all([till.page.waitForEvent('filechooser'), till.tap('Choose a file')]);
  await chooser.setFiles(
    typeof file === 'string' ? file : { name: 'export_items.csv', mimeType: 'text/csv', buffer: file },
  );
}

test('move in: a new shop imports 3,000 items, sells one by barcode, and its stock falls', async ({
  device,
  garage,
}) => {
  const till = await device(garage.staff.owner);
  await till.tap('Bring in your items');
  await till.look('checklist-items');
  await till.tap(/^Import a file/);
  await till.look('import-choose');
  await chooseFile(till, generatedItems(3000));
  // The server reads all the rows first, which is slow on a busy machine.
  await till.button('To add: 3,000').click({ timeout: 45_000 });
  await till.look('import-preview');

  await till.page.route('**/imports/*', route => route.abort());
  await till.tap('Confirm');
  await till.text('Progress shows again once you are connected.').waitFor();
  await till.look('import-progress');
  await till.page.unroute('**/imports/*');
  await till.text(/^3,000 added/).waitFor();
  await till.look('import-done');

  await till.home();
  await till.tab('Counter');
  await expect(till.button(/^Part 1\b.*10 left/)).toBeVisible();
  await scan(till, generatedBarcode(1));
  await till.tap(/^Charge/);
  await till.openShift('0');
  await till.tap(/^Take cash/);
  await till.tap('New sale');
  await expect(till.button(/^Part 1\b.*\b9 left/)).toBeVisible();
});

test('import explains a bad file, lets columns be corrected, and exports what came in', async ({ device, garage }) => {
  const till = await device(garage.staff.owner);
  await till.tab('Settings');
  await till.tap(/^Import/);
  await chooseFile(till, Buffer.from('Name,Price\nBujía,5', 'latin1'));
  await till.text(/CSV UTF-8/).waitFor();
  await till.look('import-refused');

  await chooseFile(till, Buffer.from('Part no;Description;We charge\n00417;Brake pads, front;64,50'));
  await till.button('Match the columns').waitFor();
  await till.look('import-unmatched');
  await till.tap('Match the columns');
  await till.choose('Price', /We charge/);
  await till.look('import-columns');
  await till.tap('Show preview');
  await till.text('$64.50').waitFor();
  await till.tap('Confirm');
  await till.tap('Import more');

  await till.tap('Customers and vehicles');
  await till.connection('offline');
  await chooseFile(till, samplePath('customers-typed'));
  await till.sees(/^No connection to the server/);
  await till.connection('online');
  await till.tap('Try again');
  await till.text(/is already Elm Farm's/).waitFor();
  await till.look('import-problems');
  await till.tap('Confirm');
  await till.tap('See customers');
  await till.sees('Café Müller');

  await till.home();
  await till.tap(/^Export/);
  await till.look('export');
  const [download] = await Promise.all([till.page.waitForEvent('download'), till.tap(/^Customers with vehicles/)]);
  expect(await readFile(await download.path(), 'utf8')).toContain(
    'Northside Cabs,07700 900101,office@cabs.example,40.00,KT19 RVA',
  );
});

test('the checklist follows what the owner has done, and can be dismissed', async ({ device, garage }) => {
  const till = await device(garage.staff.owner);
  await till.sees('1 of 6 done');
  await till.tap('Miles or kilometres');
  await till.tap('Kilometres');
  await till.tap('Set up tax');
  await till.look('checklist-tax');
  await till.tap(/^Prices include tax/);
  await till.fill({ Name: 'VAT', Rate: '20' });
  await till.tap('Save');
  await till.tap('Fill in your shop details');
  await expect(till.page.getByRole('switch', { name: 'Prices include tax' })).toBeChecked();
  await till.fill({ Address: '4 Quay Street' });
  await till.tap('Save');
  await till.sees('4 of 6 done');
  await till.look('checklist');

  await till.tap('Dismiss the checklist');
  await expect(till.heading('Get set up')).toHaveCount(0);
});
