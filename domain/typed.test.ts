import * as typed from './typed';

const EURO = { locale: 'de-DE', currency: 'EUR', currencyDigits: 2 };
const refusal = (schema, text) => schema.safeParse(text).error?.issues[0].message;

test('fields are read as people type them', () => {
  expect(typed.quantity('en-US').parse('4,5')).toBe(4.5);
  expect(['8.875', '8,875 %'].map(text => typed.taxRate.parse(text))).toEqual([887.5, 887.5]);
  expect(typed.percent('en-US').parse('12.5%')).toBe(1250);
  expect(typed.wholeNumber('en-US', 999_999).parse('84,210')).toBe(84_210);
  expect(typed.email.parse(' Dana@Example.COM ')).toBe('dana@example.com');
  expect(typed.orBlank(typed.amount(EURO)).parse('  ')).toBeNull();
  expect(typed.label.parse(' Elm\0 Farm 🚜\ud83d')).toBe('Elm Farm 🚜');
});

test('a refusal says what to type', () => {
  expect(refusal(typed.amount(EURO), 'twelve')).toBe('Enter an amount, like 12,50.');
  expect(refusal(typed.quantity('en-US'), '0')).toBe('Quantity must be more than 0.');
  expect(refusal(typed.percent('en-US'), '101')).toBe('A discount cannot be over 100%.');
  expect(refusal(typed.required('Enter a name.'), '  ')).toBe('Enter a name.');
});
