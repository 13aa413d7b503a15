import { currencyDigits, isLocale } from '../money';
import type { Shop } from '../records';
import { RuleError } from '../RuleError';
import { isTimeZone } from '../time';

export type ShopBasics = Pick<Shop, 'name' | 'currency' | 'timeZone'> & { locale?: string };

/** A shop as it is before its owner has set anything up. */
export function newShop(id: string, now: string, { name, currency, timeZone, locale = 'en-US' }: ShopBasics): Shop {
  const digits = currencyDigits(currency);
  if (digits === undefined) {
    throw new RuleError(`"${currency}" is not an ISO 4217 currency code, such as EUR.`, 'currency');
  }
  if (!isTimeZone(timeZone)) {
    throw new RuleError(`"${timeZone}" is not a time zone, such as Europe/Rome.`, 'timeZone');
  }
  if (!isLocale(locale)) {
    throw new RuleError(`"${locale}" is not a locale, such as en-GB.`, 'locale');
  }
  return {
    id,
    updatedAt: now,
    name,
    currency: currency.toUpperCase(),
    currencyDigits: digits,
    taxInclusive: false,
    timeZone,
    locale,
    odometerUnit: 'km',
    receiptHeader: '',
  };
}
