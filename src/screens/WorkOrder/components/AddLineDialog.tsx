import {
  addOrderLines,
  type Change,
  countOf,
  createSearch,
  formatDate,
  orderBill,
  type OrderRow,
  packageLines,
  priceBill,
  recordsOf,
  repeatLine,
  RuleError,
  type ServicePackage,
} from '@baytill/domain';
import { Fragment, useState } from 'react';
import { Divider, Money, PickerDialog, Row, toast } from '../../../components';
import { ItemPicker } from '../../../components/lines';
import { useVehicleOrders } from '../../../components/orders/useVehicleOrders';
import { useAppSelector, useShop } from '../../../redux/hooks';
import { selectSorted } from '../../../redux/selectors/catalogue';
import { selectPriceList } from '../../../redux/selectors/orders';
import { readOrder } from '../../../storage/queries/orders';
import { useJobCommit } from '../hooks/useJobCommit';
import type { SheetProps } from '../types';

const searchPackages = createSearch<ServicePackage>(({ name }) => [name, 'package']);
const searchOrders = createSearch<OrderRow>(({ number, complaint }) => [number, complaint]);
/** More would push the items out of sight. A search finds the rest. */
const PACKAGES_SHOWN = 12;

/** Adds an item, a one-off, a package, or the lines of one of this vehicle's past orders. */
export function AddLineDialog({ view: { order }, onClose }: SheetProps) {
  const shop = useShop();
  const change = useJobCommit(order.id);
  const prices = useAppSelector(selectPriceList);
  const packages = useAppSelector(state => selectSorted(state, 'ServicePackage'));
  const past = useVehicleOrders(order.vehicleId).data?.filter(({ status }) => status === 'invoiced') ?? [];
  const [repeating, setRepeating] = useState(false);

  function added(stored: Change[]) {
    onClose();
    if (recordsOf(stored, 'WorkOrderLine').some(line => line.state === 'proposed')) {
      toast.done('Added as proposed');
    }
  }
  const addPackage = (chosen: ServicePackage) =>
    change((ctx, job) => addOrderLines(ctx, job, packageLines(chosen, prices))).then(added);
  const repeat = ({ id }: OrderRow) =>
    change(async (ctx, job, { read }) => {
      const earlier = await readOrder(read, id);
      const lines = earlier ? orderBill(earlier).lines.map(line => repeatLine(line, prices)) : [];
      if (lines.length === 0) {
        throw new RuleError('That order has no lines to repeat.');
      }
      return addOrderLines(ctx, job, lines);
    }).then(added);

  const moreRows = (query: string) => (
    <>
      {past.length > 0 && !query && (
        <>
          <Divider />
          <Row
            icon="repeat"
            title="Repeat a past order"
            detail="Its lines, at today's prices"
            onPress={() => setRepeating(true)}
          />
        </>
      )}
      {searchPackages(packages, query)
        .slice(0, PACKAGES_SHOWN)
        .map(entry => (
          <Fragment key={entry.id}>
            <Divider />
            <Row
              icon="layers-outline"
              title={entry.name}
              detail={`Package of ${countOf(entry.lines.length, 'line')}`}
              trailing={<Money amount={priceBill(shop, { lines: packageLines(entry, prices) }).subtotal} />}
              onPress={() => addPackage(entry)}
            />
          </Fragment>
        ))}
    </>
  );
  const describe = (row: OrderRow) => ({
    title: row.complaint || 'Work order',
    detail: `${row.number} · ${formatDate(row.createdAt, shop)}`,
    trailing: <Money amount={row.total ?? 0} />,
  });

  return repeating ? (
    <PickerDialog
      title="Repeat a past order"
      placeholder="Order number or complaint"
      find={query => searchOrders(past, query)}
      describe={describe}
      onPick={repeat}
      onClose={() => setRepeating(false)}
    />
  ) : (
    <ItemPicker
      onLine={line => change((ctx, job) => addOrderLines(ctx, job, [line])).then(added)}
      extra={moreRows}
      onClose={onClose}
    />
  );
}
