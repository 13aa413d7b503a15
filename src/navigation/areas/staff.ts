import { DevicesScreen } from '../../screens/Devices/DevicesScreen';
import { SignInScreen } from '../../screens/SignIn/SignInScreen';
import { StaffScreen } from '../../screens/Staff/StaffScreen';
import type { Area } from '../../types/routes';

export const staff: Area = {
  screens: {
    SignIn: { component: SignInScreen, needs: 'signed_out' },
    Staff: { component: StaffScreen, needs: 'manage' },
    Devices: { component: DevicesScreen, needs: 'manage' },
  },
};
