import {
  formatNearDay,
  lineRate,
  repeatLine,
  shopDay,
  type GivenWarranty,
  warrantyEnd,
  warrantyLasts,
  type WorkOrderLine,
} from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAppSelector, useShop, useToday } from '../../redux/hooks';
import { selectPriceList } from '../../redux/selectors/orders';
import type { StackNavigation } from '../../types/routes';
import { Row, RowGroup, SectionTitle } from '..';
import { LINE_ICONS } from '../lines';

/** Those that still last at this odometer reading. */
export function LiveWarranties({
  warranties,
  odometer,
}: {
  warranties: readonly GivenWarranty[];
  odometer?: number | null;
}) {
  const navigation = useNavigation<StackNavigation>();
  const shop = useShop();
  const today = useToday();
  const live = warranties.filter(warranty => warrantyLasts(warranty, today, odometer));
  return live.length === 0 ? null : (
    <>
      <SectionTitle title="Under warranty" />
      <RowGroup>
        {live.map(warranty => (
          <Row
            key={warranty.id}
            icon="shield-checkmark-outline"
            title={warranty.name}
            detail={`Until ${warrantyEnd(warranty, shop)}`}
            onPress={() => navigation.push('WorkOrder', { orderId: warranty.orderId })}
          />
        ))}
      </RowGroup>
    </>
  );
}

interface DeclinedWorkProps {
  lines: readonly WorkOrderLine[];
  /** What takes a line up. Without it, a row opens the order on which it was declined. */
  action?(line: WorkOrderLine): ReactNode;
}

/** At today's prices, which are what the customer would now pay. */
export function DeclinedWork({ lines, action }: DeclinedWorkProps) {
  const navigation = useNavigation<StackNavigation>();
  const shop = useShop();
  const today = useToday();
  const prices = useAppSelector(selectPriceList);
  return lines.length === 0 ? null : (
    <>
      <SectionTitle title="Declined before" />
      <RowGroup>
        {lines.map(line => (
          <Row
            key={line.id}
            icon={LINE_ICONS[line.type]}
            title={line.name}
            detail={`${lineRate(repeatLine(line, prices), shop)} · ${formatNearDay(shopDay(line.createdAt, shop.timeZone), today, shop)}`}
            trailing={action?.(line)}
            onPress={action ? undefined : () => navigation.push('WorkOrder', { orderId: line.orderId })}
          />
        ))}
      </RowGroup>
    </>
  );
}
