import {
  asCompleted,
  type Bill,
  type Change,
  collectDues,
  type CommandContext,
  finishSale,
  followingStock,
  LIMITS,
  type Payable,
  type ReceiptRow,
  RuleError,
  sumOf,
  type Tender,
} from '@baytill/domain';
import { newId } from '../../devices/newId';
import type { Reader } from '../../storage/Reader';
import {
  CART,
  type Checkout,
  selectCartBill,
  selectCheckout,
  selectPartPayment,
  selectPartPayments,
} from '../selectors/checkout';
import { selectOrderBill } from '../selectors/orders';
import { selectById } from '../selectors/records';
import { selectCurrentShift } from '../selectors/shifts';
import { selectVehicle } from '../selectors/vehicles';
import { customerPaid } from '../slices/servingSlice';
import { type PartPayment, paymentRecorded, tendersChanged } from '../slices/tendersSlice';
import type { AppThunk, RootState } from '../types';
import { commit, readStored } from './commit';

const isSale = (payable: Payable) => payable.kind === 'cart' || payable.kind === 'order';

const plannedId = (state: RootState, payable: Payable) =>
  payable.kind === 'cart' ? state.cart.saleId : selectPartPayment(state, payable)?.id;

/** What was taken for an invoice becomes a payment, and no sale, if its order closes first. */
const isRecorded = async (read: Reader, id: string | undefined) =>
  ((await read.record('Sale', id)) ?? (await read.record('Payment', id))) !== undefined;

/** Keeps what has been taken so far. Resolves once it would survive a restart. */
export const holdTenders =
  ({ payable, customer }: Checkout, tenders: Tender[]): AppThunk =>
  async (dispatch, getState, { devices, flush }) => {
    if (tenders.length >= LIMITS.tendersPerBill) {
      throw new RuleError(`A bill takes at most ${LIMITS.tendersPerBill} payments. This one must finish it.`, 'amount');
    }
    const id = plannedId(getState(), payable) ?? newId(devices);
    dispatch(tendersChanged({ id, payable, customerId: customer?.id, tenders }));
    await flush();
  };

async function recordsFor(
  ctx: CommandContext,
  { read, state }: { read: Reader; state: RootState },
  { id, payable, customerId, tenders }: PartPayment,
): Promise<Change[]> {
  const shift = selectCurrentShift(state);
  const charge = (bill: Bill) => ({
    ...bill,
    lines: followingStock(bill.lines, state.records.Item),
    saleId: id,
    shift,
    tenders,
  });
  if (payable.kind === 'cart') {
    const ticket = await read.record('Sale', state.cart.ticketId);
    return finishSale(ctx, { ...charge(selectCartBill(state)), ticket });
  }
  const order = payable.kind === 'dues' ? undefined : selectById(state, 'WorkOrder', payable.orderId);
  if (order && payable.kind === 'order') {
    const job = { order: asCompleted(ctx, order), vehicle: selectVehicle(state, order.vehicleId) };
    return finishSale(ctx, { ...charge(selectOrderBill(state, order.id)!), job });
  }
  // This also takes the money for an order that closed elsewhere.
  return collectDues(ctx, { customerId: customerId!, paymentId: id, shift, tenders, order });
}

/** Records the payment as the screen showed it, with a last tender if there is one. Gives its receipt. */
export const finishPayment =
  (shown: Checkout, last?: Tender): AppThunk<Promise<Pick<ReceiptRow, 'kind' | 'id'>>> =>
  async (dispatch, getState, { devices }) => {
    const { payable, closed, customer } = shown;
    const id = plannedId(getState(), payable) ?? newId(devices);
    // Only an invoice uses up the deposit that is already held.
    const tenders = (isSale(payable) ? shown.tenders : shown.taken).concat(last ?? []);
    await dispatch(
      commit(async (ctx, from) => {
        if (await isRecorded(from.read, id)) {
          return [];
        }
        const now = selectCheckout(from.state, payable);
        if (now.total !== shown.total || now.due !== shown.due || now.closed !== closed) {
          throw new RuleError('The bill has just changed. Check the amount, then try again.');
        }
        return recordsFor(ctx, from, { id, payable, customerId: customer?.id, tenders });
      }),
    );
    const kind = closed ? 'dues' : isSale(payable) ? 'sale' : payable.kind;
    dispatch(customerPaid({ total: kind === 'sale' ? shown.total : sumOf(tenders, ({ amount }) => amount), tenders }));
    dispatch(paymentRecorded(payable));
    return { kind, id };
  };

/** Forgets a cart or tenders that were recorded just before the app last stopped. */
export const forgetRecorded = (): AppThunk => async (dispatch, getState) => {
  const cart = { id: getState().cart.saleId, payable: CART };
  for (const work of [cart, ...selectPartPayments(getState())]) {
    if (await dispatch(readStored(read => isRecorded(read, work.id)))) {
      dispatch(paymentRecorded(work.payable));
    }
  }
};
