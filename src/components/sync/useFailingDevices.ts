import type { ShopDevice } from '@baytill/domain';
import { useAppSelector, useCan } from '../../redux/hooks';
import { selectFailed } from '../../redux/selectors/sync';
import { useListDevicesQuery } from '../../services/devicesService';

const REFRESH_MS = 30_000;

export type FailingDevice = Pick<ShopDevice, 'id' | 'name' | 'prefix' | 'current' | 'failed' | 'lastSyncAt'>;

/** The devices that hold failed changes. Only the server knows of the others, and it tells only an owner. */
export function useFailingDevices(): { failing: FailingDevice[]; unchecked: boolean } {
  const { data = [], isError } = useListDevicesQuery(undefined, {
    skip: !useCan('manage'),
    pollingInterval: REFRESH_MS,
  });
  const failed = useAppSelector(state => selectFailed(state).length);
  const device = useAppSelector(state => state.profile.device);
  const own = { ...device, id: device.prefix, current: true, failed, lastSyncAt: null };
  return {
    failing: [own, ...data.filter(other => !other.current)].filter(each => each.failed > 0),
    unchecked: isError,
  };
}
