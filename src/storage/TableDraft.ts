import { type Readable, readTexts } from './inBatches';
import { BRANCHES, bucketKey, bucketSize, bucketText, DEEPEST, EMPTY_BUCKET, pathOf, rowsIn, splitsIn } from './tables';

interface RowRef {
  table: string;
  key: string;
}

type Rows = Map<string, unknown>;

interface Bucket {
  table: string;
  path: string;
  rows: Rows;
  stored: string | null;
  edited: boolean;
}

/** Edits to rows of any tables, held in memory until they are written together. */
export class TableDraft {
  private readonly store: Readable;
  private readonly splits = new Map<string, Set<string>>();
  private readonly buckets = new Map<string, Bucket>();

  constructor(store: Readable) {
    this.store = store;
  }

  /** Reads the buckets that hold these rows. `get` and `set` need that done first. */
  async load(refs: readonly RowRef[]): Promise<void> {
    const tables = [...new Set(refs.map(ref => ref.table))].filter(table => !this.splits.has(table));
    (await readTexts(this.store, tables)).forEach((stored, index) => {
      const table = tables[index]!;
      const splits = splitsIn(stored);
      this.splits.set(table, splits);
      if (splits.size === 0) {
        this.buckets.set(table, { table, path: '', rows: rowsIn(stored), stored, edited: false });
      }
    });

    const missing = new Map<string, { table: string; path: string }>();
    for (const { table, key } of refs) {
      const path = pathOf(key, this.splits.get(table)!);
      if (!this.buckets.has(bucketKey(table, path))) {
        missing.set(bucketKey(table, path), { table, path });
      }
    }
    const keys = [...missing.keys()];
    (await readTexts(this.store, keys)).forEach((stored, index) => {
      const key = keys[index]!;
      this.buckets.set(key, { ...missing.get(key)!, rows: rowsIn(stored), stored, edited: false });
    });
  }

  get<Row>(ref: RowRef): Row | undefined {
    return this.bucketOf(ref).rows.get(ref.key) as Row | undefined;
  }

  /** `undefined` removes the row. */
  set(ref: RowRef, row: unknown): void {
    const bucket = this.bucketOf(ref);
    bucket.edited ||= bucket.rows.get(ref.key) !== row;
    if (row === undefined) {
      bucket.rows.delete(ref.key);
    } else {
      bucket.rows.set(ref.key, row);
    }
  }

  /** The values to store. The draft is spent after this. */
  finish(): Record<string, string> {
    const writes: Record<string, string> = {};
    for (const { table, path, rows, stored, edited } of this.buckets.values()) {
      if (edited) {
        this.writeBucket(writes, table, path, rows, stored);
      }
    }
    return writes;
  }

  private bucketOf({ table, key }: RowRef): Bucket {
    return this.buckets.get(bucketKey(table, pathOf(key, this.splits.get(table)!)))!;
  }

  private writeBucket(
    writes: Record<string, string>,
    table: string,
    path: string,
    rows: Rows,
    stored: string | null,
  ): void {
    const text = bucketText(rows);
    if (text.length <= bucketSize(table) || path.length === DEEPEST || rows.size < 2) {
      if (text !== (stored ?? EMPTY_BUCKET)) {
        writes[bucketKey(table, path)] = text;
      }
      return;
    }
    const splits = this.splits.get(table)!.add(path);
    const children = new Map<string, Rows>(BRANCHES.map(branch => [path + branch, new Map()]));
    rows.forEach((row, key) => children.get(pathOf(key, splits))!.set(key, row));
    // An atomic write cannot remove a key, so the bucket that split is emptied.
    if (stored !== null) {
      writes[bucketKey(table, path)] = EMPTY_BUCKET;
    }
    children.forEach((childRows, childPath) => this.writeBucket(writes, table, childPath, childRows, null));
    writes[table] = JSON.stringify([...splits]);
  }
}
