import { setImmediate as nextTurn } from 'node:timers/promises';
import { batchesOf } from '@baytill/domain';

/** A long list in parts, between which other requests get their turn. */
export async function* inTurns<T>(list: readonly T[], size = 250): AsyncGenerator<T[]> {
  for (const part of batchesOf(list, size)) {
    yield part;
    await nextTurn();
  }
}

export async function eachInTurns<T>(list: readonly T[], visit: (entry: T) => unknown): Promise<void> {
  for await (const part of inTurns(list)) {
    part.forEach(entry => visit(entry));
  }
}
