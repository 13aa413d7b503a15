import { randomBytes } from 'node:crypto';
import type { ImportKind } from '@baytill/domain';
import Papa from 'papaparse';
import { sample, workbookOf } from '../../../test/import/sheets';
import { readImport, type ReadRequest } from './readImport';

const read = (content: string | Buffer, more: Partial<ReadRequest> = {}) =>
  readImport({ kind: 'items', bytes: Buffer.from(content), locale: 'en-US', currencyDigits: 2, ...more });

const problem = (row: number, cause: string) => ({ row, message: expect.stringContaining(cause) });

const IVA = { name: 'IVA 21%', rateBp: 2100 };
const NEW_YORK = { name: 'New York, New York (10001)', rateBp: 887.5 };
const WIPER = { category: 'Accessories', tracksStock: true, modifiers: [{ name: 'Fitting' }] };

const EXPECTED = {
  'loyverse-items': {
    items: [
      { name: 'Oil filter', price: 1120, barcode: '0036000291452', stock: 24 },
      { name: 'Oil filter', price: 1400, stock: -3 },
      { name: 'Wiper blade 18"', price: 900, stock: 6, ...WIPER },
      { name: 'Wiper blade 22"', price: 1000, stock: 15, ...WIPER },
      { name: 'Diagnosis', price: null },
      { name: 'Coolant, 5 L', price: 2150, category: undefined },
      { name: 'Tyre check', price: 0 },
    ],
    problems: [],
  },
  'loyverse-items-es': {
    items: [
      { name: 'Bujía', price: 795, stock: 40, tax: IVA },
      { name: 'Alineación', price: 4500, tax: IVA },
      { name: 'Tasa ITV', price: null, tax: null },
    ],
    problems: [],
  },
  'square-items': {
    items: [
      { name: 'Air filter', price: 1850, category: 'Filters', barcode: '012345678905', stock: 12, tax: NEW_YORK },
      { name: 'Battery 60 Ah', price: 12_900, tax: NEW_YORK },
      { name: 'Battery 95 Ah', price: 18_900, tax: NEW_YORK },
      { name: 'Towing', price: null, tax: null },
    ],
    problems: [],
  },
  'parts-typed': {
    items: [
      { sku: '00417', price: 6450, cost: 3800, stock: 4 },
      { sku: '00418', price: 124_900 },
      { sku: '00419', price: 80, name: '=Wheel nut M12' },
    ],
    problems: [problem(8, 'The price “ask” cannot be read')],
  },
  'customers-typed': {
    customers: [
      {
        name: 'Northside Cabs',
        phone: '07700 900101',
        dues: 4000,
        vehicles: [{ plate: 'KT19 RVA' }, { plate: 'KT19-RVB' }],
      },
      { name: 'Café Müller', phone: '07700 900102', vehicles: [] },
      { name: 'Elm Farm', vehicles: [{ plate: 'AB12 CD', make: 'Toyota' }] },
      { name: 'City Couriers', vehicles: [] },
    ],
    problems: [problem(9, "is already Elm Farm's")],
  },
};

const withFigures = <T>(rows: string[][], write: (figure: string) => T) =>
  rows.map(cells => cells.map(cell => (/^-?\d+[.,]\d+$/.test(cell) ? write(cell.replace(',', '.')) : cell)));

/** Each way to save a sheet, and how many rows it puts above it. */
const SAVED: [string, (rows: string[][]) => string | Buffer, number][] = [
  ['commas', rows => Papa.unparse(rows, { newline: '\n' }), 0],
  ['tabs and a byte-order mark', rows => `\ufeff${Papa.unparse(rows, { delimiter: '\t' })}`, 0],
  ['every cell quoted, and old Mac line ends', rows => Papa.unparse(rows, { quotes: true, newline: '\r' }), 0],
  [
    'semicolons, decimal commas and a title',
    rows =>
      `Stock list, January\n\n${Papa.unparse(
        withFigures(rows, figure => figure.replace('.', ',')),
        { delimiter: ';' },
      )}\n;;\n`,
    2,
  ],
  [
    'a workbook with number cells, behind a cover sheet',
    rows => workbookOf([['Read me']], [[], ...withFigures(rows, Number)]),
    1,
  ],
];

describe.each(Object.entries(EXPECTED))('%s', (name, expected) => {
  const kind: ImportKind = 'items' in expected ? 'items' : 'customers';

  describe.each(['en-US', 'de-DE'])('in %s', locale => {
    test('is read as it comes', async () => {
      expect(await read(sample(name), { kind, locale })).toMatchObject(expected);
    });

    test.each(SAVED)('is read the same with %s', async (_, save, above) => {
      const { data } = Papa.parse<string[]>(sample(name).trim());
      const problems = expected.problems.map(each => ({ ...each, row: each.row + above }));
      expect(await read(save(data), { kind, locale })).toMatchObject({ ...expected, problems });
    });
  });
});

test("Loyverse's composite items, several stores and padded prices", async () => {
  const { items, problems, notes } = await read(
    `HANDLE,SKU,NAME,Option 1 value,Option 2 value,Default price,SKU of included item,Price [A],In stock [A],Price [B],In stock [B]
ชุด,1,ชุดเบรก,,,900.00,2,1250.00,,1300.00,
,,,,,,3,,,,
ยาง,2,ยาง,ดำ,15,700.00,,,,,
ยาง,3,,ดำ,16,,,,,,`,
    { currencyDigits: 0 },
  );
  expect(items.map(({ name, price }) => [name, price])).toEqual([
    ['ชุดเบรก', 1250],
    ['ยาง ดำ / 15', 700],
    ['ยาง ดำ / 16', null],
  ]);
  expect([problems, notes]).toEqual([[], [expect.stringContaining('several stores')]]);
});

test("Square's category paths, stacked taxes and shared SKUs", async () => {
  const { items, problems } =
    await read(`Token,Item Name,Variation Name,SKU,Categories,Price,Price Dock,Tax - GST (5%),Tax - QST (9.975%)
a,Bulb,Regular,B1,"Parts > Lamps (P4UDVM47WMBWY7UAJDOH7AAA), Offers",,4.00,Y,Y
b,Bulb,Regular,B1,,5.00,,Y,N
c,Fuse,Regular`);
  expect(items).toMatchObject([
    { name: 'Bulb', sku: 'B1', price: 400, category: 'Lamps', tax: { name: 'GST + QST', rateBp: 1497.5 } },
    { name: 'Bulb', sku: undefined, price: 500, tax: { rateBp: 500 } },
  ]);
  expect(problems).toEqual([problem(3, 'SKU B1 is in row 2 too'), problem(4, 'There is no price')]);
});

test.each([
  ['Bulb,,,,', 'There is no price', 0],
  [',5,,,', 'There is no name', 0],
  ['Bulb,-5,,,', 'is below zero', 0],
  ['Bulb,1.249,,,', 'has more than 2 decimals', 0],
  ['Bulb, H7,5.00,20%,123,4', 'more cells than there are headings', 0],
  ['Bulb,5,0.2,,', 'could be a fraction or a percent', 0],
  ['Bulb,5,standard,,', 'The tax rate “standard” cannot be used', 0],
  ['Total,125.00,,,', 'total of the list', 0],
  ['Bulb,5,,4.00638E+12,', 'was rounded by a spreadsheet', 1],
  ['Bulb,"5,50",,,"1,250"', 'could be thousands or decimals', 1],
])('the row %s is reported, not guessed', async (row, cause, kept) => {
  const { items, problems } = await read(`Name,Price,VAT,Barcode,Qty\n${row}`);
  expect([problems, items.length]).toEqual([[problem(2, cause)], kept]);
});

test("a comma in a till's export is decimal only where the file shows that", async () => {
  const file = 'Handle;SKU;Name;Price;In stock\na;1;Bulb;5.50;24,000';
  expect((await read(file)).problems).toEqual([problem(2, 'could be thousands or decimals')]);
  expect((await read(`${file}\nb;2;Fuse;1,20;3-`)).items).toMatchObject([
    { price: 550, stock: 24 },
    { price: 120, stock: -3 },
  ]);
});

test('a customer with no mobile keeps their landline', async () => {
  const { customers } = await read('Name,Tel,Mobile\nAnn,0111,0777\nBo,0222,', { kind: 'customers' });
  expect(customers.map(({ phone }) => phone)).toEqual(['0777', '0222']);
});

test('customers of one name are told apart by phone, and an unclear row is reported', async () => {
  const { customers, problems } = await read(
    `First name,Surname,Phone,Plate,Balance
John,Smith,07700 900101,A1,(12.50)
john,SMITH,+44 7700 900101,A2,5
John,Smith,07700 900202,A3,
John,Smith,,A4,`,
    { kind: 'customers', locale: 'en-GB' },
  );
  expect(customers).toMatchObject([
    { dues: -1250, vehicles: [{ plate: 'A1' }, { plate: 'A2' }] },
    { vehicles: [{ plate: 'A3' }] },
  ]);
  expect(problems).toEqual([problem(3, 'has dues in an earlier row'), problem(5, 'Rows 2 and 4 are both named')]);
});

test.each([
  ['Windows-1252', Buffer.from('Name,Price\nBujía,5', 'latin1'), 'CSV UTF-8'],
  ['UTF-16', Buffer.from('Name,Price\nBulb,5', 'utf16le'), 'CSV UTF-8'],
  ['an open quotation mark', 'Name,Price\n"Bulb,5\nFuse,1', 'Row 2: a quotation mark'],
  ['nothing', '\n,,\n', 'This file is empty'],
  ['half a workbook', workbookOf([['Name']]).subarray(0, 200), 'not a workbook that can be read'],
  ['50,001 rows', `Name,Price\n${'Bulb,5\n'.repeat(50_001)}`, 'limited to 50,000 rows, and this has 50,001'],
])('a file of %s is refused with its cause', (_, content, cause) => expect(read(content)).rejects.toThrow(cause));

test('a workbook is refused by the size that it says it unpacks to', () => {
  const workbook = workbookOf([[randomBytes(300_000).toString('hex')]]);
  workbook.writeUInt32LE(250_000_000, workbook.lastIndexOf('PK\x01\x02') + 24);
  return expect(read(workbook)).rejects.toThrow('too large once unpacked');
});
