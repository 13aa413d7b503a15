import { batchesOf } from '@baytill/domain';
import type { KeyValueStore } from '../devices/KeyValueStore';

/** SQLite binds at most 999 values in one statement. */
export const KEYS_PER_CALL = 890;

/** Enough of a store to read tables from. */
export type Readable = Pick<KeyValueStore, 'getMany'>;

/** The stored texts of any number of keys, in their order. */
export async function readTexts(store: Readable, keys: readonly string[]): Promise<(string | null)[]> {
  const batches = await Promise.all(
    batchesOf(keys, KEYS_PER_CALL).map(async batch => {
      const found = await store.getMany(batch);
      return batch.map(key => found[key] ?? null);
    }),
  );
  return batches.flat();
}

export async function removeKeys(store: KeyValueStore, keys: readonly string[]): Promise<void> {
  for (const batch of batchesOf(keys, KEYS_PER_CALL)) {
    await store.removeMany(batch);
  }
}

/** Not atomic: for what is started over after a crash. */
export async function writeTexts(
  store: KeyValueStore,
  texts: readonly [key: string, text: string][],
  onWritten?: (keys: string[]) => void,
): Promise<void> {
  for (const entries of batchesOf(texts, KEYS_PER_CALL)) {
    await store.setMany(Object.fromEntries(entries));
    onWritten?.(entries.map(([key]) => key));
  }
}
