import { readFileSync } from 'node:fs';
import path from 'node:path';
import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';

export const samplePath = (name: string) => path.join(__dirname, 'samples', `${name}.csv`);
export const sample = (name: string) => readFileSync(samplePath(name), 'utf8');

const csvOf = (count: number, headings: string, rowAt: (n: number) => unknown[]) =>
  Buffer.from(`${headings}\r\n${Papa.unparse(Array.from({ length: count }, (_, index) => rowAt(index + 1)))}`);

export const generatedBarcode = (n: number) => `0${777_000_000_000 + n}`;

/** A Loyverse export. Row n is "Part n", with 10 in stock. */
export const generatedItems = (count: number) =>
  csvOf(count, 'Handle,SKU,Name,Category,Cost,Barcode,Track stock,Price [Main],In stock [Main],Low stock [Main]', n => [
    ...[`part-${n}`, 100_000 + n, `Part ${n}`, `Shelf ${n % 20}`, '3.10', generatedBarcode(n)],
    ...['Y', (5 + (n % 9000) / 100).toFixed(2), '10.000', '2.000'],
  ]);

/** A vehicle in each row, two to a customer. One customer in five owes something. */
export const generatedCustomers = (count: number) =>
  csvOf(count, 'Customer,Mobile,Reg no,Make,Model,Owes', n => {
    const customer = Math.ceil(n / 2);
    return [`Customer ${customer}`, `0770${1_000_000 + customer}`, `AB ${n}`, 'Ford', 'Focus', n % 10 ? '' : '40.00'];
  });

const xml = (text: string) => text.replace(/[&<]/g, mark => `&#${mark.charCodeAt(0)};`);

function cellXml(value: string | number, column: number, row: number): string {
  const place = `${String.fromCharCode(65 + column)}${row}`;
  return typeof value === 'number'
    ? `<c r="${place}"><v>${value}</v></c>`
    : `<c r="${place}" t="inlineStr"><is><t>${xml(value)}</t></is></c>`;
}

/** The smallest xlsx file that holds these sheets, of up to 26 columns. A string is a sheet's rows as XML. */
export function workbookOf(...sheets: ((string | number)[][] | string)[]): Buffer {
  const each = (write: (n: number) => string) => sheets.map((_, index) => write(index + 1)).join('');
  const type = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const parts: Record<string, string> = {
    'xl/workbook.xml': `<workbook xmlns:r="${type}"><sheets>${each(n => `<sheet name="Sheet ${n}" sheetId="${n}" r:id="r${n}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each(n => `<Relationship Id="r${n}" Type="${type}/worksheet" Target="worksheets/sheet${n}.xml"/>`)}</Relationships>`,
  };
  sheets.forEach((rows, index) => {
    const data =
      typeof rows === 'string'
        ? rows
        : rows
            .map(
              (cells, at) =>
                `<row r="${at + 1}">${cells.map((cell, column) => cellXml(cell, column, at + 1)).join('')}</row>`,
            )
            .join('');
    parts[`xl/worksheets/sheet${index + 1}.xml`] = `<worksheet><sheetData>${data}</sheetData></worksheet>`;
  });
  return Buffer.from(zipSync(Object.fromEntries(Object.entries(parts).map(([name, text]) => [name, strToU8(text)]))));
}
