import type { Conflict } from '@baytill/domain';
import { FlatList } from 'react-native';
import { EmptyState, Notice, Screen, Skeleton } from '../../components';
import { type FailingDevice, useFailingDevices } from '../../components/sync/useFailingDevices';
import { LIST_WINDOW } from '../../constants/metrics';
import { useAppSelector } from '../../redux/hooks';
import { selectConflicts } from '../../redux/selectors/conflicts';
import { selectHistoryLoaded } from '../../redux/selectors/sync';
import { layout } from '../../styles/layout';
import { DeviceMatter } from './components/DeviceMatter';
import { DuplicateCharge, DuplicateRefund } from './components/duplicates';
import { LateLines } from './components/LateLines';
import { TwoOwners } from './components/TwoOwners';

function renderMatter({ item }: { item: Conflict | FailingDevice }) {
  if (!('kind' in item)) {
    return <DeviceMatter device={item} />;
  }
  switch (item.kind) {
    case 'charge':
      return <DuplicateCharge {...item} />;
    case 'refund':
      return <DuplicateRefund {...item} />;
    case 'lines':
      return <LateLines {...item} />;
    case 'owners':
      return <TwoOwners {...item} />;
  }
}

export function NeedsAttentionScreen() {
  const conflicts = useAppSelector(selectConflicts);
  const loaded = useAppSelector(selectHistoryLoaded);
  const { failing, unchecked } = useFailingDevices();
  return (
    <Screen title="Needs attention" scroll={false}>
      <FlatList
        {...LIST_WINDOW}
        data={[...failing, ...conflicts]}
        renderItem={renderMatter}
        ListEmptyComponent={
          loaded ? (
            <EmptyState
              icon="checkmark-done-outline"
              title="Nothing needs attention"
              message="If two devices ever charge the same job or register the same plate while apart, it shows here."
            />
          ) : (
            <Skeleton />
          )
        }
        ListFooterComponent={
          unchecked ? (
            <Notice
              mood="neutral"
              icon="cloud-offline-outline"
              message="Connect to check whether other devices hold failed changes."
            />
          ) : null
        }
        contentContainerStyle={[layout.column, layout.padded, layout.stack]}
      />
    </Screen>
  );
}
