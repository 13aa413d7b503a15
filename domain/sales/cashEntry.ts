import { LIMITS } from '../limits';
import { decimalMark, formatMoney, type MoneyStyle } from '../money';

/** The round sums that people hand over, in whole units. */
const USUAL_STEPS = [1, 5, 10, 20, 50, 100];
const OTHER_STEPS: [currencies: string, steps: number[]][] = [
  ['KWD BHD OMR JOD TND', [1, 5, 10, 20]],
  ['INR MXN ZAR EGP TRY UAH SEK NOK DKK MAD', [10, 50, 100, 200, 500]],
  ['THB PHP HKD KES BDT NPR', [10, 50, 100, 500, 1000]],
  ['CZK RUB RSD PKR LKR NGN TWD', [100, 500, 1000, 5000]],
  ['JPY ISK XOF XAF', [100, 500, 1000, 5000, 10_000]],
  ['HUF CLP ARS KZT', [1000, 5000, 10_000, 20_000]],
  ['KRW COP IDR UGX', [1000, 5000, 10_000, 50_000, 100_000]],
  ['VND', [10_000, 50_000, 100_000, 200_000, 500_000]],
];

/** What a customer is likely to hand over for an amount, besides the amount itself. Smallest first. */
export function quickCash(due: number, { currency, currencyDigits }: Omit<MoneyStyle, 'locale'>): number[] {
  const steps = OTHER_STEPS.find(([currencies]) => currencies.includes(currency))?.[1] ?? USUAL_STEPS;
  let unit = 10 ** currencyDigits;
  // Nobody rounds a large sum to the nearest coin. This also suits a currency of small units that is not listed.
  while (due > 20 * unit * Math.max(...steps)) {
    unit *= 10;
  }
  const rounded = steps.map(step => Math.ceil(due / (step * unit)) * step * unit);
  return [...new Set(rounded)].filter(amount => amount > due).sort((a, b) => a - b);
}

/** The keypad's text after a digit, the decimal mark or `delete`. A key that would not leave an amount does nothing. */
export function pressKey(text: string, key: string, { locale, currencyDigits }: Omit<MoneyStyle, 'currency'>): string {
  if (key === 'delete') {
    return text.slice(0, -1);
  }
  const mark = decimalMark(locale);
  const next = `0${text}${key}`.replace(/^0+(?=\d)/, '');
  const [whole = '', fraction = '', ...extra] = next.split(mark);
  const fits = fraction.length <= currencyDigits && Number(whole) * 10 ** currencyDigits <= LIMITS.price;
  return fits && extra.length === 0 ? next : text;
}

/** The keypad's text as money, with no more decimals than were keyed: "$1,200", then "$1,200.", then "$1,200.5". */
export function formatKeyed(text: string, style: MoneyStyle): string {
  const [whole = ''] = text.split(decimalMark(style.locale));
  const money = formatMoney(Number(whole), { ...style, currencyDigits: 0 });
  return money.replace(/\p{N}(?=\P{N}*$)/u, lastDigit => lastDigit + text.slice(whole.length));
}
