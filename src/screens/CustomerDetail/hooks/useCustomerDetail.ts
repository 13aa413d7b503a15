import { compareText } from '@baytill/domain';
import { useCallback } from 'react';
import { useAppSelector, useRecord, useStored } from '../../../redux/hooks';
import { selectKnownDues } from '../../../redux/selectors/customers';
import { selectCustomerVehicles } from '../../../redux/selectors/vehicles';
import { readCustomerOrders } from '../../../storage/queries/orders';
import { readCustomerReceipts } from '../../../storage/queries/receipts';

export const useCustomerDetail = (customerId: string) => ({
  customer: useRecord('Customer', customerId),
  dues: useAppSelector(state => selectKnownDues(state, customerId)),
  vehicles: [...useAppSelector(state => selectCustomerVehicles(state, customerId))].sort((a, b) =>
    compareText(a.plateNorm, b.plateNorm),
  ),
  orders: useStored(useCallback(read => readCustomerOrders(read, customerId), [customerId])),
  receipts: useStored(useCallback(read => readCustomerReceipts(read, customerId), [customerId])),
});
