import { formatNearTime, priceBill, type Sale } from '@baytill/domain';
import { View } from 'react-native';
import { IconButton, Money, Row } from '../../../components';
import { useAppSelector, useNow, useRecord, useShop } from '../../../redux/hooks';
import { layout } from '../../../styles/layout';

interface TicketRowProps {
  ticket: Sale;
  onOpen(ticket: Sale): unknown;
  onVoid(ticket: Sale): unknown;
}

export function TicketRow({ ticket, onOpen, onVoid }: TicketRowProps) {
  const shop = useShop();
  const now = useNow();
  const customer = useRecord('Customer', ticket.customerId);
  const inCart = useAppSelector(state => state.cart.ticketId === ticket.id);
  const name = ticket.ticketName ?? 'Ticket';
  const when = inCart
    ? 'In the cart now'
    : `${formatNearTime(ticket.createdAt, now, shop)} · ${ticket.authorName.split(' ')[0]}`;
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <Row
          title={name}
          detail={`${when}\n${ticket.lines.map(line => line.name).join(', ')}`}
          trailing={null}
          aside={<Money style={layout.atEnd} amount={priceBill(shop, { ...ticket, customer }).total} />}
          onPress={() => onOpen(ticket)}
        />
      </View>
      <IconButton icon="trash-outline" tone="brand" label={`Void ${name}`} onPress={() => onVoid(ticket)} />
    </View>
  );
}
