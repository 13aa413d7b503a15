import {
  advanceCounters,
  type AnyRecord,
  batchesOf,
  type Change,
  changeKey,
  type Counters,
  INDEX_VERSION,
  isResident,
  lostActions,
  opsFor,
  RuleError,
  supersedes,
} from '@baytill/domain';
import pLimit from 'p-limit';
import type { KeyValueStore } from '../devices/KeyValueStore';
import { checkSize, stamped } from './checkAction';
import { KEYS_PER_CALL, removeKeys } from './inBatches';
import { META_KEY, queueKey } from './keys';
import { type Meta, openMeta, type SyncMarks } from './meta';
import { type Plan, planWrite, type Stored } from './planWrite';
import { lineUp, pendingKeys, type QueuedAction, queueWrites, readQueue, runsOf } from './queue';
import { createReader, type Reader } from './Reader';
import { rebuildIndexes } from './rebuildIndexes';
import { draftUnconfirmed, listUnconfirmed, readUnconfirmed } from './unconfirmed';
import { readDesk, readItems } from './wholeShop';

/** Sent twice as the database opens, and after every write that reached the disk. */
export interface DbEvent {
  /** Absent when no record changed. */
  stored?: Stored;
  queue: readonly QueuedAction[];
  sync: SyncMarks;
  /** Set on the first: the items and their stock come with the second. */
  itemsToCome?: true;
}

interface Sender {
  authorId: string;
  newId(): string;
  /** Why the author may not write this record, or null if they may. */
  refusal(change: Change, stored?: AnyRecord): string | null;
}

interface Action extends Sender {
  now: string;
  /** Runs while no other write can, so what it reads still holds when its records are stored. */
  decide(read: Reader, counters: Counters): Change[] | Promise<Change[]>;
}

interface Write {
  plan?: Plan;
  writes?: Record<string, string>;
  queue?: readonly QueuedAction[];
  sync?: Partial<SyncMarks>;
}

/** About as many records of history as fit in one call, with their indexes. */
const HISTORY_PER_WRITE = 250;
/** Even sales with the most tenders fit in one call at this many. */
const ACTIONS_PER_WRITE = 30;

/** One shop's records, indexes and queue. Writes take turns, and each is a single atomic `setMany`. */
export class ShopDb {
  readonly read: Reader;
  /** Resolves once the items have been read too. Every other read and write waits for that, and none is stored if it fails. */
  readonly whole: Promise<void>;
  private readonly inTurn = pLimit(1);
  private readonly urgent = new Set<Promise<unknown>>();
  private writable = false;

  private constructor(
    private readonly store: KeyValueStore,
    private readonly emit: (event: DbEvent) => void,
    private meta: Meta,
    public queue: readonly QueuedAction[],
  ) {
    this.read = createReader(store, read => this.inTurn(read));
    this.whole = this.inTurn(async () => {
      emit({ stored: await readItems(store), queue, sync: meta.sync });
      this.writable = true;
    });
    // It may fail before it is awaited.
    this.whole.catch(() => {});
  }

  /** Resolves with all that the Service Desk needs. Await `whole` next. */
  static async open(
    store: KeyValueStore,
    emit: (event: DbEvent) => void,
    onRebuildProgress?: (done: number) => void,
  ): Promise<ShopDb> {
    const opened = await openMeta(store);
    const meta =
      opened.indexVersion === INDEX_VERSION ? opened : await rebuildIndexes(store, opened, onRebuildProgress);
    const [stored, queue] = await Promise.all([readDesk(store), readQueue(store, meta)]);
    emit({ stored, queue, sync: meta.sync, itemsToCome: true });
    return new ShopDb(store, emit, meta, queue);
  }

  get sync(): SyncMarks {
    return this.meta.sync;
  }

  /** Stores an action's records with their indexes, its ops and the number counters: all or nothing. */
  commit({ authorId, now, newId, refusal, decide }: Action): Promise<Change[]> {
    return this.writing(async () => {
      const decided = await decide(createReader(this.store), this.meta.counters);
      if (decided.length === 0) {
        return [];
      }
      const plan = await planWrite(this.store, decided, (change, stored) => {
        const message = refusal(change, stored);
        if (message) {
          throw new RuleError(message);
        }
        return stamped(change, stored, now);
      });
      const ops = opsFor(plan.changes, newId);
      checkSize(ops, plan);
      const added = lineUp(this.queue, authorId, [ops]);
      await this.write({ plan, queue: [...this.queue, ...added], writes: queueWrites(added) });
      return plan.changes;
    });
  }

  /** For work of several reads or writes that a person waits for. A long pull would otherwise take a turn before each. */
  aheadOfPulls<T>(work: Promise<T>): Promise<T> {
    this.urgent.add(work);
    return work.finally(() => this.urgent.delete(work));
  }

  /** Stores the server's copies, but not over an edit that is still on its way there. `sync` is stored with the last of them. */
  takePulled(changes: readonly Change[], sync: Partial<SyncMarks>): Promise<void> {
    const history = changes.filter(change => !isResident(change.entity)).length;
    // Any other record has a key of its own to write only if it must be struck off the unconfirmed list.
    const keyed = Math.min(changes.length, history + (this.sync.unconfirmed ?? 0));
    const parts = Math.ceil(keyed / HISTORY_PER_WRITE);
    return this.takeParts(parts > 1 ? batchesOf(changes, Math.ceil(changes.length / parts)) : [changes], sync);
  }

  /** Puts back the edits that a pull replaced while their action stood failed. Its ops are about to go, and a restore could still lose them. */
  reinstate({ ops }: QueuedAction): Promise<void> {
    return this.writing(async () => {
      const edits = ops.map(({ entity, payload }) => ({ entity, record: payload }) as Change);
      const plan = await planWrite(this.store, edits, (edit, stored) =>
        stored && supersedes(edit, { entity: edit.entity, record: stored } as Change) ? edit : null,
      );
      if (plan.changes.length > 0) {
        await this.write({ plan });
      }
    });
  }

  /** Drops accepted actions from the queue. `revise` returns the new state of any other, or the same object. */
  settleQueue(
    acceptedSeqs: readonly number[],
    revise: (action: QueuedAction, place: number) => QueuedAction,
  ): Promise<void> {
    return this.writing(async () => {
      const accepted = new Set(acceptedSeqs);
      const kept = this.queue.filter(({ seq }) => !accepted.has(seq));
      const queue = kept.map(revise);
      const [last = [], ...rest] = batchesOf(
        queue.filter((action, index) => action !== kept[index]),
        KEYS_PER_CALL,
      );
      if (accepted.size + last.length > 0) {
        // Each action is one value, so a crash between these calls leaves each in its old state or its new.
        await removeKeys(this.store, acceptedSeqs.map(queueKey));
        for (const actions of rest) {
          await this.store.setMany(queueWrites(actions));
        }
        await this.write({ queue, writes: queueWrites(last) });
      }
    });
  }

  /** From here on, no stored record counts as being on the server until a pull shows that it is. */
  async startEpoch(epoch: string): Promise<void> {
    const mark = (sync: Partial<SyncMarks>) => this.writing(() => this.write({ sync }));
    await mark({ epoch: undefined, cursor: undefined, unconfirmed: 0, resentAs: undefined });
    const unconfirmed = await listUnconfirmed(this.store, work => this.writing(() => work(this.queue)));
    await mark({ epoch, unconfirmed });
  }

  /** Queues the records that a whole pull did not confirm, as far as the sender may write them. */
  resendUnconfirmed({ authorId, newId, refusal }: Sender): Promise<void> {
    return this.writing(async () => {
      const allowed = lostActions(await readUnconfirmed(this.store)).filter(
        action => !action.some(change => refusal(change)),
      );
      for (const actions of batchesOf(allowed, ACTIONS_PER_WRITE)) {
        const list = await draftUnconfirmed(this.store, actions.flat(), this.sync.unconfirmed);
        actions.flat().forEach(list.strikeOff);
        const { writes, unconfirmed } = list.finish();
        // Sending a delivered mail again would deliver it again.
        const unsent = actions.filter(([first]) => !(first!.entity === 'Mail' && first!.record.delivery));
        const added = lineUp(
          this.queue,
          authorId,
          unsent.map(action => opsFor(action, newId)),
        );
        await this.write({
          writes: { ...writes, ...queueWrites(added) },
          queue: [...this.queue, ...added],
          sync: { unconfirmed },
        });
      }
    });
  }

  /** Lets the writes asked for so far end and refuses later ones, so that the database can be opened again. */
  close(): Promise<void> {
    return this.inTurn(async () => {
      this.writable = false;
    });
  }

  private writing<T>(work: () => Promise<T>): Promise<T> {
    return this.inTurn(() => (this.writable ? work() : Promise.reject(new Error('This shop is no longer open.'))));
  }

  // A page too large for one call is stored in parts, between which a sale can take its turn.
  private async takeParts(parts: (readonly Change[])[], sync: Partial<SyncMarks>): Promise<void> {
    for (const [index, part] of parts.entries()) {
      const marks = index === parts.length - 1 ? sync : {};
      if (parts.length > 1) {
        await Promise.allSettled(this.urgent);
      }
      if (!(await this.writing(() => this.takeIfItFits(part, marks)))) {
        await this.takeParts(batchesOf(part, Math.ceil(part.length / 2)), marks);
      }
    }
  }

  private async takeIfItFits(part: readonly Change[], sync: Partial<SyncMarks>): Promise<boolean> {
    const pending = pendingKeys(this.queue);
    const list = await draftUnconfirmed(this.store, part, this.sync.unconfirmed);
    const plan = await planWrite(this.store, part, (change, stored) =>
      list.confirms(change, stored) && !pending.has(changeKey(change)) ? change : null,
    );
    const { writes, unconfirmed } = list.finish();
    const fits = part.length < 2 || Object.keys(plan.writes).length + Object.keys(writes).length <= KEYS_PER_CALL;
    if (fits) {
      await this.write({ plan, writes, sync: { ...sync, unconfirmed } });
    }
    return fits;
  }

  private async write({ plan, writes, queue = this.queue, sync }: Write): Promise<void> {
    const meta: Meta = {
      ...this.meta,
      counters: advanceCounters(this.meta.counters, plan?.changes ?? []),
      queue: runsOf(queue),
      sync: { ...this.meta.sync, ...sync },
    };
    const values = Object.assign(plan?.writes ?? {}, writes, { [META_KEY]: JSON.stringify(meta) });
    await this.store.setMany(values).catch(cause => {
      throw Object.assign(new RuleError('This device could not save that. Free some storage space, then try again.'), {
        cause,
      });
    });
    this.meta = meta;
    this.queue = queue;
    this.emit({ stored: plan?.changes.length ? plan.event : undefined, queue, sync: meta.sync });
  }
}
