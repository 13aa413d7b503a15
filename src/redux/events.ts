import { createAction } from '@reduxjs/toolkit';
import type { DbEvent } from '../storage/ShopDb';

/** The shop's database opened, or a write reached the disk. Nothing else changes the records in the store. */
export const dbChanged = createAction<DbEvent>('db/changed');

export const dbClosed = createAction('db/closed');

/** The states of the slices that hold one shop's unfinished work. */
export type ShopWork = Record<'cart' | 'tenders' | 'pairings', unknown>;

/** Someone from another shop signed in. `resumed` is what that shop left here, if anything. */
export const shopSwitched = createAction<{ resumed?: ShopWork; otherShops: Record<string, ShopWork | undefined> }>(
  'db/shopSwitched',
);
