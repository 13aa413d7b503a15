// Each group reads as its first character. The recogniser knows only Latin letters,
// so the Cyrillic and Greek ones that plates share with them are here too.
const GROUPS = [
  ...['0ODQÖОΟ', '1IІΙ', '2ZŽΖ', '5SŠ', '6G', '8BВΒ'],
  ...['AÄÅАΑ', 'CČС', 'EЕΕ', 'HНΗ', 'KКΚ', 'MМΜ', 'NΝ', 'PРΡ', 'TТΤ', 'UÜ', 'XХΧ', 'YУΥ'],
];

const READS_AS = new Map(GROUPS.flatMap(group => [...group].map(character => [character, group[0]!] as const)));

/** A normalised plate as a camera sees it: characters that look alike become one. */
export function shapeOf(plate: string): string {
  let shape = '';
  for (const character of plate) {
    shape += READS_AS.get(character) ?? character;
  }
  return shape;
}
