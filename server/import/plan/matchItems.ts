import { type Item, listAt } from '@baytill/domain';
import { eachInTurns } from '../../inTurns';
import type { ItemRow } from '../read/items';
import { CODES, keyOf } from '../read/repeats';
import type { Plan } from './Plan';

const FOUND_BY = [...CODES, 'name'] as const;

/** More items of one name than this are not compared one by one. */
const NAMESAKES_TRIED = 200;

/** Decides which item each row is: by SKU, then barcode, then what an earlier import made of it, then name. */
export async function matchItems(plan: Plan, stored: Item[]) {
  const byId = new Map<string, Item>();
  const live = new Map<string, Item[]>();
  await eachInTurns(stored, item => {
    byId.set(item.id, item);
    for (const field of FOUND_BY.filter(each => item[each] && !item.deleted)) {
      listAt(live, keyOf(item, field)).push(item);
    }
  });
  const holders = (field: (typeof FOUND_BY)[number], row: ItemRow) => live.get(keyOf(row, field)) ?? [];

  const ids = new Map<ItemRow, string>();
  const taken = new Set<string>();
  const claim = (row: ItemRow, id: string) => ids.set(row, id) && taken.add(id);
  /** Not another row's, and with no code that says it is a different item. */
  const isFree = (item: Item, row: ItemRow, codes: readonly (typeof CODES)[number][]) =>
    !taken.has(item.id) && codes.every(code => !item[code] || !row[code] || holders(code, row).includes(item));

  for (const field of CODES) {
    await eachInTurns(plan.reading.items, row => {
      const item = !ids.has(row) && holders(field, row).find(holder => isFree(holder, row, ['sku']));
      return item && claim(row, item.id);
    });
  }

  const seen = new Map<string, number>();
  /** Rows with one name and no code are told apart by their order. */
  function nextId(row: ItemRow): string {
    const field = FOUND_BY.find(each => row[each]) ?? 'name';
    const identity = keyOf(row, field);
    seen.set(identity, (seen.get(identity) ?? 0) + 1);
    const id = plan.idOf('Item', identity, seen.get(identity)!);
    return taken.has(id) ? nextId(row) : id;
  }

  await eachInTurns(plan.reading.items, row => {
    if (ids.has(row)) {
      return;
    }
    const id = nextId(row);
    const imported = byId.get(id);
    const namesakes = holders('name', row)
      .slice(0, NAMESAKES_TRIED)
      .filter(item => isFree(item, row, CODES));
    const candidates = imported && !imported.deleted ? [imported, ...namesakes] : namesakes;
    const item = candidates.find(({ price }) => price === row.price) ?? candidates[0];
    if (!item || item === imported || item.price === row.price || namesakes.length === 1) {
      claim(row, item?.id ?? id);
    } else if (row.sku || row.barcode) {
      claim(row, id);
    }
  });

  /** A row has no id where several items could be meant. */
  return { ids, byId, holders };
}
