import { type CatalogueEntity, createSearch, type Item, type Records, searchItems } from '@baytill/domain';
import { useCallback, useMemo, useState } from 'react';
import { useAppSelector } from '../../../redux/hooks';
import { selectCategories, selectSorted } from '../../../redux/selectors/catalogue';
import { selectWorkingSetLoaded } from '../../../redux/selectors/sync';

const searchNames = createSearch<Records[CatalogueEntity]>(record => [record.name]);

export function useCatalogueList(kind: CatalogueEntity) {
  const all = useAppSelector(state => (kind === 'Category' ? selectCategories(state) : selectSorted(state, kind)));
  const categories = useAppSelector(selectCategories);
  const [categoryId, setCategoryId] = useState<string>();

  const find = useCallback(
    (query: string) => {
      if (kind !== 'Item') {
        return searchNames(all, query);
      }
      const items = searchItems(all as readonly Item[], query);
      return categoryId ? items.filter(item => item.categoryId === categoryId) : items;
    },
    [kind, all, categoryId],
  );

  const filtered = kind === 'Item' && all.length > 0;
  const choices = useMemo(
    () => [
      { value: undefined, label: 'All' },
      ...(filtered ? categories : []).map(({ id, name }) => ({ value: id, label: name })),
    ],
    [filtered, categories],
  );
  return {
    find,
    any: all.length > 0,
    loading: !useAppSelector(selectWorkingSetLoaded),
    filter: { choices, value: categoryId, onChange: setCategoryId },
  };
}
