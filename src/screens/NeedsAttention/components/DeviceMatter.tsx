import { countOf } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import type { FailingDevice } from '../../../components/sync/useFailingDevices';
import type { StackNavigation } from '../../../types/routes';
import { Matter } from './Matter';

export function DeviceMatter({ device: { name, prefix, current, failed, lastSyncAt } }: { device: FailingDevice }) {
  const navigation = useNavigation<StackNavigation>();
  const remedy = current
    ? 'Open Sync to see why, and retry.'
    : 'Sign in on it as the owner to send them, or tap its sync badge to see why.';
  return (
    <Matter
      icon="phone-portrait-outline"
      title={`${current ? 'This device' : `${name} (${prefix})`} holds ${countOf(failed, 'failed change')}`}
      at={lastSyncAt}
      story={`Failed changes are safe on the device, but no other device has them. ${remedy}`}
      links={
        current
          ? { 'Open Sync': () => navigation.popTo('Sync') }
          : { 'See devices': () => navigation.navigate('Devices') }
      }
    />
  );
}
