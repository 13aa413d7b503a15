import { duesEffect } from '../dues/effect';
import type { Change } from '../records';
import { type AccountRow, addTo, type IndexEntry, putRow } from './tables';

/** How a record changes its customer's account, if it does. */
export function accountRow({ entity, record }: Change<'Payment' | 'Adjustment'>): AccountRow | null {
  const when = { id: record.id, day: record.day, at: record.createdAt };
  if (entity === 'Adjustment') {
    return { ...when, kind: 'adjustment', amount: record.amount };
  }
  const amount = duesEffect(record);
  if (amount === 0) {
    return null;
  }
  return {
    ...when,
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

export function accountEntries(change: Change): IndexEntry[] {
  if (change.entity !== 'Payment' && change.entity !== 'Adjustment') {
    return [];
  }
  const { customerId } = change.record;
  const row = accountRow(change);
  return customerId && row
    ? [putRow('account', customerId, row.id, row), addTo('balances', '', customerId, { owed: row.amount, entries: 1 })]
    : [];
}
