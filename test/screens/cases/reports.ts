import type { ScreenCases } from '../ScreenCase';

export const reports: ScreenCases = {};
