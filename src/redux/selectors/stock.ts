import { stockReserved, type StockStanding, stockState, stockTaken, stockWarning } from '@baytill/domain';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../types';
import { selectItems } from './catalogue';
import { selectAll, selectById, selectStock } from './records';
import { selectShop } from './session';
import { selectHistoryLoaded } from './sync';

const selectReserved = createSelector((state: RootState) => selectAll(state, 'WorkOrderLine'), stockReserved);

/** Undefined for an item that tracks no stock, and until a first pull has brought every movement. */
export const selectStanding = (state: RootState, itemId: string): StockStanding | undefined =>
  selectById(state, 'Item', itemId)?.tracksStock && selectHistoryLoaded(state)
    ? { level: selectStock(state, itemId), reserved: selectReserved(state).get(itemId) ?? 0 }
    : undefined;

export const selectStockedItems = createSelector(selectItems, items => items.filter(item => item.tracksStock));

export const selectLowItems = createSelector(
  selectStockedItems,
  (state: RootState) => state.records.stock,
  selectReserved,
  selectHistoryLoaded,
  (items, levels, reserved, loaded) =>
    items.filter(
      item =>
        loaded && stockState({ level: levels[item.id] ?? 0, reserved: reserved.get(item.id) ?? 0 }, item) !== 'fine',
    ),
);

const selectCartTakes = createSelector((state: RootState) => state.cart.lines, stockTaken);

export function selectCartWarning(state: RootState, itemId: string | null | undefined): string | null {
  const wanted = selectCartTakes(state).get(itemId ?? '');
  const standing = selectStanding(state, itemId ?? '');
  return wanted && standing ? stockWarning(standing, wanted, selectShop(state).locale) : null;
}
