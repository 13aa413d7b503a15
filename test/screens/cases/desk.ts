import type { ScreenCases } from '../ScreenCase';

export const desk: ScreenCases = {};
