import { sampleCustomer, sampleVehicle } from '../../test/support/deskSamples';
import { sampleScript } from '../../test/support/samples';
import { customerForm, deleteCustomer, dialString, findCustomers, saveCustomer, sharedPhoneWarning } from '.';

const script = sampleScript();
const bystander = sampleCustomer(script, { name: 'Ann Other', phone: '0555 000 111' });

test.each([
  ['José Müller', 'jose muller'],
  ["O'Brien-Smith", 'obrien smith'],
  ['Nguyễn Đức', 'duc nguyen'],
  ['Иван Петров', 'ПЕТРОВ'],
])('finds %s by "%s"', (name, query) => {
  const customer = sampleCustomer(script, { name });
  expect(findCustomers([bystander, customer], query, 'en-GB')).toEqual([customer]);
});

describe.each([
  ['en-GB', '07700 900123', '+44 7700 900123'],
  ['en-GB', '+44 (0)7700 900123', '0044-7700-900123'],
  ['en-US', '07700 900123', '+447700900123'],
  ['en-US', '(415) 555-0132', '+1 415 555 0132'],
  ['en-US', '415.555.0132', '1-415-555-0132'],
  ['de', '0171/2345678', '+49 171 2345678'],
  ['it-IT', '06 1234 5678', '+39 06 1234 5678'],
  ['ru-RU', '8 (912) 345-67-89', '+7 912 345 67 89'],
])('in %s, %s and %s are one number', (locale, one, other) => {
  test.each([
    [one, other],
    [other, one],
  ])('stored as %s', (phone, typed) => {
    const customer = sampleCustomer(script, { phone });
    const all = [bystander, customer];
    expect(findCustomers(all, typed, locale)).toEqual([customer]);
    expect(sharedPhoneWarning(all, { phone: typed }, locale)).toBe('Elm Farm has this number too.');
    expect(sharedPhoneWarning(all, { phone: typed.slice(0, -1) }, locale)).toBeNull();
    expect(sharedPhoneWarning(all, { id: customer.id, phone: typed }, locale)).toBeNull();
  });
});

test.each(['+44 7700 9', '0123', '900 123'])('finds a number by its part "%s"', query => {
  const customer = sampleCustomer(script, { phone: '07700 900123' });
  expect(findCustomers([bystander, customer], query, 'en-GB')).toEqual([customer]);
});

test.each([
  ['(415) 555-0132 ext. 12', '4155550132'],
  ['+44 (0)7700 900123', '+447700900123'],
  ['(+44) 7700 900123', '+447700900123'],
  ['Wife: 07700 900123, home 01632 960001', '07700900123'],
  ['07700 900123 / 01632 960001', '07700900123'],
  ['+49 171/2345678', '+491712345678'],
  ['none', ''],
])('dials "%s" as "%s"', (phone, dialled) => expect(dialString(phone)).toBe(dialled));

test('the form names each bad field', () => {
  const typed = { name: ' ', phone: 'call me', email: 'elm@', notes: '', address: '', taxNumber: '', taxExempt: false };
  expect(customerForm.safeParse(typed).error?.issues.map(issue => issue.path[0])).toEqual(['name', 'phone', 'email']);
});

test('an edit keeps fields that it does not know', () => {
  const stored = { ...bystander, loyaltyCard: '7' };
  const [{ record }] = saveCustomer(script.ctx, { name: 'Ann Else' }, stored);
  expect(record).toEqual({ ...stored, name: 'Ann Else' });
});

describe('deleting a customer', () => {
  const vehicle = sampleVehicle(script, { customerId: bystander.id });
  const free = { dues: 0, hasOpenOrder: false, vehicles: [vehicle], inWorkshop: new Set<string>() };

  test.each([
    [{ hasOpenOrder: true }, 'Ann Other has an open work order'],
    [{ dues: 4000 }, 'owes $40.00'],
    [{ dues: -500 }, '$5.00 of credit'],
    [{ dues: null }, 'still loading'],
    [{ inWorkshop: new Set([vehicle.id]) }, 'AB12 CD has an open work order'],
  ])('is refused for %j', (tie, message) =>
    expect(() => deleteCustomer(script.shop, bystander, { ...free, ...tie })).toThrow(message),
  );

  test('takes their vehicles along, and keeps both bodies', () =>
    expect(deleteCustomer(script.shop, bystander, free).map(change => change.record)).toEqual([
      { ...bystander, deleted: true },
      { ...vehicle, deleted: true },
    ]));
});
