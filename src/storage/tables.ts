import { dictionaryOf, groupBy } from '@baytill/domain';
import { type Readable, readTexts } from './inBatches';
import { indexTable, LEVELS_TABLE, RESIDENT_PREFIX } from './keys';

// A table maps keys to rows. A small one is a single stored value. A bucket that
// outgrows its size splits in four by the hash of its rows' keys, and the table's
// own key then lists the paths that have split. So no value grows without bound,
// and changing a row rewrites one small bucket however large the table is.

export type Rows<Row = unknown> = Record<string, Row>;

export const EMPTY_BUCKET = '[]';
export const BRANCHES = ['0', '1', '2', '3'];

/** In characters. Tables that are read whole get large buckets; those that each line of a sale writes get small ones. */
const BUCKET_SIZES: [prefix: string, size: number][] = [
  [RESIDENT_PREFIX, 96_000],
  [indexTable('receipts'), 10_000],
  [indexTable('balances'), 6_000],
  [indexTable('dayItems'), 2_200],
  [LEVELS_TABLE, 1_500],
  [indexTable('stock'), 1_000],
];

export const bucketSize = (table: string) => BUCKET_SIZES.find(([prefix]) => table.startsWith(prefix))?.[1] ?? 3_000;

export const bucketKey = (table: string, path: string) => (path ? `${table}#${path}` : table);

/* eslint-disable no-bitwise -- FNV-1a, read two bits at a time from the top. */
function hashOf(rowKey: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < rowKey.length; index++) {
    hash = Math.imul(hash ^ rowKey.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

/** The bucket that a row belongs in. */
export function pathOf(rowKey: string, splits: ReadonlySet<string>): string {
  if (splits.size === 0) {
    return '';
  }
  const hash = hashOf(rowKey);
  let path = '';
  while (splits.has(path)) {
    path += (hash >>> (30 - 2 * path.length)) & 3;
  }
  return path;
}
/* eslint-enable no-bitwise */

/** Parts of about `size` keys that share few buckets, so that a table can be filled in steps without being rewritten in each. */
export function byBuckets(rowKeys: readonly string[], size: number): string[][] {
  const width = 2 ** 32 / Math.ceil(rowKeys.length / size);
  return [...groupBy(rowKeys, key => Math.floor(hashOf(key) / width)).values()];
}

/** The hash has no more bits past this depth. */
export const DEEPEST = 16;

/**
 * A bucket is stored as a list of these: a key and its row, or just the row where its id is the key.
 * As one object it would be slow to parse, since engines make a hidden class for each new key.
 */
type StoredRow = [key: string, row: unknown] | { id: string };

const entryOf = (stored: StoredRow): [string, unknown] => (Array.isArray(stored) ? stored : [stored.id, stored]);
const parseBucket = (text: string | null | undefined): StoredRow[] => JSON.parse(text ?? EMPTY_BUCKET);

export const rowsIn = (text: string | null) => new Map(parseBucket(text).map(entryOf));

export function bucketText(rows: ReadonlyMap<string, unknown>): string {
  const stored: unknown[] = [];
  rows.forEach((row, key) => stored.push((row as { id?: string }).id === key ? row : [key, row]));
  return JSON.stringify(stored);
}

/** A table's own key holds its one bucket, or else the paths that have split, starting with the empty one. */
export const splitsIn = (head: string | null): Set<string> => new Set(head?.startsWith('[""') ? JSON.parse(head) : []);

const leafPaths = (splits: Set<string>) =>
  [...splits].flatMap(path => BRANCHES.map(branch => path + branch)).filter(path => !splits.has(path));

/** Whole tables, in two reads at most. */
async function readStored(store: Readable, tables: readonly string[]): Promise<StoredRow[][]> {
  const heads = await readTexts(store, tables);
  const leafKeys = heads.map((head, index) => leafPaths(splitsIn(head)).map(path => bucketKey(tables[index]!, path)));
  const leaves = await readTexts(store, leafKeys.flat());
  let next = 0;
  return leafKeys.map((keys, index) =>
    keys.length > 0 ? keys.flatMap(() => parseBucket(leaves[next++])) : parseBucket(heads[index]),
  );
}

export const readEntries = async <Row>(store: Readable, table: string) =>
  (await readStored(store, [table]))[0]!.map(entryOf) as [string, Row][];

export const readTables = async <Row>(store: Readable, tables: readonly string[]) =>
  (await readStored(store, tables)).map(stored => dictionaryOf(stored.map(entryOf)) as Rows<Row>);

/** Without their keys, which saves making an object that has thousands. */
export const readLists = async <Row>(store: Readable, tables: readonly string[]) =>
  (await readStored(store, tables)).map(stored => stored.map(row => (Array.isArray(row) ? row[1] : row) as Row));
