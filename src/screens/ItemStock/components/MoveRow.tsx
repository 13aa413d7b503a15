import { dotted, formatNearTime, formatNumber, type LedgerMove, showNumber } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { View } from 'react-native';
import { Row, Txt } from '../../../components';
import { useNow, useShop, useStored } from '../../../redux/hooks';

const KINDS = {
  count: { title: 'Counted', icon: 'checkbox-outline', entity: 'StockEntry', receipt: null },
  received: { title: 'Received', icon: 'download-outline', entity: 'StockEntry', receipt: null },
  sold: { title: 'Sold', icon: 'cart-outline', entity: 'Sale', receipt: 'sale' },
  returned: { title: 'Returned', icon: 'arrow-undo-outline', entity: 'Refund', receipt: 'refund' },
} as const;

export function MoveRow({ move: { id, kind, at, change, level } }: { move: LedgerMove }) {
  const navigation = useNavigation();
  const shop = useShop();
  const { title, icon, entity, receipt } = KINDS[kind];
  const record = useStored(useCallback(read => read.record(entity, id), [entity, id])).data;
  const reference = record && ('itemId' in record ? record.note : showNumber(record));
  return (
    <Row
      icon={icon}
      title={dotted(title, reference)}
      detail={dotted(formatNearTime(at, useNow(), shop), record?.authorName)}
      trailing={
        <View>
          <Txt weight="bold" tone={change > 0 ? 'good' : 'ink'} align="right" figures>
            {`${change > 0 ? '+' : ''}${formatNumber(change, shop.locale)}`}
          </Txt>
          <Txt size={12} tone="muted" align="right" figures>
            {formatNumber(level, shop.locale)} left
          </Txt>
        </View>
      }
      onPress={receipt ? () => navigation.navigate('Receipt', { kind: receipt, id }) : undefined}
    />
  );
}
