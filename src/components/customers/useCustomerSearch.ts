import { findCustomers } from '@baytill/domain';
import { useCallback } from 'react';
import { useAppSelector, useShop } from '../../redux/hooks';
import { selectCustomersByName } from '../../redux/selectors/customers';

/** Finds the shop's customers by name or phone. An empty query gives them all, by name. */
export function useCustomerSearch() {
  const { locale } = useShop();
  const customers = useAppSelector(selectCustomersByName);
  return useCallback((query: string) => findCustomers(customers, query, locale), [customers, locale]);
}
