import { randomUUID } from 'node:crypto';
import { type Author, type Change, type Entity, newAuthored, SCHEMAS, type Shop } from '@baytill/domain';
import { ShopScript } from '../../dev/seed/ShopScript';
import { sampleLine, sampleSale, sampleShift } from './samples';

const authored = (script: ShopScript) => newAuthored(script.ctx);

function sale(script: ShopScript) {
  const shift = sampleShift(script);
  script.changes.length = 0;
  sampleSale(script, shift, [sampleLine(1200), sampleLine(850, { qty: 1.5, taxRateBp: 2000 })]);
}

function refund(script: ShopScript) {
  const of = { saleId: randomUUID(), shiftId: randomUUID() };
  const { id } = script.add('Refund', {
    ...authored(script),
    ...of,
    prefix: 'K7Q',
    number: 1,
    saleNumber: 'K7Q-1',
    hour: 9,
    reason: 'Wrong part',
    lines: [{ lineId: randomUUID(), name: 'Oil filter', type: 'part', taxRateBp: 0, qty: 1, amount: 1200, tax: 0 }],
    taxTotal: 0,
    total: 1200,
  });
  script.add('Payment', { ...authored(script), ...of, refundId: id, tender: 'cash', purpose: 'refund', amount: -1200 });
}

const SAMPLES: Record<Entity, (script: ShopScript, someId: string) => unknown> = {
  Shop: s => s.add('Shop', { ...s.shop, receiptHeader: 'Open six days' }),
  User: s => s.add('User', { id: s.author.id, name: s.author.name, role: 'owner' }),
  Resolution: s => s.add('Resolution', authored(s)),
  Customer: s => s.add('Customer', { name: 'Zoë O’Neill 🚗', notes: 'Says "no" \\ twice' }),
  Vehicle(s, id) {
    const plate = id.slice(0, 8).toUpperCase();
    s.add('Vehicle', { customerId: id, plate, plateNorm: plate });
  },
  Item: s => s.add('Item', { name: 'Oil filter', type: 'part', price: 1200, modifierGroupIds: [] }),
  Category: s => s.add('Category', { name: 'Filters', colour: 'Blue', sort: 1 }),
  ModifierGroup: s =>
    s.add('ModifierGroup', {
      name: 'Fitting',
      required: false,
      multi: false,
      options: [{ name: 'Fitted', priceDelta: 200 }],
    }),
  Discount: s => s.add('Discount', { name: 'Trade', kind: 'percent', value: 1000 }),
  Tax: s => s.add('Tax', { name: 'Sales tax', rateBp: 887.5 }),
  ServicePackage: s => s.add('ServicePackage', { name: 'Oil service', lines: [sampleLine(1200)] }),
  Technician: s => s.add('Technician', { name: 'Sam' }),
  StockEntry: (s, id) => s.add('StockEntry', { ...authored(s), itemId: id, kind: 'count', qty: 4 }),
  WorkOrder: (s, id) =>
    s.add('WorkOrder', {
      prefix: 'K7Q',
      number: 1,
      vehicleId: id,
      customerId: id,
      status: 'checked_in',
      complaint: 'Brakes squeal',
      odometerIn: 84_210,
      createdAt: s.now,
    }),
  WorkOrderLine: (s, id) =>
    s.add('WorkOrderLine', { ...sampleLine(1200), orderId: id, createdAt: s.now, state: 'approved' }),
  Photo: (s, id) => s.add('Photo', { orderId: id, stage: 'check_in', createdAt: s.now }),
  Sale: sale,
  Refund: refund,
  Payment: (s, id) =>
    s.add('Payment', { ...authored(s), shiftId: id, customerId: id, tender: 'cash', purpose: 'dues', amount: 4000 }),
  Adjustment: (s, id) => s.add('Adjustment', { ...authored(s), customerId: id, amount: 4000, reason: 'Opening dues' }),
  Shift: s => sampleShift(s, 5000),
  CashMovement: (s, id) =>
    s.add('CashMovement', { ...authored(s), shiftId: id, type: 'pay_out', amount: 300, reason: 'Milk' }),
  Mail: (s, id) => s.add('Mail', { ...authored(s), to: 'customer@example.test', document: 'invoice', subjectId: id }),
};

/** The smallest valid action that writes a record of this kind. */
export function sampleAction(entity: Entity, { shop, user }: { shop: Shop; user: Author }): Change[] {
  const script = new ShopScript(shop, user);
  SAMPLES[entity](script, randomUUID());
  return script.changes;
}

export const ENTITIES = Object.keys(SCHEMAS) as Entity[];
