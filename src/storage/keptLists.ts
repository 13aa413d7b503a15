import type { KeyValueStore } from '../devices/KeyValueStore';

const KEY = 'vehicle-catalogue';
/** More makes than a garage sees, in about 100 KB. */
export const MOST_KEPT = 80;

type Lists = [name: string, entries: string[]][];

const readAll = async (store: KeyValueStore): Promise<Lists> => JSON.parse((await store.getItem(KEY)) ?? '[]');

export const readKeptList = async (store: KeyValueStore, name: string) => new Map(await readAll(store)).get(name) ?? [];

/** Keeps a list from the vehicle catalogue for use offline. The one fetched longest ago makes room. */
export async function keepList(store: KeyValueStore, name: string, entries: string[]): Promise<void> {
  const others = (await readAll(store)).filter(([kept]) => kept !== name);
  await store.setItem(KEY, JSON.stringify([[name, entries], ...others].slice(0, MOST_KEPT)));
}
