import {
  addDays,
  addOrderLines,
  cancelOrder,
  collectDues,
  duesEffect,
  instantAt,
  moveCash,
  openShift,
  sumOf,
} from '@baytill/domain';
import { countAndClose, sellOverCounter, takeReturn } from './counter';
import { FLEETS } from './customers';
import type { Garage } from './Garage';
import { isSunday } from './hours';
import { WORK } from './priceList';
import { takeDelivery } from './stock';
import { advance, arrive, invoice, isFleets, jobOf, startWork } from './workshop';

/** Something that happens a share of the way through opening hours, from 0 to 100. */
export type Happening = [when: number, what: () => unknown];

/** Opens a shift, then plays a day in order. */
export function playDay(garage: Garage, opens: number, ends: number, happenings: Happening[]): void {
  const opening: Happening = [0, () => garage.as('cashier', ctx => openShift(ctx, garage.money(150), garage.shift))];
  for (const [when, what] of [opening, ...happenings].sort(([a], [b]) => a - b)) {
    garage.script.now = new Date(opens + ((ends - opens) * when) / 100).toISOString();
    what();
  }
}

export const counterSales = (garage: Garage, count: number) =>
  Array.from({ length: count }, (): Happening => [garage.dice.between(3, 97), () => sellOverCounter(garage)]);

function wholeJob(garage: Garage, vehicleId: string, promisedAt: string, leavesPart: boolean): Happening[] {
  const { dice } = garage;
  const [arrives, done] = [dice.between(2, 25), dice.between(55, 85)];
  let orderId = '';
  function checkIn() {
    orderId = arrive(garage, garage.get('Vehicle', vehicleId), dice.pick(Object.values(WORK)), promisedAt);
    if (dice.chance(0.15)) {
      const extra = garage.lines({ 'Rear brake pad set': 1 });
      garage.as('advisor', ctx => addOrderLines(ctx, jobOf(garage, orderId), extra, 'proposed'));
    }
  }
  if (!leavesPart && dice.chance(0.03)) {
    return [
      [arrives, checkIn],
      [arrives + 5, () => garage.as('advisor', ctx => cancelOrder(ctx, garage.get('WorkOrder', orderId)))],
    ];
  }
  return [
    [arrives, checkIn],
    [arrives + 5, () => startWork(garage, orderId)],
    [done, () => advance(garage, orderId, 'completed')],
    [done + dice.between(2, 12), () => invoice(garage, orderId, { leavesPart })],
  ];
}

/** A fleet pays for all that it was billed before this month. */
function settleStatement(garage: Garage, name: string): void {
  const customerId = garage.named('Customer', name).id;
  const month = garage.script.ctx.day.slice(0, 7);
  const due = garage.all('Payment').filter(payment => payment.customerId === customerId && payment.day < month);
  const amount = sumOf(due, duesEffect);
  if (amount > 0) {
    const tenders = [{ tender: 'transfer' as const, amount, reference: 'Statement' }];
    garage.as('advisor', ctx => collectDues(ctx, { customerId, shift: garage.shift, tenders }));
  }
}

const PETTY_CASH = ['Milk and coffee', 'Courier for parts', 'Window cleaner', 'Rags and gloves'];
/** The ages, in days, of the invoices that people have left partly paid. */
const DEBT_AGES = [104, 73, 44, 19, 5];

/** Trades from Monday to Saturday for some days, up to the day before `today`. */
export function playHistory(garage: Garage, today: string, days: number): void {
  const { dice, script } = garage;
  const debtAges = DEBT_AGES.filter(age => age <= days);
  const vehicles = garage.all('Vehicle');
  const ofPeople = vehicles.filter(vehicle => !isFleets(garage, vehicle));
  let monthSettled = '';

  for (let age = days; age > 0; age--) {
    const day = addDays(today, -age);
    if (isSunday(day)) {
      continue;
    }
    const at = (clock: string) => instantAt(day, clock, script.shop.timeZone);
    const debtor = age <= (debtAges[0] ?? 0) && debtAges.shift() ? dice.pick(ofPeople) : undefined;
    const booked = new Set(Array.from({ length: dice.between(1, 3) }, () => dice.pick(vehicles)).concat(debtor ?? []));
    const happenings: Happening[] = [
      [1, () => takeDelivery(garage)],
      ...counterSales(garage, dice.between(3, 7)),
      ...[...booked].flatMap(vehicle => wholeJob(garage, vehicle.id, at('17:00'), vehicle === debtor)),
      [100, () => countAndClose(garage)],
    ];
    if (age % 13 === 2) {
      happenings.push([40, () => takeReturn(garage)]);
    }
    if (dice.chance(0.25)) {
      const spent = { amount: garage.money(dice.between(6, 25)), reason: dice.pick(PETTY_CASH) };
      happenings.push([
        30,
        () => garage.as('cashier', ctx => moveCash(ctx, garage.shift, { ...spent, type: 'pay_out' })),
      ]);
    }
    if (day.slice(8) >= '15' && day.slice(0, 7) !== monthSettled) {
      monthSettled = day.slice(0, 7);
      happenings.push([20, () => Object.keys(FLEETS).forEach(name => settleStatement(garage, name))]);
    }
    playDay(garage, Date.parse(at('08:00')), Date.parse(at('18:00')), happenings);
  }
}
