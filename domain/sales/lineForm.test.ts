import { sampleLine, sampleScript } from '../../test/support/samples';
import { billLineForm } from './lineForm';
import { lineDetail } from './lineText';

const script = sampleScript();
const { shop } = script;
const group = (name: string, priceDelta: number) =>
  script.add('ModifierGroup', { name, required: false, multi: false, options: [{ name: 'Yes', priceDelta }] });

test('saving a line untouched keeps what the catalogue has since changed or dropped', () => {
  const trade = script.add('Discount', { name: 'Trade', kind: 'percent', value: 2000 });
  const line = sampleLine(1000, {
    qty: 1.125,
    taxName: 'Old VAT',
    taxRateBp: 1750,
    modifiers: [
      { name: 'Yes', priceDelta: 200 },
      { name: 'Gift wrap', priceDelta: 50 },
    ],
    discount: { id: trade.id, name: 'Trade', kind: 'percent', value: 1000 },
  });
  for (const locale of ['en-US', 'de-DE']) {
    const catalogue = { groups: [group('Fitted', 300)], discounts: [trade], taxes: [] };
    const { schema, values } = billLineForm(line, { ...shop, locale }, catalogue);
    expect(schema.parse(values)).toEqual(line);
  }
});

test('options of the same name are told apart by their price', () => {
  const line = sampleLine(1000, { modifiers: [{ name: 'Yes', priceDelta: 500 }] });
  const groups = [group('Fitted', 200), group('Balanced', 500)];
  expect(billLineForm(line, shop, { groups, discounts: [], taxes: [] }).values.picks).toEqual([[], [0]]);
});

test.each([
  [{ qty: 1.5, unit: 'h' }, '1.5 h × $80.00'],
  [{ modifiers: [{ name: 'Old unit', priceDelta: -500 }] }, '1 × $80.00 · Old unit -$5.00'],
  [{ discount: { kind: 'amount', value: 250, name: 'Voucher' } }, '1 × $80.00 · Voucher, $2.50 off'],
  [{ discount: { kind: 'percent', value: 1000, name: 'Trade 10%' } }, '1 × $80.00 · Trade 10%'],
  [{ free: { reason: 'warranty', orderNumber: 'K7Q-3' } }, '1 · Warranty on K7Q-3'],
])('a line reads as %j', (fields: object, text) => {
  expect(lineDetail(sampleLine(8000, fields), shop)).toBe(text);
});
