import { followingStock, formatNumber, type Item, showNumber, stockReserved } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { Row, RowGroup, SectionTitle, Txt } from '../../../components';
import { useAll, useAppSelector, useShop } from '../../../redux/hooks';

export function Reservations({ item }: { item: Item }) {
  const navigation = useNavigation();
  const { locale } = useShop();
  const customers = useAppSelector(state => state.records.Customer);
  const lines = followingStock(useAll('WorkOrderLine'), new Map([[item.id, item]])).filter(
    line => line.itemId === item.id,
  );
  const rows = useAll('WorkOrder').flatMap(order => {
    const qty = stockReserved(lines.filter(line => line.orderId === order.id)).get(item.id);
    return qty ? (
      <Row
        key={order.id}
        icon="clipboard-outline"
        title={`Work Order ${showNumber(order)}`}
        detail={customers.get(order.customerId)?.name}
        trailing={<Txt weight="bold">{formatNumber(qty, locale)}</Txt>}
        onPress={() => navigation.navigate('WorkOrder', { orderId: order.id })}
      />
    ) : (
      []
    );
  });
  return (
    rows.length > 0 && (
      <>
        <SectionTitle title="Reserved by open orders" />
        <RowGroup>{rows}</RowGroup>
      </>
    )
  );
}
