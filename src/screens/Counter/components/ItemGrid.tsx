import type { Item } from '@baytill/domain';
import { memo, type ReactElement, useState } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { Chips, IconButton, SearchBox } from '../../../components';
import { CameraScan } from '../../../components/barcodes/CameraScan';
import { useCart } from '../../../components/cart/useCart';
import { useCartScan } from '../../../components/cart/useCartScan';
import { useNewLine } from '../../../components/lines';
import { LIST_WINDOW } from '../../../constants/metrics';
import { layout } from '../../../styles/layout';
import { useItemFinder } from '../hooks/useItemFinder';
import { styles } from '../styles';
import { ItemTile } from './ItemTile';
import { NoItems } from './NoItems';

const NARROWEST_TILE = 180;

interface TilesProps {
  items: readonly Item[];
  columns: number;
  onPress(item: Item): unknown;
  empty?: ReactElement;
}

// New search results then reuse the tiles of the old.
const byPlace = (_item: Item, place: number) => String(place);

// Apart from the search box, so that a keystroke shows before the tiles are drawn again.
const Tiles = memo(({ items, columns, onPress, empty }: TilesProps) => {
  // Each key of a search changes the tiles, so those out of sight are drawn only once they may be wanted.
  const [scrolled, setScrolled] = useState<readonly Item[]>();
  return (
    <FlatList
      {...LIST_WINDOW}
      numColumns={columns}
      initialNumToRender={5}
      maxToRenderPerBatch={4}
      windowSize={scrolled === items ? LIST_WINDOW.windowSize : 1}
      onScroll={() => setScrolled(items)}
      data={items}
      keyExtractor={byPlace}
      renderItem={({ item }) => <ItemTile item={item} columns={columns} onPress={onPress} />}
      ListEmptyComponent={empty}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.grid}
    />
  );
});

export function ItemGrid({ width }: { width: number }) {
  const { items, choices, categoryId, showCategory, query, setQuery, prepareSearch } = useItemFinder();
  const { addItem, addOneOff, dialog } = useNewLine(useCart().add);
  const { onCode, onSearched, scanner } = useCartScan();
  const columns = Math.max(2, Math.floor(width / NARROWEST_TILE / useWindowDimensions().fontScale));
  const oneOff = () => addOneOff(query.trim());
  const empty =
    items.length > 0 ? undefined : <NoItems query={query.trim()} categoryId={categoryId} onOneOff={oneOff} />;
  return (
    <View style={layout.fill}>
      <View style={styles.finder}>
        <View style={layout.row}>
          <View style={layout.fill}>
            <SearchBox
              value={query}
              onChange={setQuery}
              onFocus={prepareSearch}
              onSubmitEditing={onSearched(() => setQuery(''))}
              placeholder="Item name or SKU"
            />
          </View>
          <CameraScan onCode={onCode} />
          <IconButton filled icon="create-outline" tone="ink" label="One-off line" onPress={oneOff} />
        </View>
        {choices.length > 1 && <Chips choices={choices} value={categoryId} onChange={showCategory} />}
      </View>
      <Tiles key={`${columns} ${categoryId}`} items={items} columns={columns} onPress={addItem} empty={empty} />
      {dialog}
      {scanner}
    </View>
  );
}
