import {
  followingStock,
  stockReserved,
  type StockStanding,
  stockState,
  stockTaken,
  stockWarning,
} from '@baytill/domain';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../types';
import { selectItems } from './catalogue';
import { selectAll, selectById, selectStock } from './records';
import { selectShop } from './session';
import { selectHistoryLoaded } from './sync';

const selectReserved = createSelector(
  (state: RootState) => selectAll(state, 'WorkOrderLine'),
  (state: RootState) => state.records.Item,
  (lines, items) => stockReserved(followingStock(lines, items)),
);

/** Undefined for an item that tracks no stock, and until a first pull has brought every movement. */
export const selectStanding = (state: RootState, itemId: string): StockStanding | undefined =>
  selectById(state, 'Item', itemId)?.tracksStock && selectHistoryLoaded(state)
    ? { level: selectStock(state, itemId), reserved: selectReserved(state).get(itemId) ?? 0 }
    : undefined;

export const selectStockedItems = createSelector(selectItems, items => items.filter(item => item.tracksStock));

/** A new array each time, so compare it shallowly. */
export const selectLowItems = (state: RootState) =>
  selectStockedItems(state).filter(item => {
    const standing = selectStanding(state, item.id);
    return standing && stockState(standing, item) !== 'fine';
  });

const selectCartTakes = createSelector((state: RootState) => state.cart.lines, stockTaken);

export function selectCartWarning(state: RootState, itemId: string | null | undefined): string | null {
  const wanted = selectCartTakes(state).get(itemId ?? '');
  const standing = selectStanding(state, itemId ?? '');
  return wanted && standing ? stockWarning(standing, wanted, selectShop(state).locale) : null;
}
