import { readFile, stat } from 'node:fs/promises';
import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';

const MOST_BYTES = 20_000_000;

const XLSX = '504b0304';
const OLD_XLS = 'd0cf11e0';
const UTF_16: Record<string, string> = { fffe: 'utf-16le', feff: 'utf-16be' };

function decode(bytes: Buffer, encoding: string): string {
  const decoder = new TextDecoder(UTF_16[bytes.toString('hex', 0, 2)] ?? encoding, { fatal: true });
  try {
    // Node 20 reads windows-1252 as Latin-1 unless it streams.
    return decoder.decode(bytes, { stream: true }) + decoder.decode();
  } catch {
    throw new Error(
      `The file is not ${encoding} text. Save it as "CSV UTF-8" or .xlsx, or add a flag such as --encoding windows-1252.`,
    );
  }
}

function parseCsv(text: string): string[][] {
  const body = text.replace(/\r\n?/g, '\n').replace(/^"?sep=."?\n/i, '');
  const { data, errors } = Papa.parse<string[]>(body, { delimiter: /[,;\t|]/.exec(body)?.[0] ?? ',' });
  if (errors[0]) {
    throw new Error(`Row ${(errors[0].row ?? 0) + 1}: a quotation mark is out of place or never closed.`);
  }
  return data;
}

/** The cells of a CSV file or of a workbook's first sheet, blank rows included. */
export async function readTable(path: string, encoding = 'UTF-8'): Promise<string[][]> {
  if ((await stat(path)).size > MOST_BYTES) {
    throw new Error(`A file is limited to ${MOST_BYTES / 1e6} MB. Split it and load each part.`);
  }
  const bytes = await readFile(path);
  const kind = bytes.toString('hex', 0, 4);
  if (kind === OLD_XLS) {
    throw new Error('This is an old or password-protected Excel file. Save it as a plain .xlsx or as CSV.');
  }
  if (kind !== XLSX) {
    return parseCsv(decode(bytes, encoding));
  }
  const rows = await readSheet(bytes, { parseNumber: digits => digits }).catch(() => {
    throw new Error('This is not a workbook that can be read. Save it as .xlsx or as CSV.');
  });
  return rows.map(row => row.map(cell => String(cell ?? '')));
}
