import { checkEnd } from './endChecks';
import { History } from './History';

const MARKS = ['duplicateOf', 'mergedInto', 'notBilled'];

/** Plays the histories of `count` seeds. Returns those that failed, and how many records got each of the server's marks. */
export async function simulate({ first = 1, count = 1, steps = 50 }) {
  const failures: string[] = [];
  const marked: Record<string, number> = {};
  for (let seed = first; seed < first + count; seed++) {
    const history = new History(seed);
    try {
      await history.play(steps);
      await history.reconnect();
      await checkEnd(history);
    } catch (error) {
      failures.push(`Seed ${seed}: ${error.message}`);
    }
    for (const { entity, record } of history.server.changes()) {
      if (MARKS.some(mark => record[mark])) {
        marked[entity] = (marked[entity] ?? 0) + 1;
      }
    }
  }
  return { failures, marked };
}
