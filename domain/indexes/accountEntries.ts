import { duesEffect } from '../dues/effect';
import type { Change } from '../records';
import { type AccountRow, addTo, type IndexEntry, putRow } from './tables';

/** How a record changes its customer's account, if it does. */
export function accountRow({ entity, record }: Change<'Payment' | 'Adjustment'>): AccountRow | null {
  const when = { id: record.id, day: record.day, at: record.createdAt };
  if (entity === 'Adjustment') {
    return { ...when, kind: 'adjustment', amount: record.amount, restoresSaleId: record.restoresSaleId ?? undefined };
  }
  const amount = duesEffect(record);
  if (amount === 0) {
    return null;
  }
  return {
    ...when,
    // A debt that a correction writes has been owed since the original was made.
    at: (amount > 0 && record.replacesId && record.originalAt) || when.at,
    kind: record.purpose,
    amount,
    tender: record.tender,
    saleId: record.saleId ?? undefined,
    orderId: record.orderId ?? undefined,
    refundId: record.refundId ?? undefined,
    reversesId: record.reversesId ?? undefined,
    fromDeposit: record.fromDeposit || undefined,
    duplicate: record.duplicateOf ? true : undefined,
  };
}

function depositCount({ kind, reversesId, fromDeposit }: AccountRow): number {
  if (fromDeposit) {
    return -1;
  }
  return kind === 'deposit' && !reversesId ? 1 : 0;
}

export const balanceMove = (row: AccountRow) => ({ owed: row.amount, entries: 1, deposits: depositCount(row) });

export function accountEntries(change: Change): IndexEntry[] {
  if (change.entity !== 'Payment' && change.entity !== 'Adjustment') {
    return [];
  }
  const { customerId } = change.record;
  const row = accountRow(change);
  if (!customerId || !row) {
    return [];
  }
  const moved = balanceMove(row);
  return [
    putRow('account', customerId, row.id, row),
    addTo('balances', '', customerId, moved),
    addTo('balanceChanges', row.day.slice(0, 7), customerId, moved),
  ];
}
