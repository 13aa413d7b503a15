import { randomUUID } from 'node:crypto';
import { addDays, adjustDues, type Change, recordsOf, type Shop, shopDay, sumOf } from '@baytill/domain';
import { playDemoShop } from '../../dev/seed/demo';
import { createHttp } from '../../src/services/http';
import { readDuesAsAt, readDuesToday } from '../../src/storage/queries/dues';
import { readReport } from '../../src/storage/queries/reports';
import { httpTransport } from '../../src/sync/transport';
import { HeadlessDevice } from '../support/HeadlessDevice';
import { sampleLine, sampleSale, sampleShift } from '../support/samples';
import { newTestShop, quickClient, withBackend } from '../support/testBackend';
import { importExportClient } from './client';

const backend = withBackend();

async function newGarage(details: Partial<Shop>) {
  const garage = await newTestShop(backend, details);
  const owner = await quickClient(backend, garage.staff.owner);
  return { ...garage, ...importExportClient(backend.serverUrl, owner.token), owner };
}

type Rows = Record<string, string>[];

const cents = (text: string) => Math.round(Number(text) * 100);
const total = (rows: Rows, column: string) => sumOf(rows, row => cents(row[column]));

test("the sheets agree with a device's Reports, and all records are exported once", async () => {
  const timeZone = 'Pacific/Auckland';
  const { owner, staff, seed, sheet, download } = await newGarage({ timeZone });
  await seed(script => {
    playDemoShop(script, staff, 40);
    const [customer] = recordsOf(script.changes, 'Customer');
    const shift = sampleShift(script);
    const from = script.changes.length;
    const tenders = [
      { tender: 'card', amount: 700 },
      { tender: 'on_account', amount: 200 },
    ] as const;
    sampleSale(script, shift, [sampleLine(900)], { customer, tenders: [...tenders] });
    script.changes.slice(from).forEach(({ record }) => Object.assign(record, { duplicateOf: randomUUID() }));
  });
  const transport = httpTransport(createHttp({ serverAddress: () => backend.serverUrl }));
  const device = await new HeadlessDevice(transport).signIn(owner);
  await device.sync();

  const today = shopDay(Date.now(), timeZone);
  const range = { from: addDays(today, -35), to: today };
  const period = `?from=${range.from}&to=${range.to}`;
  const report = await readReport(device.db.read, range);
  expect(Math.min(report.refundCount, report.duplicateCount, report.discounts)).toBeGreaterThan(0);

  const sales = await sheet(`sales${period}`);
  expect(['Gross', 'Discounts', 'Net', 'Tax', 'Total', 'Cost'].map(column => total(sales, column))).toEqual([
    report.gross,
    report.discounts,
    report.net,
    report.tax,
    report.total,
    report.margin.cost,
  ]);
  expect((await sheet(`tax${period}`)).map(row => [row['Tax name'], cents(row.Net), cents(row.Tax)])).toEqual(
    report.taxByRate.map(({ name, net, tax }) => [name, net, tax]),
  );

  const paid: Record<string, number> = {};
  const payments = await sheet(`payments${period}`);
  const { Receipt, Customer } = sales.find(row => row.Customer);
  expect(payments).toContainEqual(expect.objectContaining({ Receipt, Customer }));
  for (const row of payments) {
    const label = row['Counts as'] === 'Sales' ? row.Tender : row['Counts as'];
    paid[label] = (paid[label] ?? 0) + cents(row.Amount);
  }
  const moneyRows = [...report.byTender, ...report.apart.filter(({ label }) => label.endsWith(')'))];
  expect(paid).toEqual(Object.fromEntries(moneyRows.map(({ label, amount }) => [label, amount])));

  const earlier = addDays(today, -3);
  for (const [day, { rows }] of [
    [today, await readDuesToday(device.db.read, today)],
    [earlier, await readDuesAsAt(device.db.read, earlier, today, timeZone)],
  ] as const) {
    expect(rows.length).toBeGreaterThan(0);
    expect((await sheet(`dues?to=${day}`)).map(row => [cents(row.Dues), cents(row['0–30 days'])])).toEqual(
      rows.map(({ dues, ages }) => [dues, ages[0]]),
    );
  }

  const lines = (changes: Change[]) => changes.map(change => JSON.stringify(change)).sort();
  const { records } = JSON.parse(String(await download('records')));
  expect(lines(records)).toEqual([...new Set(lines((await owner.pullAll()).changes))]);
});

const AWKWARD = [
  '=1+1',
  '+44 7700 900101',
  '-5',
  '@A1',
  "'=A1",
  "'007",
  '00417',
  '4006381333931',
  '1-2',
  '12E3',
  'MAR 5',
  '50%',
  '(12)',
  '$5',
  '1 1/2',
  'a;b,"c" 1',
  'ยาง 1',
  '="1"',
];

describe.each(['en-GB', 'de-DE'])('in %s', locale => {
  let source: Awaited<ReturnType<typeof newGarage>>;
  beforeAll(async () => {
    source = await newGarage({ locale });
    await source.seed(script => {
      playDemoShop(script, source.staff, 10);
      for (const text of AWKWARD) {
        script.add('Item', {
          name: text,
          sku: text,
          barcode: text,
          price: 124_900,
          type: 'part',
          modifierGroupIds: [],
        });
        script.add('Customer', { name: text, phone: text, notes: `${text}\nSecond line` });
      }
      for (const name of ['Twin', 'Twin', '-', 'N/A']) {
        script.add('Item', { name, price: null, type: 'labour', unit: 'h', modifierGroupIds: [] });
        const { id } = script.add('Customer', { name });
        script.run(ctx => adjustDues(ctx, { customerId: id, amount: -500, reason: 'Credit' }));
      }
    });
  });

  test("users' text is never a formula, and negative amounts stay numbers", async () => {
    const cells = [...(await source.sheet('items')), ...(await source.sheet('customers'))].flatMap(Object.values);
    const unguarded = cells.filter(cell => /^[=+\-@]/.test(cell));
    expect(unguarded.filter(cell => !/^-\d+([.,]\d+)?$/.test(cell))).toEqual([]);
    expect(unguarded).toContain(locale === 'de-DE' ? '-5,00' : '-5.00');
    expect(cells).toEqual(
      expect.arrayContaining(["'-5", "'00417", "'4006381333931", "'MAR 5", "'50%", "'(12)", "'$5", "'1 1/2"]),
    );
  });

  test.each(['items', 'customers'] as const)(
    '%s come back equal in an empty shop, and change nothing in their own',
    async kind => {
      const file = await source.download(kind);
      expect(await source.preview(kind, file)).toMatchObject({
        added: { first: [] },
        changed: { first: [] },
        problems: { first: [] },
      });

      const { changes } = await source.owner.pullAll();
      const target = await newGarage({ locale });
      await target.importFile(kind, file);
      const comparable = (rows: Rows) => rows.map(row => JSON.stringify({ ...row, 'Customer ID': '' })).sort();
      expect(comparable(await target.sheet(kind))).toEqual(comparable(await source.sheet(kind)));

      const arrived = (await target.owner.pullAll()).changes;
      const texts = (all: Change[]) =>
        kind === 'items'
          ? recordsOf(all, 'Item').map(({ name, sku, barcode }) => [name, sku, barcode].join())
          : recordsOf(all, 'Customer').map(({ name, phone, notes }) => [name, phone, notes].join());
      expect(texts(arrived).sort()).toEqual(texts(changes).sort());
    },
  );
});
