import { dotted, formatNearTime, formatNumber, type LedgerMove, showNumber } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, useCallback } from 'react';
import { View } from 'react-native';
import { Row, Txt } from '../../../components';
import { useNow, useShop, useStored } from '../../../redux/hooks';
import { type MoveSource, readSources } from '../../../storage/queries/stock';

const KINDS = {
  count: { title: 'Counted', icon: 'checkbox-outline', receipt: null },
  received: { title: 'Received', icon: 'download-outline', receipt: null },
  sold: { title: 'Sold', icon: 'cart-outline', receipt: 'sale' },
  returned: { title: 'Returned', icon: 'arrow-undo-outline', receipt: 'refund' },
} as const;

export const MoveRow = memo(({ move, source }: { move: LedgerMove; source?: MoveSource }) => {
  const { id, kind, at, change, level } = move;
  const navigation = useNavigation();
  const shop = useShop();
  const { title, icon, receipt } = KINDS[kind];
  const reference = source && ('itemId' in source ? source.note : showNumber(source));
  return (
    <Row
      icon={icon}
      title={dotted(title, reference)}
      detail={dotted(formatNearTime(at, useNow(), shop), source?.authorName)}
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
});

/** One whose source is read only once it is scrolled to. */
export function OlderMoveRow({ move }: { move: LedgerMove }) {
  const { id, kind } = move;
  const sources = useStored(useCallback(read => readSources(read, [{ id, kind }]), [id, kind])).data;
  return <MoveRow move={move} source={sources?.get(id)} />;
}
