import type { ScreenCases } from '../ScreenCase';

export const counter: ScreenCases = {};
