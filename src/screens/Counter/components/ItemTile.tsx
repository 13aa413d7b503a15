import { type Item, sumOf } from '@baytill/domain';
import { memo } from 'react';
import { View } from 'react-native';
import { Card, Txt } from '../../../components';
import { ItemPrice } from '../../../components/lines';
import { StockLeft } from '../../../components/stock/StockLeft';
import { palette } from '../../../constants/palette';
import { useAppSelector, useRecord } from '../../../redux/hooks';
import { layout } from '../../../styles/layout';
import { styles } from '../styles';
import { Count } from './Count';

interface ItemTileProps {
  item: Item;
  columns: number;
  onPress(item: Item): unknown;
}

const InCart = ({ itemId }: { itemId: string }) => (
  <Count value={useAppSelector(state => sumOf(state.cart.lines, line => (line.itemId === itemId ? line.qty : 0)))} />
);

export const ItemTile = memo(({ item, columns, onPress }: ItemTileProps) => {
  const category = useRecord('Category', item.categoryId);
  const borderLeftColor = category && !category.deleted ? category.colour : palette.borderStrong;
  return (
    <View style={[styles.cell, { width: `${100 / columns}%` }]}>
      <Card onPress={() => onPress(item)} style={[styles.tile, { borderLeftColor }]}>
        <Txt weight="semibold" numberOfLines={3}>
          {item.name}
        </Txt>
        <View style={[layout.wrap, styles.tileFoot]}>
          <View style={styles.left}>
            <StockLeft item={item} />
          </View>
          <ItemPrice price={item.price} />
        </View>
        <InCart itemId={item.id} />
      </Card>
    </View>
  );
});
