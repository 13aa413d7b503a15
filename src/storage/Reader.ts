import {
  type AnyRecord,
  type Change,
  type Entity,
  type Indexes,
  type IndexName,
  isResident,
  type Records,
} from '@baytill/domain';
import type { KeyValueStore } from '../devices/KeyValueStore';
import { readTexts } from './inBatches';
import { historyKey, indexTable, residentTable } from './keys';
import { TableDraft } from './TableDraft';
import { readLists, readTables, type Rows } from './tables';

export interface RecordRef {
  entity: Entity;
  id: string;
}

/** Reads a shop's records and indexes. Deleted records are returned too. */
export interface Reader {
  record<E extends Entity>(entity: E, id: string | null | undefined): Promise<Records[E] | undefined>;
  /** Those that exist. */
  records(refs: readonly RecordRef[]): Promise<Change[]>;
  /** What belongs to these records: an order's lines, a sale's payments and refunds, and so on. */
  children(parentIds: readonly string[]): Promise<Change[]>;
  index<I extends IndexName>(index: I, scope?: string): Promise<Rows<Indexes[I]>>;
  /** One table for each scope, in their order. */
  indexes<I extends IndexName>(index: I, scopes: readonly string[]): Promise<Rows<Indexes[I]>[]>;
  /** The same without their keys, which is quicker. */
  lists<I extends IndexName>(index: I, scopes: readonly string[]): Promise<Indexes[I][][]>;
}

/** The reverse of `recordKey`. */
export function refOfKey(key: string): RecordRef {
  const [entity, id] = key.split(':');
  return { entity: entity as Entity, id: id! };
}

export const residentRow = ({ entity, id }: RecordRef) => ({ table: residentTable(entity), key: id });

/** Stored records in the order asked for. Buckets that were read stay in `draft`. */
export async function readRecords(
  store: KeyValueStore,
  refs: readonly RecordRef[],
  draft = new TableDraft(store),
): Promise<(AnyRecord | undefined)[]> {
  const history = refs.filter(ref => !isResident(ref.entity));
  const [texts] = await Promise.all([
    readTexts(
      store,
      history.map(ref => historyKey(ref.entity, ref.id)),
    ),
    draft.load(refs.filter(ref => isResident(ref.entity)).map(residentRow)),
  ]);
  let next = 0;
  return refs.map(ref =>
    isResident(ref.entity) ? draft.get(residentRow(ref)) : (JSON.parse(texts[next++] ?? 'null') ?? undefined),
  );
}

export const refsIn = (rows: Rows<Entity>): RecordRef[] => Object.entries(rows).map(([id, entity]) => ({ entity, id }));

const namesOf = (index: IndexName, scopes: readonly string[]) => scopes.map(scope => indexTable(index, scope));

/** `inTurn` keeps each read from overlapping a commit. */
export function createReader(store: KeyValueStore, inTurn = <T>(read: () => Promise<T>) => read()): Reader {
  const tables = <I extends IndexName>(index: I, scopes: readonly string[]) =>
    readTables<Indexes[I]>(store, namesOf(index, scopes));

  const existing = async (refs: readonly RecordRef[]) =>
    (await readRecords(store, refs)).flatMap((record, index) =>
      record ? ({ entity: refs[index]!.entity, record } as Change) : [],
    );

  return {
    record: async <E extends Entity>(entity: E, id: string | null | undefined) =>
      id ? ((await inTurn(() => readRecords(store, [{ entity, id }])))[0] as Records[E] | undefined) : undefined,
    records: refs => inTurn(() => existing(refs)),
    children: parentIds =>
      inTurn(async () =>
        existing(refsIn((await tables('children', parentIds)).reduce((all, rows) => Object.assign(all, rows), {}))),
      ),
    index: async (index, scope = '') => (await inTurn(() => tables(index, [scope])))[0]!,
    indexes: (index, scopes) => inTurn(() => tables(index, scopes)),
    lists: (index, scopes) => inTurn(() => readLists(store, namesOf(index, scopes))),
  };
}
