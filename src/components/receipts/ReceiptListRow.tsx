import { accountTitle, formatDateTime, formatTime, type ReceiptMark, type ReceiptRow } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, useRef } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';
import { useAppDispatch, useShop } from '../../redux/hooks';
import { withReceipt } from '../../redux/thunks/receipts';
import { layout } from '../../styles/layout';
import type { StackNavigation } from '../../types/routes';
import type { IconName } from '../basics/Icon';
import { IconDisc } from '../basics/IconButton';
import { Pill } from '../basics/Pill';
import { Plate } from '../basics/Plate';
import { Tap } from '../basics/Tap';
import { Txt } from '../basics/Txt';
import { Money } from '../money/Money';

const ICONS: Record<ReceiptRow['kind'], IconName> = {
  sale: 'receipt-outline',
  refund: 'arrow-undo-outline',
  dues: 'wallet-outline',
  deposit: 'wallet-outline',
};

function titleOf({ kind, number, total, reversesId }: ReceiptRow): string {
  if (kind === 'sale' || kind === 'refund') {
    return `${kind === 'sale' ? 'Sale' : 'Refund'} ${number}`;
  }
  return accountTitle(kind, total, Boolean(reversesId));
}

interface ReceiptListRowProps {
  row: ReceiptRow;
  /** For a list that is not grouped by day. */
  showDay?: boolean;
  mark?: ReceiptMark;
}

/** A receipt in a list. It opens when tapped. */
export const ReceiptListRow = memo(({ row, showDay, mark }: ReceiptListRowProps) => {
  const navigation = useNavigation<StackNavigation>();
  const dispatch = useAppDispatch();
  const shop = useShop();
  const when = (style: TextStyle) => (
    <Txt size={14} tone="muted" numberOfLines={1} style={style}>
      {(showDay ? formatDateTime : formatTime)(row.at, shop)}
    </Txt>
  );
  const pill = row.duplicate ? <Pill label="Duplicate" mood="warn" /> : mark && <Pill label={mark} />;
  const read = () => dispatch(withReceipt({ kind: row.kind, id: row.id }));
  // The read starts while the finger is still down. By the time it lifts, a search may have put another receipt here.
  const reading = useRef<ReturnType<typeof read>>(undefined);
  async function open() {
    const early = await reading.current;
    const params = early?.id === row.id ? early : await read();
    reading.current = undefined;
    return navigation.isFocused() && navigation.push('Receipt', params);
  }
  return (
    <Tap onPressIn={() => (reading.current = read())} onPress={open} style={styles.row}>
      <IconDisc icon={ICONS[row.kind]} />
      <View style={styles.words}>
        <Txt weight="semibold" numberOfLines={2} style={layout.fill}>
          {titleOf(row)}
        </Txt>
        <Money amount={row.total} tone={row.total < 0 ? 'bad' : 'ink'} />
        {pill ? (
          <View style={[layout.row, styles.line]}>
            {when(layout.fill)}
            {pill}
          </View>
        ) : (
          when(styles.line)
        )}
        {row.plate ? <Plate plate={row.plate} size={12} /> : null}
        {row.customerName ? (
          <Txt size={14} tone="slate" numberOfLines={1} style={layout.fill}>
            {row.customerName}
          </Txt>
        ) : null}
      </View>
    </Tap>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: 12 },
  // One view that wraps into the row's lines, as each key of a search may draw every row again.
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 2 },
  line: { width: '100%' },
});
