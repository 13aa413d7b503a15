import {
  type Change,
  daysBetween,
  isOpenOrder,
  isOpenShift,
  isOpenTicket,
  recordsOf,
  ROLES,
  serviceStanding,
  shopClock,
  stockLevel,
  stockMoves,
  writeRefusal,
} from '@baytill/domain';
import { sampleScript } from '../../../test/support/samples';
import { playDemoShop } from '.';
import { zoneInDaytime } from './hours';

function demo(now: string, details = {}, days?: number) {
  const script = Object.assign(sampleScript(details), { now });
  const staff = Object.fromEntries(ROLES.map(role => [role, { id: script.newId(), name: role, role }]));
  playDemoShop(script, staff, days);
  const latest = [...new Map(script.changes.map(change => [change.record.id, change])).values()];
  return { script, latest };
}

test('the demo shop has something in every state that a garage meets', () => {
  const now = '2026-06-10T14:10:00.000Z';
  const { script, latest } = demo(now);

  const orders = recordsOf(latest, 'WorkOrder');
  expect(new Set(orders.map(order => order.status)).size).toBe(6);
  expect(orders.filter(order => isOpenOrder(order) && order.promisedAt < now)).toHaveLength(1);
  const sales = recordsOf(latest, 'Sale');
  expect(sales.filter(isOpenTicket)).toHaveLength(1);
  const unpaid = sales.filter(sale => sale.status === 'partially_paid');
  expect(unpaid.map(sale => Math.floor(daysBetween(sale.day, '2026-06-10') / 30))).toEqual([3, 2, 1, 0, 0]);
  expect(recordsOf(latest, 'Shift').filter(isOpenShift)).toHaveLength(1);
  expect(recordsOf(latest, 'Refund').length).toBeGreaterThan(3);
  const standings = recordsOf(latest, 'Vehicle').map(vehicle => serviceStanding(vehicle, '2026-06-10'));
  expect(standings).toEqual(expect.arrayContaining(['overdue', 'due', 'later']));

  const moves = latest.map(stockMoves);
  const levels = recordsOf(latest, 'Item').map(({ id }) => stockLevel(moves.flatMap(by => by.get(id) ?? [])).qty);
  expect(Math.min(...levels)).toBe(0);

  const refusal = (change: Change) =>
    'authorName' in change.record && writeRefusal(change.record.authorName, change, script.shop);
  expect(latest.filter(refusal)).toEqual([]);
});

test('it suits any currency and hour, and writes nothing in the future', () => {
  const justAfterMidnight = '2026-06-09T15:01:00.000Z';
  const { script } = demo(justAfterMidnight, { currency: 'JPY', timeZone: 'Asia/Tokyo', taxInclusive: true }, 7);
  expect(recordsOf(script.changes, 'Sale').at(-1).day).toBe('2026-06-10');
  expect(script.changes.filter(({ record }) => record.updatedAt > justAfterMidnight)).toEqual([]);
});

const WORKING_HOURS = /^(09|1[0-7]):/;

test('seeded at night, it still promises work for opening hours', () => {
  const { latest } = demo('2026-06-10T23:10:00.000Z', {}, 0);
  const promises = recordsOf(latest, 'WorkOrder').map(order => shopClock(order.promisedAt, 'UTC'));
  expect(promises).toEqual(Array(7).fill(expect.stringMatching(WORKING_HOURS)));
});

test.each(['2026-01-10', '2026-03-15', '2026-07-10'])('it has a time zone to be open in at every hour of %s', day => {
  for (let hour = 0; hour < 24; hour++) {
    const now = Date.parse(day) + hour * 3_600_000;
    expect(shopClock(now, zoneInDaytime(now, 'Europe/London'))).toMatch(WORKING_HOURS);
  }
});
