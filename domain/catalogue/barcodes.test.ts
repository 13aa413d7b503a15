import { sampleScript } from '../../test/support/samples';
import { createCodeFinder, saveItem, watchCodes } from '..';

const script = sampleScript();
const part = { type: 'part' as const, price: 100, modifierGroupIds: [] };
const items = [
  script.add('Item', { ...part, name: 'Bulb', barcode: '036000291452' }),
  script.add('Item', { ...part, name: 'Wiper', barcode: '0 012345 678905', sku: 'WB-22' }),
  script.add('Item', { ...part, name: 'Fuse', barcode: '96385074', sku: '007' }),
  script.add('Item', { ...part, name: 'Clip', sku: '96385074' }),
];
const { find, codeIn } = createCodeFinder(items);

test.each([
  ['036000291452', 'Bulb'],
  ['0036000291452', 'Bulb'],
  ['012345678905', 'Wiper'],
  ['wb-22', 'Wiper'],
  ['96385074', 'Fuse'],
  ['7', undefined],
  ['', undefined],
])('the code %p finds %p', (code, name) => expect(find(code)?.name).toBe(name));

test.each([
  ['oil', undefined],
  ['WB-22', 'WB-22'],
  ['oil036000291452', '036000291452'],
  ['oil4006381333931', '4006381333931'],
  ['5012396385074', '5012396385074'],
  ['oil5012396385074', '5012396385074'],
])('Enter on a search for %p scans %p', (text, code) => expect(codeIn(text)).toBe(code));

test("an item cannot take the other form of another's barcode", () => {
  expect(() => saveItem(script.ctx, { ...part, name: 'Lamp', barcode: '0036000291452' }, items)).toThrow(
    'Bulb already has this barcode.',
  );
});

test('a code that stays in view counts once, and again after it has left', () => {
  const isNew = watchCodes();
  expect([0, 1000, 2000, 3000, 6000].map(now => isNew('96385074', now))).toEqual([true, false, false, false, true]);
});
