import { Pill } from '..';
import { useMoney } from '../../redux/hooks';

/** How a drawer's count compares with its expected cash. */
export function DifferencePill({ difference }: { difference: number }) {
  const money = useMoney();
  if (difference === 0) {
    return <Pill mood="good" label="Balanced" />;
  }
  return difference > 0 ? (
    <Pill mood="warn" label={`${money(difference)} over`} />
  ) : (
    <Pill mood="bad" label={`${money(-difference)} short`} />
  );
}
