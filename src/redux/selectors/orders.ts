import {
  type Bill,
  groupBy,
  type Job,
  orderBill,
  type PriceList,
  sortOrderLines,
  type WorkOrderLine,
} from '@baytill/domain';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { RootState } from '../types';
import { selectAll, selectById } from './records';

const NO_LINES: readonly WorkOrderLine[] = [];

const linesByOrder = weakMapMemoize((lines: readonly WorkOrderLine[]) =>
  groupBy(sortOrderLines(lines), line => line.orderId),
);

/** All of an open order's lines, in the order that they were added. */
const selectOrderLines = (state: RootState, orderId: string): readonly WorkOrderLine[] =>
  linesByOrder(selectAll(state, 'WorkOrderLine')).get(orderId) ?? NO_LINES;

const jobOf = weakMapMemoize((order: Job['order'], lines: Job['lines'], customer: Job['customer']): Job => ({
  order,
  lines,
  customer,
}));

/** Undefined once the order is invoiced or cancelled. */
export function selectJob(state: RootState, orderId: string): Job | undefined {
  const order = selectById(state, 'WorkOrder', orderId);
  return order && jobOf(order, selectOrderLines(state, orderId), selectById(state, 'Customer', order.customerId));
}

const billOf = weakMapMemoize(orderBill);

/** What invoicing an open order charges. */
export function selectOrderBill(state: RootState, orderId: string): Bill | undefined {
  const job = selectJob(state, orderId);
  return job && billOf(job);
}

export const selectPriceList = createSelector(
  (state: RootState) => state.records.Item,
  (state: RootState) => state.records.Category,
  (state: RootState) => state.records.Tax,
  (state: RootState) => state.records.ModifierGroup,
  (Item, Category, Tax, ModifierGroup): PriceList => ({ Item, Category, Tax, ModifierGroup }),
);
