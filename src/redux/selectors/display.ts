import { billOnDisplay, type DisplayView, paymentOnDisplay } from '@baytill/domain';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../types';
import { CART, selectCheckout } from './checkout';
import { selectShop } from './session';

/** What this till's customer should see. Dues stay off a screen that the queue can read. */
export const selectDisplayView = createSelector(
  selectShop,
  (state: RootState) => state.serving.paid,
  (state: RootState) => selectCheckout(state, state.serving.paying ?? CART),
  (shop, paid, { bill, tenders }): DisplayView => {
    const inProgress = bill?.lines.length ? billOnDisplay(bill, tenders, shop) : undefined;
    return { shopName: shop.name, sale: paid ? paymentOnDisplay(paid.total, paid.tenders, shop) : inProgress };
  },
);
