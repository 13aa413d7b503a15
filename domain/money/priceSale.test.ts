import fc from 'fast-check';
import { LIMITS } from '../limits';
import { sumOf } from './arithmetic';
import { priceSale } from './priceSale';

const RUNS = { seed: 20270108, numRuns: 500 };

const discount = fc.option(
  fc.oneof(
    fc.record({ kind: fc.constant('percent'), value: fc.integer({ min: 0, max: 10_000 }) }),
    fc.record({ kind: fc.constant('amount'), value: fc.nat(10_000_000) }),
  ),
);
const line = fc.record({
  qty: fc.integer({ min: 1, max: 9_999_000 }).map(thousandths => thousandths / 1000),
  unitPrice: fc.oneof(fc.nat(500), fc.nat(2_000_000_000)),
  modifiers: fc.array(fc.record({ name: fc.constant('Option'), priceDelta: fc.integer({ min: -5000, max: 5000 }) }), {
    maxLength: 3,
  }),
  discount,
  taxRateBp: fc.constantFrom(0, 500, 887.5, 997.5, 2000, 2300),
});
const sale = fc.record({ taxInclusive: fc.boolean(), discount, lines: fc.array(line, { maxLength: 12 }) });
const plain = (unitPrice, more = {}) => ({ qty: 1, unitPrice, modifiers: [], taxRateBp: 0, ...more });

test('the sale discount is spread exactly, each line within one unit of its share', () => {
  fc.assert(
    fc.property(sale, input => {
      const { lines } = priceSale(input);
      const whole = BigInt(sumOf(lines, ({ lineTotal }) => lineTotal));
      const value = BigInt(input.discount?.value ?? 0);
      const asked = input.discount?.kind === 'percent' ? (whole * value + 5000n) / 10_000n : value;
      const off = asked < whole ? asked : whole;
      expect(sumOf(lines, ({ saleDiscount }) => saleDiscount)).toBe(Number(off));
      for (const { lineTotal, saleDiscount } of lines) {
        const floor = whole === 0n ? 0 : Number((off * BigInt(lineTotal)) / whole);
        expect([floor, floor + 1]).toContain(saleDiscount);
      }
    }),
    RUNS,
  );
});

test('no line is negative, and the totals add up', () => {
  fc.assert(
    fc.property(sale, input => {
      const { lines, subtotal, discountTotal, taxTotal, total } = priceSale(input);
      for (const { lineTotal, saleDiscount, lineDiscount, tax } of lines) {
        expect(Math.min(lineTotal - saleDiscount, saleDiscount, lineDiscount, tax)).toBeGreaterThanOrEqual(0);
      }
      expect(subtotal).toBe(sumOf(lines, priced => priced.lineTotal - priced.saleDiscount));
      expect(taxTotal).toBe(sumOf(lines, ({ tax }) => tax));
      expect(total).toBe(input.taxInclusive ? subtotal : subtotal + taxTotal);
      const undiscounted = priceSale({
        ...input,
        discount: null,
        lines: input.lines.map(each => ({ ...each, discount: null })),
      });
      expect(subtotal + discountTotal).toBe(undiscounted.subtotal);
    }),
    RUNS,
  );
});

test('9999 of the dearest item is exact', () => {
  const { subtotal, taxTotal } = priceSale({
    taxInclusive: false,
    discount: { kind: 'percent', value: 3333 },
    lines: [plain(LIMITS.price, { qty: 9999, taxRateBp: 887.5 })],
  });
  const gross = 99_999_999_999n * 9999n;
  const net = gross - (gross * 3333n + 5000n) / 10_000n;
  expect([subtotal, taxTotal].map(String)).toEqual([net, (net * 88_750n + 500_000n) / 1_000_000n].map(String));
});

test('a total past exact numbers is refused, not rounded', () => {
  const lines = Array(10).fill(plain(LIMITS.price, { qty: 9999 }));
  expect(() => priceSale({ taxInclusive: false, lines })).toThrow('too large');
});

test('a modifier, a discount and exclusive tax apply in that order', () => {
  const wiper = plain(1000, {
    modifiers: [{ name: 'Fitted', priceDelta: 200 }],
    discount: { kind: 'percent', value: 1000 },
    taxRateBp: 2000,
  });
  expect(priceSale({ taxInclusive: false, lines: [wiper] })).toMatchObject({
    subtotal: 1080,
    taxTotal: 216,
    total: 1296,
  });
});

test('a tied remainder goes to the earlier line', () => {
  const { lines } = priceSale({
    taxInclusive: false,
    discount: { kind: 'amount', value: 100 },
    lines: [plain(500), plain(500), plain(500)],
  });
  expect(lines.map(({ saleDiscount }) => saleDiscount)).toEqual([34, 33, 33]);
});

test('a decimal quantity rounds half-up where floats would round down', () => {
  expect(priceSale({ taxInclusive: false, lines: [plain(100, { qty: 1.005 })] }).total).toBe(101);
});

test.each([
  [{ qty: 0 }, 'more than 0'],
  [{ qty: 10_000 }, 'at most 9999'],
  [{ qty: 1.0005 }, 'three decimals'],
  [{ discount: { kind: 'percent', value: 10_001 } }, 'over 100%'],
])('%j is refused', (more, message) => {
  expect(() => priceSale({ taxInclusive: false, lines: [plain(100, more)] })).toThrow(message);
});
