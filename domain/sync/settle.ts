import { type Change, isFinishedSale } from '../records';

/** The server's copy of a record, with the op that wrote it. */
export type Held = Change & { opId: string };

export const recordKey = (entity: string, id: string) => `${entity}:${id}`;
export const changeKey = ({ entity, record }: Change) => recordKey(entity, record.id);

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

export const isFinal = (change: Change) => finality(change) !== EDITABLE;

/** Whether `held` stands against `incoming` whatever their stamps say. */
export const isLockedAgainst = (held: Change, incoming: Change) =>
  isFinal(held) && finality(incoming) <= finality(held);

const stampOf = ({ record }: Change) => Date.parse(record.updatedAt);

/** Whether `incoming` is more final than `held`, or a later edit of it. */
export const supersedes = (incoming: Change, held: Change, winsTie = false) =>
  !isLockedAgainst(held, incoming) && (isFinal(incoming) || stampOf(incoming) + Number(winsTie) > stampOf(held));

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
  if (held && !supersedes(incoming, held, incoming.opId > held.opId)) {
    return held;
  }
  // A stamp from the future comes back to now, yet stays after the edit that it followed.
  const latest = Math.max(now, held ? stampOf(held) + 1 : 0);
  const updatedAt = stampOf(incoming) > latest ? new Date(latest).toISOString() : incoming.record.updatedAt;
  return withMarksOf(held, incoming, updatedAt);
}
