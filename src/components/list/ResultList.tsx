import { useLayoutEffect, useRef, useState } from 'react';
import { FlatList, type FlatListProps, View } from 'react-native';
import { LIST_WINDOW } from '../../constants/metrics';
import { putKeyboardAway } from '../frame/keyboard';

type Passed =
  | 'renderItem'
  | 'numColumns'
  | 'initialNumToRender'
  | 'ItemSeparatorComponent'
  | 'ListHeaderComponent'
  | 'ListEmptyComponent'
  | 'onEndReached'
  | 'contentContainerStyle';

interface ResultListProps<Entry> extends Pick<FlatListProps<Entry>, Passed> {
  entries: readonly Entry[];
  /** What found them. Without it this is a plain list, for browsing. */
  sought?: string;
  /** No row is lower. */
  lowestRow: number;
}

const byPlace = (_entry: unknown, place: number) => String(place);

/**
 * A list that each key of a search may change whole. New results show from the top and reuse the rows
 * of the old, which must hold no state. Until it is scrolled, the rows out of sight are only space.
 */
export function ResultList<Entry>({
  entries,
  sought,
  lowestRow,
  numColumns = 1,
  initialNumToRender = LIST_WINDOW.initialNumToRender,
  ...rest
}: ResultListProps<Entry>) {
  const list = useRef<FlatList<Entry>>(null);
  const [rowsInSight, setRowsInSight] = useState(initialNumToRender);
  const [scrolledAt, setScrolledAt] = useState<string>();
  const query = sought ?? '';
  const movedOn = scrolledAt !== undefined && scrolledAt !== query;
  useLayoutEffect(() => {
    if (movedOn) {
      list.current!.scrollToOffset({ offset: 0, animated: false });
      setScrolledAt(undefined);
    }
  }, [movedOn]);

  const browsing = sought === undefined;
  const drawn = browsing || scrolledAt === query ? entries : entries.slice(0, rowsInSight * numColumns);
  const rowsLeft = Math.ceil((entries.length - drawn.length) / numColumns);
  const space = Math.min(rowsLeft, LIST_WINDOW.windowSize * rowsInSight) * lowestRow;
  return (
    <FlatList
      {...LIST_WINDOW}
      {...rest}
      ref={list}
      data={drawn}
      numColumns={numColumns}
      keyExtractor={browsing ? undefined : byPlace}
      initialNumToRender={rowsInSight}
      maxToRenderPerBatch={Math.ceil(LIST_WINDOW.maxToRenderPerBatch / numColumns)}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && setRowsInSight(Math.ceil(layout.height / lowestRow))
      }
      onScroll={({ nativeEvent }) => nativeEvent.contentOffset.y > 0 && setScrolledAt(query)}
      ListFooterComponent={<View style={{ height: space }} />}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={putKeyboardAway}
    />
  );
}
