import { type Item, searchItems } from '@baytill/domain';
import { createSelector } from '@reduxjs/toolkit';
import { useCallback, useState } from 'react';
import { useSearch } from '../../../components';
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
  const [chosenId, setChosenId] = useState<string | null>(null);
  const categoryId = choices.some(({ value }) => value === chosenId) ? chosenId : null;
  const { query, found, box } = useSearch(
    useCallback(
      sought => (categoryId && !sought ? all.filter(item => item.categoryId === categoryId) : searchItems(all, sought)),
      [all, categoryId],
    ),
  );

  const setQuery = box.onChange;
  const showCategory = useCallback(
    (id: string | null) => {
      setQuery('');
      setChosenId(id);
    },
    [setQuery],
  );

  return { items: found, query, box, choices, categoryId: query ? null : categoryId, showCategory };
}
