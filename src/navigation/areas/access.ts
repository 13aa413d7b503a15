import { LockScreen } from '../../screens/Lock/LockScreen';
import { PasskeysScreen } from '../../screens/Passkeys/PasskeysScreen';
import { SharedDeviceScreen } from '../../screens/SharedDevice/SharedDeviceScreen';
import { JoinTillScreen } from '../../screens/SignIn/JoinTillScreen';
import type { Area } from '../../types/routes';

export const access: Area = {
  screens: {
    Passkeys: { component: PasskeysScreen, needs: 'till' },
    SharedDevice: { component: SharedDeviceScreen, needs: 'till' },
    Lock: { component: LockScreen, needs: 'locked' },
    JoinTill: { component: JoinTillScreen, needs: 'locked' },
  },
};
