import {
  addDays,
  batchesOf,
  buildStatement,
  type DayRange,
  latestMails,
  recordsOf,
  type StatementBill,
} from '@baytill/domain';
import { readAccountHistory } from './accounts';
import { type Reader, type RecordRef, refsIn } from '../Reader';

// A long read goes in steps, between which the screen draws and a sale can be stored.
const BILLS_PER_STEP = 200;

export async function readStatement(read: Reader, customerId: string, period: DayRange, timeZone: string) {
  const { rows, orders } = await readAccountHistory(read, customerId);

  // The index has times in UTC, which are within a day of the shop's.
  const [earliest, latest] = [addDays(period.from, -1), addDays(period.to, 2)];
  const refs = Object.values(await read.index('customerReceipts', customerId))
    .filter(({ kind, at }) => (kind === 'sale' || kind === 'refund') && earliest < at && at < latest)
    .map(({ kind, id }): RecordRef => ({ entity: kind === 'sale' ? 'Sale' : 'Refund', id }));
  const bills: StatementBill[] = [];
  for (const some of batchesOf(refs, BILLS_PER_STEP)) {
    const found = await read.records(some);
    bills.push(
      ...found.flatMap(({ entity, record }) => (entity === 'Sale' || entity === 'Refund' ? { ...record, entity } : [])),
    );
  }
  return buildStatement({ rows, orders, bills }, period, timeZone);
}

/** The e-mails asked for about these records. */
export async function readMails(read: Reader, subjectIds: readonly string[]) {
  const refs = (await read.indexes('children', subjectIds)).flatMap(refsIn).filter(({ entity }) => entity === 'Mail');
  return latestMails(recordsOf(await read.records(refs), 'Mail'));
}
