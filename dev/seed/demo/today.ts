import { addDays, addOrderLines, collectDues, instantAt, parkTicket, planService, shopDay } from '@baytill/domain';
import { byCard } from './counter';
import { FLEETS } from './customers';
import type { Garage } from './Garage';
import { counterSales, type Happening, playDay } from './history';
import { afterWorkingHours } from './hours';
import { WORK, type Work } from './priceList';
import { countStock } from './stock';
import { advance, arrive, invoice, isFleets, jobOf, startWork } from './workshop';

const HOUR = 3_600_000;
/** In days from today. */
const SERVICES_DUE = [-16, -3, 4, 11, 23];
const RUNNING_LOW = [
  { name: 'Battery 70 Ah', shelf: 1 },
  { name: 'Tyre 225/45 R17', shelf: 2 },
  { name: 'Wheel bearing kit', shelf: 0 },
];

/** The day so far: an open shift, a job in every status, a parked ticket and services due. */
export function playToday(garage: Garage, now: number): void {
  const { timeZone } = garage.script.shop;
  const today = shopDay(now, timeZone);
  const at = (clock: string) => Date.parse(instantAt(today, clock, timeZone));
  const spare = garage.all('Vehicle').filter(vehicle => !isFleets(garage, vehicle) && !vehicle.nextService);

  type Step = (orderId: string) => unknown;
  /** A job that arrives at `when`, is promised some working hours from now, and takes its steps through the day. */
  function job(
    when: number,
    fleet: keyof typeof FLEETS | null,
    work: Work,
    dueIn: number,
    ...steps: Step[]
  ): Happening[] {
    const vehicle = fleet ? garage.all('Vehicle').find(({ plate }) => plate === FLEETS[fleet].plate) : spare.pop();
    const promisedAt = afterWorkingHours(now, dueIn, timeZone);
    let orderId = '';
    return [
      [when, () => (orderId = arrive(garage, vehicle!, work, promisedAt))],
      ...steps.map((step, index): Happening => [when + 18 * (index + 1), () => step(orderId)]),
    ];
  }
  const start: Step = id => startWork(garage, id);
  const complete: Step = id => advance(garage, id, 'completed');
  const awaitParts: Step = id => advance(garage, id, 'awaiting_parts');
  const proposeWipers: Step = id =>
    garage.as('advisor', ctx => addOrderLines(ctx, jobOf(garage, id), garage.lines({ 'Wiper blade 22"': 2 })));
  const takeDeposit: Step = id => {
    const order = garage.get('WorkOrder', id);
    const tenders = [byCard(garage, garage.money(200))];
    garage.as('advisor', ctx =>
      collectDues(ctx, { customerId: order.customerId, shift: garage.shift, tenders, order }),
    );
  };
  const ticket = { name: 'Blue van, back soon', lines: garage.lines({ 'Screenwash, 5 L': 2, 'Headlamp bulb H7': 1 }) };

  // Seeded before dawn, the shop has simply opened early.
  const opens = Math.max(at('00:00'), Math.min(at('08:00'), now - 3 * HOUR));
  playDay(garage, opens, Math.min(now, at('18:00')), [
    [1, () => countStock(garage, RUNNING_LOW)],
    ...counterSales(garage, 7),
    ...job(3, null, WORK['Oil service'], 0.5, start, complete, id => invoice(garage, id)),
    ...job(6, null, WORK.Clutch, 18, start, awaitParts, takeDeposit),
    ...job(12, null, WORK['Two tyres and alignment'], 1, start, complete),
    ...job(20, 'Elm Farm', WORK['Front brakes'], -0.5, start),
    ...job(45, 'City Couriers', WORK['Full service'], 2, start, proposeWipers),
    ...job(80, null, WORK['Air-con'], 9),
    ...job(92, 'Northside Cabs', { ...WORK.Knock, lines: {} }, 4),
    [98, () => garage.as('cashier', ctx => parkTicket(ctx, { ...ticket, id: ctx.newId() }))],
  ]);

  for (const days of SERVICES_DUE) {
    garage.as('advisor', () => planService(spare.pop()!, { day: addDays(today, days), odometer: null }));
  }
}
