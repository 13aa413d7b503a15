import type { ScreenCases } from '../ScreenCase';

export const staff: ScreenCases = {
  SignIn: () => ({ shows: 'Connect once to sign in.' }),
  Staff: () => ({ shows: /^Connect to see and change your staff/ }),
  Devices: () => ({ shows: /^Connect to see your shop’s devices/ }),
};
