import { checkIn, parkTicket, recordsOf, saveVehicle, stepOrder } from '@baytill/domain';
import { sampleLine, sampleSale, sampleScript, sampleShift } from '../support/samples';
import { Dice } from './Dice';

const dice = new Dice(0);
const script = sampleScript({ id: dice.id() });
Object.assign(script, { newId: dice.id, now: '2026-03-02T08:00:00.000Z' });

export const ITEM = script.add('Item', {
  name: 'Oil filter',
  type: 'part',
  price: 1250,
  modifierGroupIds: [],
  tracksStock: true,
});

export const stockLine = (id: string, unitPrice: number, qty: number) =>
  sampleLine(unitPrice, { id, qty, itemId: ITEM.id, tracksStock: true, taxRateBp: 2000 });

const lines = () => [stockLine(dice.id(), 1250, 2)];
const [customer] = ['Elm Farm', 'City Couriers'].map(name => script.add('Customer', { name }));
const [vehicle] = recordsOf(
  script.run(ctx => saveVehicle(ctx, { plate: 'AB12 CD', customerId: customer.id })),
  'Vehicle',
);
const [order] = recordsOf(
  script.run(ctx => checkIn(ctx, { vehicle, lines: lines() })),
  'WorkOrder',
);
script.run(ctx => stepOrder(ctx, order, 'completed'));
script.run(ctx => parkTicket(ctx, { id: dice.id(), name: 'Red van', lines: lines() }));
sampleSale(script, sampleShift(script), lines());

/** A shop with one of everything that two devices can fight over, so that short histories meet conflicts. */
export const OPENING = { shop: script.shop, changes: script.changes, at: Date.parse(script.now) };
