import {
  type ColumnMatch,
  IMPORT_FIELDS,
  IMPORT_LIMITS,
  type ImportKind,
  type ImportPreview,
  known,
  type RowProblem,
  RuleError,
} from '@baytill/domain';
import { cellText } from '../../sheets/cells';
import { readTable, type Table, type TableRow } from '../../sheets/readTable';
import { columnsHeaded, countHeadings, firstValue, matchColumns } from './columns';
import { type CustomerRow, readCustomers } from './customers';
import { figureReader } from './figures';
import { type ItemRow, readItems } from './items';
import { withoutRepeats } from './repeats';
import { isYes, shortened, SKIPPED } from './RowCells';
import { tickColumns } from './ticks';
import { flattenExport, hasSeveralStores, tillOf } from './tills';

export interface ReadRequest {
  kind: ImportKind;
  bytes: Buffer;
  locale: string;
  currencyDigits: number;
  columns?: ColumnMatch;
}

/** All that a file says, before it is compared with the shop. */
export interface Reading extends Pick<ImportPreview, 'till' | 'headings' | 'columns' | 'unmatched' | 'notes'> {
  items: ItemRow[];
  customers: CustomerRow[];
  problems: RowProblem[];
  /** The rows of which nothing comes in. */
  skipped: { row: number; name: string }[];
}

const FIGURE_FIELDS = ['price', 'cost', 'stock', 'lowStock', 'dues'];

function unmatchedOf(kind: ImportKind, columns: ColumnMatch): string[] {
  const { name, price } = IMPORT_FIELDS.items;
  const hasName = ['name', 'lastName', 'company'].some(field => field in columns);
  return [...(hasName ? [] : [name]), ...(kind === 'customers' || 'price' in columns ? [] : [price])];
}

const notesOn = (kind: ImportKind, { sheet, headings, headingRow, rows }: Table) =>
  known(
    sheet && `This workbook has several sheets. Only “${sheet}” is read.`,
    countHeadings(kind)(headings) === 0 &&
      `Row ${headingRow} is taken as the headings. If it is not, add a row of headings above it.`,
    columnsHeaded(headings, 'archived').some(at => rows.some(({ cells }) => isYes(cells[at]))) &&
      'Archived items come in too. To leave them out, delete their rows from the file.',
    hasSeveralStores(headings) && 'This file has several stores. Check that price and stock come from the right one.',
  );

/** A last row that sums the list is no item and no customer. */
function withoutTotal(rows: TableRow[], problems: RowProblem[]): TableRow[] {
  const last = rows.at(-1);
  if (!last || !/^((grand )?totals?|sum)\s*:?$/i.test(last.cells.map(cellText).find(Boolean)!)) {
    return rows;
  }
  problems.push({ row: last.row, message: `This looks like the total of the list. ${SKIPPED}` });
  return rows.slice(0, -1);
}

export async function readImport({ kind, bytes, locale, currencyDigits, ...request }: ReadRequest): Promise<Reading> {
  const table = await readTable(bytes, countHeadings(kind));
  const { headings } = table;
  if (table.rows.length === 0) {
    throw new RuleError('This file has no rows below its headings.');
  }
  if (table.rows.length > IMPORT_LIMITS.rows) {
    const [most, found] = [IMPORT_LIMITS.rows, table.rows.length].map(count => count.toLocaleString('en'));
    throw new RuleError(`A file is limited to ${most} rows, and this has ${found}. Split it and import each part.`);
  }
  const columns = request.columns ?? matchColumns(kind, table);
  const till = kind === 'items' ? tillOf(headings) : undefined;
  const ticks = tickColumns(headings, currencyDigits);
  const problems: RowProblem[] = [];
  const rows = till ? flattenExport(till, table, columns, ticks) : withoutTotal(table.rows, problems);
  const figureColumns = FIGURE_FIELDS.flatMap(field => columns[field] ?? []);
  const figures = rows.flatMap(({ cells }) => figureColumns.map(at => cells[at] ?? ''));
  const sheet = {
    headings,
    columns,
    currencyDigits,
    problems,
    readFigure: figureReader(figures, locale, Boolean(till)),
  };

  const items =
    kind === 'items' ? withoutRepeats(readItems({ ...sheet, kind }, rows, ticks), problems, Boolean(till)) : [];
  const customers = kind === 'customers' ? readCustomers({ ...sheet, kind }, rows, locale) : [];
  const skipped = new Set(problems.filter(({ message }) => message.endsWith(SKIPPED)).map(({ row }) => row));
  return {
    till,
    headings: headings.map((heading, at) => ({
      heading: heading.slice(0, 100),
      example: shortened(firstValue(table, at)),
    })),
    columns,
    unmatched: unmatchedOf(kind, columns),
    notes: notesOn(kind, table),
    items,
    customers,
    problems: problems.sort((a, b) => a.row - b.row),
    skipped: rows
      .filter(({ row }) => skipped.has(row))
      .map(({ row, cells }) => ({ row, name: shortened(cellText(cells[columns.name ?? 0])) })),
  };
}
