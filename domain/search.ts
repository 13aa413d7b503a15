const UNDECOMPOSED: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ł: 'l', ı: 'i', ς: 'σ' };

// A list is folded as one string, which is several times quicker than text by text. No record can hold a NUL.
const [BETWEEN_ENTRIES, BEFORE_TEXT] = ['\0', '\n'];

const foldJoined = (text: string) =>
  text
    .toLowerCase()
    .replace(/[^\0\na-z0-9\x80-\uffff]+/g, '')
    .replace(/[\x80-\uffff]+/g, beyondAscii =>
      beyondAscii
        .normalize('NFKD')
        .replace(/[ßæœøđłıς]/g, letter => UNDECOMPOSED[letter]!)
        .replace(/[^\p{L}\p{N}]/gu, ''),
    );

/** Text as searches compare it: no case, accents, spaces or punctuation. */
export const foldText = (text: string) => foldJoined(text.replace(/[\0\n]/g, ''));

const foldEach = (texts: readonly string[]) =>
  texts.length > 0 ? foldJoined(texts.join(BETWEEN_ENTRIES)).split(BETWEEN_ENTRIES) : [];

/** How many entries two lists share at their start, and how many more at their end. */
function sharedEnds<T>(a: readonly T[], b: readonly T[]): [head: number, tail: number] {
  const most = Math.min(a.length, b.length);
  let [head, tail] = [0, 0];
  while (head < most && a[head] === b[head]) {
    head++;
  }
  while (head + tail < most && a[a.length - 1 - tail] === b[b.length - 1 - tail]) {
    tail++;
  }
  return [head, tail];
}

/** A list's folded texts, one for each entry and all as one. */
interface Folded {
  texts: string[];
  joined: string;
}

/** Makes a way to fold one text for each entry of a list. After an edit it folds only the part that differs. */
function createFolding<T>(textOf: (entry: T) => string) {
  const known = new WeakMap<readonly T[], Folded>();
  let last: readonly T[] = [];
  return (entries: readonly T[]): Folded => {
    if (!known.has(entries)) {
      const before = known.get(last)?.texts ?? [];
      const [head, tail] = sharedEnds(last, entries);
      const differing = foldEach(entries.slice(head, entries.length - tail).map(textOf));
      const texts = before.slice(0, head).concat(differing, before.slice(before.length - tail));
      known.set(entries, { texts, joined: texts.join('') });
      last = entries;
    }
    return known.get(entries)!;
  };
}

type Texts = readonly (string | null | undefined)[];

const hasEvery = (text: string, words: string[]) => words.every(word => text.includes(word));

/** The engine runs through the joined text for the longest word, so only entries that have it cost a step of ours. */
function placesOf({ texts, joined }: Folded, longest: string, others: string[]): number[] {
  const places: number[] = [];
  for (let place = 0, end = 0, at = joined.indexOf(longest); at >= 0; place++) {
    end += texts[place]!.length;
    if (at < end) {
      if (others.length === 0 || hasEvery(texts[place]!, others)) {
        places.push(place);
      }
      at = joined.indexOf(longest, end);
    }
  }
  return places;
}

/** A query as searches compare it. */
export const wordsOf = (query: string) => query.split(/\s+/).map(foldText).filter(Boolean);

/** Makes a way to find, in lists of immutable entries, those that have each of some words in one of their texts. */
export function createMatcher<T extends object>(textsOf: (entry: T) => Texts) {
  const fold = createFolding<T>(entry => BEFORE_TEXT + textsOf(entry).join(BEFORE_TEXT));
  return {
    fold,
    seeking(words: readonly string[]) {
      const [longest = BEFORE_TEXT, ...others] = [...words].sort((a, b) => b.length - a.length);
      return (entries: readonly T[]) => placesOf(fold(entries), longest, others);
    },
  };
}

/** Makes a search for every word typed. Entries with a text that starts with the query come first. */
export function createSearch<T extends object>(textsOf: (entry: T) => Texts) {
  const { fold, seeking } = createMatcher(textsOf);

  return (entries: readonly T[], query: string): readonly T[] => {
    const words = wordsOf(query);
    const start = BEFORE_TEXT + words.join('');
    if (words.length === 0) {
      return entries;
    }
    const { texts } = fold(entries);
    const first: T[] = [];
    const rest: T[] = [];
    seeking(words)(entries).forEach(place => (texts[place]!.includes(start) ? first : rest).push(entries[place]!));
    return first.concat(rest);
  };
}

/** Orders strings by code unit: right for ids, days and instants. */
export const compareText = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);

interface Named {
  name: string;
}

/** By name, ignoring case and accents. A collator is too slow on Hermes for a whole catalogue. */
export function sortByName<T extends Named>(entries: readonly T[]): T[] {
  const keys = foldEach(entries.map(({ name }) => name));
  return entries
    .map((_, index) => index)
    .sort((a, b) => compareText(keys[a]!, keys[b]!))
    .map(index => entries[index]!);
}

function placeOf({ name }: Named, sorted: readonly Named[]): number {
  const key = foldText(name);
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    [low, high] = foldText(sorted[middle]!.name) <= key ? [middle + 1, high] : [low, middle];
  }
  return low;
}

/** Past this many, sorting afresh is quicker than finding each one's place. */
const MOST_PLACED = 200;

/** Makes a `sortByName` for a long list that changes a little at a time: it places only the entries that are new. */
export function createNameSorter<T extends Named>() {
  let sorted: T[] = [];
  return (entries: readonly T[]): readonly T[] => {
    const fresh = new Set(entries);
    sorted = sorted.filter(entry => fresh.delete(entry));
    if (fresh.size > MOST_PLACED) {
      sorted = sortByName(entries);
    } else {
      fresh.forEach(entry => sorted.splice(placeOf(entry, sorted), 0, entry));
    }
    return sorted;
  };
}
