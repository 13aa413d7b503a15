import { createAction } from '@reduxjs/toolkit';
import type { DbEvent } from '../storage/ShopDb';

/** The shop's database opened, or a write reached the disk. Nothing else changes the records in the store. */
export const dbChanged = createAction<DbEvent>('db/changed');

export const dbClosed = createAction('db/closed');

/** Someone from another shop signed in. Slices that hold one shop's unfinished work start afresh. */
export const shopSwitched = createAction('db/shopSwitched');
