import { amountAsText, countStock, itemForm, numberAsText, saveItem, taxLabel } from '@baytill/domain';
import { useMemo } from 'react';
import type { z } from 'zod';
import { useZodForm } from '../../../components';
import { useAppSelector, useCommit, useRecord, useShop } from '../../../redux/hooks';
import { selectCategories, selectSorted } from '../../../redux/selectors/catalogue';
import { selectAll, selectById } from '../../../redux/selectors/records';
import type { StackRoutes } from '../../../types/routes';

/** The id, unless its record has been deleted. */
const ifLive = (id: string | null | undefined, live: readonly { id: string }[]) =>
  live.find(record => record.id === id)?.id ?? null;

export function useItemEdit({ id, ...given }: StackRoutes['ItemEdit']) {
  const shop = useShop();
  const commit = useCommit();
  const item = useRecord('Item', id);
  const categories = useAppSelector(selectCategories);
  const taxes = useAppSelector(state => selectSorted(state, 'Tax'));
  const groups = useAppSelector(state => selectSorted(state, 'ModifierGroup'));
  const schema = useMemo(() => itemForm(shop), [shop]);

  const start = item ?? { ...given, taxId: shop.defaultTaxId };
  const asText = (minor?: number | null) => (typeof minor === 'number' ? amountAsText(minor, shop) : '');
  const form = useZodForm(schema, {
    name: start.name ?? '',
    type: item?.type ?? 'part',
    openPrice: item?.price === null,
    price: asText(item?.price),
    unit: item?.unit ?? '',
    cost: asText(item?.cost),
    categoryId: ifLive(start.categoryId, categories),
    taxId: ifLive(start.taxId, taxes),
    sku: item?.sku ?? '',
    barcode: start.barcode ?? '',
    modifierGroupIds: item?.modifierGroupIds.filter(groupId => ifLive(groupId, groups)) ?? [],
    tracksStock: item?.tracksStock ?? false,
    lowStock: typeof item?.lowStock === 'number' ? numberAsText(item.lowStock, shop.locale) : '',
    firstCount: '',
  });

  const save = ({ openPrice: _, firstCount, ...fields }: z.output<typeof schema>) =>
    commit((ctx, { state }) => {
      const stored = selectById(state, 'Item', id);
      const saved = saveItem(ctx, fields, selectAll(state, 'Item'), stored);
      const startsTracking = fields.tracksStock && !stored?.tracksStock;
      const counts = startsTracking ? [{ itemId: saved[0]!.record.id, qty: firstCount ?? 0 }] : [];
      return [...saved, ...countStock(ctx, counts)];
    });

  return {
    shop,
    item,
    form,
    groups,
    categoryChoices: categories.map(category => ({ value: category.id, label: category.name })),
    taxChoices: taxes.map(tax => ({ value: tax.id, label: taxLabel(tax, shop.locale) })),
    save,
  };
}

export type ItemForm = ReturnType<typeof useItemEdit>['form'];
