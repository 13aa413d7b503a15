import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Card, IconDisc, Notice, Pill, Row, RowGroup, Txt } from '../../../components';
import { ProgressBar } from '../../../components/states/ProgressBar';
import { useFailingDevices } from '../../../components/sync/useFailingDevices';
import { useSyncSummary } from '../../../components/sync/useSyncSummary';
import { useAppSelector, useCan } from '../../../redux/hooks';
import { awaitingOwner } from '../../../storage/meta';
import { layout } from '../../../styles/layout';
import { styles } from '../styles';

function Progress({ percent }: { percent: number }) {
  const stage = useAppSelector(state => state.sync.marks.firstPull?.stage ?? 'recheck');
  const doing = {
    working_set: 'Fetching customers, the catalogue and open work.',
    history: 'You can sell now. Dues and reports are ready once past sales have arrived.',
    recheck: 'The server was restored from a backup. This device is checking what to send again.',
  }[stage];
  return (
    <>
      <ProgressBar label="Sync progress" done={percent} total={100} />
      <Txt size={14} tone="slate">
        {doing}
      </Txt>
    </>
  );
}

function AttentionLink({ conflicts }: { conflicts: number }) {
  const navigation = useNavigation();
  const count = conflicts + useFailingDevices().failing.length;
  return (
    <RowGroup>
      <Row
        icon="flag-outline"
        title="Needs attention"
        detail={count > 0 ? 'Waiting for you to settle' : 'Nothing at present'}
        aside={count > 0 ? <Pill mood="warn" label={`${count} to review`} /> : undefined}
        onPress={() => navigation.navigate('NeedsAttention')}
      />
    </RowGroup>
  );
}

/** What stands above the queue: how sync is going, and anything that it needs from a person. */
export function SyncState() {
  const { icon, phrases, lastSync, percent, conflicts } = useSyncSummary();
  const { offline, problem } = useAppSelector(state => state.sync.worker);
  const lost = useAppSelector(state => awaitingOwner(state.sync.marks));
  return (
    <View style={layout.stack}>
      <Card style={layout.stack}>
        <View style={styles.head}>
          <IconDisc icon={icon} />
          <View style={layout.fill}>
            <Txt size={18} weight="bold">
              {phrases.join(' · ') || 'Up to date'}
            </Txt>
            <Txt size={14} tone="muted">
              {lastSync ? `Last sync ${lastSync}` : 'First sync on this device'}
            </Txt>
          </View>
        </View>
        {percent !== undefined && <Progress percent={percent} />}
        {offline && (
          <Txt size={14} tone="slate">
            Carry on as usual. Everything is saved on this device, and syncs by itself once there is a connection.
          </Txt>
        )}
      </Card>
      {problem ? <Notice message={problem} /> : null}
      {lost > 0 && (
        <Notice
          message={`The server was restored from a backup and lacks ${lost} of this device’s records. Ask the owner to sign in here to send them.`}
        />
      )}
      {useCan('manage') && <AttentionLink conflicts={conflicts} />}
    </View>
  );
}
