import type { ScreenCases } from '../ScreenCase';

export const staff: ScreenCases = { SignIn: () => ({ shows: 'Connect once to sign in.' }) };
