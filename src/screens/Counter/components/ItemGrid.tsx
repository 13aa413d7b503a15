import { useWindowDimensions, View } from 'react-native';
import { Chips, IconButton, SearchBox } from '../../../components';
import { CameraScan } from '../../../components/barcodes/CameraScan';
import { useCart } from '../../../components/cart/useCart';
import { useCartScan } from '../../../components/cart/useCartScan';
import { useNewLine } from '../../../components/lines';
import { layout } from '../../../styles/layout';
import { useItemFinder } from '../hooks/useItemFinder';
import { styles } from '../styles';
import { NoItems } from './NoItems';
import { Tiles } from './Tiles';

const NARROWEST_TILE = 180;

export function ItemGrid({ width }: { width: number }) {
  const { items, query, box, choices, categoryId, showCategory } = useItemFinder();
  const { addItem, addOneOff, dialog } = useNewLine(useCart().add);
  const { onCode, onSearched, scanner } = useCartScan();
  const columns = Math.max(2, Math.floor(width / NARROWEST_TILE / useWindowDimensions().fontScale));
  const oneOff = () => addOneOff(query);
  const empty = items.length > 0 ? undefined : <NoItems query={query} categoryId={categoryId} onOneOff={oneOff} />;
  return (
    <View style={layout.fill}>
      <View style={styles.finder}>
        <View style={layout.row}>
          <View style={layout.fill}>
            <SearchBox {...box} onSubmit={onSearched} placeholder="Item name or SKU" />
          </View>
          <CameraScan onCode={onCode} />
          <IconButton filled icon="create-outline" tone="ink" label="One-off line" onPress={oneOff} />
        </View>
        {choices.length > 1 && <Chips choices={choices} value={categoryId} onChange={showCategory} />}
      </View>
      <Tiles
        key={`${columns} ${categoryId}`}
        items={items}
        sought={query}
        columns={columns}
        onPress={addItem}
        empty={empty}
      />
      {dialog}
      {scanner}
    </View>
  );
}
