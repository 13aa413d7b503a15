import {
  addTallies,
  type Bill,
  closeShift,
  finishSale,
  indexEntries,
  priceBill,
  quickCash,
  refundSale,
  summariseShift,
  takeTender,
  type Tallies,
  type Tender,
} from '@baytill/domain';
import type { Garage } from './Garage';
import { AISLES } from './priceList';

const COUNTER_ITEMS = Object.values(AISLES).flatMap(aisle => (aisle.overCounter ? Object.keys(aisle.items) : []));

export const byCard = ({ dice }: Garage, amount: number): Tender => ({
  tender: 'card',
  amount,
  reference: dice.like('4471'),
});

/** By card, in cash, or now and then both. */
export function payInFull(garage: Garage, total: number): Tender[] {
  const { dice, script, money } = garage;
  const cashPart = dice.chance(0.1) ? Math.min(total, money(20)) : total;
  const cash = dice.chance(total > money(100) ? 0.15 : 0.5) ? cashPart : 0;
  const offered = dice.pick([cash, ...quickCash(cash, script.shop)]);
  return [
    ...(total > cash ? [byCard(garage, total - cash)] : []),
    ...(cash > 0 ? [takeTender(cash, { tender: 'cash', offered }, false)] : []),
  ];
}

export function sellOverCounter(garage: Garage): void {
  const { dice, script, shift } = garage;
  const names = new Set(Array.from({ length: dice.between(1, 3) }, () => dice.pick(COUNTER_ITEMS)));
  const customer = dice.chance(0.2) ? dice.pick(garage.all('Customer')) : null;
  const bill: Bill = {
    lines: [...names].map(name =>
      garage.line(name, garage.named('Item', name).tracksStock && dice.chance(0.25) ? 2 : 1),
    ),
    customer,
    discount: customer && garage.discount('Regular customer'),
  };
  const tenders = payInFull(garage, priceBill(script.shop, bill).total);
  garage.as('cashier', ctx => finishSale(ctx, { ...bill, saleId: ctx.newId(), shift, tenders }));
}

/** Takes back one of the goods last sold over the counter. */
export function takeReturn(garage: Garage): void {
  const refunded = garage.all('Refund').map(refund => refund.saleId);
  const sale = garage
    .all('Sale')
    .findLast(({ id, source, lines }) => source === 'counter' && lines[0]!.tracksStock && !refunded.includes(id));
  if (!sale) {
    return;
  }
  const payments = garage.all('Payment').filter(payment => payment.saleId === sale.id);
  const request = {
    quantities: { [sale.lines[0]!.id]: 1 },
    reason: garage.dice.pick(['Wrong one for the car', 'Not needed, unopened']),
    tender: payments[0]!.tender === 'cash' ? ('cash' as const) : ('card' as const),
    restock: true,
    shift: garage.shift,
  };
  garage.as('owner', ctx => refundSale(ctx, { sale, payments, refunds: [], stillOwed: 0 }, request));
}

/** The drawer is a little out now and then. */
export function countAndClose(garage: Garage): void {
  const { dice, script, shift } = garage;
  const tallies = script.changes
    .slice(script.changes.findLastIndex(({ record }) => record === shift))
    .flatMap(indexEntries)
    .map((entry): Tallies => (entry.index === 'shiftTotals' && 'add' in entry ? { [entry.key]: entry.add } : {}))
    .reduce(addTallies, {});
  const slip = dice.chance(0.12) ? garage.money(dice.pick([-5, -1, 2])) : 0;
  garage.as('cashier', ctx => closeShift(ctx, shift, tallies, summariseShift(shift, tallies).expected + slip));
}
