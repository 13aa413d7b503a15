import { decimalMark, parseAmount } from '@baytill/domain';
import { type Cell, cellText } from '../../sheets/cells';

type Mark = '.' | ',';

/** A whole number of 10^-digits, or why the cell is none: words that follow its value in a sentence. */
export type FigureReader = (cell: Cell, digits: number) => number | string;

const LOCALE_WITH = { '.': 'en', ',': 'de' };

/** Tills and accounts programs pad with zeros: 12.5000 is 12.50. */
const SPARE_DIGITS = 4;

/** Accountants write (40.00) for -40.00, and price lists 12,- for 12. */
const plainFigure = (text: string) => text.replace(/^\((.*)\)$/, '-$1').replace(/(\d)[.,][-–—]{1,2}(?=\D*$)/, '$1');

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

/** The decimal mark of figures such as 64,50, unless the file has both kinds. */
function markShown(cells: Cell[]): Mark | undefined {
  const shows = (pattern: RegExp) => cells.some(cell => typeof cell === 'string' && pattern.test(cell));
  const [point, comma] = [shows(/\d\.\d\d?(?![\d.,])/), shows(/\d,\d\d?(?![\d.,])/)];
  return point === comma ? undefined : point ? '.' : ',';
}

/**
 * Reads the figures of one file. Only one like 1,250 depends on the decimal mark: the shop's, or a point in a
 * till's export that no spreadsheet has saved again. Where the file's other figures disagree, it is not guessed.
 */
export function figureReader(figures: Cell[], locale: string, fromTill: boolean): FigureReader {
  const shown = markShown(figures);
  const mark = fromTill ? (shown ?? '.') : decimalMark(locale);
  return (cell, digits) => {
    const text = plainFigure(cellText(cell));
    if (typeof cell === 'number') {
      return readWith('.', text, digits);
    }
    const value = readWith(mark, text, digits);
    const other = shown && shown !== mark ? readWith(shown, text, digits) : value;
    return typeof value === 'number' && typeof other === 'number' && value !== other
      ? 'could be thousands or decimals. Write it with no thousands mark and no spare zeros'
      : value;
  };
}
