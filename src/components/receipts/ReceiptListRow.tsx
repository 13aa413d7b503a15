import { accountTitle, formatDateTime, formatTime, type ReceiptMark, type ReceiptRow } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShop } from '../../redux/hooks';
import type { StackNavigation } from '../../types/routes';
import type { IconName } from '../basics/Icon';
import { Pill } from '../basics/Pill';
import { Row } from '../list/Row';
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
  const when = (showDay ? formatDateTime : formatTime)(row.at, useShop());
  return (
    <Row
      icon={ICONS[row.kind]}
      title={titleOf(row)}
      detail={[when, row.customerName, row.plate?.toUpperCase()].filter(Boolean).join(' · ')}
      trailing={
        <View style={styles.figures}>
          <Money amount={row.total} tone={row.total < 0 ? 'bad' : 'ink'} />
          {row.duplicate ? <Pill label="Duplicate" mood="warn" /> : mark && <Pill label={mark} />}
        </View>
      }
      onPress={() => navigation.isFocused() && navigation.push('Receipt', { kind: row.kind, id: row.id })}
    />
  );
});

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end', gap: 2 },
});
