import { formatRecentTime } from '@baytill/domain';
import { useAppSelector, useNow, useShop } from '../../redux/hooks';
import { selectConflicts } from '../../redux/selectors/conflicts';
import { selectFailed, selectQueue } from '../../redux/selectors/sync';
import type { IconName } from '../basics/Icon';

/** The state of sync. `phrases` say what is not yet in step, the most pressing first. */
export function useSyncSummary() {
  const shop = useShop();
  const now = useNow();
  const failed = useAppSelector(state => selectFailed(state).length);
  const pending = useAppSelector(state => selectQueue(state).length) - failed;
  const offline = useAppSelector(state => state.sync.worker.offline);
  const lastSyncAt = useAppSelector(state => state.sync.marks.lastSyncAt);
  const done = useAppSelector(({ sync: { marks } }) => marks.firstPull?.done ?? marks.rechecked);
  const conflicts = useAppSelector(state => selectConflicts(state).length);

  const percent = done === undefined ? undefined : Math.floor(done * 100);
  const states: [boolean, IconName, string][] = [
    [failed > 0, 'alert-circle-outline', `${failed} failed`],
    [offline, 'cloud-offline-outline', 'Offline'],
    [percent !== undefined && !offline, 'cloud-download-outline', `Syncing ${percent}%`],
    [pending > 0, 'cloud-upload-outline', `${pending} pending`],
  ];
  const present = states.filter(([holds]) => holds);
  return {
    icon: present[0]?.[1] ?? 'cloud-done-outline',
    phrases: present.map(([, , phrase]) => phrase),
    lastSync: lastSyncAt && formatRecentTime(lastSyncAt, now, shop),
    percent,
    failed,
    conflicts,
  };
}
