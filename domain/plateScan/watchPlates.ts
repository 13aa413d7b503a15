import type { PlateMatch, PlateMatcher } from './createPlateMatcher';
import type { OcrLine } from './runs';

/**
 * Follows a camera's readings, and answers only when the screen should change.
 * A plate opens once two readings in a row agree on it. An offer is replaced on
 * the same terms, so it holds still while the phone is lowered to tap it.
 */
export function watchPlates(match: PlateMatcher): (lines: readonly OcrLine[]) => PlateMatch | undefined {
  let last: (PlateMatch & { print: string }) | undefined;
  let hasOffered = false;

  return lines => {
    // A busy recogniser repeats its last result, box for box. That is no second opinion.
    const print = JSON.stringify(lines);
    if (print === last?.print) {
      return undefined;
    }
    const [before, now] = [last, match(lines)];
    last = { ...now, print };
    if (now.open && now.open === before?.open) {
      return now;
    }
    if (!now.read || (hasOffered && now.read !== before?.read)) {
      return undefined;
    }
    hasOffered = true;
    return { read: now.read, suggestions: now.open ? [now.open] : now.suggestions };
  };
}
