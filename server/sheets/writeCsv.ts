import { amountAsText, decimalMark, type MoneyStyle, numberAsText, percentOf } from '@baytill/domain';
import Papa from 'papaparse';
import { NEEDS_APOSTROPHE } from './cells';

/** A number or a date, which a spreadsheet is meant to read as one. A string is users' text. */
export const bare = (text: string) => ({ bare: text });

export type CsvRow = (string | ReturnType<typeof bare> | null | undefined)[];

const orBlank = (write: (value: number) => string) => (value: number | null | undefined) =>
  typeof value === 'number' ? bare(write(value)) : null;

/** Figures as a spreadsheet in the shop's locale reads them. */
export const figuresFor = (style: MoneyStyle) => ({
  money: orBlank(minor => amountAsText(minor, style)),
  number: orBlank(value => numberAsText(value, style.locale)),
  rate: orBlank(basisPoints => `${numberAsText(percentOf(basisPoints), style.locale)}%`),
});

// Papa's own escapeFormulae cannot tell the amount -5,00 from the same text in a name.
const written = (cell: CsvRow[number]) =>
  typeof cell === 'string' ? cell.replace(NEEDS_APOSTROPHE, "'$&") : (cell?.bare ?? '');

/** Quotes keep text whole in a spreadsheet that splits on the other separators too. */
const quotes = (text: string) => /[;\t]|,(?!\d+%?$)/.test(text);

export async function* writeCsv(pages: AsyncIterable<CsvRow[]>, locale: string): AsyncGenerator<string> {
  const delimiter = decimalMark(locale) === ',' ? ';' : ',';
  // Without the byte-order mark, Excel does not read it as UTF-8.
  yield '\ufeff';
  for await (const rows of pages) {
    if (rows.length > 0) {
      yield `${Papa.unparse(
        rows.map(row => row.map(written)),
        { delimiter, quotes },
      )}\r\n`;
    }
  }
}
