import { useAppDispatch, useAppSelector, useRecord } from '../../redux/hooks';
import { loadTicket } from '../../redux/thunks/cart';
import { Button, Notice } from '..';
import { useCart } from './useCart';

/** Says so when another device has acted on the ticket that is in this cart. */
export function TicketNotice() {
  const dispatch = useAppDispatch();
  const { leaveTicket } = useCart();
  const { ticketId, parkedAt } = useAppSelector(state => state.cart);
  const ticket = useRecord('Sale', ticketId);
  if (!ticketId || ticket?.createdAt === parkedAt) {
    return null;
  }
  return ticket ? (
    <Notice message={`${ticket.authorName} has parked a newer copy of this ticket.`}>
      <Button kind="link" label="Use it" onPress={() => dispatch(loadTicket(ticketId))} />
    </Notice>
  ) : (
    <Notice message="This ticket has been charged or voided on another device.">
      <Button kind="link" label="Sell again" onPress={leaveTicket} />
    </Notice>
  );
}
