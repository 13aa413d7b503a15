import { foldText } from '../search';

/** What to offer for a make or a model: those that the shop has used, commonest first, then the rest of the catalogue's. */
export function namesToOffer(used: readonly (string | null | undefined)[], catalogue: readonly string[]): string[] {
  const counts = new Map<string, number>();
  used.forEach(name => name && counts.set(name, (counts.get(name) ?? 0) + 1));
  const commonest = [...counts].sort(([, a], [, b]) => b - a).map(([name]) => name);
  // A name keeps its first place and takes its last spelling, which is the catalogue's.
  return [...new Map([...commonest, ...catalogue].map(name => [foldText(name), name])).values()];
}
