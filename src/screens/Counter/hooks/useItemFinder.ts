import { type Item, searchItems } from '@baytill/domain';
import { createSelector } from '@reduxjs/toolkit';
import { useDeferredValue, useMemo, useState } from 'react';
import { useAppSelector } from '../../../redux/hooks';
import { selectCategories, selectItems } from '../../../redux/selectors/catalogue';

const selectByCategory = createSelector(selectItems, selectCategories, (items, categories) => {
  const places = new Map(categories.map(({ id }, place) => [id, place]));
  const placeOf = (item: Item) => places.get(item.categoryId ?? '') ?? places.size;
  return [...items].sort((a, b) => placeOf(a) - placeOf(b));
});

/** The items of one category. A search looks through them all. */
export function useItemFinder() {
  const all = useAppSelector(selectByCategory);
  const categories = useAppSelector(selectCategories);
  const [query, setQuery] = useState('');
  const [chosenId, setChosenId] = useState<string | null>(null);
  const sought = useDeferredValue(query.trim());
  const categoryId = !sought && categories.some(({ id }) => id === chosenId) ? chosenId : null;
  const items = useMemo(
    () => (categoryId ? all.filter(item => item.categoryId === categoryId) : searchItems(all, sought)),
    [all, categoryId, sought],
  );

  function showCategory(id: string | null) {
    setQuery('');
    setChosenId(id);
  }

  return { items, categories, categoryId, showCategory, query, setQuery };
}
