import { type ColumnMatch, type ImportPreview } from '@baytill/domain';
import { type Cell, cellText } from '../../sheets/cells';
import type { Table, TableRow } from '../../sheets/readTable';
import { columnsHeaded } from './columns';
import type { TickColumns } from './ticks';

type Till = NonNullable<ImportPreview['till']>;

/** A till's export has a column from each of its lists. */
const MARKS: Record<Till, string[]> = {
  Loyverse: ['handle', 'sku, ref', 'name, nombre'],
  Square: ['token, reference handle', 'item name', 'variation name'],
};

export const tillOf = (headings: string[]) =>
  (Object.keys(MARKS) as Till[]).find(till => MARKS[till].every(names => columnsHeaded(headings, names).length > 0));

const LAYOUTS: Record<Till, { parent: string; variant: string; prices: string }> = {
  Loyverse: {
    parent: 'handle',
    variant: [1, 2, 3].map(n => `option ${n} value, opción ${n} valor`).join(),
    prices: 'default price, precio por defecto, precio predeterminado, price, precio',
  },
  Square: { parent: 'item name', variant: 'variation name', prices: 'price*' },
};

/** What Square calls the variation that every item starts with. */
const PLAIN_VARIATION = /^(regular( price)?|default title)$/i;

/** Square lists paths such as "Parts > Filters, Offers", and adds an id to a name that is used twice. */
const squareCategory = (text: string, isList: boolean) =>
  (isList ? text.split(/(?<!\\),/)[0]! : text)
    .split(/ > /)
    .at(-1)!
    .replace(/ \([A-Z0-9]{24}\)$/, '')
    .replace(/\\([,>])/g, '$1');

/** Turns a till's export into the rows of a plain sheet: one complete row for each thing that is sold. */
export function flattenExport(
  till: Till,
  { headings, rows }: Table,
  columns: ColumnMatch,
  { taxes, modifiers }: TickColumns,
): TableRow[] {
  const headed = (names: string) => columnsHeaded(headings, names);
  const textsAt = (cells: Cell[], at: number[]) => at.map(column => cellText(cells[column])).filter(Boolean);
  const parentAt = headed(LAYOUTS[till].parent);
  const variantAt = headed(LAYOUTS[till].variant);
  const pricesAt = headed(LAYOUTS[till].prices);
  const componentAt = headed('sku of included item, ref del componente');
  const ownAt = [...headed('sku, ref, name, nombre'), ...variantAt];
  const categoriesAt = headed('categories');
  const { name, price, category, tracksStock, type } = columns;
  const inherited = [name, category, tracksStock, type, ...[...taxes, ...modifiers].map(({ at }) => at)].filter(
    at => at !== undefined,
  );

  // The further parts of a composite item have rows of their own.
  const isSold = ({ cells }: TableRow) => textsAt(cells, ownAt).length > 0 || textsAt(cells, componentAt).length === 0;
  const firstVariants = new Map<string, Cell[]>();

  return rows.filter(isSold).map(({ row, cells: given }) => {
    const cells = [...given];
    const [parent = `row ${row}`] = textsAt(cells, parentAt);
    const first = firstVariants.get(parent) ?? given;
    firstVariants.set(parent, first);
    // Only an item's first variant carries what they share.
    for (const at of inherited.filter(column => !cellText(cells[column]) && column < cells.length)) {
      cells[at] = first[at] ?? '';
    }
    const variant = textsAt(cells, variantAt).join(' / ');
    const itemName = name === undefined ? '' : cellText(cells[name]);
    const isPlain = till === 'Square' && (variant === itemName || PLAIN_VARIATION.test(variant));
    if (itemName && variant && !isPlain) {
      cells[name!] = `${itemName} ${variant}`;
    }
    // Both tills ask at the sale for a price that is blank. A row that stops short of it is cut off, not blank.
    if (price !== undefined && price < cells.length && !cellText(cells[price])) {
      cells[price] = cells[pricesAt.find(at => cellText(cells[at])) ?? -1] ?? 'variable';
    }
    if (till === 'Square' && category !== undefined) {
      const at = [category, ...categoriesAt].find(column => cellText(cells[column]));
      cells[category] = at === undefined ? '' : squareCategory(cellText(cells[at]), categoriesAt.includes(at));
    }
    return { row, cells };
  });
}

/** An export of several stores has a stock column for each. */
export const hasSeveralStores = (headings: string[]) =>
  columnsHeaded(headings, 'in stock, en inventario, current quantity*').length > 1;
