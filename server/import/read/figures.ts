import { decimalMark, parseAmount } from '@baytill/domain';
import { type Cell, cellText } from '../../sheets/cells';

type Mark = '.' | ',';

/** A whole number of 10^-digits, or why the cell is none: words that follow its value in a sentence. */
export type FigureReader = (cell: Cell, digits: number) => number | string;

const LOCALE_WITH = { '.': 'en', ',': 'de' };

/** Tills and accounts programs pad with zeros: 12.5000 is 12.50. */
const SPARE_DIGITS = 4;

/** Accountants write (40.00) or 40.00- for -40.00, and price lists 12,- for 12. */
const plainFigure = (text: string) =>
  text.replace(/^\((.*)\)$|^(.*\d)-$/, '-$1$2').replace(/(\d)[.,][-–—]{1,2}(?=\D*$)/, '$1');

function readWith(mark: Mark, text: string, digits: number): number | string {
  const padded = parseAmount(text, { locale: LOCALE_WITH[mark], digits: digits + SPARE_DIGITS, signed: true });
  if (padded !== null && padded % 10 ** SPARE_DIGITS === 0) {
    return padded / 10 ** SPARE_DIGITS;
  }
  if (padded === null && !/^\d{1,9}[.,]\d+$/.test(text)) {
    return 'cannot be read as a number';
  }
  return digits === 0 ? 'must be a whole number' : `has more than ${digits} decimals`;
}

const isOnlyGuessed = (value: number | string, other: number | string) =>
  typeof value === 'number' && typeof other === 'number' && value !== other;

/**
 * Reads the figures of one file. Only one like 1,250 depends on the decimal mark, which is the shop's.
 * A till writes a point, which a spreadsheet may have made a comma. Where the file gives reason to doubt, it is not guessed.
 */
export function figureReader(figures: Cell[], locale: string, fromTill: boolean): FigureReader {
  const shows = (pattern: RegExp) => figures.some(cell => typeof cell === 'string' && pattern.test(cell));
  const shown = { '.': shows(/\d\.\d\d?(?![\d.,])/), ',': shows(/\d,\d\d?(?![\d.,])/) };
  const usual = fromTill ? '.' : decimalMark(locale);
  const rival = usual === '.' ? ',' : '.';

  return (cell, digits) => {
    const text = plainFigure(cellText(cell));
    const savedAgain = fromTill && text.includes(',');
    if (typeof cell === 'number' || (savedAgain && shown[','])) {
      return readWith(savedAgain ? ',' : '.', text, digits);
    }
    const value = readWith(usual, text, digits);
    const inDoubt = savedAgain || (shown[rival] && !shown[usual]);
    return inDoubt && isOnlyGuessed(value, readWith(rival, text, digits))
      ? 'could be thousands or decimals. Write it with no thousands mark and no spare zeros'
      : value;
  };
}
