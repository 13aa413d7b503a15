import { dotted, IMPORT_FIELDS, type Item, newAuthored, type StockEntry } from '@baytill/domain';
import type { Db } from '../../db/tables';
import { allRecords } from '../../sync/scanRecords';
import { eachInTurns } from '../../inTurns';
import { type ItemRow, typeNamed } from '../read/items';
import { catalogueLinks } from './catalogueLinks';
import type { Edit } from './edits';
import { matchItems } from './matchItems';
import type { Plan } from './Plan';

const FIELD_NAMES = { ...IMPORT_FIELDS.items, categoryId: 'Category', taxId: 'Tax', modifierGroupIds: 'Modifiers' };

const IMPORTED = 'Imported';

/**
 * A file's stock opens an item's level. Once there is one, the file may be older than the last sale,
 * so it counts only if the owner says so, and never twice.
 */
async function stockPlanner(db: Db, plan: Plan, recount: boolean) {
  const stocked = new Set<string>();
  const lastImported = new Map<string, StockEntry>();
  await eachInTurns(await allRecords(db, plan.ctx.shop.id, 'StockEntry'), entry => {
    stocked.add(entry.itemId);
    if (entry.note === IMPORTED && entry.createdAt >= (lastImported.get(entry.itemId)?.createdAt ?? '')) {
      lastImported.set(entry.itemId, entry);
    }
  });

  return (itemId: string, qty: number | undefined, stored?: Item): [string, Edit<'StockEntry'>][] => {
    const last = lastImported.get(itemId);
    const hasLevel = stocked.has(itemId) && !stored?.deleted;
    if (qty === undefined || (hasLevel && qty === last?.qty)) {
      return [];
    }
    plan.recountable += Number(hasLevel);
    if (hasLevel && !recount) {
      return [];
    }
    plan.count('StockEntry');
    const id = plan.idOf('StockEntry', itemId, last?.id ?? '');
    const ifNew = { ...newAuthored(plan.ctx, id), itemId, kind: 'count' as const, qty, note: IMPORTED };
    return [[FIELD_NAMES.stock, { entity: 'StockEntry', id, fields: {}, ifNew }]];
  };
}

export async function planItems(db: Db, plan: Plan, recount: boolean): Promise<void> {
  const { shop } = plan.ctx;
  const { items, columns, unmatched } = plan.reading;
  const { ids, byId, holders } = await matchItems(plan, await allRecords(db, shop.id, 'Item'));
  const links = await catalogueLinks(db, plan);
  const planStock = await stockPlanner(db, plan, recount);

  function ownCode(field: 'sku' | 'barcode', item: ItemRow, id: string): string | undefined {
    const others = holders(field, item);
    return others.length === 0 || others.some(other => other.id === id)
      ? item[field]
      : plan.problem(
          item.row,
          `${FIELD_NAMES[field]} ${item[field]} belongs to ${others[0]!.name} in your shop. The item comes in without it.`,
        );
  }

  await eachInTurns(items, item => {
    const { row, category, tax, stock, modifiers, ...plain } = item;
    const id = ids.get(item);
    const stored = byId.get(id ?? '');
    const name = item.name ?? stored?.name ?? item.sku ?? item.barcode ?? '';
    if (!id) {
      return plan.skip(row, name, `Your shop has several items named ${name}. Add a SKU to say which this is.`);
    }
    if (!stored && unmatched.length > 0) {
      return plan.skip(row, name, `This item is new, so it needs a column for ${unmatched.join(' and ')}.`);
    }
    if (tax === 'default' && !shop.defaultTaxId) {
      return plan.skip(row, name, 'It is marked as taxed, and your shop has no default tax. Add one first.');
    }
    const edit: Edit<'Item'> = {
      entity: 'Item',
      id,
      fields: {
        ...plain,
        sku: ownCode('sku', item, id),
        barcode: ownCode('barcode', item, id),
        categoryId: category && links.categoryId(category),
        taxId: tax === undefined ? undefined : links.taxId(tax),
        modifierGroupIds: modifiers.length > 0 ? links.groupIds(modifiers, stored?.modifierGroupIds) : undefined,
        deleted: false,
      },
      ifNew: {
        type: typeNamed(category) ?? 'part',
        taxId: 'taxRate' in columns ? null : shop.defaultTaxId,
        modifierGroupIds: [],
      },
    };
    const detail = dotted(item.sku, category);
    plan.take({ row, name, detail, amount: item.price }, edit, stored, planStock(id, stock, stored), FIELD_NAMES);
  });

  if (links.missingGroups.size > 0) {
    plan.notes.add(
      `The file names modifiers without their options: ${[...links.missingGroups].join(', ')}. Add them in the Catalogue and import again to link them.`,
    );
  }
}
