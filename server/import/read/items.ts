import { foldText, ITEM_TYPES, type ItemType, LIMITS, recordFields, sumOf, typed } from '@baytill/domain';
import { cellText } from '../../sheets/cells';
import type { TableRow } from '../../sheets/readTable';
import { isNo, isYes, RowCells, type Sheet } from './RowCells';
import type { NamedGroup, TickColumns } from './ticks';

/** Null is no tax, and 'default' the shop's own. */
export type RowTax = { name?: string; rateBp: number } | 'default' | null;

/** A field is undefined where the file does not say. */
export interface ItemRow {
  row: number;
  name?: string;
  /** Null is an open price. */
  price?: number | null;
  sku?: string;
  barcode?: string;
  category?: string;
  cost?: number;
  stock?: number;
  lowStock?: number;
  tracksStock?: boolean;
  tax?: RowTax;
  type?: ItemType;
  unit?: string;
  modifiers: NamedGroup[];
}

type Cells = RowCells<'items'>;

const TYPE_WORDS: Record<ItemType, RegExp> = {
  part: /^parts?$/,
  accessory: /^(accessory|accessories|accesorios?)$/,
  service: /^(services?|servicios?)$/,
  labour: /^(labou?r|manodeobra)$/,
};

export const typeNamed = (text = '') => ITEM_TYPES.find(type => TYPE_WORDS[type].test(foldText(text)));

function readPrice(cells: Cells): ItemRow['price'] {
  const text = cells.raw('price');
  if (/^(variable|open|open price)$/i.test(text)) {
    return null;
  }
  return text || !cells.has('price')
    ? cells.amount('price')
    : cells.report('There is no price. Type one, or “variable” to ask for it at each sale.');
}

/** An item has one tax, so several that are ticked become one of their sum. */
function tickedTax(cells: Cells, taxes: TickColumns['taxes']): RowTax | undefined {
  const ticked = taxes.filter(({ at }) => isYes(cells.cells[at]));
  const rateBp = Math.round(100 * sumOf(ticked, tax => tax.rateBp ?? NaN)) / 100;
  const name = ticked.map(tax => tax.name).join(' + ');
  if (!name) {
    return null;
  }
  return recordFields.rateBp.safeParse(rateBp).success
    ? { name: name.length > LIMITS.nameLength ? undefined : name, rateBp }
    : cells.report('Its taxes do not add up to a rate between 0% and 100%.');
}

function typedTax(cells: Cells): RowTax | undefined {
  const cell = cells.cell('taxRate');
  const text = cells.raw('taxRate');
  if (/^\D+$/.test(text) && (isYes(text) || isNo(text))) {
    return isYes(text) ? 'default' : null;
  }
  // A workbook holds a cell that shows 20% as 0.2.
  const isFraction = /^0?[.,]\d*[1-9]0*$/.test(text);
  if (isFraction && typeof cell !== 'number') {
    return cells.refuse('taxRate', 'could be a fraction or a percent. Write it with a % sign');
  }
  const rateBp = cells.parsed('taxRate', typed.taxRate, isFraction ? cellText(Number(cell) * 100) : text);
  const name = cells.label('taxName');
  if (rateBp === undefined) {
    return undefined;
  }
  return rateBp > 0 || name ? { name, rateBp } : null;
}

function readItem(cells: Cells, ticks: TickColumns): ItemRow | undefined {
  if (!cells.isAligned()) {
    return undefined;
  }
  const { problems } = cells.sheet;
  const problemsBefore = problems.length;
  if (!cells.raw('name') && (cells.has('name') || !(cells.raw('sku') || cells.raw('barcode')))) {
    return cells.report('There is no name.');
  }
  const price = readPrice(cells);
  const tax = ticks.taxes.length > 0 && !cells.has('taxRate') ? tickedTax(cells, ticks.taxes) : typedTax(cells);
  if (problems.length > problemsBefore) {
    return undefined;
  }

  if (cells.raw('name').length > LIMITS.nameLength) {
    cells.outcome = 'It is cut short.';
    cells.refuse('name', `has more than ${LIMITS.nameLength} characters`);
  }
  cells.outcome = 'The item comes in without it.';
  const tracksStock = cells.yesOrNo('tracksStock');
  const stock = tracksStock === false ? undefined : cells.quantity('stock', true);
  return {
    row: cells.row,
    name: cells.parsed('name', typed.label, cells.raw('name').slice(0, LIMITS.nameLength)),
    price,
    sku: cells.code('sku'),
    barcode: cells.code('barcode'),
    category: cells.label('category'),
    cost: cells.amount('cost'),
    stock,
    lowStock: cells.quantity('lowStock'),
    tracksStock: tracksStock ?? (stock === undefined ? undefined : true),
    tax,
    type: typeNamed(cells.raw('type')),
    unit: cells.label('unit'),
    modifiers: ticks.modifiers.filter(({ at }) => isYes(cells.cells[at])).map(({ group }) => group),
  };
}

export const readItems = (sheet: Sheet<'items'>, rows: TableRow[], ticks: TickColumns): ItemRow[] =>
  rows.flatMap(row => readItem(new RowCells(sheet, row), ticks) ?? []);
