import { Button } from '../../../components';
import { useMoney } from '../../../redux/hooks';
import { layout } from '../../../styles/layout';
import type { PaymentFlow } from '../hooks/usePayment';
import { styles } from '../styles';

const VERBS = { cash: 'Take cash', card: 'Take card', transfer: 'Take transfer', on_account: 'Put on account' };

/** The pinned buttons while something is due. The main one says what it will leave. */
export function PaymentActions({ checkout: { payable, due }, offer, take, finish }: PaymentFlow) {
  const money = useMoney();
  const left = payable.kind === 'deposit' || offer.amount === 0 ? 0 : due - offer.amount;
  const change = offer.tender === 'cash' && left < 0 && `change ${money(-left)}`;
  const label = [VERBS[offer.tender], change, left > 0 && `${money(left)} left`].filter(Boolean).join(' · ');
  return (
    <>
      {payable.kind === 'order' && (
        <Button kind="secondary" label="Pay later" onPress={finish} disabled={left !== 0} style={layout.fill} />
      )}
      {payable.kind === 'dues' && (
        <Button kind="secondary" label="Split" onPress={() => take(true)} disabled={left <= 0} style={layout.fill} />
      )}
      <Button label={label} onPress={() => take()} style={styles.mainAction} />
    </>
  );
}
