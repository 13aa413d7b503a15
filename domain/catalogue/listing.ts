import type { Category, Item, ItemType } from '../records';
import { createSearch, sortByName } from '../search';

export const ITEM_TYPE_NAMES: Record<ItemType, string> = {
  part: 'Part',
  accessory: 'Accessory',
  service: 'Service',
  labour: 'Labour',
};

export const searchItems = createSearch<Item>(item => [item.name, item.sku, item.barcode]);

/** In the owner's order. Two devices can give the same place, so names settle ties. */
export const sortCategories = (categories: readonly Category[]) =>
  sortByName(categories).sort((a, b) => a.sort - b.sort);
