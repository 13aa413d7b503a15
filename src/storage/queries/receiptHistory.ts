import { type ById, newestReceipts, readyForSearch, type ReceiptDay } from '@baytill/domain';
import type { Reader } from '../Reader';

/** Few enough that the screen draws between reads. */
const DAYS_A_READ = 30;

interface Wanted {
  /** How many days, from the newest back. */
  count: number;
  /** By day: changes whenever that day's receipts do. */
  writes: Record<string, number>;
  /** Payments against dues carry no name of their own. */
  customers: ById<{ name: string }>;
}

/** Makes a reader of receipts by day. It keeps what it has read, and reads a day again only after a write to it. */
export function receiptHistory() {
  const kept = new Map<string, ReceiptDay & { writes: number }>();

  return async (read: Reader, { count, writes, customers }: Wanted) => {
    const all = Object.keys(await read.index('days'))
      .sort()
      .reverse();
    const wanted = all.slice(0, count);
    const stale = wanted.filter(day => kept.get(day)?.writes !== (writes[day] ?? 0));
    while (stale.length > 0) {
      const days = stale.splice(0, DAYS_A_READ);
      (await read.lists('receipts', days)).forEach((table, index) => {
        const day = days[index]!;
        const rows = newestReceipts(table);
        for (const row of rows.filter(({ customerId, customerName }) => customerId && !customerName)) {
          row.customerName = customers.get(row.customerId!)?.name;
        }
        kept.set(day, { day, rows, writes: writes[day] ?? 0 });
        readyForSearch({ day, rows });
      });
    }
    return { all, days: wanted.map((day): ReceiptDay => kept.get(day)!) };
  };
}
