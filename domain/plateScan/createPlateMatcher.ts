import { indexPlates, type NearPlate } from './indexPlates';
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
/** How many characters must agree for a stray mark to be overlooked. */
const LONG_RUN = 6;
const RUNS_THAT_SUGGEST = 4;
const LEAST_LIKENESS = 0.65;

/** Indexes a shop's normalised plates once, to match many readings against them. */
export function createPlateMatcher(plateNorms: Iterable<string>): PlateMatcher {
  const platesNear = indexPlates(plateNorms);
  const isExact = ({ unmatched }: NearPlate) => unmatched === 0;

  /**
   * A bolt may be read as 0, or a country's code with the plate.
   * A different or missing character is never overlooked, as a fleet's plates run in sequence.
   */
  function shownBy({ text, words }: Run, near: NearPlate[]): NearPlate[] {
    if (near.some(isExact)) {
      return near.filter(isExact);
    }
    const hasOneStray = ({ matched, unmatched }: NearPlate) =>
      unmatched === 1 && matched < text.length && matched >= LONG_RUN;
    const withoutEndWord = [words.slice(1), words.slice(0, -1)]
      .map(rest => rest.join(''))
      .flatMap(rest => (rest.length >= LONG_RUN ? platesNear(rest).filter(isExact) : []));
    return [...near.filter(hasOneStray), ...withoutEndWord];
  }

  return lines => {
    const [top, ...others] = rankRuns(lines).slice(0, RUNS_THAT_SUGGEST);
    if (!top) {
      return { suggestions: [], read: '' };
    }
    const read = top.text;
    const nearTop = platesNear(read);
    const shown = [...new Set(shownBy(top, nearTop).map(({ plate }) => plate))];
    if (shown.length === 1 && read.length >= SHORTEST_SURE) {
      return { open: shown[0], suggestions: [], read };
    }

    const weigh = (run: Run, near = platesNear(run.text)) =>
      near.flatMap(({ plate, matched, unmatched }) => {
        const likeness = matched / (matched + unmatched / 2);
        return likeness >= LEAST_LIKENESS ? { plate, weight: likeness ** 2 * run.score } : [];
      });
    const similar = [...weigh(top, nearTop), ...others.flatMap(run => weigh(run))].sort((a, b) => b.weight - a.weight);
    const ranked = [...shown.filter(plate => plate === read), ...shown, ...similar.map(({ plate }) => plate)];
    return { suggestions: [...new Set(ranked)].slice(0, MOST_PLATE_SUGGESTIONS), read };
  };
}
