import { shapeOf } from './lookAlikes';
import { type OcrLine, rankRuns, type Run } from './runs';

export interface PlateMatch {
  /** The shop's plate that the reading surely shows. */
  open?: string;
  /** Otherwise, those that it may show, the likeliest first. */
  suggestions: string[];
  /** The best reading, normalised. Empty when there is no text. */
  read: string;
}

export type PlateMatcher = (lines: readonly OcrLine[]) => PlateMatch;

export const MOST_PLATE_SUGGESTIONS = 3;
/** Anything shorter is as likely a sticker, or part of a plate. */
const SHORTEST_SURE = 4;
/** What must remain of a run after a stray mark is dropped. */
const SHORTEST_TRIMMED = 6;
const RUNS_THAT_SUGGEST = 3;
const LEAST_LIKENESS = 0.5;

/** Neighbouring characters, with the two ends counted as characters. */
const pairsOf = (shape: string) =>
  new Set(Array.from(`${shape}$`, (character, at) => (shape[at - 1] ?? '^') + character));

function fileUnder<Value>(index: Map<string, Value[]>, key: string, value: Value): void {
  if (!index.get(key)?.push(value)) {
    index.set(key, [value]);
  }
}

/** The run without one character, such as a bolt read as 0, or without an end word, such as a country's code. */
const trimmings = ({ text, words }: Run) =>
  [
    ...Array.from(text, (_, at) => text.slice(0, at) + text.slice(at + 1)),
    words.slice(1).join(''),
    words.slice(0, -1).join(''),
  ].filter(rest => rest.length >= SHORTEST_TRIMMED);

/** Indexes a shop's normalised plates once, to match many readings against them. */
export function createPlateMatcher(plateNorms: Iterable<string>): PlateMatcher {
  const byShape = new Map<string, string[]>();
  const byPair = new Map<string, { plate: string; pairCount: number }[]>();
  for (const plate of new Set(plateNorms)) {
    const shape = shapeOf(plate);
    const pairs = pairsOf(shape);
    const entry = { plate, pairCount: pairs.size };
    fileUnder(byShape, shape, plate);
    pairs.forEach(pair => fileUnder(byPair, pair, entry));
  }

  const lookingLike = (text: string) => byShape.get(shapeOf(text)) ?? [];

  function shownBy(run: Run): string[] {
    const whole = lookingLike(run.text);
    return whole.length > 0 ? whole : [...new Set(trimmings(run).flatMap(lookingLike))];
  }

  /** Plates that share enough of their character pairs with the run. */
  function resembling(run: Run) {
    const pairs = pairsOf(shapeOf(run.text));
    const shared = new Map<{ plate: string; pairCount: number }, number>();
    pairs.forEach(pair => byPair.get(pair)?.forEach(entry => shared.set(entry, (shared.get(entry) ?? 0) + 1)));
    const found: { plate: string; weight: number }[] = [];
    shared.forEach((count, { plate, pairCount }) => {
      const likeness = (2 * count) / (pairs.size + pairCount);
      if (likeness >= LEAST_LIKENESS) {
        found.push({ plate, weight: likeness * run.score });
      }
    });
    return found;
  }

  return lines => {
    const runs = rankRuns(lines).slice(0, RUNS_THAT_SUGGEST);
    const read = runs[0]?.text ?? '';
    const shown = runs[0] ? shownBy(runs[0]) : [];
    if (shown.length === 1 && read.length >= SHORTEST_SURE) {
      return { open: shown[0], suggestions: [], read };
    }
    const similar = runs.flatMap(resembling).sort((a, b) => b.weight - a.weight);
    const ranked = [...shown.filter(plate => plate === read), ...shown, ...similar.map(({ plate }) => plate)];
    return { suggestions: [...new Set(ranked)].slice(0, MOST_PLATE_SUGGESTIONS), read };
  };
}
