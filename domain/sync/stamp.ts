import { type AnyRecord, type Change, isDeleted } from '../records';
import type { SyncOp } from './protocol';

/** An edit must be later than the version that it started from, whatever this device's clock says. */
export const stampAfter = (previous: AnyRecord | undefined, now: string) =>
  new Date(Math.max(Date.parse(now), previous ? Date.parse(previous.updatedAt) + 1 : 0)).toISOString();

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
