import {
  type CatalogueEntity,
  createCodeFinder,
  createNameSorter,
  type Records,
  sortCategories,
} from '@baytill/domain';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { RootState } from '../types';
import { selectAll } from './records';

const sorterOf = weakMapMemoize((_kind: CatalogueEntity) => weakMapMemoize(createNameSorter()));

/** The live records of one kind, by name. The same array until one changes. */
export const selectSorted = <E extends CatalogueEntity>(state: RootState, entity: E) =>
  sorterOf(entity)(selectAll(state, entity)) as readonly Records[E][];

export const selectItems = (state: RootState) => selectSorted(state, 'Item');

export const selectCodeFinder = createSelector(selectItems, createCodeFinder);

export const selectCategories = createSelector((state: RootState) => selectAll(state, 'Category'), sortCategories);

/** How many items have each category, tax and modifier group, by its id. */
export const selectItemCounts = createSelector(
  (state: RootState) => selectAll(state, 'Item'),
  items =>
    items
      .flatMap(item => [item.categoryId, item.taxId, ...item.modifierGroupIds])
      .reduce((counts, id) => counts.set(id, (counts.get(id) ?? 0) + 1), new Map<unknown, number>()),
);
