import type { Item } from '../records';

/** A code as scans compare it. UPC-A, EAN-13 and GTIN-14 write one number with more or fewer zeros in front. */
export function barcodeKey(code: string): string {
  const key = code.replace(/\s/g, '').toLowerCase();
  return /^\d{11,14}$/.test(key) ? key.padStart(14, '0') : key;
}

export function createCodeFinder(items: readonly Item[]) {
  const byCode = new Map<string, Item>();
  // Barcodes go last, to win over another item's SKU.
  for (const field of ['sku', 'barcode'] as const) {
    items.forEach(item => item[field] && byCode.set(barcodeKey(item[field]), item));
  }
  const find = (code: string) => byCode.get(barcodeKey(code));

  /** The code that a scanner typed into a search box, perhaps behind words that were left there. */
  function codeIn(text: string): string | undefined {
    const digits = /\d{8,}$/.exec(text)?.[0];
    return [text, ...(digits ? [digits, digits.slice(-13)] : [])].find(find) ?? digits;
  }

  return { find, codeIn };
}

/** A camera reports a code many times a second. It counts again once it has been out of view this long. */
const OUT_OF_VIEW_MS = 1500;

/** Tells a code that has just come into view from one that is still there. */
export function watchCodes(): (code: string, now: number) => boolean {
  const lastSeen = new Map<string, number>();
  return (code, now) => {
    const before = lastSeen.get(barcodeKey(code)) ?? -Infinity;
    lastSeen.set(barcodeKey(code), now);
    return now - before > OUT_OF_VIEW_MS;
  };
}
