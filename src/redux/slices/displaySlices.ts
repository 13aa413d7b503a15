import type { Tender } from '@baytill/domain';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { Payable } from '../../types/routes/counter';
import { dbClosed, shopSwitched } from '../events';
import { cartReplaced } from './cartSlice';

interface Pairings {
  /** The display that this till sends its sales to. */
  asTill?: string;
  /** The till that this device is the display of. Its credential is in the keychain. */
  asDisplay?: { pairId: string; shopName: string };
}

export const pairingsSlice = createSlice({
  name: 'pairings',
  initialState: (): Pairings => ({}),
  reducers: {
    pairingChanged: (state, { payload }: PayloadAction<Pairings>) => ({ ...state, ...payload }),
  },
  extraReducers: builder => builder.addCase(shopSwitched, () => ({})),
});

export const { pairingChanged } = pairingsSlice.actions;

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
