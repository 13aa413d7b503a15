import { formatDay, type StatementEntry } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { Money, Plate, Tap, Txt } from '../../../components';
import { useMoney, useShop } from '../../../redux/hooks';
import { layout } from '../../../styles/layout';
import type { StackNavigation } from '../../../types/routes';
import { styles } from '../styles';

export const EntryRow = memo(({ entry }: { entry: StatementEntry }) => {
  const { id, receipt, day, title, plate, notes, charge, credit, balance } = entry;
  const navigation = useNavigation<StackNavigation>();
  const shop = useShop();
  const money = useMoney();
  const amount = receipt === 'refund' || charge === 0 ? -credit : charge;
  const content = (
    <>
      <View style={layout.row}>
        <Txt weight="semibold" style={layout.fill}>
          {title}
        </Txt>
        <Money amount={amount} tone={amount < 0 ? 'good' : 'ink'} />
      </View>
      <View style={layout.spread}>
        <Txt size={14} tone="muted">
          {formatDay(day, shop)}
        </Txt>
        <Txt size={14} tone="muted" figures style={layout.shrink}>{`Balance ${money(balance)}`}</Txt>
      </View>
      {plate || notes.length > 0 ? (
        <View style={layout.row}>
          {plate ? <Plate plate={plate} size={12} /> : null}
          <Txt size={14} tone="slate" numberOfLines={2} style={layout.fill}>
            {notes.join(' · ')}
          </Txt>
        </View>
      ) : null}
    </>
  );
  return receipt ? (
    <Tap onPress={() => navigation.isFocused() && navigation.push('Receipt', { kind: receipt, id })} style={styles.row}>
      {content}
    </Tap>
  ) : (
    <View style={styles.row}>{content}</View>
  );
});
