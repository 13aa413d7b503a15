import { type Item, lineQuantity, stockState } from '@baytill/domain';
import { shallowEqual } from 'react-redux';
import { useAppSelector, useShop } from '../../redux/hooks';
import { selectStanding } from '../../redux/selectors/stock';

export const STOCK_STATES = {
  fine: { label: 'In stock', mood: 'good' },
  low: { label: 'Low', mood: 'warn' },
  out: { label: 'Out of stock', mood: 'bad' },
} as const;

/** Undefined where there is no level to show. `show` writes a quantity in the item's unit. */
export function useStanding(item: Item) {
  const { locale } = useShop();
  const standing = useAppSelector(state => selectStanding(state, item.id), shallowEqual);
  const show = (qty: number) => lineQuantity({ qty, unit: item.unit }, locale);
  return standing && { ...standing, state: stockState(standing, item), show };
}
