import {
  abandonShift,
  type Change,
  changeDue,
  closeShift,
  collectDues,
  correctPayment,
  moveCash,
  openShiftForm,
  priceBill,
  receiptSlip,
  recordsOf,
  slipAsText,
  takeTender,
  taxByRate,
  writeOffDues,
} from '@baytill/domain';
import { readReceipt } from '../../src/storage/queries/receipts';
import { readTopItems } from '../../src/storage/queries/reports';
import { readShifts } from '../../src/storage/queries/shifts';
import { sampleLine, sampleScript } from '../support/samples';
import { Books, byLabel } from './Books';

const percent = (value: number) => ({ kind: 'percent', value: 100 * value }) as const;

async function sellOnAccount(books: Books, prices: number[]) {
  const customer = books.script.add('Customer', { name: 'Elm Farm' });
  const tenders = [{ tender: 'on_account', amount: prices.reduce((a, b) => a + b) }] as const;
  const lines = prices.map(price => sampleLine(price));
  return { customer, ...(await books.sell(lines, { customer, tenders })) };
}

describe('prices', () => {
  test('tax is worked out after the sale discount', async () => {
    const books = await Books.open();
    const { sale } = await books.sell([sampleLine(5400, { taxRateBp: 2300 })], { discount: percent(50) });
    expect(sale).toMatchObject({ taxTotal: 621, total: 3321 });
    expect(await books.report()).toMatchObject({ gross: 5400, discounts: 2700, net: 2700, tax: 621, total: 3321 });
  });

  test('inclusive tax on a discounted line is the same on cart, receipt and report', async () => {
    const books = await Books.open(0, { taxInclusive: true });
    const lines = [sampleLine(253, { qty: 5, taxRateBp: 1500, discount: percent(10) })];
    const { sale } = await books.sell(lines);
    const figures = { discountTotal: 127, total: 1138, taxTotal: 148 };
    expect(priceBill(books.script.shop, { lines })).toMatchObject(figures);
    expect(sale).toMatchObject(figures);
    expect(await books.report()).toMatchObject({ discounts: 127, total: 1138, tax: 148, taxByRate: taxByRate(sale) });
  });

  test.each(['en-US', 'de-DE'])('"58,99" is 58.99 in %s', locale => {
    expect(openShiftForm(sampleScript({ locale }).shop).parse({ openingFloat: '58,99' }).openingFloat).toBe(5899);
  });
});

describe('expected cash', () => {
  test('change leaves the drawer once in a split payment', async () => {
    const books = await Books.open(5000);
    const card = takeTender(7490, { tender: 'card', offered: 3000 }, false);
    const cash = takeTender(4490, { tender: 'cash', offered: 5000 }, false);
    const { payments } = await books.sell([sampleLine(7490)], { tenders: [card, cash] });
    expect(changeDue(payments)).toBe(510);
    expect((await books.summary()).expected).toBe(9490);
  });

  test('a second shift of the day holds nothing of the first', async () => {
    const books = await Books.open(10_000);
    await books.sell([sampleLine(7000)]);
    await books.closeShift(17_000);
    books.script.now = '2026-03-10T18:00:00.000Z';
    await books.openShift(4000);
    await books.sell([sampleLine(2500)]);
    await books.run(ctx => moveCash(ctx, books.shift, { type: 'pay_out', amount: 1000, reason: 'Milk' }));
    expect(await readShifts(books.db.read, { most: 5 })).toMatchObject([
      { expected: 5500 },
      { expected: 17_000, difference: 0 },
    ]);
  });

  test('a cash refund leaves the drawer and the cash row once', async () => {
    const books = await Books.open(5000);
    const { sale } = await books.sell([sampleLine(5000), sampleLine(3000)]);
    await books.refund(sale, { [sale.lines[1].id]: 1 });
    expect((await books.summary()).expected).toBe(10_000);
    expect(byLabel((await books.report()).byTender)).toEqual({ Cash: 5000 });
  });

  test('a correction after the close changes the closed shift, and the summary says by how much', async () => {
    const books = await Books.open(5000);
    const { payments } = await books.sell([sampleLine(2000)]);
    await books.closeShift(5000);
    books.script.now = '2026-03-12T09:00:00.000Z';
    // Two devices each correct it, and the other's correction reaches the server first.
    await books.run(ctx => correctPayment(ctx, payments[0], [], { tender: 'transfer' }));
    await books.pull(correctPayment(books.script.ctx, payments[0], [], { tender: 'card' }));
    expect(await books.summary()).toMatchObject({ expected: 5000, difference: 0, sinceClose: -2000 });
    expect(byLabel((await books.report('2026-03-10')).byTender)).toEqual({ Card: 2000 });
  });

  test("only another device's shift can be abandoned, and a count still closes it", async () => {
    const books = await Books.open(5000);
    expect(() => abandonShift(books.script.ctx, books.shift)).toThrow('Count and close it');
    books.script.device = { prefix: 'M2X', name: 'Office' };
    const [abandoned] = recordsOf(await books.run(ctx => abandonShift(ctx, books.shift)), 'Shift');
    expect(await books.db.read.index('open')).toEqual({});
    const [closed] = recordsOf(await books.run(ctx => closeShift(ctx, abandoned, {}, 4900)), 'Shift');
    expect(closed.abandoned).toBeUndefined();
    expect((await books.summary()).difference).toBe(-100);
    expect(() => closeShift(books.script.ctx, closed, {}, 0)).toThrow('already been closed');
  });
});

describe('refunds', () => {
  test('a returned line gives back its share after the sale discount, and only once', async () => {
    const books = await Books.open();
    const { sale } = await books.sell([sampleLine(6000), sampleLine(4000)], {
      discount: { kind: 'amount', value: 1000 },
    });
    const { id } = sale.lines[1];
    await expect(books.refund(sale, { [id]: 1.5 })).rejects.toMatchObject({
      field: id,
      message: 'Only 1 left to refund.',
    });
    await expect(books.refund(sale, { [id]: -1 })).rejects.toMatchObject({ field: id });
    expect((await books.refund(sale, { [id]: 1 })).refund.total).toBe(3600);
    await expect(books.refund(sale, { [id]: 1 })).rejects.toThrow('already been refunded');
  });

  test('a sale on account, refunded whole, clears the dues and leaves the drawer alone', async () => {
    const books = await Books.open(5000);
    const { sale, customer } = await sellOnAccount(books, [2000]);
    await books.refund(sale, { [sale.lines[0].id]: 1 });
    expect((await books.account(customer.id)).dues).toBe(0);
    expect((await books.summary()).expected).toBe(5000);
  });

  test('once its dues are paid, a sale on account is refunded in money', async () => {
    const books = await Books.open();
    const { sale, customer } = await sellOnAccount(books, [2500, 1500]);
    const tenders = [{ tender: 'cash', amount: 4000 }] as const;
    await books.run(ctx => collectDues(ctx, { customerId: customer.id, shift: books.shift, tenders }));
    const { payments } = await books.refund(sale, { [sale.lines[1].id]: 1 });
    expect(payments).toMatchObject([{ tender: 'cash', amount: -1500 }]);
    expect((await books.account(customer.id)).dues).toBe(0);
  });
});

describe('reports', () => {
  test("a sale counts on the shop's day and hour, and a refund on its own day", async () => {
    const books = await Books.open(0, { timeZone: 'America/Guatemala' }, '2026-03-11T01:30:00.000Z');
    const { sale } = await books.sell([sampleLine(2000)]);
    books.script.now = '2026-03-12T15:00:00.000Z';
    await books.refund(sale, { [sale.lines[0].id]: 0.25 });
    expect((await books.report('2026-03-10', '2026-03-12')).byDay).toEqual([2000, 0, -500]);
    expect((await books.report('2026-03-10')).byHour[19]).toBe(2000);
  });

  test('margin leaves out what had no cost, and charges for warranty parts but not for a customer’s own', async () => {
    const books = await Books.open();
    const { sale } = await books.sell([
      sampleLine(1000, { qty: 3, unitCost: 400 }),
      sampleLine(8000, { type: 'labour' }),
      sampleLine(500, { unitCost: 200, free: { reason: 'warranty' } }),
      sampleLine(900, { unitCost: 600, free: { reason: 'customer_part' } }),
    ]);
    await books.refund(sale, { [sale.lines[0].id]: 1, [sale.lines[3].id]: 1 });
    expect((await books.report()).margin).toEqual({ costedNet: 2000, cost: 1000, margin: 1000, uncostedNet: 8000 });
  });

  test.each(['__proto__', 'constructor', 'sales'])('an item, category and tax named %s are only names', async name => {
    const books = await Books.open();
    await books.sell([sampleLine(1000, { name, categoryName: name, taxName: name, taxRateBp: 887.5 })]);
    expect(await books.report()).toMatchObject({
      saleCount: 1,
      byCategory: [{ label: name, amount: 1000 }],
      taxByRate: [{ name, rateBp: 887.5, net: 1000, tax: 89 }],
    });
    const { day } = books.script.ctx;
    expect(await readTopItems(books.db.read, { from: day, to: day }, 5)).toEqual([
      { label: name, amount: 1000, qty: 1 },
    ]);
  });

  test('a duplicate leaves sales and debt, and only its real money can go back', async () => {
    const books = await Books.open();
    const customer = books.script.add('Customer', { name: 'Elm Farm' });
    const first = await books.sell([sampleLine(5000)]);
    const tenders = [
      { tender: 'cash', amount: 2000 },
      { tender: 'on_account', amount: 3000 },
    ] as const;
    const again = [await books.sell([sampleLine(5000)], { customer, tenders }), await books.sell([sampleLine(5000)])];
    const marked = again
      .flatMap(({ changes }) => changes)
      .map(({ entity, record }) => ({ entity, record: { ...record, duplicateOf: first.sale.id } }) as Change);
    await books.pull(marked);

    const report = await books.report();
    expect(report).toMatchObject({ saleCount: 1, duplicateCount: 2, total: 5000, byTender: [{ amount: 5000 }] });
    expect(byLabel(report.apart)).toEqual({
      'Duplicates, put to account (cash)': 2000,
      'Duplicates, walk-in (cash)': 5000,
    });
    expect((await books.summary()).expected).toBe(12_000);
    expect((await books.account(customer.id)).dues).toBe(-2000);

    const [duplicate] = recordsOf(marked, 'Sale');
    await books.refund(duplicate, { [duplicate.lines[0].id]: 1 });
    expect((await books.summary()).expected).toBe(10_000);
    expect((await books.account(customer.id)).dues).toBe(0);
    expect((await books.report()).total).toBe(5000);
  });
});

test('a refund pays out only what was paid, not what was written off, and leaves later debts alone', async () => {
  const books = await Books.open(5000);
  const { sale, customer } = await sellOnAccount(books, [3000, 7000]);
  const nextDay = () => (books.script.now = new Date(Date.parse(books.script.now) + 86_400_000).toISOString());
  const customerId = customer.id;
  nextDay();
  await books.run(ctx => writeOffDues(ctx, { customerId, dues: 10_000, amount: 4000, reason: 'Disputed' }));
  nextDay();
  await books.run(ctx =>
    collectDues(ctx, { customerId, shift: books.shift, tenders: [{ tender: 'cash', amount: 6000 }] }),
  );
  const later = await books.sell([sampleLine(2500)], { customer, tenders: [{ tender: 'on_account', amount: 2500 }] });

  const paidOut = [];
  for (const { id } of sale.lines) {
    nextDay();
    paidOut.push((await books.refund(sale, { [id]: 1 })).payments.map(({ tender, amount }) => `${tender} ${amount}`));
  }
  expect(paidOut).toEqual([['on_account -3000'], ['on_account -1000', 'cash -6000']]);
  expect((await books.summary()).expected).toBe(5000);
  expect(await books.account(customerId)).toMatchObject({ dues: 2500, debts: [{ saleId: later.sale.id, owed: 2500 }] });
});

test('an old dues receipt shows what that payment left owing, and an approved refund names both people', async () => {
  const books = await Books.open();
  const printed = async (kind: 'dues' | 'refund', id: string) =>
    slipAsText(receiptSlip(books.script.shop, await readReceipt(books.db.read, kind, id)));
  const { sale, customer } = await sellOnAccount(books, [2000, 8000]);
  const tenders = [{ tender: 'cash', amount: 3000 }] as const;
  const [paid] = await books.run(ctx => collectDues(ctx, { customerId: customer.id, shift: books.shift, tenders }));
  books.script.now = '2026-03-11T09:00:00.000Z';
  const servedBy = { id: books.script.newId(), name: 'Priya Nair', role: 'cashier' } as const;
  const { refund } = await books.refund(sale, { [sale.lines[0].id]: 1 }, { servedBy });

  expect(await printed('dues', paid.record.id)).toContain('Dues after this payment: $70.00\nDues now: $50.00');
  expect(await printed('refund', refund.id)).toContain('Served by: Priya Nair\nApproved by: Dana Whitlock');
});
