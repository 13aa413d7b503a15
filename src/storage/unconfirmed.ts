import { type AnyRecord, batchesOf, type Change, changeKey, recordKey, supersedes } from '@baytill/domain';
import type { KeyValueStore } from '../devices/KeyValueStore';
import { KEYS_PER_CALL, writeTexts } from './inBatches';
import { UNCONFIRMED_TABLE } from './keys';
import { opKey, type QueuedAction } from './queue';
import { createReader, readRecords, refOfKey } from './Reader';
import { TableDraft } from './TableDraft';
import { byBuckets, readTables } from './tables';
import { listRecords } from './wholeShop';

// A server on a new epoch may have lost anything. The device lists all that it holds and
// strikes off each record that the server turns out to have. What is left must be sent again.

const rowOf = (key: string) => ({ table: UNCONFIRMED_TABLE, key });

/** About as many buckets as a part of a pull writes. */
const ROWS_A_TURN = 5000;

/** Runs while no other write can, and is given the queue as it is then. */
type InTurn = <T>(work: (queue: readonly QueuedAction[]) => Promise<T>) => Promise<T>;

/** Staff are the server's alone, and the queue sends its own, which include any record newer than `keys`. */
async function toConfirm(store: KeyValueStore, keys: readonly string[], queue: readonly QueuedAction[]) {
  const ops = queue.flatMap(action => action.ops);
  const stored = await readRecords(
    store,
    ops.map(op => ({ entity: op.entity, id: op.entityId })),
  );
  const queued = new Set(ops.filter((op, index) => op.payload.updatedAt === stored[index]?.updatedAt).map(opKey));
  return (await listRecords(store, keys))
    .filter(ref => ref.entity !== 'User')
    .map(ref => recordKey(ref.entity, ref.id))
    .filter(key => !queued.has(key));
}

async function addRows(store: KeyValueStore, keys: readonly string[]): Promise<void> {
  const rows = keys.map(rowOf);
  const draft = new TableDraft(store);
  await draft.load(rows);
  rows.forEach(row => draft.set(row, 1));
  await writeTexts(store, Object.entries(draft.finish()));
}

/** Starts the list afresh, and returns its length. It takes many short turns, so that sales go on meanwhile. */
export async function listUnconfirmed(store: KeyValueStore, inTurn: InTurn): Promise<number> {
  const keys = await store.getAllKeys();
  const oldList = keys.filter(key => key.startsWith(UNCONFIRMED_TABLE));
  for (const part of batchesOf(oldList, KEYS_PER_CALL)) {
    await inTurn(() => store.removeMany(part));
  }
  const listed = await inTurn(queue => toConfirm(store, keys, queue));
  for (const part of byBuckets(listed, ROWS_A_TURN)) {
    await inTurn(() => addRows(store, part));
  }
  return listed.length;
}

export async function readUnconfirmed(store: KeyValueStore): Promise<Change[]> {
  const [rows = {}] = await readTables(store, [UNCONFIRMED_TABLE]);
  return createReader(store).records(Object.keys(rows).map(refOfKey));
}

/** Edits to the list, for the records given, to be stored with whatever caused them. */
export async function draftUnconfirmed(store: KeyValueStore, changes: readonly Change[], length = 0) {
  const draft = new TableDraft(store);
  await draft.load(length > 0 ? changes.map(change => rowOf(changeKey(change))) : []);
  const isListed = (change: Change) => length > 0 && draft.get(rowOf(changeKey(change))) !== undefined;

  function strikeOff(change: Change): void {
    if (isListed(change)) {
      draft.set(rowOf(changeKey(change)), undefined);
      length -= 1;
    }
  }

  return {
    strikeOff,
    /** False when the server's copy is from before the stored one, which then stays on the list. */
    confirms(pulled: Change, stored: AnyRecord | undefined): boolean {
      if (isListed(pulled) && supersedes({ entity: pulled.entity, record: stored } as Change, pulled)) {
        return false;
      }
      strikeOff(pulled);
      return true;
    },
    finish: () => ({ writes: draft.finish(), unconfirmed: length }),
  };
}
