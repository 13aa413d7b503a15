import type { ScreenCases } from '../ScreenCase';

export const access: ScreenCases = {
  Passkeys: () => ({ shows: /^Connect to see and change your passkeys/ }),
  SharedDevice: () => ({ shows: 'Share this device' }),
  Lock: () => ({ shows: 'Enter your PIN' }),
  JoinTill: () => ({ params: { email: '' }, shows: 'Connect once to sign in.' }),
};
