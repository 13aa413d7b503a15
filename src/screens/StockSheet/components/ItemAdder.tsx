import { type Item, searchItems } from '@baytill/domain';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { Button, PickerDialog } from '../../../components';
import { CameraScan } from '../../../components/barcodes/CameraScan';
import { StockLeft } from '../../../components/stock/StockLeft';
import { useAppSelector } from '../../../redux/hooks';
import { selectStockedItems } from '../../../redux/selectors/stock';
import { layout } from '../../../styles/layout';
import { styles } from '../styles';

const describe = (item: Item) => ({
  title: item.name,
  detail: item.sku,
  trailing: (
    <View style={styles.left}>
      <StockLeft item={item} />
    </View>
  ),
});

export function ItemAdder({ onPick, onCode }: { onPick(item: Item): void; onCode(code: string): unknown }) {
  const items = useAppSelector(selectStockedItems);
  const [finding, setFinding] = useState(false);
  const find = useCallback((query: string) => searchItems(items, query), [items]);

  function pick(item: Item) {
    onPick(item);
    setFinding(false);
  }

  return (
    <View style={layout.row}>
      <Button
        kind="secondary"
        icon="search-outline"
        label="Find an item"
        onPress={() => setFinding(true)}
        style={layout.fill}
      />
      <CameraScan onCode={onCode} />
      {finding && (
        <PickerDialog
          title="Find an item"
          placeholder="Name, SKU or barcode"
          find={find}
          describe={describe}
          onPick={pick}
          onClose={() => setFinding(false)}
        />
      )}
    </View>
  );
}
