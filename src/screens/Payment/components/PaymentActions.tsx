import { dotted } from '@baytill/domain';
import { Button } from '../../../components';
import { useMoney } from '../../../redux/hooks';
import type { PaymentFlow } from '../hooks/usePayment';
import { styles } from '../styles';

const VERBS = { cash: 'Take cash', card: 'Take card', transfer: 'Take transfer', on_account: 'Put on account' };

/** The pinned buttons while something is due. The main one says what it will leave. */
export function PaymentActions({ checkout: { payable, due }, offer, asked, take, finish }: PaymentFlow) {
  const money = useMoney();
  const left = payable.kind === 'deposit' || offer.amount === 0 ? 0 : due - offer.amount;
  const change = offer.tender === 'cash' ? offer.amount - (asked ?? offer.amount) : 0;
  const outcome = change > 0 ? `change ${money(change)}` : left > 0 && `${money(left)} left`;
  const label = dotted(VERBS[offer.tender], outcome);
  return (
    <>
      {payable.kind === 'order' && <Button kind="secondary" label="Pay later" onPress={finish} disabled={left !== 0} />}
      {payable.kind === 'dues' && (
        <Button kind="secondary" label="Split" onPress={() => take(true)} disabled={left <= 0 || change > 0} />
      )}
      <Button label={label} onPress={() => take()} style={styles.mainAction} />
    </>
  );
}
