import { formatKeyed, pressKey, quickCash } from './cashEntry';

test.each([
  ['USD', 2, 8620, [8700, 9000, 10_000]],
  ['USD', 2, 2000, [5000, 10_000]],
  ['EUR', 2, 123_450, [123_500, 124_000, 125_000, 130_000]],
  ['JPY', 0, 1280, [1300, 1500, 2000, 5000, 10_000]],
  ['KWD', 3, 3250, [4000, 5000, 10_000, 20_000]],
  ['VND', 0, 135_000, [140_000, 150_000, 200_000, 500_000]],
  ['PYG', 0, 123_450, [123_500, 124_000, 125_000, 130_000]],
])('quick cash in %s', (currency, currencyDigits, due, amounts) => {
  expect(quickCash(due, { currency, currencyDigits })).toEqual(amounts);
});

test.each([
  ['0 0 7', 'en-US', 2, '7'],
  ['. 5', 'en-US', 2, '0.5'],
  ['1 . . 2 3 4', 'en-US', 2, '1.23'],
  ['1 , 5 delete 6', 'de-DE', 2, '1,6'],
  ['000 5 000', 'vi-VN', 0, '5000'],
  ['9 9 9 9 9 9 9 9 9 9', 'en-US', 2, '999999999'],
])('the keys %s', (keys, locale, currencyDigits, text) => {
  expect(keys.split(' ').reduce((typed, key) => pressKey(typed, key, { locale, currencyDigits }), '')).toBe(text);
});

test('every key shows in the amount', () => {
  expect(formatKeyed('1200.', { locale: 'en-US', currency: 'USD', currencyDigits: 2 })).toBe('$1,200.');
  expect(formatKeyed('1200,0', { locale: 'de-DE', currency: 'EUR', currencyDigits: 2 })).toMatch(/^1\.200,0\s€$/);
});
