import { useState } from 'react';
import { useAppSelector, useRecord } from '../../redux/hooks';
import { selectCartBill } from '../../redux/selectors/checkout';
import { Button, IconButton, Row, SectionTitle } from '..';
import { CustomerPicker } from '../customers/CustomerPicker';
import { customerRow } from '../customers/customerRow';
import { TicketNotice } from './TicketNotice';
import { useCart } from './useCart';

/** The ticket's name and its customer. */
export function CartHead() {
  const cart = useCart();
  const { customer } = useAppSelector(selectCartBill);
  const ticketId = useAppSelector(state => state.cart.ticketId);
  const ticket = useRecord('Sale', ticketId);
  const [picking, setPicking] = useState(false);
  return (
    <>
      <SectionTitle title={ticket?.ticketName ?? 'Ticket'}>
        {!customer && <Button kind="link" label="Add customer" onPress={() => setPicking(true)} />}
      </SectionTitle>
      <TicketNotice />
      {customer && (
        <Row
          {...customerRow(customer)}
          trailing={
            <IconButton
              icon="close-circle"
              tone="muted"
              label="Remove customer"
              onPress={() => cart.setCustomer(null)}
            />
          }
        />
      )}
      {picking && <CustomerPicker onPick={({ id }) => cart.setCustomer(id)} onClose={() => setPicking(false)} />}
    </>
  );
}
