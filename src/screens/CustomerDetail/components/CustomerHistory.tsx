import { useCallback } from 'react';
import { Loadable, SectionTitle } from '../../../components';
import { FirstFew } from '../../../components/list/FirstFew';
import { OrderHistory } from '../../../components/orders/OrderHistory';
import { ReceiptListRow } from '../../../components/receipts/ReceiptListRow';
import { useHistory } from '../../../redux/hooks';
import { readCustomerOrders } from '../../../storage/queries/orders';
import { readCustomerReceipts } from '../../../storage/queries/receipts';

export function CustomerOrders({ customerId }: { customerId: string }) {
  const orders = useHistory(useCallback(read => readCustomerOrders(read, customerId), [customerId]));
  return (
    <>
      <SectionTitle title="Work orders" />
      <OrderHistory orders={orders} showPlate none="No work orders yet." />
    </>
  );
}

export function CustomerReceipts({ customerId }: { customerId: string }) {
  const receipts = useHistory(useCallback(read => readCustomerReceipts(read, customerId), [customerId]));
  return (
    <>
      <SectionTitle title="Receipts" />
      <Loadable from={receipts} cards={1}>
        {({ rows, markOf }) => (
          <FirstFew
            entries={rows}
            none="No receipts yet."
            renderRow={row => <ReceiptListRow row={row} mark={markOf(row)} showDay />}
          />
        )}
      </Loadable>
    </>
  );
}
