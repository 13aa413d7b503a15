import { BillCard, BillRow, Skeleton } from '../../../components';
import { useAppSelector } from '../../../redux/hooks';
import { selectDepositsHeld } from '../../../redux/selectors/dues';

export function DuesCard({ customerId, dues }: { customerId: string; dues: number | null }) {
  const held = useAppSelector(state => selectDepositsHeld(state, customerId));
  return dues === null ? (
    <Skeleton cards={1} />
  ) : (
    <BillCard>
      {dues < 0 ? (
        <BillRow label="Credit" amount={-dues} tone="good" strong />
      ) : (
        <BillRow label="Dues" amount={dues} tone={dues > 0 ? 'brand' : 'ink'} strong />
      )}
      {held !== 0 && <BillRow label="Deposit held" amount={held} />}
    </BillCard>
  );
}
