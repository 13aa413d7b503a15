import { type Item, lineFromItem } from '@baytill/domain';
import type { RootState } from '../types';
import { selectAll, selectById } from './records';

/** One unit of an item at today's price, category and tax. */
export const selectItemLine = (state: RootState, item: Item, lineId: string) =>
  lineFromItem(lineId, item, {
    category: selectById(state, 'Category', item.categoryId),
    tax: selectById(state, 'Tax', item.taxId),
  });

/** What the catalogue offers a line of this item, or a one-off. */
export const selectLineCatalogue = (state: RootState, itemId: string | null | undefined) => ({
  groups: (selectById(state, 'Item', itemId)?.modifierGroupIds ?? [])
    .flatMap(id => selectById(state, 'ModifierGroup', id) ?? [])
    .filter(group => !group.deleted && group.options.length > 0),
  discounts: selectAll(state, 'Discount'),
  taxes: selectAll(state, 'Tax'),
});
