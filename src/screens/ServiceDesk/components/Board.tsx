import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { FlatList, View } from 'react-native';
import { Chips, EmptyState, SectionTitle, Skeleton } from '../../../components';
import { OrderCard } from '../../../components/orders/OrderCard';
import { LIST_WINDOW } from '../../../constants/metrics';
import { useAppSelector, useCan, useShop } from '../../../redux/hooks';
import { selectItemsRead, selectWorkingSetLoaded } from '../../../redux/selectors/sync';
import { layout } from '../../../styles/layout';
import { useBoard } from '../hooks/useBoard';
import type { Opener } from '../hooks/useDetailOpener';
import type { TechnicianFilter } from '../hooks/useTechnicianFilter';
import { styles } from '../styles';
import { Checklist } from './Checklist';
import { Shortcuts } from './Shortcuts';

/** A heading and four cards. */
const SCREENFUL = 5;

function NoOrders() {
  const navigation = useNavigation();
  return useAppSelector(selectWorkingSetLoaded) ? (
    <EmptyState
      icon="car-sport-outline"
      title="No open work orders"
      message="Vehicles that you check in stay here until they are invoiced."
      action={{ label: 'Check in a vehicle', onPress: () => navigation.navigate('CheckIn', {}) }}
    />
  ) : (
    <View style={styles.entry}>
      <Skeleton />
    </View>
  );
}

function FirstRun() {
  const isOwner = useCan('manage');
  const loaded = useAppSelector(state => selectWorkingSetLoaded(state) && selectItemsRead(state));
  const { checklistDismissed } = useShop();
  return isOwner && loaded && !checklistDismissed ? <Checklist /> : null;
}

/** The open work orders, by status. */
export const Board = memo(({ filter, open, openId }: { filter: TechnicianFilter; open: Opener; openId?: string }) => (
  <FlatList
    {...LIST_WINDOW}
    initialNumToRender={SCREENFUL}
    data={useBoard(filter.shows)}
    renderItem={({ item }) => (
      <View style={styles.entry}>
        {'title' in item ? (
          <SectionTitle title={item.title} count={item.count} />
        ) : (
          <OrderCard orderId={item.id} onPress={open.order} selected={item.id === openId} />
        )}
      </View>
    )}
    ListHeaderComponent={
      <View style={layout.stack}>
        <Shortcuts />
        <FirstRun />
        {filter.chips && <Chips {...filter.chips} />}
      </View>
    }
    ListEmptyComponent={NoOrders}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={layout.padded}
  />
));
