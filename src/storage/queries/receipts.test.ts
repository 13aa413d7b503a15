import { collectDues, correctPayment, receiptSlip, recordsOf, slipAsText } from '@baytill/domain';
import { MemoryStore } from '../../../test/support/MemoryStore';
import { sampleLine, sampleSale, sampleScript, sampleShift } from '../../../test/support/samples';
import { receiptHistory } from './receiptHistory';
import { readReceipt } from './receipts';
import { ShopDb } from '../ShopDb';

async function openShop() {
  const script = sampleScript();
  const db = await ShopDb.open(new MemoryStore(), () => {});
  return {
    script,
    shift: sampleShift(script),
    read: db.read,
    store: () => db.takePulled(script.changes.splice(0), {}),
  };
}

test('history is read once, and a day again only after a write to it', async () => {
  const { script, shift, read, store } = await openShop();
  const sellOn = (day: string) => {
    script.now = `${day}T10:00:00.000Z`;
    sampleSale(script, shift, [sampleLine(100)]);
  };
  ['2026-03-01', '2026-03-02', '2026-03-03'].forEach(sellOn);
  await store();
  const reads = jest.spyOn(read, 'lists');
  const history = receiptHistory();
  const counts = async (count: number, writes = {}) =>
    (await history(read, { count, writes, customers: new Map() })).days.map(({ rows }) => rows.length);

  expect(await counts(2)).toEqual([1, 1]);
  expect(await counts(Infinity)).toEqual([1, 1, 1]);
  sellOn('2026-03-02');
  await store();
  expect(await counts(Infinity, { '2026-03-02': 1 })).toEqual([1, 2, 1]);
  expect(reads.mock.calls.map(([, days]) => days)).toEqual([
    ['2026-03-03', '2026-03-02'],
    ['2026-03-01'],
    ['2026-03-02'],
  ]);
});

test('dues paid in two tenders share a receipt, until one is corrected', async () => {
  const { script, shift, read, store } = await openShop();
  const customerId = script.add('Customer', { name: 'Elm Farm' }).id;
  const tenders = [
    { tender: 'card', amount: 3000 },
    { tender: 'cash', amount: 1000, tendered: 2000 },
  ];
  const [card, cash] = recordsOf(
    script.run(ctx => collectDues(ctx, { customerId, shift, tenders })),
    'Payment',
  );
  const textOf = async ({ id }) => slipAsText(receiptSlip(script.shop, await readReceipt(read, 'dues', id)));
  await store();
  expect(await textOf(card)).toContain(
    'Received: $40.00\nCard: $30.00\nCash: $20.00\nChange: $10.00\n\nCredit now: $40.00',
  );

  script.now = new Date(Date.parse(script.now) + 60_000).toISOString();
  script.run(ctx => correctPayment(ctx, card, [], { tender: 'card', amount: 300 }));
  await store();
  expect(await textOf(card)).toContain('CORRECTED');
  expect(await textOf(cash)).toContain('Received: $10.00');
});
