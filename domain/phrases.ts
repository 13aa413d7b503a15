type Phrase = string | false | null | undefined;

/** Those that say anything, so that each may be written `condition && text`. */
export const known = (...phrases: Phrase[]) => phrases.filter((phrase): phrase is string => Boolean(phrase));

/** "Part · EO-530 · per L". */
export const dotted = (...phrases: Phrase[]) => known(...phrases).join(' · ');

/** "1 photo", "2 photos". */
export const countOf = (count: number, one: string, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;
