import { currencyDigits } from './currency';
import { decimalMark } from './format';

interface AmountOptions {
  locale: string;
  digits: number;
  /** Whether a minus sign is allowed. */
  signed?: boolean;
}

const CURRENCY_SIGN = /^(?:[A-Z]{0,3}\p{Sc}|kr|zł|Kč|Ft|lei|Fr|Rs|Rp|RM|R|KSh|S\/|đ|лв|руб|грн|บาท)?\.?$/iu;
const isCurrencySign = (text: string) =>
  text !== '.' && (CURRENCY_SIGN.test(text) || currencyDigits(text) !== undefined);

// Arabic and Persian keypads type their own digits and marks.
const inAsciiDigits = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/[٬'’]/g, ' ')
    .replace(/−/g, '-');

/** Groups of three, or India's groups of two before the last three. */
const GROUPED = /^[1-9]\d{0,2}([., ])(?:(?:\d{3}\1)*|(?:\d{2}\1)+)\d{3}$/;

function splitAtDecimal(figure: string, locale: string): [whole: string, fraction: string] {
  const at = Math.max(figure.lastIndexOf('.'), figure.lastIndexOf(','));
  const mark = figure.charAt(at);
  const onlyGroups = GROUPED.test(figure) && (figure.indexOf(mark) < at || mark !== decimalMark(locale));
  return at < 0 || onlyGroups ? [figure, ''] : [figure.slice(0, at).replaceAll(mark, '?'), figure.slice(at + 1)];
}

/** Reads a typed amount into minor units. Null if it is not one, or has too many decimals. */
export function parseAmount(text: string, { locale, digits, signed = false }: AmountOptions): number | null {
  const match = /^(-?)((?:[^\d.,-]*\p{L}\.|[^\d.,-]*) *)(-?)([.,]?\d(?:[\d., ]*\d)?[.,]?)(\D*)$/u.exec(
    text.length > 100 ? '' : inAsciiDigits(text).trim(),
  );
  if (!match) {
    return null;
  }
  const [, outerMinus = '', before = '', innerMinus = '', figure = '', after = ''] = match;
  const minus = outerMinus + innerMinus;
  const [whole, fraction] = splitAtDecimal(figure, locale);
  const readable =
    isCurrencySign(before.trim()) &&
    isCurrencySign(after.trim()) &&
    minus.length <= (signed ? 1 : 0) &&
    (/^\d*$/.test(whole) || GROUPED.test(whole)) &&
    /^\d*$/.test(fraction) &&
    fraction.length <= digits;
  const minor = Number(minus + (whole.replace(/\D/g, '') + fraction.padEnd(digits, '0')));
  return readable && Number.isSafeInteger(minor) ? minor + 0 : null;
}
