import type { Item } from '@baytill/domain';
import { memo, type ReactElement } from 'react';
import { ResultList } from '../../../components/list/ResultList';
import { LOWEST_ROW, styles } from '../styles';
import { ItemTile } from './ItemTile';

interface TilesProps {
  items: readonly Item[];
  sought: string;
  columns: number;
  onPress(item: Item): unknown;
  empty?: ReactElement;
}

const ROWS_ON_A_PHONE = 5;

export const Tiles = memo(({ items, sought, columns, onPress, empty }: TilesProps) => (
  <ResultList
    entries={items}
    sought={sought}
    lowestRow={LOWEST_ROW}
    columns={columns}
    rowsAtFirst={ROWS_ON_A_PHONE}
    renderEntry={item => <ItemTile item={item} columns={columns} onPress={onPress} />}
    empty={empty}
    contentContainerStyle={styles.grid}
  />
));
