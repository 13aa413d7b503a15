import { formatNumber, type Item, searchItems } from '@baytill/domain';
import { useCallback, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { Chips, EmptyState, SearchScreen } from '../../components';
import { SheetButtons } from '../../components/stock/SheetButtons';
import { useAppSelector, useShop } from '../../redux/hooks';
import { selectLowItems, selectStockedItems } from '../../redux/selectors/stock';
import { selectHistoryLoaded } from '../../redux/selectors/sync';
import type { RouteProps } from '../../types/routes';
import { StockRow } from './components/StockRow';

const renderRow = (item: Item) => <StockRow item={item} />;

export function StockScreen({ navigation }: RouteProps<'Stock'>) {
  const { locale } = useShop();
  const loaded = useAppSelector(selectHistoryLoaded);
  const all = useAppSelector(selectStockedItems);
  const low = useAppSelector(selectLowItems, shallowEqual);
  const [onlyLow, setOnlyLow] = useState(false);
  const listed = onlyLow ? low : all;
  const find = useCallback((query: string) => (loaded ? searchItems(listed, query) : []), [loaded, listed]);
  const any = loaded && all.length > 0;
  const choices = [
    { value: false, label: `All · ${formatNumber(all.length, locale)}` },
    { value: true, label: `Low stock · ${formatNumber(low.length, locale)}` },
  ];
  return (
    <SearchScreen
      title="Stock"
      placeholder="Name, SKU or barcode"
      find={find}
      loading={!loaded}
      searchable={any}
      header={any && <Chips choices={choices} value={onlyLow} onChange={setOnlyLow} />}
      renderRow={renderRow}
      empty={
        any ? (
          <EmptyState
            icon="checkmark-done-outline"
            title="Nothing is running low"
            message="An item shows here once it falls to its low-stock level."
          />
        ) : (
          <EmptyState
            icon="cube-outline"
            title="No item tracks stock yet"
            message="Turn on Track stock for an item, and each sale lowers its level."
            action={{ label: 'Open items', onPress: () => navigation.navigate('CatalogueList', { kind: 'Item' }) }}
          />
        )
      }
      footer={any && <SheetButtons />}
    />
  );
}
