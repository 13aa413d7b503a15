import { type IndexEntry, type ItemMove, levelsAfter, type Tally } from '@baytill/domain';
import type { Readable } from './inBatches';
import { COUNTED_TABLE, indexTable, LEVELS_TABLE } from './keys';
import type { TableDraft } from './TableDraft';
import { readLists } from './tables';

/** The figures that the app keeps in memory: what each customer owes, and each item's stock. */
export interface Figures {
  balances: [customerId: string, owed: number][];
  stock: [itemId: string, qty: number][];
}

const rowOf = ({ index, scope, key }: IndexEntry) => ({ table: indexTable(index, scope), key });
const levelOf = (itemId: string) => ({ table: LEVELS_TABLE, key: itemId });
const countOf = (itemId: string) => ({ table: COUNTED_TABLE, key: itemId });

function tallied(tally: Tally | undefined, add: Tally, sign: number): Tally | undefined {
  const next = { ...tally };
  for (const [field, value = 0] of Object.entries(add)) {
    next[field] = (next[field] ?? 0) + sign * value || undefined;
  }
  return Object.values(next).some(Boolean) ? next : undefined;
}

const isStock = (entry: IndexEntry): entry is IndexEntry & ItemMove => entry.index === 'stock';

async function draftLevels(store: Readable, draft: TableDraft, removed: ItemMove[], added: ItemMove[]): Promise<void> {
  const levels = await levelsAfter(removed, added, {
    levelOf: itemId => ({
      qty: draft.get<number>(levelOf(itemId)) ?? 0,
      countedAt: draft.get<string>(countOf(itemId)),
    }),
    readMoves: itemIds =>
      readLists(
        store,
        itemIds.map(itemId => indexTable('stock', itemId)),
      ),
  });
  levels.forEach(({ qty, countedAt }, itemId) => {
    draft.set(levelOf(itemId), qty);
    draft.set(countOf(itemId), countedAt);
  });
}

/** Takes old versions' entries out of the indexes and puts new ones in. Returns the figures that this moved. */
export async function draftIndexes(
  store: Readable,
  draft: TableDraft,
  removed: IndexEntry[],
  added: IndexEntry[],
): Promise<Figures> {
  const all = [...removed, ...added];
  await draft.load([
    ...all.map(rowOf),
    ...all.filter(isStock).flatMap(({ scope }) => [levelOf(scope), countOf(scope)]),
  ]);
  for (const entry of removed) {
    const ref = rowOf(entry);
    draft.set(ref, 'add' in entry ? tallied(draft.get(ref), entry.add, -1) : undefined);
  }
  for (const entry of added) {
    const ref = rowOf(entry);
    draft.set(ref, 'add' in entry ? tallied(draft.get(ref), entry.add, 1) : entry.row);
  }
  await draftLevels(store, draft, removed.filter(isStock), added.filter(isStock));

  return {
    balances: all
      .filter(entry => entry.index === 'balances')
      .map(entry => [entry.key, draft.get<Tally>(rowOf(entry))?.owed ?? 0]),
    stock: all.filter(isStock).map(({ scope }) => [scope, draft.get<number>(levelOf(scope))!]),
  };
}
