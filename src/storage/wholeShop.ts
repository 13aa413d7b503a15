import { type AnyRecord, type Change, type Entity, type Indexes, recordsOf, RESIDENT_ENTITIES } from '@baytill/domain';
import type { KeyValueStore } from '../devices/KeyValueStore';
import { HISTORY_PREFIX, indexTable, LEVELS_TABLE, residentTable } from './keys';
import type { Stored } from './planWrite';
import { createReader, type RecordRef, refOfKey, refsIn } from './Reader';
import { readEntries, readLists } from './tables';

async function readResident(store: KeyValueStore, entities: readonly Entity[]): Promise<Change[]> {
  const lists = await readLists<AnyRecord>(store, entities.map(residentTable));
  return ([] as Change[]).concat(
    ...entities.map((entity, index) => lists[index]!.map(record => ({ entity, record }) as Change)),
  );
}

async function readListed(store: KeyValueStore, index: 'open' | 'attention'): Promise<Change[]> {
  const read = createReader(store);
  return read.records(refsIn(await read.index(index)));
}

async function readOpen(store: KeyValueStore): Promise<Change[]> {
  const open = await readListed(store, 'open');
  return [...open, ...(await createReader(store).children(recordsOf(open, 'WorkOrder').map(order => order.id)))];
}

// The next two read all that the app holds in memory. Its size does not depend on the shop's history.

export async function readDesk(store: KeyValueStore): Promise<Stored> {
  const [resident, open, marked, balances] = await Promise.all([
    readResident(
      store,
      RESIDENT_ENTITIES.filter(entity => entity !== 'Item'),
    ),
    readOpen(store),
    readListed(store, 'attention'),
    readEntries<Indexes['balances']>(store, indexTable('balances')),
  ]);
  return {
    changes: resident.concat(open, marked),
    balances: balances.map(([id, { owed = 0 }]) => [id, owed]),
    stock: [],
  };
}

export async function readItems(store: KeyValueStore): Promise<Stored> {
  const [changes, stock] = await Promise.all([readResident(store, ['Item']), readEntries<number>(store, LEVELS_TABLE)]);
  return { changes, balances: [], stock };
}

/** Every stored record, by name. `keys` are all the store's, which take seconds to list. */
export async function listRecords(store: KeyValueStore, keys: readonly string[]): Promise<RecordRef[]> {
  const history = keys
    .filter(key => key.startsWith(HISTORY_PREFIX))
    .map(key => refOfKey(key.slice(HISTORY_PREFIX.length)));
  return (await readResident(store, RESIDENT_ENTITIES))
    .map<RecordRef>(({ entity, record }) => ({ entity, id: record.id }))
    .concat(history);
}
