import type { ScreenCases } from '../ScreenCase';

export const scan: ScreenCases = {
  PlateScan: () => ({ shows: 'Hold the plate inside the frame' }),
};
