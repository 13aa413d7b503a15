import { sampleLine, sampleSale, sampleScript, sampleShift } from '../../test/support/samples';
import { recordsOf } from '../records';
import { adjustDues, payBackCredit, writeOffDues } from './adjust';
import { correctPayment, standingPayments } from './correct';
import { ageDebts } from './settlement';

function cashSale() {
  const script = sampleScript();
  const shift = sampleShift(script);
  return { script, shift, payment: sampleSale(script, shift, [sampleLine(2000)]).payments[0]! };
}

test('a debt moves to the next age on its 31st, 61st and 91st day', () => {
  const days = ['2027-04-01', '2027-03-02', '2027-03-01', '2027-01-31', '2027-01-30', '2027-01-01', '2026-12-31'];
  const debts = days.map((day, index) => ({ id: day, day, owed: 10 ** index }));
  expect(ageDebts(debts, '2027-04-01')).toEqual([11, 1100, 110_000, 1_000_000]);
});

test('a correction can itself be corrected, and only the last payment stands', () => {
  const { script, payment } = cashSale();
  const first = recordsOf(
    script.run(ctx => correctPayment(ctx, payment, [], { tender: 'card' })),
    'Payment',
  );
  const second = recordsOf(
    script.run(ctx => correctPayment(ctx, first[1]!, [], { tender: 'transfer' })),
    'Payment',
  );
  const all = [payment, ...first, ...second];
  expect(new Set(all.map(({ id }) => id)).size).toBe(5);
  expect(standingPayments(all)).toMatchObject([{ tender: 'transfer', amount: 2000 }]);
  expect(() => correctPayment(script.ctx, payment, first, { tender: 'transfer' })).toThrow('already been corrected');
});

test("a sale's payment can change only its tender, and a walk-in's never to on account", () => {
  const { script, payment } = cashSale();
  const correcting = (correction: Parameters<typeof correctPayment>[3]) => () =>
    correctPayment(script.ctx, payment, [], correction);
  expect(correcting({ tender: 'cash' })).toThrow('already recorded');
  expect(correcting({ tender: 'on_account' })).toThrow('that tender');
  expect(correcting({ tender: 'card', amount: 1500 })).toThrow('refund it');
  expect(correcting({ tender: 'card', customerId: script.newId() })).toThrow('another customer');
});

test('a write-off stops at the dues, a pay-back at the credit, and an adjustment at today', () => {
  const { script, shift } = cashSale();
  const request = { customerId: script.newId(), amount: 501, reason: 'Agreed', tender: 'cash', shift } as const;
  expect(() => writeOffDues(script.ctx, { ...request, dues: 500 })).toThrow('more than the $5.00 owed');
  expect(() => payBackCredit(script.ctx, { ...request, dues: -500 })).toThrow('more than the $5.00 of credit');
  expect(() => adjustDues(script.ctx, { ...request, day: '2999-01-01' })).toThrow('today or an earlier day');
});
