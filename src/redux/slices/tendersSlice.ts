import type { Payable, Tender } from '@baytill/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shopSwitched } from '../events';

/** Money that has been taken for something that is not finished yet. */
export interface PartPayment {
  /** The id of the sale, or of the first payment, that will record it. */
  id: string;
  payable: Payable;
  /** Kept here because the order that names them may close on another device. */
  customerId?: string;
  tenders: Tender[];
}

export const payableKey = (payable: Payable) =>
  payable.kind === 'cart'
    ? 'cart'
    : `${payable.kind}:${payable.kind === 'dues' ? payable.customerId : payable.orderId}`;

const initialState: Record<string, PartPayment> = {};

export const tendersSlice = createSlice({
  name: 'tenders',
  initialState,
  reducers: {
    tendersChanged(state, { payload }: PayloadAction<PartPayment>) {
      if (payload.tenders.length > 0) {
        state[payableKey(payload.payable)] = payload;
      } else {
        delete state[payableKey(payload.payable)];
      }
    },
    paymentRecorded(state, { payload }: PayloadAction<Payable>) {
      delete state[payableKey(payload)];
    },
  },
  extraReducers: builder =>
    builder.addCase(
      shopSwitched,
      (_state, { payload }) => (payload.resumed?.tenders ?? initialState) as typeof initialState,
    ),
});

export const { tendersChanged, paymentRecorded } = tendersSlice.actions;
