import { addDays, addOrderLines, refundSale } from '@baytill/domain';
import type { ShopScript } from '../../dev/seed/ShopScript';
import { sampleCustomer, sampleDebt, sampleVehicle } from '../support/deskSamples';
import { sampleInvoice, sampleJob } from '../support/sampleJobs';
import { sampleLine, sampleShift } from '../support/samples';
import { expect, test } from './support/fixtures';
import { addLine, fromMenu, seesStatus, takeDeposit } from './support/orderSteps';

const addPart = (script: ShopScript, name: string, price: number) =>
  script.add('Item', { name, price, type: 'part', modifierGroupIds: [] });

test('acceptance 3: an invoiced order is read-only, and in its vehicle’s history', async ({ device, garage }) => {
  await garage.seed(script => sampleJob(script, { vehicle: sampleVehicle(script), complaint: 'Exhaust rattles' }));
  const till = await device(garage.staff.advisor);
  await till.tap(/^AB12 CD/);
  await till.look('work-order-empty');
  await till.tap('Invoice now');
  await till.sees('Invoice with nothing on it?');
  await till.tap('Cancel');
  await till.tap('Add a line');
  await till.tap(/^One-off line/);
  await till.fill({ Name: 'Weld bracket', Price: '50', Quantity: '2' });
  await till.tap('Add');
  await till.tap(/^Weld bracket/);
  await till.tap('Remove');
  await till.tap('Undo');
  await fromMenu(till, 'Discount');
  await till.tap('Percent');
  await till.fill({ 'Percent off': '10' });
  await till.tap('Save');

  await till.button('Start work').dblclick({ delay: 40 });
  await till.tap('Awaiting parts');
  await seesStatus(till, 'Awaiting parts');
  await till.look('work-order-waiting');
  await till.tap('Mark completed');
  await till.tap('Invoice $90.00');
  await till.openShift();
  await till.tap(/^Take cash/);
  await till.tap('Done');

  await till.lookUp('AB12CD');
  await till.tap(/\$90\.00 Exhaust rattles.*Invoiced$/);
  await seesStatus(till, 'Invoiced');
  await till.sees('Weld bracket');
  await expect(till.button(/^(Weld bracket|Add a line|More)/)).toHaveCount(0);
  await till.tap('View receipt');
  await expect(till.heading(/^Receipt /)).toBeVisible();
});

test('a service package is put together in the catalogue, and goes onto an order in one tap', async ({
  device,
  garage,
}) => {
  await garage.seed(script => {
    addPart(script, 'Engine oil', 1200);
    addPart(script, 'Oil filter', 1100);
    sampleJob(script, { vehicle: sampleVehicle(script) });
  });
  const till = await device(garage.staff.owner);
  await till.connection('offline');
  await till.tab('Settings');
  await till.tap(/^Catalogue/);
  await till.tap(/^Service packages/);
  await till.tap('Add service package');
  await till.fill({ Name: 'Oil service' });
  await till.tap('Save');
  await till.sees('Add at least one line.');
  await addLine(till, 'Engine oil', '4.5');
  await addLine(till, 'Oil filter');
  await till.tap('Save');
  await till.tap(/^Oil service/);
  await till.seesRow('Total', '$65.00');
  await till.look('package-edit');
  await till.home();

  await till.tab('Service Desk');
  await till.tap(/^AB12 CD/);
  await till.tap('Add a line');
  await till.look('order-add-line');
  await till.tap(/^Oil service/);
  await till.seesRow('Total', '$65.00');
});

test('a stranger is checked in on one form, and cancelling leaves the deposit as credit', async ({
  device,
  garage,
  stack,
}) => {
  await garage.seed(script => sampleJob(script, { vehicle: sampleVehicle(script) }));
  const till = await device(garage.staff.advisor);
  await till.tab('Settings');
  await till.tap(/^Printer/);
  await till.fill({ 'IP address': stack.printer.host, Port: String(stack.printer.port) });
  await till.tap('Save');
  await till.tab('Service Desk');
  await till.tap('New Work Order');
  await till.fill({ Plate: 'ab-12-cd', Name: 'Elm' });
  await till.look('check-in-matches');
  await till.tap(/AB12 CD$/);
  await expect(till.button('Open order K7Q-1')).toBeVisible();
  await till.look('check-in-open-order');
  await till.tap('Change vehicle');
  await till.tap('Save');
  await till.sees('Enter the plate.');
  await till.fill({ Plate: 'AB.12.CD' });
  await till.tap('Save');
  await till.sees(/^This plate is already registered/);
  await till.tap('Change vehicle');
  await till.tap('No plate');
  await till.fill({ Name: 'Ana Ruiz', Phone: '415 555 0177' });
  await till.tap('Brakes');
  await till.tap('Noise');
  await till.tap('Tomorrow 5:00 PM');
  await till.look('check-in-stranger');
  await till.tap('Save');
  await till.sees('NO PLATE');
  await till.sees('Brakes, Noise');

  await till.tap('Technician');
  await till.fill({ 'Find or add a name': 'Marek' });
  await till.tap('Add “Marek”');
  await till.tap('Technician Marek');
  await till.look('order-technician');
  await till.tap('Remove from list');
  await till.tap('Remove');
  await till.sees(/^Type a name to add your first technician/);
  await till.tap('Close');
  await till.tap('Promised time Tomorrow 5:00 PM');
  await till.look('order-arrival');
  await till.tap('Close');
  await till.tap('Note for staff');
  await till.fill({ 'Note for staff': 'Wheel nut key is in the glove box', "Customer's order reference": 'PO-7731' });
  await till.look('order-notes');
  await till.tap('Save');
  await till.sees('PO-7731');
  await till.text(/· Marco Bellini$/).scrollIntoViewIfNeeded();
  await till.look('work-order-job');
  for (const [action, title] of Object.entries({ 'Print job card': 'Job card', 'Print estimate': 'Estimate' })) {
    const paper = () => JSON.stringify(stack.printer.papers.at(-1) ?? '');
    await fromMenu(till, action);
    await expect.poll(paper).toMatch(new RegExp(`${title}.*PO-7731`));
    expect(paper()).not.toContain('Wheel nut');
  }

  await takeDeposit(till, '25.00');
  await fromMenu(till, 'Cancel order');
  await till.sees(/deposit of \$25\.00 goes to the account of Ana Ruiz/);
  await till.tap('Cancel order');
  await till.look('work-order-cancelled');
  await till.tap('Account');
  await till.seesRow('Credit', '$25.00');
});

test('a past order gives a warranty, a repeat at today’s prices, and a new bill after a refund', async ({
  device,
  garage,
}) => {
  await garage.seed(script => {
    const shift = sampleShift(script);
    const vehicle = sampleVehicle(script, { odometer: 84_210, nextService: { day: addDays(script.ctx.day, 5) } });
    const buyer = sampleCustomer(script, { name: 'Ana Ruiz' });
    sampleDebt(script, shift, { ...vehicle, customerId: buyer.id }, 4000);
    const pads = { name: 'Brake pads', itemId: addPart(script, 'Brake pads', 7000).id };
    const lines = [sampleLine(6450, { ...pads, warranty: { months: 12, distance: 10_000 } }), sampleLine(1100)];
    const job = sampleJob(script, { vehicle, odometer: 84_210, complaint: 'Brakes squeal', lines });
    const invoice = sampleInvoice(script, shift, job.order.id, vehicle);
    const refund = { quantities: { [job.lines[1].id]: 1 }, reason: 'Wrong filter', tender: 'card', shift } as const;
    script.run(ctx => refundSale(ctx, { ...invoice, refunds: [], stillOwed: 0 }, refund));
    // As another device would, from its copy of the open order.
    script.run(ctx => addOrderLines(ctx, job, [sampleLine(980, { name: 'Brake fluid' })]));
    script.add('Vehicle', { ...vehicle, customerId: buyer.id });
  });
  const till = await device(garage.staff.advisor);
  await till.lookUp('AB12CD');
  await till.tap(/Brakes squeal.*Invoiced$/);
  await expect(till.heading('Not billed')).toBeVisible();
  await till.seesRow('Total', '$75.50');
  await till.look('work-order-invoiced');
  await till.tap('Bill again');
  await till.tap('Save');
  await till.seesRow('Total', '$11.00');
  await till.sees('Elm Farm');
  await till.tap('Back');
  await till.sees(/^What was refunded is on order/);

  await till.tap('Repeat');
  await till.fill({ Odometer: '94211' });
  await till.sees('Owes $40.00');
  await expect(till.heading('Under warranty')).toHaveCount(0);
  await till.fill({ Odometer: '8600' });
  await till.sees(/^Lower than the last reading, 84,210/);
  await expect(till.heading('Under warranty')).toBeVisible();
  await till.look('check-in-known');
  await till.tap('Save');
  await till.seesRow('Total', '$90.80');
  await till.sees('Ana Ruiz');

  await till.tap(/^Brake pads 1 × \$70\.00/);
  await till.look('order-line');
  await till.tap(/^Warranty and free work/);
  await till.tap('Warranty');
  await till.look('order-line-terms');
  await till.tap('Save');
  await till.sees('This line is free');
  await till.tap('Save');
  await till.sees(/Warranty on K7Q-2/);
  await till.seesRow('Total', '$20.80');

  await till.tap('Add a line');
  await till.tap(/^Repeat a past order/);
  await till.look('order-repeat');
  await till.tap(/K7Q-1 /);
  await till.tap('Invoice now');
  await till.openShift();
  await till.sees('$60.80');
});
