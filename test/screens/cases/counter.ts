import { sampleLine, sampleSale, sampleShift } from '../../support/samples';
import type { ScreenCases } from '../ScreenCase';

export const counter: ScreenCases = {
  Payment(script) {
    const customer = script.add('Customer', { name: 'Elm Farm' });
    const tenders = [{ tender: 'on_account' as const, amount: 8620 }];
    sampleSale(script, sampleShift(script), [sampleLine(8620)], { customer, tenders });
    return { params: { kind: 'dues', customerId: customer.id }, shows: '$90' };
  },
};
