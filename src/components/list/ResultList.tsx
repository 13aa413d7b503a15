import { batchesOf } from '@baytill/domain';
import { Fragment, type ReactElement, type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View, VirtualizedList, type VirtualizedListProps } from 'react-native';
import { LIST_WINDOW } from '../../constants/metrics';
import { putKeyboardAway } from '../frame/keyboard';
import { useRowsInSight } from './useRowsInSight';

interface ResultListProps<Entry> extends Pick<VirtualizedListProps<number>, 'onEndReached' | 'contentContainerStyle'> {
  entries: readonly Entry[];
  renderEntry(entry: Entry, place: number): ReactNode;
  /** Keeps a row with its entry when others come or go above it. */
  keyOf?(entry: Entry): string;
  /** What found them. Without it this is a plain list, for browsing. */
  sought?: string;
  /** No row is lower. */
  lowestRow: number;
  columns?: number;
  /** Drawn until the list knows its height. */
  rowsAtFirst?: number;
  header?: ReactElement | null;
  empty?: ReactNode;
}

/**
 * A list that each key of a search may change whole. New results show from the top and reuse the rows
 * of the old, which must hold no state. Until it is scrolled, the rows out of sight are only space.
 * The first screenful is one cell, since the list measures every cell that changes.
 */
export function ResultList<Entry>({
  entries,
  renderEntry,
  keyOf,
  sought,
  lowestRow,
  columns = 1,
  rowsAtFirst = LIST_WINDOW.initialNumToRender,
  header,
  empty,
  ...rest
}: ResultListProps<Entry>) {
  const list = useRef<VirtualizedList<number>>(null);
  // Once it is scrolled, no row passes into the first cell or out of it, which would make the list jump.
  const [scrolled, setScrolled] = useState<{ query: string; onTop: number }>();
  const query = sought ?? '';
  const inSight = useRowsInSight(lowestRow, rowsAtFirst, query !== '');
  const movedOn = scrolled !== undefined && scrolled.query !== query;
  useLayoutEffect(() => {
    if (movedOn) {
      list.current!.scrollToOffset({ offset: 0, animated: false });
      setScrolled(undefined);
    }
  }, [movedOn]);

  const browsing = sought === undefined;
  const isScrolled = scrolled?.query === query;
  const onTop = isScrolled ? scrolled.onTop : browsing ? 0 : inSight.count * columns;
  const rowsLeft = Math.max(0, Math.ceil((entries.length - onTop) / columns));
  const rowsBelow = browsing || isScrolled ? rowsLeft : 0;
  const space = Math.min(rowsLeft - rowsBelow, LIST_WINDOW.windowSize * inSight.count) * lowestRow;

  function rowsFrom(start: number, length: number) {
    const drawn = entries
      .slice(start, start + length)
      .map((entry, index) => <Fragment key={index}>{renderEntry(entry, start + index)}</Fragment>);
    return columns === 1
      ? drawn
      : batchesOf(drawn, columns).map((row, index) => (
          <View key={index} style={styles.row}>
            {row}
          </View>
        ));
  }

  function top() {
    const rows = rowsFrom(0, onTop);
    return (
      <View onLayout={event => inSight.onRowsLayout(event, rows.length)} style={{ marginBottom: space }}>
        {entries.length > 0 ? rows : empty}
      </View>
    );
  }

  return (
    <VirtualizedList
      {...LIST_WINDOW}
      {...rest}
      ref={list}
      data={entries}
      getItemCount={() => 1 + rowsBelow}
      getItem={(_, cell) => onTop + (cell - 1) * columns}
      keyExtractor={(start, cell) => (cell > 0 && keyOf ? keyOf(entries[start]!) : String(cell))}
      renderItem={({ item: start, index: cell }) => (cell > 0 ? <>{rowsFrom(start, columns)}</> : top())}
      ListHeaderComponent={header}
      initialNumToRender={1 + inSight.count}
      maxToRenderPerBatch={Math.ceil(LIST_WINDOW.maxToRenderPerBatch / columns)}
      onLayout={inSight.onListLayout}
      onScroll={({ nativeEvent }) => !isScrolled && nativeEvent.contentOffset.y > 0 && setScrolled({ query, onTop })}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={putKeyboardAway}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
