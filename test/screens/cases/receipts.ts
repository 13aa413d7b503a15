import type { ShopScript } from '../../../dev/seed/ShopScript';
import { sampleLine, sampleSale, sampleShift } from '../../support/samples';
import type { ScreenCases } from '../ScreenCase';

const sold = (script: ShopScript) =>
  sampleSale(script, sampleShift(script), [sampleLine(1120, { qty: 2, taxRateBp: 2000, tracksStock: true })]).sale;

export const receipts: ScreenCases = {
  Receipts: script => ({ shows: `Sale K7Q-${sold(script).number}` }),
  Receipt: script => ({ params: { kind: 'sale', id: sold(script).id, fresh: true }, shows: '2 × $11.20' }),
  Refund: script => ({ params: { saleId: sold(script).id }, shows: 'Refund $26.88' }),
  Printer: () => ({ shows: 'Test print' }),
};
