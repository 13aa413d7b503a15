import { type BillLine, orderBill, refundedLines, repeatLine, showNumber } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { useAppSelector, useShop } from '../../../redux/hooks';
import { selectPriceList } from '../../../redux/selectors/orders';
import type { StackNavigation } from '../../../types/routes';
import type { OrderView } from './useOrderView';

/** Starts a check-in that carries a closed order's lines. */
export function useRepeat(view: OrderView) {
  const { order, sale, refunds } = view;
  const navigation = useNavigation<StackNavigation>();
  const shop = useShop();
  const prices = useAppSelector(selectPriceList);
  const done = orderBill(view).lines;
  const start = (lines: BillLine[], customerReference?: string | null) =>
    navigation.push('CheckIn', {
      vehicleId: order.vehicleId,
      repeat: { number: showNumber(order), complaint: order.complaint, customerReference, lines },
    });
  return {
    repeat: done.length > 0 ? () => start(done.map(line => repeatLine(line, prices))) : undefined,
    billAgain:
      sale && refunds.length > 0 ? () => start(refundedLines(shop, sale, refunds), sale.customerReference) : undefined,
  };
}
