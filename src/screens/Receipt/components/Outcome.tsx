import { changeDue, moneyMoved, type Receipt } from '@baytill/domain';
import { View } from 'react-native';
import { Icon, Money, Txt } from '../../../components';
import { layout } from '../../../styles/layout';
import { styles } from '../styles';

function headline(receipt: Receipt): [label: string, amount: number] {
  const change = changeDue(receipt.payments);
  const moved = moneyMoved(receipt.payments);
  if (change > 0) {
    return ['Change due', change];
  }
  if (moved < 0) {
    return ['Give back', -moved];
  }
  switch (receipt.kind) {
    case 'sale':
      return receipt.owed > 0 ? ['Added to dues', receipt.owed] : ['Paid in full', receipt.record.total];
    case 'refund':
      return ['Refunded on account', receipt.record.total];
    case 'account':
      return ['Payment taken', moved];
  }
}

/** The one figure that matters with the customer still at the counter. */
export function Outcome({ receipt }: { receipt: Receipt }) {
  if (receipt.kind === 'sale' && receipt.refunds.length > 0) {
    return null;
  }
  const [label, amount] = headline(receipt);
  return (
    <View accessible style={styles.outcome}>
      <View style={layout.row}>
        <Icon name="checkmark-circle" size={22} tone="good" />
        <Txt weight="semibold" tone="good">
          {label}
        </Txt>
      </View>
      <Money amount={amount} size={40} align="center" numberOfLines={1} adjustsFontSizeToFit />
    </View>
  );
}
