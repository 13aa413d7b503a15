import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../constants/metrics';
import { palette } from '../../constants/palette';
import { layout } from '../../styles/layout';
import { Divider } from '../basics/Card';
import { Skeleton } from '../states/Skeleton';
import { ResultList } from './ResultList';
import { LOWEST_ROW } from './Row';

export interface RowListProps<Entry> {
  entries: readonly Entry[];
  renderRow(entry: Entry): ReactElement;
  /** Scrolls with the rows, above them. */
  header?: ReactNode;
  empty?: ReactElement;
  /** Shows a skeleton until there are rows. */
  loading?: boolean;
  onEndReached?(): void;
}

/** Any number of rows, drawn as one card. */
export function RowList<Entry extends { id: string }>({
  entries,
  renderRow,
  header,
  empty,
  loading,
  onEndReached,
  sought,
}: RowListProps<Entry> & { sought?: string }) {
  return (
    <ResultList
      entries={entries}
      keyOf={({ id }) => id}
      sought={sought}
      lowestRow={LOWEST_ROW}
      renderEntry={(entry, index) => (
        <View style={[styles.cell, index === 0 && styles.first, index === entries.length - 1 && styles.last]}>
          {index > 0 && <Divider />}
          {renderRow(entry)}
        </View>
      )}
      header={header ? <View style={styles.header}>{header}</View> : null}
      empty={loading ? <Skeleton /> : empty}
      onEndReached={onEndReached}
      contentContainerStyle={[layout.column, layout.padded]}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, marginBottom: 12 },
  cell: {
    paddingHorizontal: 16,
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderLeftWidth: 1.5,
    borderRightWidth: 1.5,
  },
  first: { borderTopWidth: 1.5, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomWidth: 1.5, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
