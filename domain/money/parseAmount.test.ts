import fc from 'fast-check';
import { amountAsText, formatMoney } from './format';
import { parseAmount } from './parseAmount';

test.each([
  ['58,99', 'en-US', 2, 5899],
  ['58.99', 'de-DE', 2, 5899],
  ['1,234.5', 'de-DE', 2, 123_450],
  ['1.234,50', 'en-US', 2, 123_450],
  ['1,234', 'en-US', 2, 123_400],
  ['1.234', 'de-DE', 2, 123_400],
  ['1.234', 'en-US', 3, 1234],
  ['0,125', 'en-US', 3, 125],
  ['1.250.000', 'en-US', 0, 1_250_000],
  ['1,23,456.78', 'en-IN', 2, 12_345_678],
  ['1\u202f234,50 €', 'fr-FR', 2, 123_450],
  ["CHF 1'234.50", 'de-CH', 2, 123_450],
  [' $12 ', 'en-US', 2, 1200],
  ['Rs. 50', 'en-IN', 2, 5000],
  ['$.50', 'en-US', 2, 50],
  ['12.', 'en-US', 2, 1200],
  ['١٢٫٥', 'en-AE', 2, 1250],
  ['0', 'en-US', 2, 0],
])('%j in %s with %i digits is %i', (text, locale, digits, minor) => {
  expect(parseAmount(text, { locale, digits })).toBe(minor);
});

test.each(['', '.', 'call', '12k', '1e5', '1.234', '1,2,3', '12 50', '1,234,56', '-5', '10-12', '5%', '9'.repeat(20)])(
  '%j is not an amount in dollars',
  text => {
    expect(parseAmount(text, { locale: 'en-US', digits: 2 })).toBeNull();
  },
);

test.each([
  ['en-US', 'USD', 2],
  ['de-DE', 'EUR', 2],
  ['sv-SE', 'SEK', 2],
  ['pt-BR', 'BRL', 2],
  ['en-IN', 'INR', 2],
  ['vi-VN', 'VND', 0],
  ['en-GB', 'KWD', 3],
])('whatever a shop in %s shows is read back the same', (locale, currency, currencyDigits) => {
  const style = { locale, currency, currencyDigits };
  fc.assert(
    fc.property(fc.integer(), minor => {
      for (const text of [formatMoney(minor, style), amountAsText(minor, style)]) {
        expect(parseAmount(text, { locale, digits: currencyDigits, signed: true })).toBe(minor);
      }
    }),
    { seed: 7, numRuns: 100 },
  );
});
