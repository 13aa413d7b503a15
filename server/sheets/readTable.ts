import { readFile, stat } from 'node:fs/promises';
import { FILE_TOO_LARGE, IMPORT_LIMITS, RuleError } from '@baytill/domain';
import Papa from 'papaparse';
import { type Cell, cellText } from './cells';
import { readWorkbook } from './readWorkbook';

export interface TableRow {
  /** As a spreadsheet numbers it. */
  row: number;
  cells: Cell[];
}

export interface Table {
  headingRow: number;
  headings: string[];
  /** The rows below the headings that hold anything. */
  rows: TableRow[];
  /** The sheet that was read, where the workbook has several. */
  sheet?: string;
}

/** How many of a row's cells are headings that the caller knows. */
type CountHeadings = (texts: string[]) => number;

const ROWS_SEARCHED = 100;
const MOST_COLUMNS = 1000;

const filled = (texts: string[]) => texts.filter(Boolean).length;

/** Titles may stand above the headings. Where none is known, they are the first row of several cells. */
function findHeadings(rows: Cell[][], countHeadings: CountHeadings) {
  const top = rows.slice(0, ROWS_SEARCHED).map((cells, at) => {
    const texts = cells.slice(0, MOST_COLUMNS).map(cellText);
    const known = countHeadings(texts);
    return { at, texts, known, score: known > 1 ? known + 2 : Math.min(filled(texts), 2) };
  });
  return top.sort((a, b) => b.score - a.score)[0] ?? { at: 0, texts: [], known: 0, score: 0 };
}

function bestHeaded<T>(options: T[], rowsOf: (option: T) => Cell[][], countHeadings: CountHeadings): T {
  const known = options.map(option => findHeadings(rowsOf(option), countHeadings).known);
  return options[known.indexOf(Math.max(...known))]!;
}

function decode(bytes: Uint8Array, encoding: string): string {
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    // Node 20 reads windows-1252 as Latin-1 unless it streams.
    const text = decoder.decode(bytes, { stream: true }) + decoder.decode();
    if (!text.includes('\0')) {
      return text;
    }
  } catch {}
  throw new RuleError(
    `This file is not ${encoding} text. In your spreadsheet, choose Save As, then "CSV UTF-8" or .xlsx with no password.`,
    'encoding',
  );
}

function parseCsv(decoded: string, countHeadings: CountHeadings): string[][] {
  const text = decoded.replace(/\r\n?/g, '\n').replace(/^"?sep=."?\n/i, '');
  // A title or decimal commas mislead the parser's own guess, '', so known headings overrule it.
  const delimiter = bestHeaded(
    ['', ',', ';', '\t', '|'],
    tried => Papa.parse<string[]>(text, { delimiter: tried, preview: ROWS_SEARCHED }).data,
    countHeadings,
  );
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  const badQuote = errors.find(error => error.type === 'Quotes');
  if (badQuote) {
    throw new RuleError(`Row ${(badQuote.row ?? 0) + 1}: a quotation mark is out of place or never closed.`);
  }
  return data;
}

/** Reads a CSV file or an xlsx workbook. */
export async function readTable(bytes: Buffer, countHeadings: CountHeadings, encoding = 'UTF-8'): Promise<Table> {
  const sheets =
    bytes.toString('latin1', 0, 4) === 'PK\x03\x04'
      ? await readWorkbook(bytes)
      : [{ name: '', rows: parseCsv(decode(bytes, encoding), countHeadings) }];
  const { name, rows } = bestHeaded(sheets, sheet => sheet.rows, countHeadings);
  const { at, texts: headings, score } = findHeadings(rows, countHeadings);
  if (score === 0) {
    throw new RuleError('This file is empty.');
  }
  // A printed list repeats its headings on each page.
  const isData = ({ cells }: TableRow) =>
    cells.some(cell => cellText(cell)) && headings.some((heading, index) => heading !== cellText(cells[index]));
  return {
    headingRow: at + 1,
    headings,
    rows: rows
      .map((cells, index) => ({ cells, row: index + 1 }))
      .slice(at + 1)
      .filter(isData),
    sheet: sheets.filter(sheet => sheet.rows.length > 0).length > 1 ? name : undefined,
  };
}

export async function readSheetFile(path: string): Promise<Buffer> {
  if ((await stat(path)).size > IMPORT_LIMITS.bytes) {
    throw new RuleError(FILE_TOO_LARGE);
  }
  return readFile(path);
}
