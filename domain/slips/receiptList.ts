import type { ReceiptRow } from '../indexes';
import { compareText } from '../search';

export const newestReceipts = (rows: Record<string, ReceiptRow>): ReceiptRow[] =>
  Object.values(rows).sort((a, b) => compareText(b.at, a.at));
