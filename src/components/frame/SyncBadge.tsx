import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useSyncSummary } from '../sync/useSyncSummary';
import { HeaderPill } from './HeaderPill';
import { useIsWide } from './useIsWide';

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
