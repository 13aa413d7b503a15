import fc from 'fast-check';

const discount = fc.oneof(
  fc.constant(null),
  fc.record({ kind: fc.constant('percent' as const), value: fc.nat(10_000) }),
  fc.record({ kind: fc.constant('amount' as const), value: fc.nat(3000) }),
);

const line = fc.record({
  unitPrice: fc.nat(50_000),
  qty: fc.oneof(
    fc.integer({ min: 1, max: 7 }),
    fc.integer({ min: 1, max: 9000 }).map(qty => qty / 1000),
  ),
  modifiers: fc.array(fc.record({ name: fc.constant('Fitted'), priceDelta: fc.integer({ min: -500, max: 900 }) }), {
    maxLength: 2,
  }),
  taxRateBp: fc.constantFrom(0, 500, 887.5, 2300),
  type: fc.constantFrom('part', 'accessory', 'service', 'labour'),
  categoryName: fc.constantFrom(null, 'Oils', 'Brakes'),
  discount,
  /** Counts on a work order only. */
  state: fc.constantFrom('approved', 'approved', 'proposed', 'declined'),
});

const WEIGHTS = {
  sell: 5,
  checkIn: 3,
  takeDeposit: 3,
  invoice: 3,
  cancel: 1,
  collect: 2,
  refund: 4,
  correct: 4,
  adjust: 1,
  writeOff: 1,
  payBack: 2,
  moveCash: 1,
  nextShift: 2,
};

/** One thing that happens in a shop. Each kind uses the fields that it needs. */
export const step = fc.record({
  kind: fc.oneof(
    ...Object.entries(WEIGHTS).map(([kind, weight]) => ({
      arbitrary: fc.constant(kind as keyof typeof WEIGHTS),
      weight,
    })),
  ),
  /** Picks a customer, sale, order or payment. */
  pick: fc.nat(1000),
  amount: fc.integer({ min: 1, max: 40_000 }),
  /** A part of whatever is open, in percent. */
  part: fc.integer({ min: 1, max: 100 }),
  tender: fc.constantFrom('cash', 'card', 'transfer'),
  splits: fc.array(fc.constantFrom('cash', 'card', 'transfer', 'on_account', 'on_account'), { maxLength: 3 }),
  flag: fc.boolean(),
  daysLater: fc.constantFrom(0, 1, 30, 31, 60),
  lines: fc.array(line, { minLength: 1, maxLength: 4 }),
  discount,
});

export type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;
