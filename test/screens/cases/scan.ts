import type { ScreenCases } from '../ScreenCase';

export const scan: ScreenCases = {};
