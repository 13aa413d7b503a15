import {
  advanceCounters,
  type Change,
  type Counters,
  INDEX_VERSION,
  LIMITS,
  opsFor,
  recordKey,
  recordProblem,
  RuleError,
  stampAfter,
} from '@baytill/domain';
import pLimit from 'p-limit';
import type { KeyValueStore } from '../devices/KeyValueStore';
import { batchesOf, KEYS_PER_CALL, removeKeys } from './inBatches';
import { META_KEY, queueKey } from './keys';
import { type Meta, openMeta, type SyncMarks } from './meta';
import { type Plan, planWrite, type Stored } from './planWrite';
import { type QueuedAction, queueWrites, readQueue, runsOf } from './queue';
import { createReader, type Reader } from './Reader';
import { readWorkingSet, rebuildIndexes } from './wholeShop';

/** Sent once the database has opened, and after every write that reached the disk. */
export interface DbEvent {
  /** Absent when no record changed. */
  stored?: Stored;
  queue: readonly QueuedAction[];
  sync: SyncMarks;
}

export interface Action {
  authorId: string;
  now: string;
  newId(): string;
  /** Runs while no other write can, so what it reads still holds when its records are stored. */
  decide(read: Reader, counters: Counters): Change[] | Promise<Change[]>;
}

const TOO_LARGE = 'That is too much to save in one step.';

function checked(change: Change): Change {
  const problem =
    JSON.stringify(change.record).length > LIMITS.recordBytes ? TOO_LARGE : recordProblem(change.entity, change.record);
  if (problem) {
    throw new RuleError(problem);
  }
  return change;
}

/** One shop's records, indexes and queue. Writes take turns, and each is a single atomic `setMany`. */
export class ShopDb {
  readonly read: Reader;
  private readonly inTurn = pLimit(1);
  private closed = false;

  private constructor(
    private readonly store: KeyValueStore,
    private readonly emit: (event: DbEvent) => void,
    private meta: Meta,
    public queue: readonly QueuedAction[],
  ) {
    this.read = createReader(store, read => this.inTurn(read));
  }

  static async open(store: KeyValueStore, emit: (event: DbEvent) => void): Promise<ShopDb> {
    const opened = await openMeta(store);
    const meta = opened.indexVersion === INDEX_VERSION ? opened : await rebuildIndexes(store, opened);
    const [stored, queue] = await Promise.all([readWorkingSet(store), readQueue(store, meta)]);
    emit({ stored, queue, sync: meta.sync });
    return new ShopDb(store, emit, meta, queue);
  }

  get sync(): SyncMarks {
    return this.meta.sync;
  }

  /** Stores an action's records with their indexes, its ops and the number counters: all or nothing. */
  commit({ authorId, now, newId, decide }: Action): Promise<Change[]> {
    return this.writing(async () => {
      const decided = await decide(createReader(this.store), this.meta.counters);
      if (decided.length === 0) {
        return [];
      }
      const plan = await planWrite(this.store, decided, ({ entity, record }, stored) =>
        checked({ entity, record: { ...record, updatedAt: stampAfter(stored, now) } } as Change),
      );
      const action = {
        seq: (this.queue[this.queue.length - 1]?.seq ?? 0) + 1,
        authorId,
        ops: opsFor(plan.changes, newId),
        attempts: 0,
      };
      if (action.ops.length > LIMITS.opsPerPush || Object.keys(plan.writes).length > KEYS_PER_CALL) {
        throw new RuleError(TOO_LARGE);
      }
      await this.write({ plan, queue: [...this.queue, action], queued: [action] });
      return plan.changes;
    });
  }

  /** Stores the server's copies, but not over an edit that is still on its way there. `sync` is stored with the last of them. */
  takePulled(changes: readonly Change[], sync: Partial<SyncMarks>): Promise<void> {
    return this.takeParts([changes], sync);
  }

  /** Drops accepted actions from the queue, and stores the new state of others. */
  settleQueue(acceptedSeqs: readonly number[], updated: readonly QueuedAction[]): Promise<void> {
    return this.writing(async () => {
      await removeKeys(this.store, acceptedSeqs.map(queueKey));
      const accepted = new Set(acceptedSeqs);
      const bySeq = new Map(updated.map(action => [action.seq, action]));
      const queue = this.queue.filter(({ seq }) => !accepted.has(seq)).map(action => bySeq.get(action.seq) ?? action);
      await this.write({ queue, queued: queue.filter(({ seq }) => bySeq.has(seq)) });
    });
  }

  /** Lets the writes asked for so far end and refuses later ones, so that the database can be opened again. */
  close(): Promise<void> {
    return this.inTurn(async () => {
      this.closed = true;
    });
  }

  private writing<T>(work: () => Promise<T>): Promise<T> {
    return this.inTurn(() => (this.closed ? Promise.reject(new Error('This shop is no longer open.')) : work()));
  }

  // A page too large for one call is stored in parts, between which a sale can take its turn.
  private async takeParts(parts: (readonly Change[])[], sync: Partial<SyncMarks>): Promise<void> {
    for (const [index, part] of parts.entries()) {
      const marks = index === parts.length - 1 ? sync : {};
      const keyCount = await this.writing(async () => {
        const pending = this.pendingKeys();
        const plan = await planWrite(this.store, part, change =>
          pending.has(recordKey(change.entity, change.record.id)) ? null : change,
        );
        const count = part.length > 1 ? Object.keys(plan.writes).length : 0;
        if (count <= KEYS_PER_CALL) {
          await this.write({ plan, sync: marks });
        }
        return count;
      });
      if (keyCount > KEYS_PER_CALL) {
        await this.takeParts(
          batchesOf(part, Math.max(1, Math.floor((0.7 * part.length * KEYS_PER_CALL) / keyCount))),
          marks,
        );
      }
    }
  }

  // The server sends a rejected op's record again, and that copy is the one to take.
  private pendingKeys(): Set<string> {
    const waiting = this.queue.filter(action => action.failure?.kind !== 'rejected');
    return new Set(waiting.flatMap(action => action.ops.map(op => recordKey(op.entity, op.entityId))));
  }

  private async write(next: {
    plan?: Plan;
    queue?: readonly QueuedAction[];
    queued?: QueuedAction[];
    sync?: Partial<SyncMarks>;
  }): Promise<void> {
    const { plan, queue = this.queue, queued = [] } = next;
    const meta: Meta = {
      ...this.meta,
      counters: advanceCounters(this.meta.counters, plan?.changes ?? []),
      queue: runsOf(queue),
      sync: { ...this.meta.sync, ...next.sync },
    };
    await this.store
      .setMany({ ...plan?.writes, ...queueWrites(queued), [META_KEY]: JSON.stringify(meta) })
      .catch(cause => {
        throw Object.assign(
          new RuleError('This device could not save that. Free some storage space, then try again.'),
          { cause },
        );
      });
    this.meta = meta;
    this.queue = queue;
    this.emit({ stored: plan?.changes.length ? plan.event : undefined, queue, sync: meta.sync });
  }
}
