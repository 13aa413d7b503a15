import type { ScreenCases } from '../ScreenCase';

export const receipts: ScreenCases = {};
