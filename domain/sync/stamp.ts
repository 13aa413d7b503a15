import { stockMoves } from '../indexes/stockEntries';
import { type AnyRecord, type Change, isDeleted } from '../records';
import type { SyncOp } from './protocol';
import { isFinal } from './settle';

/** An edit must be later than the version that it started from, whatever this device's clock says. */
export const stampAfter = (previous: AnyRecord | undefined, now: string) =>
  new Date(Math.max(Date.parse(now), previous ? Date.parse(previous.updatedAt) + 1 : 0)).toISOString();

/** Stock goes by each record's own time, so a count dated ahead would swallow every sale made until then. */
export const movesStockAfter = (change: Change, time: number) =>
  'createdAt' in change.record && Date.parse(change.record.createdAt) > time && stockMoves(change).size > 0;

/** A queued op as if it had been made no later than `time`. The same op where it was. */
export function restamped(op: SyncOp, time: number): SyncOp {
  const record = op.payload;
  if (Date.parse(record.updatedAt) <= time) {
    return op;
  }
  const at = new Date(time).toISOString();
  const moved = movesStockAfter({ entity: op.entity, record } as Change, time) && { createdAt: at };
  return { ...op, payload: { ...record, updatedAt: at, ...moved }, clientTime: at };
}

const LONG_AGO = new Date(0).toISOString();

/**
 * A failed op whose record this device has since edited again. The server may have brought
 * the later edit's stamp back from the future, and a retry of this one must still lose to it.
 */
export const overtaken = (op: SyncOp): SyncOp =>
  isFinal({ entity: op.entity, record: op.payload } as Change)
    ? op
    : { ...op, payload: { ...op.payload, updatedAt: LONG_AGO } };

/** The ops that carry one action's records. */
export function opsFor(changes: readonly Change[], newId: () => string): SyncOp[] {
  const groupId = changes.length > 1 ? newId() : undefined;
  return changes.map(({ entity, record }) => ({
    id: newId(),
    entity,
    entityId: record.id,
    op: isDeleted(record) ? 'delete' : 'upsert',
    payload: record,
    clientTime: record.updatedAt,
    groupId,
  }));
}
