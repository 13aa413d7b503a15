import { SignInScreen } from '../../screens/SignIn/SignInScreen';
import type { Area } from '../../types/routes';

export const staff: Area = { screens: { SignIn: { component: SignInScreen, needs: 'signed_out' } } };
