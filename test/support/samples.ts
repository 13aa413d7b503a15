import { randomUUID } from 'node:crypto';
import {
  type BillLine,
  type Charge,
  finishSale,
  newShop,
  openShift,
  priceBill,
  recordsOf,
  type Shift,
  type Shop,
} from '@baytill/domain';
import { ShopScript } from '../../dev/seed/ShopScript';

/** A script for a shop that exists nowhere else. */
export function sampleScript(details: Partial<Shop> = {}): ShopScript {
  const shop = newShop(randomUUID(), '2026-01-01T00:00:00.000Z', {
    name: 'Test Garage',
    currency: 'USD',
    timeZone: 'UTC',
    ...details,
  });
  return new ShopScript({ ...shop, ...details }, { id: randomUUID(), name: 'Dana Whitlock', role: 'owner' });
}

export const sampleLine = (unitPrice: number, more: Partial<BillLine> = {}): BillLine => ({
  id: randomUUID(),
  name: 'Oil filter',
  type: 'part',
  qty: 1,
  unitPrice,
  modifiers: [],
  taxRateBp: 0,
  ...more,
});

export const sampleShift = (script: ShopScript, openingFloat = 0) =>
  recordsOf(
    script.run(ctx => openShift(ctx, openingFloat, undefined)),
    'Shift',
  )[0]!;

/** A finished sale, paid in exact cash unless `more` says otherwise. */
export function sampleSale(script: ShopScript, shift: Shift, lines: BillLine[], more: Partial<Charge> = {}) {
  const { total } = priceBill(script.shop, { lines, ...more });
  const tenders = total > 0 ? [{ tender: 'cash' as const, amount: total, tendered: total }] : [];
  const changes = script.run(ctx => finishSale(ctx, { saleId: ctx.newId(), shift, lines, tenders, ...more }));
  return { changes, sale: recordsOf(changes, 'Sale')[0]!, payments: recordsOf(changes, 'Payment') };
}
