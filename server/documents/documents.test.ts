import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { collectDues, documentPath, type DocumentRequest, formatMoney, refundSale, type Shop } from '@baytill/domain';
import type { ShopScript } from '../../dev/seed/ShopScript';
import { sampleCustomer, sampleVehicle } from '../../test/support/deskSamples';
import { pdfPages } from '../../test/support/pdfText';
import { sampleFleet } from '../../test/support/sampleFleet';
import { sampleInvoice, sampleJob } from '../../test/support/sampleJobs';
import { sampleLine, sampleSale, sampleShift } from '../../test/support/samples';
import { newTestShop, quickClient, withBackend } from '../../test/support/testBackend';

const backend = withBackend();

const LETTERHEAD = {
  address: '18 Foundry Lane\nOakland, CA 94607',
  phone: '510 555 0140',
  taxNumber: 'US-12-7654321',
  receiptFooter: 'Payment within 30 days to account 0044 1200.',
};
const VAT = { taxName: 'VAT', taxRateBp: 2000 };

async function garageWith<T>(seeding: (script: ShopScript) => T, details: Partial<Shop> = {}) {
  const { shop, staff, seed } = await newTestShop(backend, { ...LETTERHEAD, ...details });
  const [made, advisor] = [await seed(seeding), await quickClient(backend, staff.advisor)];
  /** With SCREENSHOTS set to a folder, also saves the PDF there. */
  async function open(request: DocumentRequest) {
    const { status, body } = await advisor.call(documentPath(request));
    expect(status).toBe(200);
    if (process.env.SCREENSHOTS) {
      const name = expect.getState().currentTestName.replace(/\W+/g, '-').slice(0, 30);
      writeFileSync(path.join(process.env.SCREENSHOTS, `${name}.pdf`), Buffer.from(body));
    }
    const pages = pdfPages(body);
    return { pages, text: pages.join(' '), source: Buffer.from(body).toString('latin1') };
  }
  return { shop, made, advisor, open };
}

const missingFrom = (text: string, wanted: string[]) => wanted.filter(words => !text.includes(words));

test('an invoice of 60 lines in four scripts runs over pages, each with its heads and its number', async () => {
  const names = [
    'Bremsbeläge für die Vorderachse, with wear sensors, anti-squeal shims, guide pins and all fitting clips',
    'Замена тормозной жидкости',
    'Αλλαγή λαδιών και φίλτρου',
    'Thay dầu động cơ và lọc nhớt',
  ];
  const { shop, made, open } = await garageWith(script => {
    const customer = sampleCustomer(script, {
      name: 'Công ty Trách nhiệm Hữu hạn Vận tải Nguyễn Đức Thắng',
      address: 'улица Тверская 12\nΑθήνα 105 57',
      taxNumber: 'VN-0312345678',
    });
    const vehicle = sampleVehicle(script, { customerId: customer.id, vin: 'JTEBU5JR0K5123456' });
    const extras = [
      { warranty: { months: 12 }, discount: { kind: 'percent', value: 1000 } },
      { free: { reason: 'warranty', orderNumber: 'K7Q-9' } },
      { free: { reason: 'customer_part' } },
      { taxRateBp: 550, modifiers: [{ name: 'Synthetic', priceDelta: 400 }] },
    ] as object[];
    const lines = Array.from({ length: 60 }, (_, index) =>
      // Some keyboards type accents apart from their letters.
      sampleLine(1999 + 731 * index, {
        ...VAT,
        name: names[index % 4].normalize('NFD'),
        qty: 1 + (index % 3) / 2,
        ...extras[index],
      }),
    );
    const { order } = sampleJob(script, { vehicle, odometer: 84_210, lines });
    script.add('WorkOrder', {
      ...order,
      customerReference: 'PO-7731',
      customerNote: 'Retorque the wheels.',
      staffNote: 'Slow payer',
    });
    return sampleInvoice(script, sampleShift(script), order.id, vehicle).sale;
  });
  const { pages, text } = await open({ document: 'invoice', subjectId: made.id });
  expect(pages).toHaveLength(3);
  pages.forEach((page, index) =>
    expect(missingFrom(page, ['QTY PRICE TAX AMOUNT', `Page ${index + 1} of 3`])).toEqual([]),
  );
  const total = formatMoney(made.total, shop);
  expect(
    missingFrom(text, [
      ...names,
      ...['18 Foundry Lane', 'US-12-7654321', 'улица Тверская 12', 'VN-0312345678', 'AB12 CD', '84,210', 'PO-7731'],
      ...['Warranty for 12 months', 'Warranty on K7Q-9', "Customer's part", 'VAT 20%', 'VAT 5.5%', 'Retorque'],
      `Total ${total} Card -${total} Balance due $0.00`,
    ]),
  ).toEqual([]);
  expect(text).not.toContain('Slow payer');
});

test('an estimate on Letter paper sets proposed and declined work apart', async () => {
  const { made, open } = await garageWith(
    script => {
      const quoted = [sampleLine(6500), sampleLine(2000, { name: 'Wipers' }), sampleLine(9900, { name: 'Shocks' })];
      const { order, lines } = sampleJob(script, {
        vehicle: sampleVehicle(script),
        complaint: 'Service',
        lines: quoted,
      });
      script.add('WorkOrder', { ...order, staffNote: 'Slow payer' });
      script.add('WorkOrderLine', { ...lines[1], state: 'proposed' });
      script.add('WorkOrderLine', { ...lines[2], state: 'declined' });
      const deposit = { customerId: order.customerId, shift: sampleShift(script), order };
      script.run(ctx => collectDues(ctx, { ...deposit, tenders: [{ tender: 'card', amount: 3000 }] }));
      return order;
    },
    { paperSize: 'LETTER' },
  );
  const { text, source } = await open({ document: 'estimate', subjectId: made.id });
  expect(text).toMatch(/Oil filter.*For your approval.*Wipers.*Declined, not included Shocks/);
  expect(text).toContain('Total $85.00 Without proposed work $65.00 Deposit held $30.00');
  expect(text).not.toContain('Slow payer');
  expect(source).toContain('/MediaBox [0 0 612 792]');
});

test("a fleet's statement, and its invoices, lead to what is still owed", async () => {
  const { made, open } = await garageWith(sampleFleet);
  const invoiceText = async ({ id }) => (await open({ document: 'invoice', subjectId: id })).text;
  expect(await invoiceText(made.oldest)).toContain(
    'Total $400.00 Later payments and credits -$360.00 Balance due $40.00',
  );
  expect(await invoiceText(made.refunded)).toContain('Total $90.00 Refund K7Q-1 -$90.00 Balance due $0.00');
  const { text } = await open({ document: 'statement', subjectId: made.customer.id, period: made.period });
  expect(
    missingFrom(text, [
      'HC02 VAN Invoice K7Q-2 $325.50 $575.50 Your reference PO-7731',
      'Opening balance $250.00 Invoices $1,155.50 Refunds -$90.00 Payments -$210.00 Closing balance $1,105.50',
      'HC01 VAN 1 $180.00 HC02 VAN 1 $325.50 HC03 VAN 2 $560.00',
    ]),
  ).toEqual([]);
});

test("a walk-in's invoice shows the change, and a refund that was paid back", async () => {
  const { made, open } = await garageWith(script => {
    const shift = sampleShift(script);
    const sold = sampleSale(script, shift, [sampleLine(1100, { qty: 2 })], {
      tenders: [{ tender: 'cash', amount: 2200, tendered: 3000 }],
    });
    const refund = { quantities: { [sold.sale.lines[0].id]: 1 }, reason: 'Spare', tender: 'cash', shift } as const;
    script.run(ctx => refundSale(ctx, { ...sold, refunds: [], stillOwed: 0 }, refund));
    return sold.sale;
  });
  expect((await open({ document: 'invoice', subjectId: made.id })).text).toContain(
    'Total $22.00 Cash -$30.00 Change $8.00 Refund K7Q-1 -$11.00 Paid back $11.00 Balance due $0.00',
  );
});

test("a history shows each owner nothing of the other's but the work done", async () => {
  const { made, open } = await garageWith(script => {
    const shift = sampleShift(script);
    const old = sampleVehicle(script);
    const belt = sampleLine(77_700, {
      name: 'Timing belt',
      warranty: { months: 24 },
      modifiers: [{ name: 'Pump', priceDelta: 4321 }],
    });
    const { order } = sampleJob(script, {
      vehicle: old,
      odometer: 60_000,
      complaint: 'Stalls on the school run',
      lines: [belt],
    });
    script.add('WorkOrder', {
      ...order,
      customerReference: 'PO-1',
      customerNote: 'Keys are with Ann',
      staffNote: 'Slow payer',
    });
    sampleInvoice(script, shift, order.id, old);
    const vehicle = sampleVehicle(script, { customerId: sampleCustomer(script, { name: 'Ana Ruiz' }).id });
    script.add('Vehicle', { ...old, mergedInto: vehicle.id });
    const later = sampleJob(script, { vehicle, odometer: 84_210, complaint: 'Oil light', lines: [sampleLine(1100)] });
    sampleInvoice(script, shift, later.order.id, vehicle);
    sampleJob(script, { vehicle, lines: [sampleLine(500, { name: 'Not done yet' })] });
    return { old, vehicle };
  });
  const forSeller = await open({ document: 'history', subjectId: made.old.id, ownerId: made.old.customerId });
  expect(forSeller.text).toContain('Stalls on the school run');
  expect(forSeller.text).not.toMatch(/Ana Ruiz|Oil light|11\.00|Slow payer/);
  const { text } = await open({ document: 'history', subjectId: made.vehicle.id });
  expect(
    missingFrom(text, ['Ana Ruiz', 'Oil light', '$11.00', '60,000', 'Timing belt', 'Warranty for 24 months']),
  ).toEqual([]);
  expect(text).not.toMatch(/Elm Farm|school run|PO-1|Keys|Slow payer|777|43\.21|820\.21|K7Q-1|Not done/);
});

test('the longest text that records may hold stays on the page, and loses no line', async () => {
  const long = (length: number) => 'Wide Words '.repeat(200).slice(0, length);
  const { made, open } = await garageWith(
    script => {
      const customer = sampleCustomer(script, { name: long(200), address: 'x\n'.repeat(999), taxNumber: long(200) });
      const modifiers = Array.from({ length: 50 }, (_, index) => ({ name: `${long(190)} #${index}`, priceDelta: 0 }));
      const lines = [
        sampleLine(99_999_999_999, { ...VAT, name: 'W'.repeat(200), qty: 9999, unit: long(40), modifiers }),
        sampleLine(1, { name: '(Last) \\ <b>\u001b' }),
      ];
      return sampleSale(script, sampleShift(script), lines, { customer }).sale;
    },
    { name: long(200), address: long(2000), receiptFooter: long(2000) },
  );
  const { text } = await open({ document: 'invoice', subjectId: made.id });
  expect(missingFrom(text, ['#0', '#49', '(Last) \\ <b>', 'Balance due $0.00'])).toEqual([]);
});

test('a request that makes no document gets the reason', async () => {
  const { made, advisor } = await garageWith(sampleCustomer);
  const refusal = async (request: DocumentRequest) => (await advisor.call(documentPath(request))).body.message;
  expect(await refusal({ document: 'invoice', subjectId: made.id })).toMatch(
    /^This invoice has not reached the server/,
  );
  const backwards = { from: '2027-02-01', to: '2027-01-01' };
  expect(await refusal({ document: 'statement', subjectId: made.id, period: backwards })).toMatch(
    /not before the first/,
  );
});
