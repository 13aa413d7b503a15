import { addTallies, batchesOf, type DayRange, daysIn, reportOf, type Tallies, topItems } from '@baytill/domain';
import type { Reader } from '../Reader';

// Long reads go in steps, between which the screen draws and a sale can be stored.
const DAYS_PER_STEP = 60;

export async function readReport(read: Reader, range: DayRange) {
  const tables: Tallies[] = [];
  for (const days of batchesOf(daysIn(range), DAYS_PER_STEP)) {
    tables.push(...(await read.indexes('dayTotals', days)));
  }
  return reportOf(tables);
}

export async function readTopItems(read: Reader, range: DayRange, most: number) {
  const items: Tallies = {};
  for (const days of batchesOf(daysIn(range), DAYS_PER_STEP)) {
    (await read.indexes('dayItems', days)).reduce(addTallies, items);
  }
  return topItems(items, most);
}
