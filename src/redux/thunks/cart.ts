import { type BillLine, checkBill, parkTicket, RuleError, ticketLines, voidTicket, withLine } from '@baytill/domain';
import { newId } from '../../devices/newId';
import { CART, selectCartBill, selectPartPayment, suggestedTicketName } from '../selectors/checkout';
import { selectById } from '../selectors/records';
import { selectShop } from '../selectors/session';
import { selectCartWarning } from '../selectors/stock';
import { type Cart, cartEmptied, cartReplaced } from '../slices/cartSlice';
import type { AppThunk, RootState } from '../types';
import { commit } from './commit';

/** Changes the cart, unless the result could not be sold. */
export const editCart =
  (edit: (cart: Cart) => Partial<Cart>): AppThunk<void> =>
  (dispatch, getState, { devices }) => {
    const { cart } = getState();
    const next = { ...cart, saleId: cart.saleId ?? newId(devices), ...edit(cart) };
    checkBill(selectShop(getState()), next);
    dispatch(cartReplaced(next));
  };

/** Returns a warning if the shelf cannot cover the line, which goes in all the same. */
export const addToCart =
  (line: BillLine): AppThunk<string | null> =>
  (dispatch, getState) => {
    dispatch(editCart(({ lines }) => ({ lines: withLine(lines, line) })));
    const warning = selectCartWarning(getState(), line.itemId);
    return warning && `${line.name} added. ${warning}`;
  };

/** Returns the way to put the line back, which does nothing once that sale has left the cart. */
export const removeCartLine =
  (line: BillLine): AppThunk<() => void> =>
  (dispatch, getState) => {
    const { saleId, lines: before } = getState().cart;
    const at = before.findIndex(({ id }) => id === line.id);
    const others = () => getState().cart.lines.filter(({ id }) => id !== line.id);
    dispatch(editCart(() => ({ lines: others() })));
    return () => {
      if (getState().cart.saleId === saleId) {
        dispatch(editCart(() => ({ lines: [...others().slice(0, at), line, ...others().slice(at)] })));
      }
    };
  };

function assertNothingTaken(state: RootState): void {
  if (selectPartPayment(state, CART)) {
    throw new RuleError('The sale in the cart is partly paid. Finish it, or remove its payments, first.');
  }
}

/** A ticket that the cart came from stays parked as it was. */
export const clearCart = (): AppThunk<void> => (dispatch, getState) => {
  assertNothingTaken(getState());
  dispatch(cartEmptied());
};

export const parkCart =
  (name: string): AppThunk =>
  async dispatch => {
    await dispatch(
      commit(async (ctx, { read, state }) => {
        assertNothingTaken(state);
        const ticket = await read.record('Sale', state.cart.ticketId);
        return parkTicket(ctx, { ...selectCartBill(state), id: state.cart.saleId!, name, ticket });
      }),
    );
    dispatch(cartEmptied());
  };

export const discardTicket =
  (ticketId: string): AppThunk =>
  async (dispatch, getState) => {
    const inCart = getState().cart.ticketId === ticketId;
    if (inCart) {
      assertNothingTaken(getState());
    }
    await dispatch(commit((_ctx, { state }) => voidTicket(selectById(state, 'Sale', ticketId))));
    if (inCart) {
      dispatch(cartEmptied());
    }
  };

/** Puts a ticket in place of what the cart holds. */
export const loadTicket =
  (ticketId: string): AppThunk<void> =>
  (dispatch, getState) => {
    const ticket = selectById(getState(), 'Sale', ticketId);
    if (!ticket) {
      throw new RuleError('This ticket has just been charged or voided on another device.');
    }
    const { discount, customerId, createdAt: parkedAt } = ticket;
    dispatch(editCart(() => ({ ticketId, parkedAt, lines: ticketLines(ticket), discount, customerId })));
  };

/** Brings a ticket into the cart. A sale in progress is parked first, and its name is returned. */
export const reopenTicket =
  (ticketId: string, now: number): AppThunk<Promise<string | undefined>> =>
  async (dispatch, getState) => {
    const { cart } = getState();
    if (cart.ticketId === ticketId && cart.lines.length > 0) {
      return undefined;
    }
    const parkedAs = cart.lines.length > 0 ? suggestedTicketName(getState(), now) : undefined;
    await (parkedAs ? dispatch(parkCart(parkedAs)) : dispatch(clearCart()));
    dispatch(loadTicket(ticketId));
    return parkedAs;
  };
