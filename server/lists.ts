import { setImmediate as nextTurn } from 'node:timers/promises';

/** A long list in parts, between which other requests get their turn. */
export async function* inTurns<T>(list: readonly T[], size = 250): AsyncGenerator<T[]> {
  for (let at = 0; at < list.length; at += size) {
    yield list.slice(at, at + size);
    await nextTurn();
  }
}

export async function eachInTurns<T>(list: readonly T[], visit: (entry: T) => unknown): Promise<void> {
  for await (const part of inTurns(list)) {
    part.forEach(entry => visit(entry));
  }
}

/** The list that a map holds for a key, begun if there is none. */
export function listAt<T>(lists: Map<string, T[]>, key: string): T[] {
  return lists.get(key) ?? lists.set(key, []).get(key)!;
}
