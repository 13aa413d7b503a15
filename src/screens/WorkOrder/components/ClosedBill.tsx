import { sumOf, unbilledLines } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { BillRow, Button, Icon, Notice, SectionTitle, TotalsCard } from '../../../components';
import { LineList, QuotedLines } from '../../../components/orders/LineList';
import { useMoney } from '../../../redux/hooks';
import type { OrderView } from '../hooks/useOrderView';
import { useRepeat } from '../hooks/useRepeat';

/** An invoiced order shows its sale as it was stored. Nothing here can be edited. */
export function ClosedBill({ view }: { view: OrderView }) {
  const { order, lines, customer, bill, sale, refunds, deposit } = view;
  const navigation = useNavigation();
  const money = useMoney();
  const { billAgain } = useRepeat(view);
  const late = sale ? unbilledLines(lines, sale) : lines.filter(line => line.state === 'proposed');
  const declined = lines.filter(line => line.state === 'declined' && !bill.lines.some(({ id }) => id === line.id));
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
      {billAgain && (
        <Notice
          mood="neutral"
          icon="arrow-undo-outline"
          message="What was refunded can go on a new order, at this invoice's prices."
        >
          <Button kind="link" label="Bill again" onPress={billAgain} />
        </Notice>
      )}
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
          <SectionTitle title={sale ? 'Not billed' : 'Proposed'} />
          {sale && <Notice message="These lines came from another device after invoicing. Bill them on a new order." />}
          <QuotedLines unbilled lines={late} customer={customer} />
        </>
      )}
      {declined.length > 0 && (
        <>
          <SectionTitle title="Declined" />
          <QuotedLines unbilled lines={declined} customer={customer} />
        </>
      )}
    </>
  );
}
