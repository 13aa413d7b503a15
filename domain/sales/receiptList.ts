import type { ReceiptRow } from '../indexes';
import { type MoneyStyle, parseAmount } from '../money';
import { compareText, createMatcher, foldText, wordsOf } from '../search';

export const newestReceipts = (rows: readonly ReceiptRow[]) => [...rows].sort((a, b) => compareText(b.at, a.at));

export interface ReceiptDay {
  day: string;
  /** Newest first. */
  rows: readonly ReceiptRow[];
}

const { fold, seeking } = createMatcher<ReceiptRow>(row => [row.number, row.customerName, row.plate]);

/** Does a day's share of the first search ahead of it, so that years of days never hold the screen at once. */
export function readyForSearch({ rows }: ReceiptDay): void {
  fold(rows);
  amendmentsIn(rows);
}

/**
 * By number, customer, plate or amount: every exact number and amount, then the rest, each in the order of `days`.
 * The rest end with the day that brings them to `enough`, as one letter would find most of a shop's history.
 */
export function findReceipts(
  days: readonly ReceiptDay[],
  query: string,
  style: MoneyStyle,
  enough: number,
): ReceiptRow[] {
  const typed = parseAmount(query, { locale: style.locale, digits: style.currencyDigits, signed: true });
  const amount = Math.abs(typed ?? NaN);
  const words = wordsOf(query);
  const folded = words.join('');
  const digitsOnly = /^\d+$/.test(query.trim());
  // "86" may be a number, part of a plate, or 86 and some cents. "86.20" can only be an amount.
  const onlyAnAmount = typed !== null && /\d[.,]|\p{Sc}/u.test(query);
  const span = digitsOnly ? 10 ** style.currencyDigits : 1;
  const tail = `-${folded}`;
  const last = folded.slice(-1);
  // Folding is slow, so the cheap tests come first.
  const hasNumber = ({ number = '' }: ReceiptRow) =>
    number.endsWith(tail) ||
    (number.length === folded.length + 1 && number.endsWith(last) && foldText(number) === folded);
  const overBy = ({ total }: ReceiptRow) => Math.abs(total) - amount;
  const isExact = (row: ReceiptRow) => overBy(row) === 0 || (!onlyAnAmount && hasNumber(row));
  const mayBeExact = typed !== null || /\d$/.test(folded);
  const placesIn = onlyAnAmount ? () => [] : seeking(words);

  function foundIn(rows: readonly ReceiptRow[]): ReceiptRow[] {
    if (typed === null) {
      return placesIn(rows).map(place => rows[place]!);
    }
    const byText = new Set(placesIn(rows));
    return rows.filter((row, place) => byText.has(place) || (overBy(row) >= 0 && overBy(row) < span));
  }

  const exact: ReceiptRow[] = [];
  const rest: ReceiptRow[] = [];
  for (const { rows } of days) {
    if (rest.length < enough) {
      foundIn(rows).forEach(row => (isExact(row) ? exact : rest).push(row));
    } else if (mayBeExact) {
      exact.push(...rows.filter(isExact));
    }
  }
  return exact.concat(rest);
}

export type ReceiptMark = 'Refunded' | 'Part refunded' | 'Corrected';

const amendmentsByDay = new WeakMap<readonly ReceiptRow[], ReceiptRow[]>();

/** The few rows of a day that refund or correct another. */
function amendmentsIn(rows: readonly ReceiptRow[]): ReceiptRow[] {
  const found = amendmentsByDay.get(rows) ?? rows.filter(row => row.saleId || row.reversesId);
  amendmentsByDay.set(rows, found);
  return found;
}

/** Tells what has become of a receipt. `days` must reach from today back to that receipt's. */
export function receiptMarks(days: readonly Pick<ReceiptDay, 'rows'>[]): (row: ReceiptRow) => ReceiptMark | undefined {
  const refunded = new Map<string, number>();
  const corrected = new Set<string>();
  for (const { rows } of days) {
    for (const { saleId, reversesId, total, duplicate } of amendmentsIn(rows)) {
      if (saleId && !duplicate) {
        refunded.set(saleId, (refunded.get(saleId) ?? 0) - total);
      } else if (reversesId) {
        corrected.add(reversesId);
      }
    }
  }
  return ({ id, total }) => {
    if (refunded.has(id)) {
      return refunded.get(id)! < total ? 'Part refunded' : 'Refunded';
    }
    return corrected.has(id) ? 'Corrected' : undefined;
  };
}
