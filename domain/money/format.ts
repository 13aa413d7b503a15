export interface MoneyStyle {
  locale: string;
  currency: string;
  currencyDigits: number;
}

// Making a formatter costs far more than using one, most of all on Hermes.
const formatters = new Map<string, Intl.NumberFormat>();

function formatter(locale: string, options: Intl.NumberFormatOptions): Intl.NumberFormat {
  const key = locale + JSON.stringify(options);
  let made = formatters.get(key);
  if (!made) {
    made = new Intl.NumberFormat(locale, options);
    formatters.set(key, made);
  }
  return made;
}

const fixed = (digits: number) => ({ minimumFractionDigits: digits, maximumFractionDigits: digits });

export const formatMoney = (minor: number, { locale, currency, currencyDigits }: MoneyStyle) =>
  // Adding zero turns a negated 0 into a plain one.
  formatter(locale, { style: 'currency', currency, ...fixed(currencyDigits) }).format(minor / 10 ** currencyDigits + 0);

/** An amount as a field shows it for editing: no sign of currency, no grouping. */
export const amountAsText = (minor: number, { locale, currencyDigits }: MoneyStyle) =>
  (minor / 10 ** currencyDigits).toFixed(currencyDigits).replace('.', decimalMark(locale));

/** A quantity or rate as a field shows it for editing. */
export const numberAsText = (value: number, locale: string) => String(value).replace('.', decimalMark(locale));

export const formatNumber = (value: number, locale: string) =>
  formatter(locale, { maximumFractionDigits: 4 }).format(value);

/** Basis points as a number of percent, free of binary noise. */
export const percentOf = (basisPoints: number) => Math.round(basisPoints * 100) / 10_000;

export const formatPercent = (basisPoints: number, locale: string) =>
  `${formatNumber(percentOf(basisPoints), locale)}%`;

export const decimalMark = (locale: string) => (formatNumber(1.5, locale).includes(',') ? ',' : '.');
