import { recordKey, type SyncOp } from '@baytill/domain';
import type { KeyValueStore } from '../devices/KeyValueStore';
import { readTexts } from './inBatches';
import { queueKey } from './keys';
import type { Meta } from './meta';

export interface Failure {
  /**
   * - rejected: the server judged it. Other work goes on.
   * - refused: its request got a 4xx. The queue waits for a manual retry.
   * - set_aside: refused again. Other work goes on.
   */
  kind: 'rejected' | 'refused' | 'set_aside';
  message: string;
}

/** The ops of one action. It leaves the queue only when the server accepts it. */
export interface QueuedAction {
  seq: number;
  authorId: string;
  ops: SyncOp[];
  attempts: number;
  failure?: Failure;
  refusedBefore?: boolean;
  rejectedBefore?: boolean;
}

/** New actions, numbered to follow the queue. */
export function lineUp(queue: readonly QueuedAction[], authorId: string, actions: SyncOp[][]): QueuedAction[] {
  const last = queue[queue.length - 1]?.seq ?? 0;
  return actions.map((ops, index) => ({ seq: last + 1 + index, authorId, ops, attempts: 0 }));
}

export const opKey = (op: SyncOp) => recordKey(op.entity, op.entityId);

/** The records with an edit on its way. One that was rejected or set aside is not, so the server's copy is the one to hold. */
export const pendingKeys = (queue: readonly QueuedAction[]) =>
  new Set(queue.flatMap(({ failure, ops }) => (failure && failure.kind !== 'refused' ? [] : ops.map(opKey))));

/** The action with `revise` applied to its ops. The same object if none changed. */
export function withOps(action: QueuedAction, revise: (op: SyncOp) => SyncOp): QueuedAction {
  const ops = action.ops.map(revise);
  return ops.some((op, index) => op !== action.ops[index]) ? { ...action, ops } : action;
}

/** The queue's sequence numbers as runs, which keeps the meta small however long the queue is. */
export function runsOf(queue: readonly QueuedAction[]): Meta['queue'] {
  const runs: Meta['queue'] = [];
  for (const { seq } of queue) {
    const last = runs[runs.length - 1];
    if (last?.[1] === seq - 1) {
      last[1] = seq;
    } else {
      runs.push([seq, seq]);
    }
  }
  return runs;
}

export async function readQueue(store: KeyValueStore, meta: Meta): Promise<QueuedAction[]> {
  const keys = meta.queue.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, index) => queueKey(first + index)),
  );
  return (await readTexts(store, keys)).flatMap(text => (text ? JSON.parse(text) : []));
}

export const queueWrites = (actions: readonly QueuedAction[]) =>
  Object.fromEntries(actions.map(action => [queueKey(action.seq), JSON.stringify(action)]));
