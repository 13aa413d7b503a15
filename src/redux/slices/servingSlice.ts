import type { Payable, Tender } from '@baytill/domain';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { dbClosed } from '../events';
import { cartReplaced } from './cartSlice';

/** What the customer at the till is doing. It is not stored, so a restart never brings back the last one's. */
interface Serving {
  paying?: Payable;
  paid?: { total: number; tenders: Tender[] };
}

export const servingSlice = createSlice({
  name: 'serving',
  initialState: (): Serving => ({}),
  reducers: {
    paymentOpened: (_state, { payload }: PayloadAction<Payable>) => ({ paying: payload }),
    paymentLeft: ({ paid }) => ({ paid }),
    customerPaid: (_state, { payload }: PayloadAction<Serving['paid']>) => ({ paid: payload }),
    thanksEnded: ({ paying }) => ({ paying }),
  },
  extraReducers: builder => builder.addMatcher(isAnyOf(cartReplaced, dbClosed), ({ paying }) => ({ paying })),
});

export const { paymentOpened, paymentLeft, customerPaid, thanksEnded } = servingSlice.actions;
