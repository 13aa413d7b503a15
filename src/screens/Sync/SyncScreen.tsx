import { Button, Notice, Row, RowGroup, Screen, SectionTitle, useSyncSummary } from '../../components';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectFailed } from '../../redux/selectors/sync';
import { retrySync, syncNow } from '../../redux/thunks/sync';
import { layout } from '../../styles/layout';

export function SyncScreen() {
  const dispatch = useAppDispatch();
  const { icon, phrases } = useSyncSummary();
  const failed = useAppSelector(selectFailed);
  const problem = useAppSelector(state => state.sync.worker.problem);
  return (
    <Screen title="Sync" footer={<Button label="Sync now" onPress={() => dispatch(syncNow())} style={layout.fill} />}>
      <RowGroup>
        <Row
          icon={icon}
          title={phrases.join(' · ')}
          detail="Everything is saved on this device first, and sent when there is a connection."
        />
      </RowGroup>
      {problem ? <Notice message={problem} /> : null}
      {failed.length > 0 && <SectionTitle title="Failed" />}
      <RowGroup>
        {failed.map(({ seq, ops, failure }) => (
          <Row
            key={seq}
            title={ops[0]!.entity}
            detail={failure?.message}
            trailing={<Button kind="link" label="Retry" onPress={() => dispatch(retrySync(seq))} />}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
