import { formatRecentTime } from '@baytill/domain';
import { Notice, Txt } from '..';
import { useAppSelector, useNow, useShop } from '../../redux/hooks';

/** Figures come from this device's copy, so they say how fresh that is. */
export function LastSyncNote() {
  const shop = useShop();
  const now = useNow();
  const offline = useAppSelector(state => state.sync.worker.offline);
  const lastSyncAt = useAppSelector(state => state.sync.marks.lastSyncAt);
  const message = lastSyncAt
    ? `Last sync ${formatRecentTime(lastSyncAt, now, shop)}. Other devices' sales may be missing.`
    : "Not synced yet. Other devices' sales may be missing.";
  return offline ? (
    <Notice icon="cloud-offline-outline" message={message} />
  ) : (
    <Txt size={12} tone="muted" align="center">
      {message}
    </Txt>
  );
}
