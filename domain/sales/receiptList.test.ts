import { sampleScript } from '../../test/support/samples';
import { findReceipts, receiptMarks } from './receiptList';

const { shop } = sampleScript();

describe('the list of receipts', () => {
  const rows = [
    { id: 'long', number: 'K7Q-1486', total: 8620, customerName: 'Jörg Müller', plate: 'AB-12 CD' },
    { id: 'refund', number: 'K7Q-3', total: -8620, saleId: 'dear' },
    { id: 'dear', number: 'K7Q-8620', total: 14_850 },
    { id: 'old', number: 'K7Q-148', total: 500 },
  ];
  const days = [{ rows: rows.slice(0, 2) }, { rows: rows.slice(2) }];

  test.each([
    ['k7q 148', ['old', 'long']],
    ['148', ['old', 'long', 'dear']],
    ['86.20', ['long', 'refund']],
    ['$86,2', ['long', 'refund']],
    ['muller', ['long']],
    ['ab12cd', ['long']],
    ['nobody', []],
  ])('"%s" finds %j', (query, ids) => {
    expect(findReceipts(days, query, shop, 100).map(row => row.id)).toEqual(ids);
  });

  test.each([
    ['k7q', ['long', 'refund']],
    ['k7q 148', ['old', 'long']],
    ['148', ['old', 'long']],
    ['5', ['old']],
  ])('once a day has given enough, "%s" finds only exact ones in older days: %j', (query, ids) => {
    expect(findReceipts(days, query, shop, 1).map(row => row.id)).toEqual(ids);
  });

  test('a sale is marked by the refunds that count', () => {
    const withRest = (more: object) => receiptMarks([{ rows: [{ saleId: 'dear', total: -6230, ...more }] }, ...days]);
    expect(rows.map(receiptMarks(days))).toEqual([undefined, undefined, 'Part refunded', undefined]);
    expect(withRest({})(rows[2])).toBe('Refunded');
    expect(withRest({ duplicate: true })(rows[2])).toBe('Part refunded');
  });
});
