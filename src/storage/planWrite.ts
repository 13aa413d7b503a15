import { type AnyRecord, type Change, changeKey, indexEntries, isOpenRecord, isResident } from '@baytill/domain';
import type { KeyValueStore } from '../devices/KeyValueStore';
import { draftIndexes, type Figures } from './draftIndexes';
import { historyKey } from './keys';
import { createReader, readRecords, residentRow } from './Reader';
import { TableDraft } from './TableDraft';

/** What memory must take in to agree with storage. */
export interface Stored extends Figures {
  changes: Change[];
}

export interface Plan {
  /** The records that differ from what is stored. */
  changes: Change[];
  writes: Record<string, string>;
  event: Stored;
}

/** Decides what is stored for a record, given the stored version. Null leaves that as it is. */
type Prepare = (change: Change, stored: AnyRecord | undefined) => Change | null;

const refOf = ({ entity, record }: Change) => ({ entity, id: record.id });

/** Works out every value that storing these records changes, and writes none. */
export async function planWrite(store: KeyValueStore, incoming: readonly Change[], prepare: Prepare): Promise<Plan> {
  const latest = [...new Map(incoming.map(change => [changeKey(change), change])).values()];
  const draft = new TableDraft(store);
  const stored = await readRecords(store, latest.map(refOf), draft);

  const writes: Record<string, string> = {};
  const changes: Change[] = [];
  const replaced: Change[] = [];
  const newOrderIds: string[] = [];
  latest.forEach((offered, index) => {
    const old = stored[index];
    const change = prepare(offered, old);
    const text = JSON.stringify(change?.record);
    if (!change || (old && text === JSON.stringify(old))) {
      return;
    }
    changes.push(change);
    const before = old && ({ entity: change.entity, record: old } as Change);
    if (before) {
      replaced.push(before);
    }
    if (change.entity === 'WorkOrder' && isOpenRecord(change) && !(before && isOpenRecord(before))) {
      newOrderIds.push(change.record.id);
    }
    if (isResident(change.entity)) {
      draft.set(residentRow(refOf(change)), change.record);
    } else {
      writes[historyKey(change.entity, change.record.id)] = text;
    }
  });

  const [figures, earlyChildren] = await Promise.all([
    draftIndexes(store, draft, replaced.flatMap(indexEntries), changes.flatMap(indexEntries)),
    // An order's lines can be pulled before the order is, and a rejected invoice opens its order again.
    createReader(store).children(newOrderIds),
  ]);
  return {
    changes,
    writes: Object.assign(writes, draft.finish()),
    event: { ...figures, changes: [...earlyChildren, ...changes] },
  };
}
