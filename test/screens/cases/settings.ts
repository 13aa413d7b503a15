import { sampleLine, sampleSale, sampleShift } from '../../support/samples';
import type { ScreenCases } from '../ScreenCase';

export const settings: ScreenCases = {
  Settings: () => ({ shows: 'Sign out' }),
  ShopDetails: () => ({ shows: 'Prices include tax' }),
  ReceiptText: () => ({ shows: 'The sale prints here' }),
  Import: () => ({ shows: 'From Loyverse' }),
  Export: () => ({ shows: 'Sales by line' }),
  Sync: () => ({ shows: 'Nothing to send' }),
  NeedsAttention(script) {
    const shift = sampleShift(script);
    const [first, second] = [1, 2].map(() => sampleSale(script, shift, [sampleLine(1250)]).sale);
    script.add('Sale', { ...second, duplicateOf: first.id });
    return { shows: 'Refund $12.50' };
  },
};
