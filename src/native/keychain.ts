import pLimit from 'p-limit';
import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';
import type { Keychain } from '../devices/basics';

const service = 'com.baytill.app.sessions';

/** Android runs each call on any free thread, so an older write could land last. */
const inOrder = pLimit(1);
let unreadable = false;

export const keychain: Keychain = {
  async read() {
    const entry = await getGenericPassword({ service }).catch(error => {
      unreadable = true;
      throw error;
    });
    unreadable = false;
    return entry ? entry.password : null;
  },
  write: secret =>
    inOrder(async () => {
      // A broken Android key fails writes too. It is deleted only now, as a passing fault gives the same error.
      if (unreadable) {
        await resetGenericPassword({ service });
        unreadable = false;
      }
      // A session belongs to one installation, so it must not follow a backup to another phone.
      await setGenericPassword('sessions', secret, {
        service,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
    }),
};
