import { sumOf, unbilledLines } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { BillRow, Button, Icon, Notice, SectionTitle, TotalsCard } from '../../../components';
import { LineList, QuotedLines } from '../../../components/orders/LineList';
import { useFollowUps } from '../../../components/orders/useFollowUps';
import { useMoney } from '../../../redux/hooks';
import type { OrderView } from '../hooks/useOrderView';
import { useRepeat } from '../hooks/useRepeat';
import { LinesInState } from './LinesInState';

/** Says so where it has been done already, so that nobody bills it a third time by mistake. */
function BillAgain({ view: { order, bill }, onPress }: { view: OrderView; onPress(): void }) {
  const history = useFollowUps(order.vehicleId).data;
  if (!history) {
    return null;
  }
  const copies = history.lines.filter(line => !line.deleted && bill.lines.some(({ id }) => id === line.carriedFromId));
  const later = history.orders.find(
    ({ id, status }) => status !== 'cancelled' && copies.some(line => line.orderId === id),
  );
  const message = later
    ? `What was refunded is on order ${later.number} now.`
    : "What was refunded can go on a new order, at this invoice's prices.";
  return (
    <Notice mood={later ? 'warn' : 'neutral'} icon="arrow-undo-outline" message={message}>
      <Button kind="link" label="Bill again" onPress={onPress} />
    </Notice>
  );
}

/** An invoiced order shows its sale as it was stored. Nothing here can be edited. */
export function ClosedBill({ view }: { view: OrderView }) {
  const { order, lines, customer, bill, sale, refunds, deposit } = view;
  const navigation = useNavigation();
  const money = useMoney();
  const { billAgain } = useRepeat(view);
  const late = sale ? unbilledLines(lines, sale) : [];
  const others = lines.filter(line => !bill.lines.some(({ id }) => id === line.id));
  const refunded = sumOf(refunds, refund => (refund.duplicateOf ? 0 : refund.total));
  return (
    <>
      {bill.lines.length > 0 && (
        <>
          <SectionTitle title="Labour and parts">
            <Icon name="lock-closed-outline" size={18} tone="muted" />
          </SectionTitle>
          <LineList lines={bill.lines} unbilled={!sale} />
        </>
      )}
      {sale && (
        <TotalsCard bill={sale}>
          {refunded > 0 && <BillRow label="Refunded" amount={-refunded} tone="bad" />}
        </TotalsCard>
      )}
      {billAgain && <BillAgain view={view} onPress={billAgain} />}
      {!sale && deposit > 0 && (
        <Notice
          mood="neutral"
          icon="wallet-outline"
          message={`The deposit of ${money(deposit)} went to the customer's account.`}
        >
          <Button
            kind="link"
            label="Account"
            onPress={() => navigation.navigate('CustomerDetail', { customerId: order.customerId })}
          />
        </Notice>
      )}
      {late.length > 0 && (
        <>
          <SectionTitle title="Not billed" />
          <Notice message="These lines came from another device after invoicing, and went to the owner to bill or waive." />
          <QuotedLines unbilled lines={late} customer={customer} />
        </>
      )}
      <LinesInState state="proposed" lines={others} customer={customer} />
      <LinesInState state="declined" lines={others} customer={customer} />
    </>
  );
}
