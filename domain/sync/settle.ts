import { type Change, isFinishedSale } from '../records';

/** The server's copy of a record, with the op that wrote it. */
export type Held = Change & { opId: string };

export const recordKey = (entity: string, id: string) => `${entity}:${id}`;

const EDITABLE = 0;
/** Cancelled, void or abandoned: yields only to a charge or a real close. */
const DROPPED = 1;
const FINAL = 2;

function finality({ entity, record }: Change): number {
  switch (entity) {
    case 'WorkOrder':
      return record.status === 'invoiced' ? FINAL : record.status === 'cancelled' ? DROPPED : EDITABLE;
    case 'Sale':
      return isFinishedSale(record) || record.saleId ? FINAL : record.status === 'void' ? DROPPED : EDITABLE;
    case 'Shift':
      return record.closedAt ? FINAL : record.abandoned ? DROPPED : EDITABLE;
    case 'Payment':
    case 'Refund':
    case 'Adjustment':
    case 'CashMovement':
    case 'StockEntry':
    case 'Mail':
      return FINAL;
    default:
      return EDITABLE;
  }
}

/** Fields that only the server sets. */
const MARKS = ['mergedInto', 'duplicateOf', 'notBilled', 'currencyLocked', 'delivery'];

function withMarksOf(held: Held | undefined, incoming: Held, updatedAt: string): Held {
  const record: Record<string, unknown> = { ...incoming.record, updatedAt };
  const marked: Record<string, unknown> = held?.record ?? {};
  for (const mark of MARKS) {
    if (mark in marked) {
      record[mark] = marked[mark];
    } else if (mark in record) {
      delete record[mark];
    }
  }
  return { ...incoming, record } as Held;
}

/**
 * Which version of a record stands. The first final version does, whatever the
 * stamps say. Otherwise the last write wins, with ties broken by op id.
 */
export function settle(held: Held | undefined, incoming: Held, now: number): Held {
  const heldAt = held ? Date.parse(held.record.updatedAt) : -Infinity;
  const claimedAt = Date.parse(incoming.record.updatedAt);
  // A stamp from the future comes back to now, yet stays after the edit that it followed.
  const at = Math.min(claimedAt, Math.max(now, heldAt + 1));
  if (held) {
    const [was, is] = [finality(held), finality(incoming)];
    const later = at > heldAt || (at === heldAt && incoming.opId > held.opId);
    if (!(is > was || (was === EDITABLE && later))) {
      return held;
    }
  }
  return withMarksOf(held, incoming, at === claimedAt ? incoming.record.updatedAt : new Date(at).toISOString());
}
