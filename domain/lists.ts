export const batchesOf = <T>(list: readonly T[], size: number): T[][] =>
  Array.from({ length: Math.ceil(list.length / size) }, (_, index) => list.slice(index * size, (index + 1) * size));

/** The list that a map holds for a key, begun if there is none. */
export const listAt = <Key, T>(lists: Map<Key, T[]>, key: Key): T[] => lists.get(key) ?? lists.set(key, []).get(key)!;

/** As `Map.groupBy`, which Node 20 lacks. */
export function groupBy<Key, T>(list: readonly T[], keyOf: (entry: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const entry of list) {
    listAt(groups, keyOf(entry)).push(entry);
  }
  return groups;
}

/** As `Object.fromEntries`, for keys that are ids or names. That would make a hidden class for each new one. */
export function dictionaryOf<T>(entries: readonly (readonly [string, T])[]): Record<string, T> {
  const dictionary: Record<string, T> = Object.create(null);
  entries.forEach(([key, value]) => (dictionary[key] = value));
  return dictionary;
}
