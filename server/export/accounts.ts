import {
  type AccountRow,
  accountRow,
  listAt,
  recordsOf,
  settleAccountAsAt,
  type Settlement,
  type Shop,
} from '@baytill/domain';
import { sql } from 'kysely';
import type { Db } from '../db/tables';
import { findRecords } from '../sync/recordStore';
import { scanRecords } from '../sync/scanRecords';
import { eachInTurns } from '../inTurns';

/** Takes in even what a device with a fast clock dated tomorrow. */
const NOW = '9999-12-31';

/** The account of each customer who has one, as it stands now or stood at the end of a day. */
export async function readSettlements(db: Db, shop: Shop, day = NOW): Promise<Map<string, Settlement>> {
  const accounts = new Map<string, AccountRow[]>();
  const orderIds = new Set<string>();
  const entities = ['Payment', 'Adjustment'] as const;
  for await (const page of scanRecords(db, shop.id, { entities, where: sql`customer_id is not null` })) {
    for (const change of page) {
      const row = accountRow(change);
      if (row) {
        listAt(accounts, change.record.customerId!).push(row);
      }
      if (row?.kind === 'deposit') {
        orderIds.add(row.orderId!);
      }
    }
  }
  const found = await findRecords(db, shop.id, { refs: [...orderIds].map(id => ({ entity: 'WorkOrder', id })) });
  const orders = new Map(recordsOf(found, 'WorkOrder').map(order => [order.id, order]));
  const settlements = new Map<string, Settlement>();
  await eachInTurns([...accounts], ([customerId, rows]) => {
    const named = rows.flatMap(row => orders.get(row.orderId ?? '') ?? []);
    settlements.set(customerId, settleAccountAsAt(rows, named, day, shop.timeZone));
  });
  return settlements;
}
