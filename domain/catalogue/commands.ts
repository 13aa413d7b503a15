import { type CommandContext, newRecord } from '../command';
import type { Category, Change, Item, Records, Shop, Tax } from '../records';
import { RuleError } from '../RuleError';
import { barcodeKey } from './barcodes';
import { sortCategories } from './listing';

export type CatalogueEntity = 'Item' | 'Category' | 'ModifierGroup' | 'Discount' | 'Tax' | 'ServicePackage';

type Fields<E extends CatalogueEntity> = Omit<Records[E], 'id' | 'updatedAt' | 'deleted'>;

function saved<E extends CatalogueEntity>(ctx: CommandContext, entity: E, fields: Fields<E>, stored?: Records[E]) {
  return { entity, record: { ...(stored ?? newRecord(ctx)), ...fields, deleted: false } } as Change<E>;
}

const sameText = (a: string | null | undefined, b: string) => a?.toLowerCase() === b.toLowerCase();

const CODE_NAMES = { sku: 'SKU', barcode: 'barcode' } as const;

/** `items` are the shop's live items, as a SKU or barcode must find only one. */
export function saveItem(ctx: CommandContext, fields: Fields<'Item'>, items: readonly Item[], stored?: Item): Change[] {
  for (const field of ['sku', 'barcode'] as const) {
    const code = fields[field];
    const holds = (item?: Item) => code && barcodeKey(item?.[field] ?? '') === barcodeKey(code);
    // Two devices can give the same code offline, and that must not block other edits.
    const holder = !holds(stored) && items.find(holds);
    if (holder) {
      throw new RuleError(`${holder.name} already has this ${CODE_NAMES[field]}.`, field);
    }
  }
  return [saved(ctx, 'Item', fields, stored)];
}

/** A new category goes last. */
export function saveCategory(
  ctx: CommandContext,
  fields: Pick<Category, 'name' | 'colour'>,
  categories: readonly Category[],
  stored?: Category,
): Change[] {
  if (!sameText(stored?.name, fields.name) && categories.some(other => sameText(other.name, fields.name))) {
    throw new RuleError('Another category has this name.', 'name');
  }
  const sort = stored?.sort ?? categories.reduce((next, other) => Math.max(next, other.sort + 1), 0);
  return [saved(ctx, 'Category', { ...fields, sort }, stored)];
}

/** Moves a category one place earlier or later. */
export function moveCategory(categories: readonly Category[], id: string, step: -1 | 1): Change[] {
  const order = sortCategories(categories);
  const places = order.map(category => category.sort);
  const from = order.findIndex(category => category.id === id);
  if (from < 0 || !order[from + step]) {
    return [];
  }
  order.splice(from + step, 0, ...order.splice(from, 1));
  // Reusing the places writes only the two that swap, and any that were tied.
  let sort = -Infinity;
  return order.flatMap((category, index): Change[] => {
    sort = Math.max(places[index]!, sort + 1);
    return category.sort === sort ? [] : [{ entity: 'Category', record: { ...category, sort } }];
  });
}

export const saveModifierGroup = (
  ctx: CommandContext,
  fields: Fields<'ModifierGroup'>,
  stored?: Records['ModifierGroup'],
): Change[] => [saved(ctx, 'ModifierGroup', fields, stored)];

export const saveDiscount = (
  ctx: CommandContext,
  fields: Fields<'Discount'>,
  stored?: Records['Discount'],
): Change[] => [saved(ctx, 'Discount', fields, stored)];

const defaultTaxChange = (shop: Shop, taxId: string, isDefault: boolean): Change[] =>
  isDefault === (shop.defaultTaxId === taxId)
    ? []
    : [{ entity: 'Shop', record: { ...shop, defaultTaxId: isDefault ? taxId : null } }];

export function saveTax(
  ctx: CommandContext,
  { isDefault, ...fields }: Fields<'Tax'> & { isDefault: boolean },
  stored?: Tax,
): Change[] {
  const tax = saved(ctx, 'Tax', fields, stored);
  return [tax, ...defaultTaxChange(ctx.shop, tax.record.id, isDefault)];
}

/** Items that name the deleted record are left alone, as there may be thousands: to them it counts as none. */
export const deleteFromCatalogue = (shop: Shop, { entity, record }: Change<CatalogueEntity>): Change[] => [
  { entity, record: { ...record, deleted: true } } as Change,
  ...defaultTaxChange(shop, record.id, false),
];
