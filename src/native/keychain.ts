import { ACCESSIBLE, getGenericPassword, setGenericPassword } from 'react-native-keychain';
import type { Keychain } from '../devices/basics';

const service = 'com.baytill.app.sessions';

export const keychain: Keychain = {
  async read() {
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : null;
  },
  async write(secret) {
    // A session belongs to one installation, so it must not follow a backup to another phone.
    await setGenericPassword('sessions', secret, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
};
