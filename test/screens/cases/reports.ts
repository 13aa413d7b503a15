import { adjustDues, closeShift, moveCash } from '@baytill/domain';
import { sampleLine, sampleSale, sampleShift } from '../../support/samples';
import type { ScreenCases } from '../ScreenCase';

export const reports: ScreenCases = {
  Reports(script) {
    sampleSale(script, sampleShift(script), [
      sampleLine(2000, { name: 'Wiper blade', taxRateBp: 2000, unitCost: 800 }),
    ]);
    return { shows: 'Wiper blade' };
  },
  Shifts(script) {
    const shift = sampleShift(script, 5000);
    script.run(ctx => moveCash(ctx, shift, { type: 'pay_out', amount: 1250, reason: 'Milk' }));
    return { shows: '$37.50' };
  },
  ShiftSummary(script) {
    const shift = sampleShift(script, 5000);
    script.run(ctx => closeShift(ctx, shift, {}, 5000));
    sampleSale(script, shift, [sampleLine(2000)]);
    return { params: { shiftId: shift.id }, shows: /^Expected cash was \$50.00 at the close/ };
  },
  ShiftHistory(script) {
    const { day } = sampleShift(script);
    return { params: { from: day, to: day }, shows: 'Today · Front desk' };
  },
  Dues(script) {
    const customer = script.add('Customer', { name: 'Elm Farm' });
    script.run(ctx => adjustDues(ctx, { customerId: customer.id, amount: 4000, reason: 'Opening dues' }));
    return { shows: 'Elm Farm' };
  },
};
