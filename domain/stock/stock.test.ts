import fc from 'fast-check';
import { sampleLine, sampleScript } from '../../test/support/samples';
import {
  priceBill,
  stockLedger,
  stockLevel,
  type StockMove,
  stockReserved,
  stockSheetForm,
  stockState,
  type WorkOrderLine,
} from '..';

const FILTER = '00000000-0000-4000-8000-000000000001';

test('the newest line of the ledger is always the level', () => {
  const move = fc.record({
    id: fc.uuid(),
    at: fc.constantFrom('2026-03-02T09:00:00Z', '2026-03-02T09:00:00.000Z', '2026-03-02T09:00:01.000Z'),
    kind: fc.constantFrom<StockMove['kind']>('count', 'received', 'sold', 'returned'),
    qty: fc.integer({ min: -9999, max: 9999 }).map(qty => qty / 1000),
  });
  fc.assert(
    fc.property(fc.uniqueArray(move, { minLength: 1, selector: ({ id }) => id }), moves => {
      expect(stockLedger(moves)[0]!.level).toBe(stockLevel(moves).qty);
    }),
    { seed: 1 },
  );
});

test("only approved parts are reserved, and a customer's own part never leaves stock", () => {
  const line = (more: Partial<WorkOrderLine>) =>
    ({ ...sampleLine(100, { itemId: FILTER, tracksStock: true }), state: 'approved', ...more }) as WorkOrderLine;
  const brought = line({ free: { reason: 'customer_part' } });
  const redone = line({ qty: 0.2, free: { reason: 'warranty' } });
  const lines = [line({ qty: 0.1 }), redone, brought, line({ state: 'proposed' }), line({ state: 'declined' })];
  expect([...stockReserved(lines)]).toEqual([[FILTER, 0.3]]);
  expect(priceBill(sampleScript().shop, { lines: [redone, brought] }).lines.map(sold => sold.tracksStock)).toEqual([
    true,
    false,
  ]);
});

test.each([
  [5, 0, 4, 'fine'],
  [5, 1, 4, 'low'],
  [1, 0, null, 'fine'],
  [1, 1, null, 'low'],
  [0, 0, null, 'out'],
])('a level of %d with %d reserved, low at %p, is %s', (level, reserved, lowStock, state) => {
  expect(stockState({ level, reserved }, { lowStock })).toBe(state);
});

test.each([
  ['count', '0', 0],
  ['count', '4,5', 4.5],
  ['count', ' ', 'Enter how many.'],
  ['count', '125012345678900', 'That is a barcode.'],
  ['received', '0', 'Enter more than 0.'],
] as const)('a %s of %p gives %p', (kind, qty, outcome) => {
  const { data, error } = stockSheetForm(kind, 'en-US').safeParse({
    lines: { [FILTER]: { at: '', qty } },
    note: '',
  });
  expect(error?.issues[0]!.message ?? data!.lines[0]!.qty).toBe(outcome);
});
