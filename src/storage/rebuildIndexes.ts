import { batchesOf, dictionaryOf, INDEX_VERSION, indexEntries } from '@baytill/domain';
import type { KeyValueStore } from '../devices/KeyValueStore';
import { draftIndexes } from './draftIndexes';
import { readTexts, removeKeys, writeTexts } from './inBatches';
import { INDEX_PREFIX, META_KEY } from './keys';
import type { Meta } from './meta';
import { createReader } from './Reader';
import { TableDraft } from './TableDraft';
import { listRecords } from './wholeShop';

const RECORDS_A_STEP = 5000;
/** In characters: about four fifths of a five-year shop's indexes. */
const MOST_HELD = 80_000_000;

/** Records come in no order of date, so each step rewrites most indexes. They stay in memory until there is too much of them. */
class NewIndexes {
  readonly stored = new Set<string>();
  private readonly held = new Map<string, string>();
  size = 0;

  constructor(private readonly store: KeyValueStore) {}

  /** What the old indexes left reads as missing. */
  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    const unheld = keys.filter(key => this.stored.has(key) && !this.held.has(key));
    const texts = await readTexts(this.store, unheld);
    const found = dictionaryOf(keys.map(key => [key, this.held.get(key) ?? null]));
    unheld.forEach((key, index) => (found[key] = texts[index]!));
    return found;
  }

  hold(writes: Record<string, string>): void {
    for (const [key, text] of Object.entries(writes)) {
      this.size += text.length - (this.held.get(key)?.length ?? 0);
      this.held.set(key, text);
    }
  }

  async save(onSaved: () => void): Promise<void> {
    await writeTexts(this.store, [...this.held], keys => {
      keys.forEach(key => this.stored.add(key));
      onSaved();
    });
    this.held.clear();
    this.size = 0;
  }
}

/**
 * Makes every index again from the records, and tells how much is done, from 0 to 1.
 * The version is stored last, so a crash only starts it over.
 */
export async function rebuildIndexes(
  store: KeyValueStore,
  meta: Meta,
  onProgress?: (done: number) => void,
  mostHeld = MOST_HELD,
): Promise<Meta> {
  onProgress?.(0);
  await store.setItem(META_KEY, JSON.stringify({ ...meta, indexVersion: 0 }));
  const keys = await store.getAllKeys();
  const old = keys.filter(key => key.startsWith(INDEX_PREFIX));
  const refs = await listRecords(store, keys);
  const indexes = new NewIndexes(store);
  let read = 0;
  // The new indexes will have about as many keys as the old.
  const report = () => onProgress?.(Math.min(1, (read + indexes.stored.size) / (refs.length + old.length)));

  for (const step of batchesOf(refs, RECORDS_A_STEP)) {
    const draft = new TableDraft(indexes);
    await draftIndexes(indexes, draft, [], (await createReader(store).records(step)).flatMap(indexEntries));
    indexes.hold(draft.finish());
    read += step.length;
    report();
    if (indexes.size > mostHeld || read === refs.length) {
      await indexes.save(report);
    }
  }
  await removeKeys(
    store,
    old.filter(key => !indexes.stored.has(key)),
  );
  const rebuilt = { ...meta, indexVersion: INDEX_VERSION };
  await store.setItem(META_KEY, JSON.stringify(rebuilt));
  return rebuilt;
}
