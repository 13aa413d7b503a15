import type { AppliedDiscount, BillLine } from '@baytill/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shopSwitched } from '../events';
import { paymentRecorded } from './tendersSlice';

export interface Cart {
  /** The id of the sale or new ticket that this will become. Once storage has it, the cart is done with. */
  saleId?: string;
  lines: BillLine[];
  discount?: AppliedDiscount | null;
  customerId?: string | null;
  /** The parked ticket that it was reopened from. */
  ticketId?: string;
  /** When that copy of the ticket was parked. */
  parkedAt?: string;
}

const initialState: Cart = { lines: [] };

export const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    cartReplaced: (_cart, { payload }: PayloadAction<Cart>) => payload,
    cartEmptied: () => initialState,
  },
  extraReducers: builder =>
    builder
      .addCase(shopSwitched, (_state, { payload }) => (payload.resumed?.cart ?? initialState) as typeof initialState)
      .addCase(paymentRecorded, (cart, { payload }) => (payload.kind === 'cart' ? initialState : cart)),
});

export const { cartReplaced, cartEmptied } = cartSlice.actions;
