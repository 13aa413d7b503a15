import { orderBill, priceBill, type PricedBill } from '@baytill/domain';
import { useCallback, useMemo } from 'react';
import { type ReadResult, useAppSelector, useShop, useStored } from '../../../redux/hooks';
import { selectOrderDeposit } from '../../../redux/selectors/dues';
import { selectJob } from '../../../redux/selectors/orders';
import { selectWorkingSetLoaded } from '../../../redux/selectors/sync';
import { readOrder, type StoredOrder } from '../../../storage/queries/orders';

export interface OrderView extends StoredOrder {
  /** The invoice's own figures, once there is one. */
  bill: PricedBill;
}

/** An open order comes from memory at once, and a closed one from storage. */
export function useOrderView(orderId: string): ReadResult<OrderView | null> {
  const shop = useShop();
  const job = useAppSelector(state => selectJob(state, orderId));
  const deposit = useAppSelector(state => selectOrderDeposit(state, orderId));
  // A first pull may bring an order a page before its lines.
  const whole = useAppSelector(selectWorkingSetLoaded);
  const open = job !== undefined;
  const stored = useStored(useCallback(async read => (open ? null : readOrder(read, orderId)), [open, orderId]));
  const data = useMemo(() => {
    const found: StoredOrder | null | undefined = job ? { ...job, deposit, refunds: [] } : stored.data;
    // Pricing an invoiced order afresh could show figures that were never charged.
    const invoiceMissing = found?.order.saleId && !found.sale;
    return invoiceMissing ? null : found && { ...found, bill: found.sale ?? priceBill(shop, orderBill(found)) };
  }, [job, deposit, stored.data, shop]);
  return { ...stored, data: whole ? data : undefined };
}
