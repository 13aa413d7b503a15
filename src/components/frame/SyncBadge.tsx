import { formatNearTime } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useAppSelector, useNow, useShop } from '../../redux/hooks';
import { selectConflicts } from '../../redux/selectors/conflicts';
import { selectFailed, selectQueue } from '../../redux/selectors/sync';
import type { IconName } from '../basics/Icon';
import { HeaderPill } from './HeaderPill';
import { useIsWide } from './useIsWide';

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
    lastSync: lastSyncAt && formatNearTime(lastSyncAt, now, shop).replace('Today ', ''),
    percent,
    failed,
    conflicts,
  };
}

const joined = (parts: (string | false | undefined)[], most?: number) =>
  parts.filter(Boolean).slice(0, most).join(' · ');

export const SyncBadge = memo(() => {
  const navigation = useNavigation();
  const { icon, phrases, lastSync, failed, conflicts } = useSyncSummary();
  const inStep = phrases.length === 0;
  const review = conflicts > 0 && `${conflicts} to review`;
  const synced = lastSync ? `Synced ${lastSync}` : 'Syncing';
  const full = joined(inStep ? [synced, review] : [...phrases, lastSync && `last sync ${lastSync}`, review]);
  const short = inStep ? review || synced : joined([...phrases, review || lastSync], 2);
  return (
    <HeaderPill
      icon={inStep && review ? 'flag-outline' : icon}
      label={useIsWide() ? full : short}
      aria-label={`Sync: ${full}`}
      alert={failed + conflicts > 0}
      onPress={() => navigation.navigate('Sync')}
    />
  );
});
