/** A workbook's number cell stays a number, so no locale can misread it. */
export type Cell = string | number;

/** Text that a spreadsheet would run as a formula, or turn into a number or a date. It is written behind an apostrophe. */
export const NEEDS_APOSTROPHE = /^'*(?:\s*[=+\-@]|[\t\r]|(?![1-9]\d{0,10}$)\d[\d.,/:e+-]*$)/i;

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
