import { shapeOf } from './lookAlikes';

/** How a plate compares with some text, counting look-alikes as the same. */
export interface NearPlate {
  plate: string;
  /** The characters that they share, in order. */
  matched: number;
  /** The characters of either that the other lacks. */
  unmatched: number;
}

interface Entry {
  plate: string;
  shape: string;
}

/** Neighbouring characters, with the two ends counted as characters. */
const pairsOf = (shape: string) =>
  new Set(Array.from(`${shape}$`, (character, at) => (shape[at - 1] ?? '^') + character));

/** The length of the longest common subsequence. */
function sharedInOrder(a: string, b: string): number {
  const row = new Array<number>(b.length + 1).fill(0);
  for (let i = 0; i < a.length; i++) {
    let diagonal = 0;
    for (let j = 1; j <= b.length; j++) {
      const above = row[j]!;
      row[j] = a[i] === b[j - 1] ? diagonal + 1 : Math.max(above, row[j - 1]!);
      diagonal = above;
    }
  }
  return row[b.length]!;
}

/** Makes a look-up that compares a text with only those plates that share two of its pairs. */
export function indexPlates(plates: Iterable<string>): (text: string) => NearPlate[] {
  const byPair = new Map<string, Entry[]>();
  for (const plate of plates) {
    const entry = { plate, shape: shapeOf(plate) };
    pairsOf(entry.shape).forEach(pair => byPair.get(pair)?.push(entry) ?? byPair.set(pair, [entry]));
  }

  return text => {
    const shape = shapeOf(text);
    const [once, twice] = [new Set<Entry>(), new Set<Entry>()];
    pairsOf(shape).forEach(pair => byPair.get(pair)?.forEach(entry => (once.has(entry) ? twice : once).add(entry)));
    return Array.from(twice, entry => {
      const matched = sharedInOrder(shape, entry.shape);
      return { plate: entry.plate, matched, unmatched: shape.length + entry.shape.length - 2 * matched };
    });
  };
}
