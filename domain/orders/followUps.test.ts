import fc from 'fast-check';
import { sampleVehicle } from '../../test/support/deskSamples';
import { jobIn, sampleInvoice, sampleJob } from '../../test/support/sampleJobs';
import { sampleLine, sampleScript, sampleShift } from '../../test/support/samples';
import { type AppliedDiscount, type BillLine, type Item, recordsOf } from '../records';
import { refundSale } from '../refunds';
import { priceBill } from '../sales';
import {
  addOrderLines,
  asPackageLine,
  cancelOrder,
  carryLine,
  declinedWork,
  editOrder,
  packageLines,
  type PriceList,
  refundedLines,
  repeatLine,
  unbilledLines,
  warrantiesOf,
  warrantyLasts,
} from '.';

const NO_PRICES: PriceList = { Item: new Map(), Category: new Map(), Tax: new Map(), ModifierGroup: new Map() };

function invoiced(lines: BillLine[], discount?: AppliedDiscount, taxInclusive = false) {
  const script = sampleScript({ taxInclusive });
  script.now = '2027-01-31T10:00:00.000Z';
  const shift = sampleShift(script);
  const job = sampleJob(script, { vehicle: sampleVehicle(script), odometer: 80_000, lines });
  script.run(() => editOrder(job.order, { discount }));
  const { sale, payments } = sampleInvoice(script, shift, job.order.id);
  const standing = { sale, payments, refunds: [], stillOwed: 0 };
  function refund(qtyOf: (line: BillLine) => number, restock = false) {
    const quantities = Object.fromEntries(sale.lines.map(line => [line.id, qtyOf(line)]));
    return recordsOf(
      refundSale(script.ctx, standing, { quantities, reason: 'Billed wrongly', tender: 'card', restock, shift }),
      'Refund',
    );
  }
  return { shop: script.shop, job, sale, refund };
}

describe('warranties', () => {
  const pads = sampleLine(6450, { qty: 2, warranty: { months: 1, distance: 10_000 } });

  test.each([
    ['2027-02-28', 90_000, true],
    ['2027-03-01', 81_000, false],
    ['2027-02-01', 90_001, false],
    ['2027-02-01', null, true],
  ])('on %s at %s, lasting is %s', (day, odometer, lasts) => {
    expect(warrantyLasts(warrantiesOf(invoiced([pads]).sale, [])[0], day, odometer)).toBe(lasts);
  });

  test('end once the whole line is refunded', () => {
    const { sale, refund } = invoiced([pads]);
    expect(
      [1, 2].map(
        qty =>
          warrantiesOf(
            sale,
            refund(() => qty),
          ).length,
      ),
    ).toEqual([1, 0]);
  });
});

test('declined work is offered once, until an order that stands takes it up', () => {
  const script = sampleScript();
  const vehicle = sampleVehicle(script);
  const [first, second, third] = [1, 2, 3].map(() => sampleJob(script, { vehicle }));
  function offered() {
    const jobs = [first, second, third].map(({ order }) => jobIn(script, order.id));
    return declinedWork(
      jobs.map(job => job.order),
      jobs.flatMap(job => job.lines),
    );
  }
  script.run(ctx => addOrderLines(ctx, first, [sampleLine(9000)], 'declined'));
  const carried = carryLine(offered()[0], NO_PRICES);

  script.run(ctx => addOrderLines(ctx, second, [carried]));
  expect(offered()).toEqual([]);
  script.run(ctx => cancelOrder(ctx, second.order));
  expect(offered()).toMatchObject([{ orderId: first.order.id }]);
  script.run(ctx => addOrderLines(ctx, third, [carried], 'declined'));
  expect(offered()).toMatchObject([{ orderId: third.order.id }]);
});

test('a line that the invoice lacks is not billed, unless it was declined', () => {
  const { job, sale } = invoiced([sampleLine(100)]);
  const late = { ...job.lines[0], id: 'late' };
  expect(unbilledLines([job.lines[0], late, { ...late, id: 'refused', state: 'declined' }], sale)).toEqual([late]);
});

describe("today's prices", () => {
  function catalogue(more: Partial<Item> = {}) {
    const script = sampleScript();
    const tax = script.add('Tax', { name: 'VAT', rateBp: 2100 });
    const options = [{ name: 'Fitted', priceDelta: 300 }];
    const group = script.add('ModifierGroup', { name: 'Fitting', required: false, multi: false, options });
    const item = script.add('Item', {
      name: 'Oil',
      type: 'part',
      price: 1300,
      taxId: tax.id,
      modifierGroupIds: [group.id],
      ...more,
    });
    const list = {
      ...NO_PRICES,
      Item: new Map([[item.id, item]]),
      Tax: new Map([[tax.id, tax]]),
      ModifierGroup: new Map([[group.id, group]]),
    };
    const modifiers = [{ name: 'Fitted', priceDelta: 200 }];
    return { list, old: sampleLine(1200, { itemId: item.id, qty: 4.5, taxName: 'VAT', taxRateBp: 2000, modifiers }) };
  }

  test('a repeat takes the price, modifiers and tax of today, and gives nothing away', () => {
    const { list, old } = catalogue();
    const line = repeatLine({ ...old, free: { reason: 'warranty' }, discount: { kind: 'amount', value: 5 } }, list);
    expect(priceBill({ taxInclusive: false }, { lines: [line] })).toMatchObject({ subtotal: 7200, taxTotal: 1512 });
  });

  test.each([{ price: null }, { deleted: true }])('an item with %j keeps the price that it had', more => {
    const { list, old } = catalogue(more);
    expect(repeatLine(old, list)).toMatchObject({ unitPrice: 1200, taxRateBp: 2100 });
  });

  test('a package follows the catalogue, but keeps a price that was typed into it', () => {
    const { list, old } = catalogue();
    const lines = packageLines({ lines: [old, asPackageLine({ ...old, unitPrice: 999 }, list)] }, list);
    expect(lines.map(line => line.unitPrice)).toEqual([1300, 999]);
  });
});

describe('billing a refunded invoice again', () => {
  const discount = fc.option(
    fc.record({ kind: fc.constantFrom('percent' as const, 'amount' as const), value: fc.nat(4000) }),
    { nil: undefined },
  );
  const line = fc
    .record({
      unitPrice: fc.integer({ min: 20_000, max: 900_000 }),
      qty: fc.constantFrom(1, 1.5, 4.5, 7),
      taxRateBp: fc.constantFrom(0, 887.5, 2000),
      discount,
    })
    .map(fields => sampleLine(0, fields));

  test('comes to the same total and tax, whatever its discounts', () => {
    fc.assert(
      fc.property(fc.array(line, { minLength: 1 }), discount, fc.boolean(), (lines, off, inclusive) => {
        const { shop, sale, refund } = invoiced(lines, off, inclusive);
        const again = priceBill(shop, {
          lines: refundedLines(
            shop,
            sale,
            refund(({ qty }) => qty),
          ),
        });
        expect(again).toMatchObject({ total: sale.total, taxTotal: sale.taxTotal });
      }),
      { seed: 6, numRuns: 60 },
    );
  });

  test('leaves out what the customer kept', () => {
    const { shop, sale, refund } = invoiced([sampleLine(6000), sampleLine(1000, { qty: 4 })], {
      kind: 'amount',
      value: 1000,
    });
    const lines = refundedLines(
      shop,
      sale,
      refund(({ qty }) => (qty === 4 ? 1 : 0)),
    );
    expect(priceBill(shop, { lines })).toMatchObject({ total: 900, lines: [{ qty: 1 }] });
  });

  test.each([true, false])('moves stock only where the refund did: %s', restock => {
    const { shop, sale, refund } = invoiced([sampleLine(6000, { tracksStock: true })]);
    expect(
      refundedLines(
        shop,
        sale,
        refund(() => 1, restock),
      ),
    ).toMatchObject([{ tracksStock: restock }]);
  });

  test('is refused once the tax mode has changed', () => {
    const { sale, refund } = invoiced([sampleLine(6000)]);
    expect(() =>
      refundedLines(
        { taxInclusive: true },
        sale,
        refund(() => 1),
      ),
    ).toThrow('Prices include tax');
  });
});
