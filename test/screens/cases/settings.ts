import type { ScreenCases } from '../ScreenCase';

export const settings: ScreenCases = {
  Settings: () => ({ shows: 'Sign out' }),
  ShopDetails: () => ({ shows: 'Prices include tax' }),
  ReceiptText: () => ({ shows: 'The sale prints here' }),
  Import: () => ({ shows: 'From Loyverse' }),
  Export: () => ({ shows: 'Sales by line' }),
};
