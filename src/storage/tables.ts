import type { KeyValueStore } from '../devices/KeyValueStore';
import { readTexts } from './inBatches';
import { indexTable, RESIDENT_PREFIX } from './keys';

// A table maps keys to rows. A small one is a single stored value. A bucket that
// outgrows its size splits in four by the hash of its rows' keys, and the table's
// own key then lists the paths that have split. So no value grows without bound,
// and changing a row rewrites one small bucket however large the table is.

export type Rows<Row = unknown> = Record<string, Row>;

export const BRANCHES = ['0', '1', '2', '3'];

/** In characters. Tables that are read whole get large buckets; those that every sale writes get small ones. */
export function bucketSize(table: string): number {
  if (table.startsWith(RESIDENT_PREFIX)) {
    return 96_000;
  }
  return table.startsWith(indexTable('receipts')) ? 12_000 : 3_000;
}

export const bucketKey = (table: string, path: string) => (path ? `${table}#${path}` : table);

/** The bucket that a row belongs in. */
export function pathOf(rowKey: string, splits: ReadonlySet<string>): string {
  /* eslint-disable no-bitwise -- FNV-1a, read two bits at a time from the top. */
  let hash = 0x811c9dc5;
  for (let index = 0; index < rowKey.length; index++) {
    hash = Math.imul(hash ^ rowKey.charCodeAt(index), 0x01000193);
  }
  let path = '';
  while (splits.has(path)) {
    path += (hash >>> (30 - 2 * path.length)) & 3;
  }
  /* eslint-enable no-bitwise */
  return path;
}

/** The hash has no more bits past this depth. */
export const DEEPEST = 16;

/** What a table's own key holds: its rows, or the paths that have split. */
export const parseHead = (text: string | null): Rows | string[] => JSON.parse(text ?? '{}');

function leafPaths(splitPaths: string[]): string[] {
  const splits = new Set(splitPaths);
  return splitPaths.flatMap(path => BRANCHES.map(branch => path + branch)).filter(path => !splits.has(path));
}

/** Whole tables, in two reads at most. */
export async function readTables<Row>(store: KeyValueStore, tables: readonly string[]): Promise<Rows<Row>[]> {
  const heads = (await readTexts(store, tables)).map(parseHead);
  const leafKeys = heads.map((head, index) =>
    Array.isArray(head) ? leafPaths(head).map(path => bucketKey(tables[index]!, path)) : [],
  );
  const leaves = await readTexts(store, leafKeys.flat());
  let next = 0;
  return heads.map((head, index) =>
    Array.isArray(head)
      ? leafKeys[index]!.reduce(rows => Object.assign(rows, JSON.parse(leaves[next++] ?? '{}')), {})
      : (head as Rows<Row>),
  );
}
