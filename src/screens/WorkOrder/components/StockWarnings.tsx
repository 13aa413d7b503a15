import { addQty, followingStock, stockReserved, stockWarning, type WorkOrderLine } from '@baytill/domain';
import { Notice } from '../../../components';
import { useAppSelector, useShop } from '../../../redux/hooks';
import { selectById } from '../../../redux/selectors/records';
import { selectStanding } from '../../../redux/selectors/stock';

/** The parts of an open order that the shelf cannot cover. */
export function StockWarnings({ lines }: { lines: readonly WorkOrderLine[] }) {
  const { locale } = useShop();
  const message = useAppSelector(state =>
    [...stockReserved(followingStock(lines, state.records.Item))]
      .flatMap(([itemId, wanted]) => {
        const all = selectStanding(state, itemId);
        const warning = all && stockWarning({ ...all, reserved: addQty(all.reserved, -wanted) }, wanted, locale);
        return warning ? `${selectById(state, 'Item', itemId)!.name}: ${warning}` : [];
      })
      .join('\n'),
  );
  return message ? <Notice icon="cube-outline" message={message} /> : null;
}
