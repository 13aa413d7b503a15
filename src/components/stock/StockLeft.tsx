import { formatNumber, type Item } from '@baytill/domain';
import { useShop } from '../../redux/hooks';
import { Txt } from '..';
import { STOCK_STATES, useStanding } from './useStanding';

/** "42 left", then what open orders have reserved. */
export function StockLeft({ item }: { item: Item }) {
  const { locale } = useShop();
  const standing = useStanding(item);
  if (!standing) {
    return null;
  }
  const { level, reserved, state } = standing;
  return (
    <>
      <Txt size={14} tone="muted" {...(state !== 'fine' && { tone: STOCK_STATES[state].mood, weight: 'semibold' })}>
        {formatNumber(level, locale)} left
      </Txt>
      {reserved > 0 && (
        <Txt size={12} tone="muted">
          {formatNumber(reserved, locale)} reserved
        </Txt>
      )}
    </>
  );
}
