import type { ScreenCases } from '../ScreenCase';

export const orders: ScreenCases = {};
