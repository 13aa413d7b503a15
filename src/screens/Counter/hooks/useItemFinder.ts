import { type Item, searchItems } from '@baytill/domain';
import { createSelector } from '@reduxjs/toolkit';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useAppSelector } from '../../../redux/hooks';
import { selectCategories, selectItems } from '../../../redux/selectors/catalogue';

const selectByCategory = createSelector(selectItems, selectCategories, (items, categories) => {
  const groups = new Map(categories.map(({ id }): [unknown, Item[]] => [id, []]));
  const others: Item[] = [];
  items.forEach(item => (groups.get(item.categoryId) ?? others).push(item));
  return [...groups.values(), others].flat();
});

const selectChoices = createSelector(selectCategories, categories => [
  { value: null, label: 'All' },
  ...categories.map(({ id, name }) => ({ value: id, label: name })),
]);

/** The items of one category. A search looks through them all. */
export function useItemFinder() {
  const all = useAppSelector(selectByCategory);
  const choices = useAppSelector(selectChoices);
  const [query, setQuery] = useState('');
  const [chosenId, setChosenId] = useState<string | null>(null);
  const sought = useDeferredValue(query.trim());
  const categoryId = !sought && choices.some(({ value }) => value === chosenId) ? chosenId : null;
  const items = useMemo(
    () => (categoryId ? all.filter(item => item.categoryId === categoryId) : searchItems(all, sought)),
    [all, categoryId, sought],
  );

  const showCategory = useCallback((id: string | null) => {
    setQuery('');
    setChosenId(id);
  }, []);
  // A first search prepares every name, so one runs while the keyboard rises.
  const prepareSearch = () => searchItems(all, 'z');

  return { items, sought, choices, categoryId, showCategory, query, setQuery, prepareSearch };
}
