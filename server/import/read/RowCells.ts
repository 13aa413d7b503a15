import {
  type ColumnMatch,
  foldText,
  IMPORT_FIELDS,
  type ImportField,
  type ImportKind,
  LIMITS,
  type RowProblem,
  typed,
} from '@baytill/domain';
import type { z } from 'zod';
import { type Cell, cellText, isRoundedCode } from '../../sheets/cells';
import type { TableRow } from '../../sheets/readTable';
import type { FigureReader } from './figures';

/** What all the rows of a file are read with. */
export interface Sheet<Kind extends ImportKind> {
  kind: Kind;
  headings: string[];
  columns: ColumnMatch;
  currencyDigits: number;
  readFigure: FigureReader;
  problems: RowProblem[];
}

export const isYes = (cell?: Cell) => /^(y|yes|true|1|x|s|si|ja|oui)$/.test(foldText(cellText(cell)));
export const isNo = (cell?: Cell) => /^(n|no|false|0|none|nein|non)$/.test(foldText(cellText(cell)));

export const shortened = (text: string) =>
  text.length > 40 ? `${[...text.slice(0, 41)].slice(0, -1).join('')}…` : text;

/** Ends the report of a problem that keeps its whole row out. */
export const SKIPPED = 'The row is skipped.';

const NOTHING = /^([-–—]+|n\/a|null)$/i;
const MOST_STOCK = 1e9;

/** Reads one row's fields. A blank cell gives undefined. So does a bad one, which is reported. */
export class RowCells<Kind extends ImportKind> {
  readonly row: number;
  readonly cells: Cell[];
  readonly sheet: Sheet<Kind>;
  /** Ends each report. */
  outcome = SKIPPED;

  constructor(sheet: Sheet<Kind>, { row, cells }: TableRow) {
    this.sheet = sheet;
    this.row = row;
    this.cells = cells;
  }

  report(cause: string): undefined {
    this.sheet.problems.push({ row: this.row, message: `${cause} ${this.outcome}` });
  }

  /** `fault` follows the cell's value in a sentence. */
  refuse(field: ImportField<Kind>, fault: string): undefined {
    const label = String(IMPORT_FIELDS[this.sheet.kind][field]).replace(/^.(?![A-Z])/, first => first.toLowerCase());
    return this.report(`The ${label.replace('in stock', 'stock')} “${shortened(this.raw(field))}” ${fault}.`);
  }

  /** A separator inside a cell that lacks quotation marks pushes the rest of its row along. */
  isAligned(): boolean {
    const spills = this.cells.slice(this.sheet.headings.length).some(cell => cellText(cell));
    if (spills) {
      this.report('This row has more cells than there are headings. Put quotation marks around text with a comma.');
    }
    return !spills;
  }

  has = (field: ImportField<Kind>) => field in this.sheet.columns;

  cell = (field: ImportField<Kind>) => (this.has(field) ? this.cells[this.sheet.columns[field]!] : undefined);

  /** On one line. People write a dash or "n/a" for a detail that they lack. */
  raw(field: ImportField<Kind>): string {
    const text = cellText(this.cell(field)).replace(/[\p{Cc}\u00a0]+/gu, ' ');
    return field !== 'name' && NOTHING.test(text) ? '' : text;
  }

  /** By the rule that the app's own form has for it. */
  parsed<T>(field: ImportField<Kind>, rule: z.ZodType<T | null, string>, text = this.raw(field)): T | undefined {
    const result = text ? rule.safeParse(text) : undefined;
    return result?.error
      ? this.refuse(field, `cannot be used. ${result.error.issues[0]!.message.replace(/\.$/, '')}`)
      : (result?.data ?? undefined);
  }

  label = (field: ImportField<Kind>) => this.parsed(field, typed.label);

  lines = (field: ImportField<Kind>) => this.parsed(field, typed.text, cellText(this.cell(field)));

  code = (field: ImportField<Kind>, rule: z.ZodType<string | null, string> = typed.label) =>
    isRoundedCode(this.raw(field))
      ? this.refuse(field, 'was rounded by a spreadsheet. Use the original file, or format the column as text')
      : this.parsed(field, rule);

  yesOrNo(field: ImportField<Kind>): boolean | undefined {
    const text = this.raw(field);
    if (isYes(text) || isNo(text)) {
      return isYes(text);
    }
    return text ? this.refuse(field, 'must be Yes or No') : undefined;
  }

  figure(field: ImportField<Kind>, digits: number, most: number, signed = false): number | undefined {
    if (!this.raw(field)) {
      return undefined;
    }
    const value = this.sheet.readFigure(this.cell(field)!, digits);
    if (typeof value === 'string') {
      return this.refuse(field, value);
    }
    if (value < 0 && !signed) {
      return this.refuse(field, 'is below zero');
    }
    return Math.abs(value) > most ? this.refuse(field, 'is too large') : value;
  }

  amount = (field: ImportField<Kind>, signed = false) =>
    this.figure(field, this.sheet.currencyDigits, LIMITS.price, signed);

  quantity(field: ImportField<Kind>, signed = false): number | undefined {
    const thousandths = this.figure(field, 3, MOST_STOCK * 1000, signed);
    return thousandths && thousandths / 1000;
  }
}
