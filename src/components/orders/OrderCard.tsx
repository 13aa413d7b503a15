import { formatNearTime, type Job, lateness, orderBill, priceBill, proposedLines } from '@baytill/domain';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../constants/palette';
import { useAppSelector, useNow, useRecord, useShop } from '../../redux/hooks';
import { selectDues } from '../../redux/selectors/dues';
import { selectJob } from '../../redux/selectors/orders';
import { layout } from '../../styles/layout';
import { Card, Divider, Icon, Money, Pill, Txt } from '..';
import { DuesPill } from '../dues/DuesPill';
import { VehicleSummary } from '../vehicles/VehicleSummary';

/** The one thing that the advisor should know first: a debt, then where the estimate stands. */
function Standing({ job }: { job: Job }) {
  const { customerId, approvals } = job.order;
  const owes = useAppSelector(state => selectDues(state, customerId) > 0);
  const proposed = proposedLines(job).length;
  if (owes) {
    return <DuesPill customerId={customerId} />;
  }
  if (proposed > 0) {
    return <Pill mood="info" label={`${proposed} to approve`} />;
  }
  return approvals?.length ? <Pill mood="good" label="Approved" /> : null;
}

function Timing({ order }: Pick<Job, 'order'>) {
  const shop = useShop();
  const now = useNow();
  const technician = useRecord('Technician', order.technicianId);
  const late = lateness(order, now);
  const tone = late ? 'bad' : 'slate';
  return (
    <View style={[layout.row, layout.fill]}>
      <Icon name="time-outline" size={18} tone={tone} />
      <Txt size={14} weight={late ? 'semibold' : 'medium'} tone={tone} numberOfLines={1} style={layout.fill}>
        {late ?? (order.promisedAt ? formatNearTime(order.promisedAt, now, shop) : 'No time promised')}
        {technician && <Txt size={14} tone="muted">{` · ${technician.name}`}</Txt>}
      </Txt>
    </View>
  );
}

interface OrderCardProps {
  orderId: string;
  onPress(orderId: string): unknown;
  /** It is open in the pane beside the list. */
  selected?: boolean;
}

/** An open order. Nothing once it is closed. */
export const OrderCard = memo(({ orderId, onPress, selected }: OrderCardProps) => {
  const shop = useShop();
  const job = useAppSelector(state => selectJob(state, orderId));
  const total = useMemo(() => (job ? priceBill(shop, orderBill(job)).total : 0), [shop, job]);
  if (!job) {
    return null;
  }
  const { order } = job;
  return (
    <Card onPress={() => onPress(orderId)} style={[styles.card, selected && styles.selected]}>
      <View>
        <VehicleSummary vehicleId={order.vehicleId} customerId={order.customerId}>
          <Standing job={job} />
        </VehicleSummary>
        {order.complaint ? (
          <Txt size={14} tone="muted" numberOfLines={1}>
            {order.complaint}
          </Txt>
        ) : null}
      </View>
      <Divider />
      <View style={layout.spread}>
        <Timing order={order} />
        <Money amount={total} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: 14 },
  selected: { borderColor: palette.brand },
});
