import {
  addDays,
  addOrderLines,
  assignNewTechnician,
  collectDues,
  countStock,
  lineFromItem,
  moveCash,
  parkTicket,
  savePackage,
} from '@baytill/domain';
import type { ShopScript } from '../../../dev/seed/ShopScript';
import { sampleCustomer, sampleDebt, sampleVehicle } from '../../support/deskSamples';
import { sampleInvoice, sampleJob } from '../../support/sampleJobs';
import { sampleSale, sampleShift } from '../../support/samples';

/** 1,234,567.89 */
const FORTUNE = 123_456_789;

/** Returns a maker of lines for its one item. */
function addCatalogue(script: ShopScript) {
  const tax = script.add('Tax', { name: 'State and metropolitan transport district tax', rateBp: 887.5 });
  const category = script.add('Category', {
    name: 'Transmissions, differentials and drive shafts',
    colour: '#5856D6',
    sort: 0,
  });
  const option = { name: 'Fitted overnight by two factory-trained technicians', priceDelta: FORTUNE };
  const group = script.add('ModifierGroup', {
    name: 'Fitting, coding and road test on delivery',
    required: false,
    multi: true,
    options: [option],
  });
  const item = script.add('Item', {
    name: 'Reconditioned twelve-speed automated gearbox with retarder and power take-off',
    type: 'part',
    price: FORTUNE,
    cost: 100_000_000,
    sku: 'GBX-12AS2330TD-RECON-EXCHANGE',
    categoryId: category.id,
    taxId: tax.id,
    modifierGroupIds: [group.id],
    tracksStock: true,
  });
  const lines = () => [{ ...lineFromItem(script.newId(), item, { category, tax }), modifiers: [option] }];
  script.add('Discount', { name: 'National haulage association members’ rebate', kind: 'amount', value: 100_000_000 });
  script.run(ctx => savePackage(ctx, { name: 'Complete driveline overhaul with loan vehicle', lines: lines() }));
  script.run(ctx => countStock(ctx, [{ itemId: item.id, qty: 9876.5 }]));
  return lines;
}

/** A shop where every name is very long and every amount has seven figures. */
export function outsizeShop(script: ShopScript) {
  const name = 'Featherstonehaugh and Daughters Commercial Vehicle Repairs';
  script.shop = script.add('Shop', { ...script.shop, name, checklistDismissed: true });
  script.author = { ...script.author, name: 'Anastasia Konstantinopoulou-Featherstonehaugh' };
  script.device = { prefix: 'K7Q', name: 'Rugged tablet beside the paint shop door' };
  const lines = addCatalogue(script);

  const customer = sampleCustomer(script, {
    name: 'Northumberland Refrigerated Haulage and Distribution (Holdings) Limited',
    phone: '+44 1632 960 123',
    email: 'accounts.payable.department@northumberland-haulage.example',
  });
  const [inWorkshop, dueSoon] = ['WWW 8888 WWW', 'MMM 8888 MMM'].map(plate =>
    sampleVehicle(script, {
      plate,
      customerId: customer.id,
      make: 'Mercedes-Benz',
      model: 'Actros 2663 GigaSpace 6x4 tractor unit',
      odometer: 1_234_567,
      nextService: { day: addDays(script.ctx.day, 3), odometer: 1_250_000 },
    }),
  );

  const shift = sampleShift(script, FORTUNE);
  const complaint = 'Jumps out of top gear on long descents when fully laden, with a smell of hot oil afterwards';
  sampleInvoice(script, shift, sampleJob(script, { vehicle: dueSoon, complaint, lines: lines() }).order.id, dueSoon);
  sampleDebt(script, shift, dueSoon, FORTUNE);
  sampleSale(script, shift, lines(), { customer });
  const reason = 'Takings collected by the security van for the bank';
  script.run(ctx => moveCash(ctx, shift, { type: 'pay_out', amount: FORTUNE, reason }));
  const ticket = { name: 'White articulated lorry, driver back after lunch', lines: lines(), customer };
  script.run(ctx => parkTicket(ctx, { ...ticket, id: ctx.newId() }));

  const job = sampleJob(script, { vehicle: inWorkshop, odometer: 1_234_567, complaint, lines: lines() });
  const tenders = [{ tender: 'card' as const, amount: FORTUNE, reference: 'AUTH-0048812-TERMINAL-02' }];
  script.run(ctx => addOrderLines(ctx, job, lines(), 'proposed'));
  script.run(ctx => collectDues(ctx, { customerId: customer.id, shift, tenders, order: job.order }));
  script.run(ctx => assignNewTechnician(ctx, job.order, 'Maximilian Oluwaseun Vandenberghe-Adeyemi'));
}
