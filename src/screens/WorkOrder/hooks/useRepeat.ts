import { orderBill, refundedLines, repeatLine, showNumber } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { useAppSelector, useShop } from '../../../redux/hooks';
import { selectPriceList } from '../../../redux/selectors/orders';
import type { Repeat, StackNavigation } from '../../../types/routes';
import type { OrderView } from './useOrderView';

/** Starts a check-in that carries a closed order's lines. */
export function useRepeat(view: OrderView) {
  const { order, sale, refunds } = view;
  const navigation = useNavigation<StackNavigation>();
  const shop = useShop();
  const prices = useAppSelector(selectPriceList);
  const done = orderBill(view).lines;
  const start = (taken: Omit<Repeat, 'number'>) =>
    navigation.push('CheckIn', {
      vehicleId: order.vehicleId,
      repeat: { number: showNumber(order), complaint: order.complaint, ...taken },
    });
  // The car may have been sold since, and its past work stays with whoever ordered it.
  const { customerId, customerReference } = order;
  return {
    repeat: done.length > 0 ? () => start({ lines: done.map(line => repeatLine(line, prices)) }) : undefined,
    billAgain:
      sale && refunds.length > 0
        ? () => start({ lines: refundedLines(shop, sale, refunds), customerId, customerReference })
        : undefined,
  };
}
