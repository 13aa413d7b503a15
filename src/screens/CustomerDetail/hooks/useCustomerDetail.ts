import { newestReceipts } from '@baytill/domain';
import { useCallback } from 'react';
import { newestOrders } from '../../../components/vehicles/useVehicleOrders';
import { useAppSelector, useRecord, useStored } from '../../../redux/hooks';
import { selectKnownDues } from '../../../redux/selectors/customers';
import { selectCustomerVehicles } from '../../../redux/selectors/vehicles';

export const useCustomerDetail = (customerId: string) => ({
  customer: useRecord('Customer', customerId),
  dues: useAppSelector(state => selectKnownDues(state, customerId)),
  vehicles: useAppSelector(state => selectCustomerVehicles(state, customerId)),
  orders: useStored(useCallback(read => read.indexes('customerOrders', [customerId]).then(newestOrders), [customerId])),
  receipts: useStored(
    useCallback(read => read.index('customerReceipts', customerId).then(newestReceipts), [customerId]),
  ),
});
