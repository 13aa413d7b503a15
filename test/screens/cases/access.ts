import type { ScreenCases } from '../ScreenCase';

export const access: ScreenCases = {
  Passkeys: () => ({ shows: /^Connect to see and change your passkeys/ }),
  SharedDevice: () => ({ shows: 'Share this device' }),
  Lock: () => ({ shows: 'Enter your PIN' }),
  JoinTill: () => ({ params: { email: '' }, shows: 'Connect once to sign in.' }),
  SignIn: () => ({ shows: 'Connect once to sign in.' }),
  Staff: () => ({ shows: /^Connect to see and change your staff/ }),
  Devices: () => ({ shows: /^Connect to see your shop’s devices/ }),
};
