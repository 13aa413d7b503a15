import { countOf } from '@baytill/domain';
import { Button, EmptyState, ListScreen, Notice, SectionTitle } from '../../components';
import { useAppSelector } from '../../redux/hooks';
import { layout } from '../../styles/layout';
import { ChangeRow } from './components/ChangeRow';
import { SyncState } from './components/SyncState';
import { type QueueEntry, useQueue } from './hooks/useQueue';

const renderRow = ({ action }: QueueEntry) => <ChangeRow action={action} />;

export function SyncScreen() {
  const { entries, failed, retryAll, syncNow } = useQueue();
  const photos = useAppSelector(state => Object.keys(state.unsentPhotos).length);
  return (
    <ListScreen
      title="Sync"
      entries={entries}
      renderRow={renderRow}
      header={
        <>
          <SyncState />
          {photos > 0 && (
            <Notice
              mood="info"
              icon="images-outline"
              message={`${countOf(photos, 'photo has', 'photos have')} not uploaded yet.`}
            />
          )}
          {entries.length > 0 && <SectionTitle title="Not sent yet" count={entries.length} />}
        </>
      }
      empty={
        photos > 0 ? undefined : (
          <EmptyState
            icon="checkmark-done-outline"
            title="Nothing to send"
            message="The server has all of this device’s work."
          />
        )
      }
      footer={
        <>
          {failed > 1 && <Button kind="secondary" label="Retry all" onPress={retryAll} style={layout.fill} />}
          <Button label="Sync now" onPress={syncNow} style={layout.fill} />
        </>
      }
    />
  );
}
