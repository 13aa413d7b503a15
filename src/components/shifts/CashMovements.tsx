import { type CashMovement, formatNearTime, MOVEMENT_NAMES } from '@baytill/domain';
import { Money, Row, RowGroup, SectionTitle } from '..';
import { useNow, useShop } from '../../redux/hooks';
import { layout } from '../../styles/layout';

export const MOVEMENT_ICONS = { pay_in: 'arrow-down-outline', pay_out: 'arrow-up-outline' } as const;

export function CashMovements({ movements }: { movements: readonly CashMovement[] }) {
  const shop = useShop();
  const now = useNow();
  return movements.length === 0 ? null : (
    <>
      <SectionTitle title="Paid in and out" />
      <RowGroup>
        {movements.map(({ id, type, reason, amount, authorName, createdAt }) => (
          <Row
            key={id}
            icon={MOVEMENT_ICONS[type]}
            title={reason}
            detail={`${MOVEMENT_NAMES[type]} by ${authorName}\n${formatNearTime(createdAt, now, shop)}`}
            aside={<Money style={layout.atEnd} amount={type === 'pay_in' ? amount : -amount} />}
          />
        ))}
      </RowGroup>
    </>
  );
}
