import { type Entity, IMPORT_LIMITS, recordsOf, type Shop } from '@baytill/domain';
import { sql } from 'kysely';
import { runEntry } from '../support/runEntry';
import { sampleLine, sampleSale, sampleShift } from '../support/samples';
import { newTestShop, quickClient, withBackend } from '../support/testBackend';
import { importExportClient } from './client';
import { generatedCustomers, generatedItems, sample, samplePath, workbookOf } from './sheets';

const backend = withBackend({ LOG_LEVEL: 'fatal' });

async function newGarage(details?: Partial<Shop>) {
  const garage = await newTestShop(backend, details);
  const owner = await quickClient(backend, garage.staff.owner);
  const all = async <E extends Entity>(entity: E) => recordsOf((await owner.pullAll()).changes, entity);
  return { ...garage, ...importExportClient(backend.serverUrl, owner.token), owner, all };
}

test('a preview stores nothing, and Confirm stores what it showed', async () => {
  const { owner, preview, importFile, all } = await newGarage();
  const before = await owner.pullAll();
  expect(await preview('items', sample('loyverse-items-es'))).toMatchObject({
    till: 'Loyverse',
    added: { count: 3 },
    extras: ['2 new categories', '1 new tax', '1 stock level'],
  });
  expect(await owner.pullAll()).toEqual(before);

  await importFile('items', sample('loyverse-items-es'));
  const [[tax], [ignition], items] = [await all('Tax'), await all('Category'), await all('Item')];
  expect(items).toMatchObject([
    { name: 'Bujía', price: 795, cost: 310, taxId: tax.id, categoryId: ignition.id, type: 'part', tracksStock: true },
    { name: 'Alineación', taxId: tax.id, type: 'service' },
    { name: 'Tasa ITV', price: null, taxId: null },
  ]);
  expect(await all('StockEntry')).toMatchObject([{ itemId: items[0].id, kind: 'count', qty: 40 }]);
});

test('the same files again change nothing, even after trade', async () => {
  const { owner, seed, importFile, all, sheet } = await newGarage();
  async function importSamples() {
    for (const name of ['loyverse-items', 'square-items', 'parts-typed']) {
      await importFile('items', sample(name));
    }
    await importFile('customers', sample('customers-typed'));
  }
  await importSamples();
  const [[filter], [cabs]] = [await all('Item'), await all('Customer')];
  await seed(script => {
    script.now = new Date().toISOString();
    sampleSale(script, sampleShift(script), [sampleLine(1120, { itemId: filter.id, tracksStock: true })], {
      customer: cabs,
      tenders: [{ tender: 'on_account', amount: 1120 }],
    });
  });
  const before = await owner.pullAll();
  await importSamples();
  expect(await owner.pullAll()).toEqual(before);
  expect((await sheet('items')).find(row => row.SKU === '10001')['In stock']).toBe('23');
  expect(await sheet('dues')).toMatchObject([{ Customer: 'Northside Cabs', Dues: '51.20' }]);
  expect([(await all('Item')).length, (await all('Customer')).length, (await all('Vehicle')).length]).toEqual([
    14, 4, 3,
  ]);
});

test('an update changes only what the file holds, and replaces stock only when asked', async () => {
  const { seed, preview, importFile, all, sheet } = await newGarage();
  const bulb = await seed(script => {
    const fields = { name: 'Bulb', sku: 'b1', price: 500, cost: 200, modifierGroupIds: [], fromNewerApp: true };
    return script.add('Item', { ...fields, type: 'accessory' });
  });
  expect(await preview('items', 'SKU,Price,Qty\nb1,6.00,5\nb2,7.00,1')).toMatchObject({
    changed: { first: [{ name: 'Bulb', detail: 'Price, Track stock, In stock' }] },
    problems: { first: [{ row: 3, message: expect.stringContaining('needs a column for Name') }] },
  });
  await importFile('items', 'SKU,Price,Qty\nb1,6.00,5');
  expect(await all('Item')).toMatchObject([{ ...bulb, price: 600, updatedAt: expect.any(String) }]);

  const recounted = 'SKU,Qty\nb1,9';
  expect(await preview('items', recounted)).toMatchObject({ recountable: 1, changed: { count: 0 } });
  await importFile('items', recounted, 'recount=true');
  expect(await importFile('items', recounted, 'recount=true')).toMatchObject({ total: 0 });
  expect(await sheet('items')).toMatchObject([{ 'In stock': '9' }]);
});

test("the owner's column match is used, and a file with no tax column takes the default tax", async () => {
  const defaultTaxId = '00000000-0000-4000-8000-000000000001';
  const { preview, importFile, all } = await newGarage({ defaultTaxId });
  const file = 'Hinta;Tuote\n4,50;Polttimo\n1,20;Sulake';
  expect(await preview('items', file)).toMatchObject({ unmatched: ['Name', 'Price'], added: { count: 0 } });
  await importFile('items', file, 'columns=name:1,price:0');
  expect(await all('Item')).toMatchObject([{ name: 'Polttimo', price: 450, taxId: defaultTaxId }, { price: 120 }]);
});

test('a file takes no plate from its owner, winds no odometer back and adds to no account', async () => {
  const { preview, importFile } = await newGarage();
  await importFile('customers', 'Name,Plate,Mileage,Owes\nElm Farm,AB12 CD,9000,40');
  const file = 'Name,Phone,Plate,Mileage,Owes\nElm Farm,0123 456,ab12cd,8000,55';
  expect(await preview('customers', file)).toMatchObject({
    changed: { first: [{ detail: 'Phone' }] },
    problems: { first: [{ row: 2, message: expect.stringContaining("The file's $55.00 is left out") }] },
  });
  expect(await preview('customers', 'Name,Plate\nCity Couriers,AB-12-CD')).toMatchObject({
    extras: [],
    problems: { first: [{ message: expect.stringContaining("already Elm Farm's") }] },
  });
});

test.each([
  ['items', generatedItems(600), 'Part 400', { Item: 600, StockEntry: 600, Category: 20 }],
  ['customers', generatedCustomers(1200), 'Customer 400', { Customer: 600, Vehicle: 1200, Adjustment: 120 }],
] as const)('an import of %s that was cut off is finished by running it again', async (kind, file, failAt, counts) => {
  const { importFile, all } = await newGarage();
  await sql`alter table records add constraint cut check (body->>'name' <> ${sql.lit(failAt)}) not valid`.execute(
    backend.db,
  );
  expect(await importFile(kind, file)).toMatchObject({ state: 'stopped', done: 250 });
  await sql`alter table records drop constraint cut`.execute(backend.db);
  expect(await importFile(kind, file)).toMatchObject({ state: 'done' });
  for (const [entity, count] of Object.entries(counts)) {
    expect((await all(entity as Entity)).length).toBe(count);
  }
});

test('a push lands in the middle of a long import', async () => {
  const { owner, start, progress } = await newGarage();
  const { id } = await start('items', generatedItems(10_000));
  const customer = { id, name: 'Elm Farm', updatedAt: new Date().toISOString() };
  expect(await owner.push([{ entity: 'Customer', record: customer }])).toMatchObject([{ status: 'accepted' }]);
  expect(await progress(id)).toMatchObject({ state: 'running' });
  await expect((await newGarage()).progress(id)).rejects.toThrow('404');
});

test('a file that is too large or too heavy is refused, and the server lives on', async () => {
  const { preview } = await newGarage();
  await expect(preview('items', Buffer.alloc(IMPORT_LIMITS.bytes + 1, 'a'))).rejects.toThrow(
    '413 A file is limited to 20 MB',
  );
  const strayCell = workbookOf('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>');
  await expect(preview('items', strayCell)).rejects.toThrow('too much memory');
  expect(await preview('items', 'Name,Price\nBulb,5')).toMatchObject({ added: { count: 1 } });
});

test('check-import prints rows and problems with no database', async () => {
  const check = async (...args: string[]) =>
    JSON.parse(
      (await runEntry('server/admin/main.ts', ['check-import', ...args, '--currency', 'EUR', '--locale', 'en-US'], {}))
        .stdout,
    );
  expect(await check('items', samplePath('parts-typed'))).toMatchObject({
    rows: [{ name: 'Brake pads, front', sku: '00417', barcode: null, price: 6450 }, { price: 124_900 }, { price: 80 }],
    problems: [{ row: 8, message: expect.stringContaining('price') }],
  });
  expect((await check('customers', samplePath('customers-typed'))).rows).toHaveLength(4);
});
