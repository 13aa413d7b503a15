import { dotted, formatDate, formatOdometer, type OrderRow, priceBill } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { type ReadResult, useAppSelector, useShop } from '../../redux/hooks';
import { selectOrderBill } from '../../redux/selectors/orders';
import { selectHistoryLoaded } from '../../redux/selectors/sync';
import { selectVehicle } from '../../redux/selectors/vehicles';
import { layout } from '../../styles/layout';
import { Plate } from '../basics/Plate';
import { Tap } from '../basics/Tap';
import { Txt } from '../basics/Txt';
import { FirstFew } from '../list/FirstFew';
import { Money } from '../money/Money';
import { StatusPill } from './StatusPill';
import { Loadable } from '../states/Loadable';
import { Skeleton } from '../states/Skeleton';

function Visit({ row, showPlate }: { row: OrderRow; showPlate?: boolean }) {
  const navigation = useNavigation();
  const shop = useShop();
  const vehicle = useAppSelector(state => selectVehicle(state, row.vehicleId));
  const openBill = useAppSelector(state => selectOrderBill(state, row.id));
  const total = openBill ? priceBill(shop, openBill).total : row.total;
  const notes = dotted(
    row.number,
    row.odometerIn !== null && formatOdometer(row.odometerIn, shop),
    !showPlate && vehicle?.customerId !== row.customerId && 'Earlier owner',
  );
  return (
    <Tap onPress={() => navigation.navigate('WorkOrder', { orderId: row.id })} style={styles.visit}>
      <View style={layout.spread}>
        <Txt weight="semibold">{formatDate(row.createdAt, shop)}</Txt>
        {typeof total === 'number' && <Money amount={total} />}
      </View>
      {row.complaint ? (
        <Txt size={14} tone="slate" numberOfLines={2}>
          {row.complaint}
        </Txt>
      ) : null}
      <View style={layout.row}>
        <View style={[layout.wrap, layout.fill]}>
          {showPlate && vehicle && <Plate plate={vehicle.plate} size={12} />}
          <Txt size={12} tone="muted" style={layout.shrink}>
            {notes}
          </Txt>
        </View>
        <StatusPill status={row.status} />
      </View>
    </Tap>
  );
}

interface OrderHistoryProps {
  orders: ReadResult<OrderRow[]>;
  none: string;
  /** For a customer's history, which may cover several vehicles. */
  showPlate?: boolean;
}

export function OrderHistory({ orders, none, showPlate }: OrderHistoryProps) {
  return useAppSelector(selectHistoryLoaded) ? (
    <Loadable from={orders} cards={1}>
      {rows => <FirstFew entries={rows} none={none} renderRow={row => <Visit row={row} showPlate={showPlate} />} />}
    </Loadable>
  ) : (
    <Skeleton cards={1} />
  );
}

const styles = StyleSheet.create({
  visit: { paddingVertical: 12, gap: 3 },
});
