import { type BillLine, type Item, searchItems } from '@baytill/domain';
import { type ReactNode, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../redux/hooks';
import { selectItems } from '../../redux/selectors/catalogue';
import { Divider, Money, PickerDialog, Row, Txt } from '..';
import { ScannerInput } from '../barcodes/ScannerInput';
import { useItemScan } from '../barcodes/useItemScan';
import { StockLeft } from '../stock/StockLeft';
import { LINE_ICONS } from './itemTypes';
import { useNewLine } from './useNewLine';

export const ItemPrice = ({ price }: Pick<Item, 'price'>) =>
  price === null ? (
    <Txt size={14} weight="medium" tone="muted">
      Open price
    </Txt>
  ) : (
    <Money amount={price} />
  );

const describe = (item: Item) => ({
  title: item.name,
  detail: item.sku,
  icon: LINE_ICONS[item.type],
  trailing: (
    <View style={styles.figures}>
      <ItemPrice price={item.price} />
      <StockLeft item={item} />
    </View>
  ),
});

interface ItemPickerProps {
  onLine(line: BillLine): unknown;
  onClose(): void;
  /** More rows above the items, such as packages. */
  extra?(query: string): ReactNode;
}

/** Finds an item or takes a one-off, and closes once `onLine` has succeeded. */
export function ItemPicker({ onLine, onClose, extra }: ItemPickerProps) {
  const items = useAppSelector(selectItems);
  const { addItem, addOneOff, dialog } = useNewLine(async line => {
    await onLine(line);
    onClose();
  });
  const { onCode } = useItemScan(addItem);
  const firstRows = (query: string) => (
    <>
      <Row
        icon="create-outline"
        title="One-off line"
        detail={query ? `Add “${query}” with a typed price` : 'Something that is not in the catalogue'}
        onPress={() => addOneOff(query)}
      />
      {extra?.(query)}
      <Divider />
      <ScannerInput onCode={onCode} />
    </>
  );
  return (
    <>
      <PickerDialog
        title="Add a line"
        placeholder="Item name or SKU"
        find={useCallback((query: string) => searchItems(items, query), [items])}
        describe={describe}
        extra={firstRows}
        onPick={addItem}
        onClose={onClose}
      />
      {dialog}
    </>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end' },
});
