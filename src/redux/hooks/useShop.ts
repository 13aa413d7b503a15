import { type Ability, formatMoney } from '@baytill/domain';
import { useCallback } from 'react';
import { selectCan, selectShop } from '../selectors/session';
import { useAppSelector } from './useStore';

export const useShop = () => useAppSelector(selectShop);

export const useCan = (ability: Ability) => useAppSelector(state => selectCan(state, ability));

/** Formats minor units in the shop's currency. */
export function useMoney(): (minor: number) => string {
  const shop = useShop();
  return useCallback(minor => formatMoney(minor, shop), [shop]);
}
