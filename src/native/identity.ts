import { getDeviceName, getModel, getUniqueId } from 'react-native-device-info';
import type { DeviceIdentity } from '../devices/basics';

/** What comes in place of a name: from Android where none is set, and from iOS since 16. */
const NAMELESS = ['', 'unknown', 'iPhone', 'iPad'];

export async function identity(): Promise<DeviceIdentity> {
  const name = (await getDeviceName()).trim();
  return { id: await getUniqueId(), name: NAMELESS.includes(name) ? getModel() : name };
}
