import { code, data } from 'currency-codes';

/** Minor-unit digits by ISO 4217, or undefined for an unknown code. */
export const currencyDigits = (currency: string) => code(currency)?.digits;

/** Units of account, which no till takes. */
const FUNDS = 'BOV CHE CHW CLF COU MXV USN UYI UYW XDR XSU XUA';

/** Those that some country uses. ISO 4217 files metals and test codes under "Zz". */
export const CURRENCIES = data
  .filter(entry => !/^Zz/i.test(entry.countries[0] ?? '') && !FUNDS.includes(entry.code))
  .map(entry => ({ code: entry.code, name: entry.currency }));

export function isLocale(tag: string): boolean {
  try {
    return Intl.NumberFormat.supportedLocalesOf(tag).length > 0;
  } catch {
    return false;
  }
}
