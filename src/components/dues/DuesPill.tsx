import { useAppSelector, useMoney } from '../../redux/hooks';
import { selectKnownDues } from '../../redux/selectors/customers';
import { Pill } from '../basics/Pill';

/** What a customer owes, or their credit. Nothing when they are square. */
export function DuesPill({ customerId }: { customerId: string }) {
  const money = useMoney();
  const dues = useAppSelector(state => selectKnownDues(state, customerId));
  if (!dues) {
    return null;
  }
  return dues > 0 ? (
    <Pill mood="warn" label={`Owes ${money(dues)}`} />
  ) : (
    <Pill mood="good" label={`Credit ${money(-dues)}`} />
  );
}
