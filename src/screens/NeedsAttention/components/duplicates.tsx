import { type ConflictOf, moneyMoved, type Refund, type Sale, showNumber, takeBackRefund } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { BillCard, BillRow, Loadable, toast } from '../../../components';
import { useCommit, useMoney, useStored } from '../../../redux/hooks';
import { selectCurrentShift } from '../../../redux/selectors/shifts';
import { readPayments } from '../../../storage/queries/accounts';
import { Matter } from './Matter';
import { AccountRow, SettleActions } from './SettleActions';

/** The sale or refund that stands, and the money that its duplicate has moved. */
const useTwin = (entity: 'Sale' | 'Refund', { id, duplicateOf }: Sale | Refund) =>
  useStored(
    useCallback(
      async read => ({
        first: await read.record(entity, duplicateOf),
        moved: moneyMoved(await readPayments(read, id)),
      }),
      [entity, id, duplicateOf],
    ),
  );

const Figures = ({ first, second }: { first?: Sale | Refund; second: Sale | Refund }) => (
  <BillCard>
    {first && <BillRow label={`First: ${showNumber(first)}`} amount={first.total} />}
    <BillRow label={`Duplicate: ${showNumber(second)}`} amount={second.total} />
    <AccountRow record={second} />
  </BillCard>
);

export function DuplicateCharge({ sale, at }: ConflictOf<'charge'>) {
  const navigation = useNavigation();
  const money = useMoney();
  const subject = sale.orderNumber ? `Work order ${sale.orderNumber}` : 'A ticket';
  const where = sale.customerId
    ? `went to the account of ${sale.customerName}`
    : 'is still in its shift, as the customer has no account';
  return (
    <Loadable from={useTwin('Sale', sale)} cards={1}>
      {({ first, moved }) => (
        <Matter
          icon="copy-outline"
          title={`${subject} was charged twice`}
          at={at}
          story={`Two devices charged it while they were apart. ${moved > 0 ? `The ${money(moved)} that ${sale.authorName} took the second time ${where}.` : 'No money is left over from the second charge.'}`}
          links={{ 'See the receipt': () => navigation.navigate('Receipt', { kind: 'sale', id: sale.id }) }}
        >
          <Figures first={first} second={sale} />
          <SettleActions
            record={sale}
            walkIn={
              moved > 0 && {
                label: `Refund ${money(moved)}`,
                run: () => navigation.navigate('Refund', { saleId: sale.id }),
              }
            }
          />
        </Matter>
      )}
    </Loadable>
  );
}

export function DuplicateRefund({ refund, at }: ConflictOf<'refund'>) {
  const navigation = useNavigation();
  const money = useMoney();
  const commit = useCommit();
  const where = refund.customerId
    ? `was added to the dues of ${refund.customerName}`
    : 'has left its shift, and the customer has no account';

  async function takeBack() {
    await commit(async (ctx, { read, state }) =>
      takeBackRefund(ctx, refund, await readPayments(read, refund.id), selectCurrentShift(state)),
    );
    toast.done('Added to this shift');
  }

  return (
    <Loadable from={useTwin('Refund', refund)} cards={1}>
      {({ first, moved }) => (
        <Matter
          icon="return-down-back-outline"
          title={`Sale ${refund.saleNumber} was refunded twice`}
          at={at}
          story={`Two devices refunded the same goods while they were apart. ${moved < 0 ? `The ${money(-moved)} that ${refund.authorName} paid the second time ${where}.` : 'No money went out the second time.'}`}
          links={{ 'See the refund': () => navigation.navigate('Receipt', { kind: 'refund', id: refund.id }) }}
        >
          <Figures first={first} second={refund} />
          <SettleActions
            record={refund}
            walkIn={moved < 0 && { label: `Got ${money(-moved)} back`, needsShift: true, run: takeBack }}
          />
        </Matter>
      )}
    </Loadable>
  );
}
