import { depositsAmong, type Payment } from '@baytill/domain';
import type { RootState } from '../types';
import { selectAll, selectBalance } from './records';

// The store holds a payment only while its order is open, which is when a deposit is held.
const held = (state: RootState, matches: (payment: Payment) => boolean) =>
  depositsAmong(selectAll(state, 'Payment').filter(matches));

export const selectOrderDeposit = (state: RootState, orderId: string) =>
  held(state, payment => payment.orderId === orderId);

export const selectDepositsHeld = (state: RootState, customerId: string) =>
  held(state, payment => payment.customerId === customerId);

/** What a customer owes. Below zero it is credit. Incomplete until `selectHistoryLoaded`. */
export const selectDues = (state: RootState, customerId: string) =>
  selectBalance(state, customerId) + selectDepositsHeld(state, customerId);
