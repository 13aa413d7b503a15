import { compareText, newestReceipts, receiptMarks } from '@baytill/domain';
import { useCallback } from 'react';
import { useAppSelector, useRecord, useStored } from '../../../redux/hooks';
import { selectKnownDues } from '../../../redux/selectors/customers';
import { selectCustomerVehicles } from '../../../redux/selectors/vehicles';
import { readCustomerOrders } from '../../../storage/orders';
import type { Reader } from '../../../storage/Reader';

async function readReceipts(read: Reader, customerId: string) {
  const rows = newestReceipts((await read.lists('customerReceipts', [customerId]))[0]!);
  // Their own page need not repeat their name on each row.
  return { rows: rows.map(row => ({ ...row, customerName: undefined })), markOf: receiptMarks([{ rows }]) };
}

export const useCustomerDetail = (customerId: string) => ({
  customer: useRecord('Customer', customerId),
  dues: useAppSelector(state => selectKnownDues(state, customerId)),
  vehicles: [...useAppSelector(state => selectCustomerVehicles(state, customerId))].sort((a, b) =>
    compareText(a.plateNorm, b.plateNorm),
  ),
  orders: useStored(useCallback(read => readCustomerOrders(read, customerId), [customerId])),
  receipts: useStored(useCallback(read => readReceipts(read, customerId), [customerId])),
});
