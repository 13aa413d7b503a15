import { countOf, formatDateTime, type ShiftSummary } from '@baytill/domain';
import { Notice, Row, RowGroup } from '../../../components';
import { ShiftPill } from '../../../components/shifts/ShiftRow';
import { useMoney, useShop } from '../../../redux/hooks';

/** Where and when a shift ran, and anything that qualifies its figures. */
export function ShiftFacts({ summary }: { summary: ShiftSummary }) {
  const shop = useShop();
  const money = useMoney();
  const { shift, takings, expected, sinceClose } = summary;
  return (
    <>
      <RowGroup>
        <Row
          icon="phone-portrait-outline"
          title={shift.deviceName}
          detail={countOf(takings.saleCount, 'sale')}
          trailing={<ShiftPill summary={summary} />}
        />
        <Row
          icon="lock-open-outline"
          title={`Opened by ${shift.userName}`}
          detail={formatDateTime(shift.openedAt, shop)}
        />
        {shift.closedAt ? (
          <Row
            icon="lock-closed-outline"
            title={`Closed by ${shift.closedByName ?? shift.userName}`}
            detail={formatDateTime(shift.closedAt, shop)}
          />
        ) : null}
      </RowGroup>
      {sinceClose !== 0 && (
        <Notice
          message={`Expected cash was ${money(expected - sinceClose)} at the close. Payments or corrections that arrived later make it ${money(expected)}.`}
        />
      )}
      {shift.abandoned && (
        <Notice
          mood="neutral"
          message="The owner abandoned this shift uncounted. It can still be counted and closed."
        />
      )}
    </>
  );
}
