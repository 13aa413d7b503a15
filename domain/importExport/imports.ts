import { z } from 'zod';

export const IMPORT_LIMITS = { rows: 50_000, bytes: 20 * 2 ** 20 } as const;

export const FILE_TOO_LARGE = 'A file is limited to 20 MB. Split it and import each part.';

/** What a column can hold. Exports use these names as their headings. */
export const IMPORT_FIELDS = {
  items: {
    name: 'Name',
    price: 'Price',
    sku: 'SKU',
    barcode: 'Barcode',
    category: 'Category',
    cost: 'Cost',
    stock: 'In stock',
    lowStock: 'Low stock',
    tracksStock: 'Track stock',
    taxRate: 'Tax rate',
    taxName: 'Tax name',
    type: 'Item type',
    unit: 'Unit',
  },
  customers: {
    name: 'Name',
    lastName: 'Last name',
    company: 'Company',
    phone: 'Phone',
    email: 'E-mail',
    dues: 'Dues',
    plate: 'Plate',
    make: 'Make',
    model: 'Model',
    year: 'Year',
    vin: 'VIN',
    colour: 'Colour',
    odometer: 'Odometer',
    serviceDay: 'Next service date',
    serviceOdometer: 'Next service odometer',
    address: 'Address',
    town: 'Town',
    postcode: 'Postcode',
    taxNumber: 'Tax number',
    taxExempt: 'Tax exempt',
    notes: 'Notes',
    reference: 'Customer ID',
  },
} as const;

export const importKind = z.enum(['items', 'customers']);
export type ImportKind = z.infer<typeof importKind>;
export type ImportField<Kind extends ImportKind> = keyof (typeof IMPORT_FIELDS)[Kind] & string;

/** For each field that the file holds, its column, counted from 0. */
const columnMatchSchema = z.record(z.string(), z.int().min(0));
export type ColumnMatch = z.infer<typeof columnMatchSchema>;

/** What the owner has decided about a file. */
export interface ImportChoices {
  /** Without it, columns are matched by their headings. */
  columns?: ColumnMatch;
  /** Whether the file's stock replaces the level of items that already have one. */
  recount?: boolean;
}

/** Rows are numbered as a spreadsheet shows them. */
const rowProblem = z.object({ row: z.int(), message: z.string() });
export type RowProblem = z.infer<typeof rowProblem>;

const previewRow = z.object({
  row: z.int(),
  name: z.string(),
  detail: z.string(),
  /** An item's price, null if it is open, or a customer's opening dues. */
  amount: z.int().nullish(),
});
export type PreviewRow = z.infer<typeof previewRow>;

const firstOf = <Entry extends z.ZodType>(entry: Entry) => z.object({ count: z.int(), first: z.array(entry) });

export const importPreviewSchema = z.object({
  till: z.enum(['Loyverse', 'Square']).optional(),
  headings: z.array(z.object({ heading: z.string(), example: z.string() })),
  columns: columnMatchSchema,
  /** The names of the fields without which nothing can be added, where they have no column. */
  unmatched: z.array(z.string()),
  added: firstOf(previewRow),
  changed: firstOf(previewRow),
  /** Already in the shop just as the file has them, or left out for a problem. */
  skipped: firstOf(previewRow),
  problems: firstOf(rowProblem),
  /** What comes in with them, such as "3 vehicles". */
  extras: z.array(z.string()),
  notes: z.array(z.string()),
  /** How many items the choice to `recount` bears on. */
  recountable: z.int(),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const importProgressSchema = z.object({
  id: z.string(),
  state: z.enum(['running', 'done', 'stopped']),
  done: z.int(),
  total: z.int(),
});
export type ImportProgress = z.infer<typeof importProgressSchema>;
