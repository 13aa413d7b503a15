import { useCallback } from 'react';
import { EmptyState, IconButton, ListScreen, Loadable, SectionTitle } from '../../components';
import { SheetButtons } from '../../components/stock/SheetButtons';
import { useRecord, useStored } from '../../redux/hooks';
import { readMovements } from '../../storage/queries/stock';
import type { RouteProps } from '../../types/routes';
import { LevelCard } from './components/LevelCard';
import { MoveRow, OlderMoveRow } from './components/MoveRow';
import { Reservations } from './components/Reservations';

export function ItemStockScreen({ navigation, route }: RouteProps<'ItemStock'>) {
  const { itemId } = route.params;
  const item = useRecord('Item', itemId)!;
  const ledger = useStored(useCallback(read => readMovements(read, itemId), [itemId]));
  const edit = () => navigation.navigate('ItemEdit', { id: itemId });
  return (
    <ListScreen
      title="Item stock"
      actions={!item.deleted && <IconButton icon="create-outline" label="Edit item" tone="onBrand" onPress={edit} />}
      header={
        <>
          <LevelCard item={item} />
          <Reservations item={item} />
          <SectionTitle title="Movements" />
        </>
      }
      entries={ledger.data?.moves ?? []}
      renderRow={move => {
        const source = ledger.data!.sources.get(move.id);
        return source ? <MoveRow move={move} source={source} /> : <OlderMoveRow move={move} />;
      }}
      empty={
        <Loadable from={ledger}>
          {() => <EmptyState icon="swap-vertical" title="No movements yet" message="Count the shelf to set a level." />}
        </Loadable>
      }
      footer={item.tracksStock && !item.deleted && <SheetButtons itemId={itemId} />}
    />
  );
}
