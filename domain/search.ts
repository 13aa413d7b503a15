const UNDECOMPOSED: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ł: 'l', ı: 'i', ς: 'σ' };

/** Text as searches compare it: no case, accents, spaces or punctuation. */
export function foldText(text: string): string {
  const lower = text.toLowerCase();
  // Most names are ASCII, and a shop's whole list is folded at once.
  if (!/[^ -~]/.test(lower)) {
    return lower.replace(/[^a-z0-9]/g, '');
  }
  return lower
    .normalize('NFKD')
    .replace(/[ßæœøđłıς]/g, letter => UNDECOMPOSED[letter]!)
    .replace(/[^\p{L}\p{N}]/gu, '');
}

type Texts = readonly (string | null | undefined)[];

/**
 * Makes a search over immutable entries. Every word typed must be in one of an
 * entry's texts; entries with a text that starts with the query come first.
 */
export function createSearch<T extends object>(textsOf: (entry: T) => Texts) {
  const foldedEntries = new WeakMap<T, string>();
  const foldedLists = new WeakMap<readonly T[], string[]>();

  function foldEntry(entry: T): string {
    const folded =
      foldedEntries.get(entry) ??
      textsOf(entry)
        .map(text => (text ? `\n${foldText(text)}` : ''))
        .join('');
    foldedEntries.set(entry, folded);
    return folded;
  }

  return (entries: readonly T[], query: string): readonly T[] => {
    const words = query.split(/\s+/).map(foldText).filter(Boolean);
    if (words.length === 0) {
      return entries;
    }
    const folded = foldedLists.get(entries) ?? entries.map(foldEntry);
    foldedLists.set(entries, folded);
    const start = `\n${words.join('')}`;
    const first: T[] = [];
    const rest: T[] = [];
    folded.forEach((text, index) => {
      if (words.every(word => text.includes(word))) {
        (text.includes(start) ? first : rest).push(entries[index]!);
      }
    });
    return first.concat(rest);
  };
}

/** Orders strings by code unit: right for ids, days and instants. */
export const compareText = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);

/** By name, ignoring case and accents. A collator is too slow on Hermes for a whole catalogue. */
export const sortByName = <T extends { name: string }>(entries: readonly T[]): T[] =>
  entries
    .map(entry => ({ entry, key: foldText(entry.name) }))
    .sort((a, b) => compareText(a.key, b.key))
    .map(({ entry }) => entry);
