import { formatNearTime } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { useAppSelector, useNow, useShop } from '../../redux/hooks';
import { selectFailed, selectQueue } from '../../redux/selectors/sync';
import type { IconName } from '../basics/Icon';
import { HeaderPill } from './HeaderPill';
import { useIsWide } from './useIsWide';

/** The state of sync in a few phrases, the most pressing first. */
export function useSyncSummary(): { icon: IconName; phrases: string[]; failed: number } {
  const shop = useShop();
  const now = useNow();
  const failed = useAppSelector(state => selectFailed(state).length);
  const pending = useAppSelector(state => selectQueue(state).length) - failed;
  const offline = useAppSelector(state => state.sync.worker.offline);
  const lastSyncAt = useAppSelector(state => state.sync.marks.lastSyncAt);

  const when = lastSyncAt && formatNearTime(lastSyncAt, now, shop).replace('Today ', '');
  const phrases = [failed > 0 && `${failed} failed`, offline && 'Offline', pending > 0 && `${pending} pending`].filter(
    phrase => phrase !== false,
  );
  if (phrases.length === 0) {
    return when
      ? { icon: 'cloud-done-outline', phrases: [`Synced ${when}`], failed }
      : { icon: 'cloud-download-outline', phrases: ['Syncing'], failed };
  }
  const icon = failed > 0 ? 'alert-circle-outline' : offline ? 'cloud-offline-outline' : 'cloud-upload-outline';
  return { icon, phrases: when ? [...phrases, `last sync ${when}`] : phrases, failed };
}

export function SyncBadge() {
  const navigation = useNavigation();
  const { icon, phrases, failed } = useSyncSummary();
  const shown = useIsWide() ? phrases : phrases.slice(0, 2).map(phrase => phrase.replace('last sync ', ''));
  return (
    <HeaderPill
      icon={icon}
      label={shown.join(' · ')}
      aria-label={`Sync: ${phrases.join(' · ')}`}
      alert={failed > 0}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
