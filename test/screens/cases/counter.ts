import { parkTicket } from '@baytill/domain';
import { sampleLine, sampleSale, sampleShift } from '../../support/samples';
import type { ScreenCases } from '../ScreenCase';

export const counter: ScreenCases = {
  Counter(script) {
    script.add('Item', { name: 'Screenwash', type: 'accessory', price: 600, modifierGroupIds: [] });
    return { shows: '$6.00' };
  },
  Cart: () => ({ shows: 'The cart is empty' }),
  CustomerDisplay: () => ({ shows: 'Pairing code' }),
  DisplayPairing: () => ({ shows: /^No connection to the server/ }),
  OpenTickets(script) {
    script.run(ctx => parkTicket(ctx, { id: ctx.newId(), name: 'Blue van', lines: [sampleLine(1120)] }));
    return { shows: 'Blue van' };
  },
  Payment(script) {
    const customer = script.add('Customer', { name: 'Elm Farm' });
    const tenders = [{ tender: 'on_account' as const, amount: 8620 }];
    sampleSale(script, sampleShift(script), [sampleLine(8620)], { customer, tenders });
    return { params: { kind: 'dues', customerId: customer.id }, shows: '$90' };
  },
};
