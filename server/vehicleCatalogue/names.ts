import { compareText, foldText } from '@baytill/domain';
import { getMakes, getModels } from '@meterapp/vehicle-db';

const SHORT_WORDS = /^(KIA|RAM|GEO|NEW|VAN|CAR|CAB|BUS|UTE|AND|THE|INC|LTD|CO|OF|DE)$/;

/** Short runs of capitals, and those with no vowel, are initials: BMW, RAV4, CRRC. */
const isWord = (letters: string) => SHORT_WORDS.test(letters) || (letters.length > 3 && /[AEIOUY]/.test(letters));
const isShouted = (name: string) => name === name.toUpperCase();

const asWritten = (name: string) =>
  isShouted(name) ? name.replace(/\p{Lu}+/gu, run => (isWord(run) ? run[0] + run.slice(1).toLowerCase() : run)) : name;

/** The sources repeat a name, most of them in capitals. A maker's own spelling wins. */
function tidyNames(names: readonly string[]): string[] {
  const spellings = new Map<string, string>();
  for (const name of new Set(names)) {
    const key = foldText(name);
    if (!spellings.has(key) || !isShouted(name)) {
      spellings.set(key, name);
    }
  }
  return [...spellings].sort(([a], [b]) => compareText(a, b)).map(([, name]) => asWritten(name));
}

export const MAKES = tidyNames(getMakes().map(make => make.makeName));

export function modelsOf(make: string): string[] {
  const key = foldText(make);
  return tidyNames(
    getMakes()
      .filter(({ makeName }) => foldText(makeName) === key)
      .flatMap(({ makeId }) => getModels({ makeId }))
      .map(model => model.modelName),
  );
}
