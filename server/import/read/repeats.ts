import { barcodeKey, IMPORT_FIELDS, type RowProblem } from '@baytill/domain';
import { matchKey } from '../Namesakes';
import type { ItemRow } from './items';
import { SKIPPED } from './RowCells';

export const CODES = ['sku', 'barcode'] as const;

/** A field as items are told apart by it. Barcodes are compared as a scan does. */
export const keyOf = (item: Partial<Record<'name' | 'sku' | 'barcode', string | null>>, field: keyof typeof item) =>
  `${field} ${(field === 'barcode' ? barcodeKey : matchKey)(item[field] ?? '')}`;

/** A SKU or a barcode must find one item, so the first row keeps it. A till's rows are never one item twice. */
export function withoutRepeats(items: ItemRow[], problems: RowProblem[], fromTill: boolean): ItemRow[] {
  const holders = new Map<string, ItemRow>();
  return items.filter(item => {
    for (const field of CODES) {
      const holder = holders.get(keyOf(item, field));
      if (holder) {
        const isSame = (key: 'name' | 'sku') => keyOf(holder, key) === keyOf(item, key);
        const repeats = !fromTill && isSame('name') && isSame('sku');
        const outcome = repeats ? SKIPPED : 'The item comes in without it.';
        problems.push({
          row: item.row,
          message: `${IMPORT_FIELDS.items[field]} ${item[field]} is in row ${holder.row} too. ${outcome}`,
        });
        if (repeats) {
          return false;
        }
        item[field] = undefined;
      }
    }
    CODES.forEach(field => item[field] && holders.set(keyOf(item, field), item));
    return true;
  });
}
