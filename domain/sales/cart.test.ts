import { sampleLine, sampleSale, sampleScript, sampleShift } from '../../test/support/samples';
import { isOpenTicket, recordsOf } from '../records';
import { priceBill } from './bill';
import { parkTicket, ticketLines, voidTicket, withLine } from './cart';

const script = sampleScript();
const park = (more: Partial<Parameters<typeof parkTicket>[1]> = {}) =>
  recordsOf(
    script.run(ctx => parkTicket(ctx, { id: ctx.newId(), name: 'Blue van', lines: [sampleLine(500)], ...more })),
    'Sale',
  )[0]!;

describe('adding a line', () => {
  const itemId = script.newId();
  const fiveOff = { kind: 'amount', value: 500 } as const;

  test.each([
    ['the same item', { itemId, qty: 0.1 }, { itemId, qty: 0.2 }, [0.3]],
    ['other modifiers', { itemId }, { itemId, modifiers: [{ name: 'Fitted', priceDelta: 0 }] }, [1, 1]],
    ['another price', { itemId }, { itemId, unitPrice: 1 }, [1, 1]],
    ['an amount off each', { itemId, discount: fiveOff }, { itemId, discount: fiveOff }, [1, 1]],
    ['one-offs', {}, {}, [1, 1]],
  ])('%s', (_name, first, second, quantities) => {
    expect(withLine([sampleLine(900, first)], sampleLine(900, second)).map(({ qty }) => qty)).toEqual(quantities);
  });
});

test('a ticket gives back its lines, with their tax even for an exempt customer', () => {
  const customer = script.add('Customer', { name: 'Embassy', taxExempt: true });
  const lines = [sampleLine(1000, { taxRateBp: 2000, discount: { kind: 'percent', value: 1000 } })];
  const ticket = park({ lines, customer });
  expect(ticketLines(ticket)).toEqual(lines);
  expect(priceBill(script.shop, { ...ticket, customer }).total).toBe(900);
});

test('parking again keeps the ticket, unless it was voided', () => {
  const ticket = park();
  expect(park({ ticket }).id).toBe(ticket.id);
  const [voided] = recordsOf(voidTicket(ticket), 'Sale');
  expect(park({ ticket: voided }).id).not.toBe(ticket.id);
});

test('a charged ticket cannot be charged, parked or voided again', () => {
  const shift = sampleShift(script);
  const parked = park();
  const [sale, ticket] = recordsOf(sampleSale(script, shift, parked.lines, { ticket: parked }).changes, 'Sale');
  expect(sale!.originId).toBe(parked.id);
  expect(isOpenTicket(ticket!)).toBe(false);
  expect(() => sampleSale(script, shift, parked.lines, { ticket })).toThrow('already been charged');
  expect(() => park({ ticket })).toThrow('already been charged');
  expect(() => voidTicket(ticket)).toThrow('already been charged');
});
