import { sampleLine, sampleSale, sampleScript, sampleShift } from '../../test/support/samples';
import { changeDue, depositTenders, takeTender } from './tenders';

test('74.90 paid by card 30.00 and cash 50.00 gives 5.10 in change', () => {
  const card = takeTender(7490, { tender: 'card', offered: 3000 }, false);
  const cash = takeTender(4490, { tender: 'cash', offered: 5000 }, false);
  expect([cash.amount, changeDue([card, cash])]).toEqual([4490, 510]);
});

test.each(['card', 'transfer', 'on_account'] as const)('%s cannot exceed the balance', tender => {
  expect(() => takeTender(1000, { tender, offered: 1001 }, true)).toThrow('cannot be more than the amount due');
});

test('a deposit pays no more than the invoice', () => {
  expect(depositTenders(5000, 3000)).toEqual([{ tender: 'on_account', amount: 3000, fromDeposit: true }]);
  expect(depositTenders(5000, 0)).toEqual([]);
});

test('a counter sale finishes only when tendered exactly, and a free one needs no tender', () => {
  const script = sampleScript();
  const shift = sampleShift(script);
  const byCard = (amount: number) => () =>
    sampleSale(script, shift, [sampleLine(1000)], { tenders: [{ tender: 'card', amount }] });
  expect(byCard(999)).toThrow('paid in full');
  expect(byCard(1001)).toThrow('more than the total');
  expect(sampleSale(script, shift, [sampleLine(0)])).toMatchObject({
    sale: { status: 'paid', number: 1 },
    payments: [],
  });
});
