import { addDays, collectDues, refundSale } from '@baytill/domain';
import type { ShopScript } from '../../dev/seed/ShopScript';
import { sampleCustomer, sampleDebt, sampleVehicle } from './deskSamples';
import { sampleShift } from './samples';

/**
 * Three vans with five invoices, a refund and two part payments. They owed $250.00
 * at the start of the script's month, and owe $1,105.50 now.
 */
export function sampleFleet(script: ShopScript) {
  const {
    now,
    ctx: { day: today },
  } = script;
  const period = { from: `${today.slice(0, 7)}-01`, to: today };
  const customer = sampleCustomer(script, {
    name: 'Harbour Couriers',
    email: 'accounts@harbour.test',
    address: '4 Dock Road\nOakland',
    taxNumber: 'US-99-1234567',
  });
  const customerId = customer.id;
  const vans = ['HC01 VAN', 'HC02 VAN', 'HC03 VAN'].map(plate => sampleVehicle(script, { plate, customerId }));
  const shift = sampleShift(script);
  const tick = () => (script.now = new Date(Date.parse(script.now) + 1).toISOString());
  function invoice(van: number, price: number, customerReference?: string) {
    tick();
    return sampleDebt(script, shift, vans[van], price, { customerReference });
  }
  function pay(amount: number) {
    tick();
    script.run(ctx => collectDues(ctx, { customerId, shift, tenders: [{ tender: 'transfer', amount }] }));
  }

  script.now = `${addDays(period.from, -10)}T12:00:00.000Z`;
  const { sale: oldest } = invoice(0, 40_000);
  pay(15_000);
  script.now = now;
  invoice(1, 32_550, 'PO-7731');
  const wrong = invoice(2, 9000);
  invoice(0, 18_000);
  invoice(2, 56_000);
  tick();
  const refund = { quantities: { [wrong.sale.lines[0].id]: 1 }, reason: 'Wrong van', tender: 'card', shift } as const;
  script.run(ctx => refundSale(ctx, { ...wrong, refunds: [], stillOwed: 9000 }, refund));
  pay(21_000);
  return { customer, vans, period, oldest, refunded: wrong.sale };
}
