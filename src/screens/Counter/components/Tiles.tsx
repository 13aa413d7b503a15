import type { Item } from '@baytill/domain';
import { memo, type ReactElement, useLayoutEffect, useRef, useState } from 'react';
import { FlatList } from 'react-native';
import { GUTTER, LIST_WINDOW } from '../../../constants/metrics';
import { LOWEST_ROW, styles } from '../styles';
import { ItemTile } from './ItemTile';

interface TilesProps {
  items: readonly Item[];
  /** What found them. A new search shows from its top. */
  sought: string;
  columns: number;
  onPress(item: Item): unknown;
  empty?: ReactElement;
}

// New search results then reuse the tiles of the old.
const byPlace = (_item: Item, place: number) => String(place);

export const Tiles = memo(({ items, sought, columns, onPress, empty }: TilesProps) => {
  const list = useRef<FlatList<Item>>(null);
  const [rowsInSight, setRowsInSight] = useState(5);
  const [scrolled, setScrolled] = useState<string>();
  const movedOn = scrolled !== undefined && scrolled !== sought;
  useLayoutEffect(() => {
    if (movedOn) {
      list.current!.scrollToOffset({ offset: 0, animated: false });
      setScrolled(undefined);
    }
  }, [movedOn]);

  // Each key of a search changes the tiles, so until the list is scrolled, those out of sight are only space.
  const drawn = scrolled === sought ? items : items.slice(0, rowsInSight * columns);
  const space = Math.ceil((items.length - drawn.length) / columns) * LOWEST_ROW;
  return (
    <FlatList
      {...LIST_WINDOW}
      ref={list}
      numColumns={columns}
      initialNumToRender={rowsInSight}
      maxToRenderPerBatch={4}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && setRowsInSight(Math.ceil(layout.height / LOWEST_ROW))
      }
      onScroll={({ nativeEvent }) => nativeEvent.contentOffset.y > 0 && setScrolled(sought)}
      data={drawn}
      keyExtractor={byPlace}
      renderItem={({ item }) => <ItemTile item={item} columns={columns} onPress={onPress} />}
      ListEmptyComponent={empty}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.grid, { paddingBottom: GUTTER + space }]}
    />
  );
});
