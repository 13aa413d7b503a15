import { formatDay } from '@baytill/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { Chip, DateDialog, EmptyState, Loadable, SearchScreen } from '../../components';
import { AgedDues } from '../../components/dues/AgedDues';
import { LastSyncNote } from '../../components/reports/LastSyncNote';
import { useShop } from '../../redux/hooks';
import { layout } from '../../styles/layout';
import { DebtorRow } from './components/DebtorRow';
import { useDuesList } from './hooks/useDuesList';

export function DuesScreen() {
  const shop = useShop();
  const [picking, setPicking] = useState(false);
  const { stored, find, asAt, chooseDay } = useDuesList();
  return (
    <>
      <SearchScreen
        title="Dues"
        placeholder="Name or phone"
        find={find}
        header={
          <>
            <View style={layout.row}>
              <Chip label="Today" selected={!asAt} onPress={() => chooseDay()} />
              <Chip
                label={asAt ? `As at ${formatDay(asAt, shop)}` : 'As at a date'}
                selected={Boolean(asAt)}
                onPress={() => setPicking(true)}
              />
            </View>
            <LastSyncNote />
          </>
        }
        overview={stored.data && <AgedDues list={stored.data} />}
        renderRow={row => <DebtorRow row={row} />}
        empty={
          <Loadable from={stored}>
            {() => (
              <EmptyState
                icon="checkmark-done-outline"
                title="All square"
                message="Sales on account and unpaid invoices are listed here until they are paid."
              />
            )}
          </Loadable>
        }
      />
      {picking && (
        <DateDialog title="Dues as at" mode="date" value={asAt} onPick={chooseDay} onClose={() => setPicking(false)} />
      )}
    </>
  );
}
