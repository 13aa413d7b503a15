import { countOf, formatDay, formatNearDay } from '@baytill/domain';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button, DateDialog, EmptyState, IconButton, Notice, Screen, SearchList, SectionTitle } from '../../components';
import { ReceiptListRow } from '../../components/receipts/ReceiptListRow';
import { WaitingScreen } from '../../components/states/WaitingScreen';
import { useCan, useShop, useToday } from '../../redux/hooks';
import type { RouteProps } from '../../types/routes';
import { type DayHeading, useReceiptList } from './hooks/useReceiptList';
import { styles } from './styles';

function Day({ id, count }: DayHeading) {
  return (
    <View style={styles.day}>
      <SectionTitle title={formatNearDay(id, useToday(), useShop())} count={countOf(count, 'receipt')} />
    </View>
  );
}

export function ReceiptsScreen({ navigation }: RouteProps<'Receipts'>) {
  const shop = useShop();
  const list = useReceiptList();
  const [picking, setPicking] = useState(false);
  const goToDay = useMemo(
    () => <IconButton icon="calendar-outline" label="Go to a day" tone="onBrand" onPress={() => setPicking(true)} />,
    [],
  );
  const sells = useCan('counter');
  const firstSale = {
    label: sells ? 'Go to the Counter' : 'Go to the Service Desk',
    onPress: () => navigation.popTo('Home', { screen: sells ? 'Counter' : 'ServiceDesk' }),
  };
  if (list.loading.error) {
    return <WaitingScreen title="Receipts" from={list.loading} />;
  }
  const unfinished = list.historyLoaded
    ? list.searching && !list.loading.data && 'Searching older receipts…'
    : 'Past receipts are still arriving on this device.';
  const notice =
    list.from && !list.searching ? (
      <Notice mood="info" icon="calendar-outline" message={`${formatDay(list.from, shop)} and before`}>
        <Button kind="link" label="Show newest" onPress={() => list.startFrom()} />
      </Notice>
    ) : (
      unfinished && <Notice mood="info" message={unfinished} />
    );
  return (
    <>
      <Screen title="Receipts" actions={goToDay} scroll={false}>
        <SearchList
          key={list.from}
          box={{ ...list.search, placeholder: 'Number, name, plate or amount' }}
          header={notice}
          entries={list.entries}
          loading={!list.loading.data || !list.historyLoaded}
          onEndReached={list.showMore}
          renderRow={entry =>
            entry.kind === 'day' ? (
              <Day {...entry} />
            ) : (
              <ReceiptListRow row={entry} showDay={list.searching} mark={list.markOf(entry)} />
            )
          }
          empty={
            <EmptyState
              icon="receipt-outline"
              title={list.from ? 'No receipts that far back' : 'No receipts yet'}
              message="Charge a sale or invoice a work order, and its receipt is kept here."
              action={list.from ? undefined : firstSale}
            />
          }
        />
      </Screen>
      {picking && (
        <DateDialog
          title="Go to a day"
          mode="date"
          value={list.from}
          onPick={list.startFrom}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
