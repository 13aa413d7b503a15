import type { ScreenCases } from '../ScreenCase';

export const sync: ScreenCases = { Sync: () => ({ shows: 'Sync now' }) };
