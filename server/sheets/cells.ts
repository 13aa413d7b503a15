/** A workbook's number cell stays a number, so no locale can misread it. */
export type Cell = string | number;

const MONTH =
  'jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|(?:nov|dec)(?:ember)?';

const ALTERED = {
  formula: String.raw`\s*[=+\-@]|[\t\r]`,
  // A plain whole number of up to eleven digits comes back as it was.
  number: String.raw`(?![1-9]\d{0,10}$)\d[\d.,/:e+\-]*$`,
  amount: String.raw`[\p{Sc}(.,]{1,3} ?\d[\d.,]*\)?$|\d[\d.,]* ?[%\p{Sc}]$`,
  fractionOrTime: String.raw`\d+ \d+/\d+$|\d[\d:]* ?[ap]m$`,
  date: String.raw`(?=[^']*\d)(?:\d{1,2}[ ./\-]{0,2})?(?:${MONTH})[\d ,./\-]*$`,
  truth: '(?:true|false)$',
};

/** Text that a spreadsheet would run as a formula, or turn into another kind of value. It is written behind an apostrophe. */
export const NEEDS_APOSTROPHE = new RegExp(`^'*(?:${Object.values(ALTERED).join('|')})`, 'iu');

/** A spreadsheet holds 15 digits. Any more are binary noise, or were lost. */
const DIGITS_HELD = 15;

/** A cell as its writer meant it, without the marks that kept it text. */
export function cellText(cell: Cell = ''): string {
  if (typeof cell === 'number') {
    return Math.abs(cell) < 10 ** DIGITS_HELD ? String(Number(cell.toPrecision(DIGITS_HELD))) : cell.toExponential();
  }
  const text = cell.trim();
  return text.startsWith("'") && NEEDS_APOSTROPHE.test(text) ? text.slice(1) : text.replace(/^="([^"]*)"$/, '$1');
}

/** What is left of a long code after a spreadsheet took it for a number: 4.00638E+12. */
export const isRoundedCode = (text: string) => /^\d([.,]\d+)?E\+\d+$/i.test(text);
