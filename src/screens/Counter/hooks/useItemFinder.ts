import { searchItems } from '@baytill/domain';
import { useDeferredValue, useMemo, useState } from 'react';
import { useAppSelector } from '../../../redux/hooks';
import { selectCategories, selectItems } from '../../../redux/selectors/catalogue';

/** The items of one category. A search looks through them all. */
export function useItemFinder() {
  const all = useAppSelector(selectItems);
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
