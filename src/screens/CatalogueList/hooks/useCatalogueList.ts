import { type CatalogueEntity, createSearch, type Item, type Records, searchItems } from '@baytill/domain';
import { useMemo, useState } from 'react';
import { useAppSelector } from '../../../redux/hooks';
import { selectCategories, selectSorted } from '../../../redux/selectors/catalogue';
import { selectWorkingSetLoaded } from '../../../redux/selectors/sync';

const searchNames = createSearch<Records[CatalogueEntity]>(record => [record.name]);

export function useCatalogueList(kind: CatalogueEntity) {
  const all = useAppSelector(state => (kind === 'Category' ? selectCategories(state) : selectSorted(state, kind)));
  const categories = useAppSelector(selectCategories);
  const [query, setQuery] = useState('');
  const [categoryId, setCategoryId] = useState<string>();

  const entries = useMemo(() => {
    if (kind !== 'Item') {
      return searchNames(all, query);
    }
    const found = searchItems(all as readonly Item[], query);
    return categoryId ? found.filter(item => item.categoryId === categoryId) : found;
  }, [kind, all, query, categoryId]);

  const filters = kind === 'Item' && all.length > 0 ? categories : [];
  return {
    entries,
    loading: !useAppSelector(selectWorkingSetLoaded),
    search: all.length > 0 || query ? { value: query, onChange: setQuery } : undefined,
    filter: {
      choices: [{ value: undefined, label: 'All' }, ...filters.map(({ id, name }) => ({ value: id, label: name }))],
      value: categoryId,
      onChange: setCategoryId,
    },
  };
}
