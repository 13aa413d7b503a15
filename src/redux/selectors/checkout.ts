import {
  abilityRefusal,
  balanceAfter,
  type Bill,
  type Customer,
  depositTenders,
  formatTime,
  type Payable,
  priceBill,
  type PricedBill,
  type Tender,
} from '@baytill/domain';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { payableKey } from '../slices/tendersSlice';
import type { RootState } from '../types';
import { selectDues, selectOrderDeposit } from './dues';
import { selectOrderBill } from './orders';
import { selectById } from './records';
import { selectAuthor, selectShop } from './session';

export const CART: Payable = { kind: 'cart' };

const priced = weakMapMemoize(priceBill);

export const selectCartBill = createSelector(
  (state: RootState) => state.cart,
  (state: RootState) => selectById(state, 'Customer', state.cart.customerId),
  ({ lines, discount }, customer): Bill => ({ lines, discount, customer }),
);

export const selectPricedCart = (state: RootState) => priced(selectShop(state), selectCartBill(state));

/** Payments with money taken that no sale or shift shows yet. */
export const selectPartPayments = createSelector(
  (state: RootState) => state.tenders,
  byKey => Object.values(byKey),
);

/** Why whoever is at the till may not take this payment, or null. Their role can change in the middle of one. */
export const selectPaymentRefusal = (state: RootState, { kind }: Payable) =>
  abilityRefusal(selectAuthor(state).role, kind === 'cart' ? 'counter' : 'desk', selectShop(state));

/** Where a payment stands. */
export interface Checkout {
  payable: Payable;
  bill?: PricedBill;
  customer?: Customer;
  /** The order was invoiced or cancelled elsewhere. */
  closed: boolean;
  total: number;
  /** What has been taken here. */
  taken: Tender[];
  /** The deposit, then what has been taken. */
  tenders: Tender[];
  /** Below zero when the bill has fallen under what was taken. */
  due: number;
}

function selectBill(state: RootState, payable: Payable): Bill | undefined {
  if (payable.kind === 'cart') {
    return selectCartBill(state);
  }
  return payable.kind === 'dues' ? undefined : selectOrderBill(state, payable.orderId);
}

export const selectPartPayment = (state: RootState, payable: Payable) => state.tenders[payableKey(payable)];

function selectPayer(state: RootState, payable: Payable): Customer | undefined {
  const bill = selectBill(state, payable);
  const { customerId } = payable.kind === 'dues' ? payable : (selectPartPayment(state, payable) ?? {});
  return bill ? (bill.customer ?? undefined) : selectById(state, 'Customer', customerId);
}

export const selectCheckout = createSelector(
  (_state: RootState, payable: Payable) => payable,
  selectShop,
  selectBill,
  selectPayer,
  selectPartPayment,
  (state: RootState, payable: Payable) => ('orderId' in payable ? selectOrderDeposit(state, payable.orderId) : 0),
  (state: RootState, payable: Payable) => (payable.kind === 'dues' ? selectDues(state, payable.customerId) : 0),
  (payable, shop, unpriced, customer, part, deposit, dues): Checkout => {
    const bill = unpriced && priced(shop, unpriced);
    const total = bill?.total ?? Math.max(0, dues);
    const taken = part?.tenders ?? [];
    const tenders = [...depositTenders(deposit, total), ...taken];
    const closed = 'orderId' in payable && !bill;
    return { payable, bill, customer, closed, total, taken, tenders, due: balanceAfter(total, tenders) };
  },
);

/** What the cart would be parked as. */
export const suggestedTicketName = (state: RootState, now: number) =>
  selectById(state, 'Sale', state.cart.ticketId)?.ticketName ??
  selectCartBill(state).customer?.name ??
  `Ticket ${formatTime(now, selectShop(state))}`;
