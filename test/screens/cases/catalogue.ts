import type { ScreenCases } from '../ScreenCase';

export const catalogue: ScreenCases = {};
