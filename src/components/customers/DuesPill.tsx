import { useAppSelector, useMoney } from '../../redux/hooks';
import { selectDues } from '../../redux/selectors/dues';
import { selectHistoryLoaded } from '../../redux/selectors/sync';
import { Pill } from '../basics/Pill';

/** What a customer owes, or their credit. Nothing when they are square. */
export function DuesPill({ customerId }: { customerId: string }) {
  const money = useMoney();
  const dues = useAppSelector(state => (selectHistoryLoaded(state) ? selectDues(state, customerId) : 0));
  if (dues === 0) {
    return null;
  }
  return dues > 0 ? (
    <Pill mood="warn" label={`Owes ${money(dues)}`} />
  ) : (
    <Pill mood="good" label={`Credit ${money(-dues)}`} />
  );
}
