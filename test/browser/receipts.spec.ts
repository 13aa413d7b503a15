import { checkIn, collectDues, recordsOf } from '@baytill/domain';
import type { ShopScript } from '../../dev/seed/ShopScript';
import { sampleLine, sampleSale, sampleShift } from '../support/samples';
import { expect, test } from './support/fixtures';
import type { Till } from './support/Till';

const VAT = { taxName: 'VAT', taxRateBp: 2000 };

/** An invoice of $216.00 last year, $40.00 of it on account, and a cash sale today. */
function twoSales(script: ShopScript) {
  const today = script.now;
  script.add('Shop', {
    ...script.shop,
    address: '4 Quay Street\nPortside',
    taxNumber: 'GB 123 4567 89',
    receiptFooter: 'Drive safely',
  });
  script.now = '2025-03-10T09:30:00.000Z';
  const shift = sampleShift(script);
  const customer = script.add('Customer', { name: 'Müller & Sons Agricultural Contractors' });
  const vehicle = script.add('Vehicle', { customerId: customer.id, plate: 'AB12 CD', plateNorm: 'AB12CD' });
  const [order] = recordsOf(
    script.run(ctx => checkIn(ctx, { vehicle, odometer: 84_210 })),
    'WorkOrder',
  );
  const notes = {
    customerNote: 'Rear tyres are near the limit.',
    staffNote: 'Slow to pay',
    customerReference: 'PO 5512',
  };
  const invoice = sampleSale(
    script,
    shift,
    [
      sampleLine(8000, { ...VAT, name: 'Replace front pads', qty: 1.5, unit: 'h', warranty: { months: 12 } }),
      sampleLine(3800, {
        ...VAT,
        name: 'Brake pad',
        qty: 2,
        tracksStock: true,
        modifiers: [{ name: 'Ceramic', priceDelta: 200 }],
        discount: { kind: 'percent', value: 2500 },
      }),
      sampleLine(900, { name: 'Wear sensor', free: { reason: 'customer_part' } }),
    ],
    {
      customer,
      job: { order: { ...order, ...notes, status: 'completed' }, vehicle },
      tenders: [
        { tender: 'card', amount: 17_600, reference: '4471' },
        { tender: 'on_account', amount: 4000 },
      ],
    },
  );
  script.now = today;
  sampleSale(script, shift, [sampleLine(1120)]);
  return { shift, invoice: invoice.sale };
}

async function openReceipts(till: Till) {
  await till.tab('Settings');
  await till.tap(/^Receipts/);
}

test('a cashier finds any receipt, and can neither refund nor correct it', async ({ device, garage }) => {
  await garage.seed(script => {
    const { shift, invoice } = twoSales(script);
    script.add('Sale', { ...sampleSale(script, shift, [sampleLine(500)]).sale, duplicateOf: invoice.id });
  });
  const till = await device(garage.staff.cashier);
  await till.connection('offline');
  await openReceipts(till);
  await till.sees('Today');
  await till.tap(/^Sale K7Q-3.*Duplicate/);
  await till.sees('DUPLICATE: not counted');
  await till.look('receipt-duplicate');
  await till.tap('Back');
  await till.tap('Go to a day');
  await till.page.getByLabel('Date').fill('2025-06-01');
  await till.tap('Done');
  await expect(till.button(/^Sale /)).toHaveText([/K7Q-1/]);
  await till.tap('Show newest');

  for (const [query, found] of [
    ['muller', /K7Q-1/],
    ['11,20', /K7Q-2/],
    ['ab-12cd', /K7Q-1/],
    ['k7q-2', /K7Q-2/],
    ['216', /K7Q-1/],
  ] as const) {
    await till.fill({ 'Number, name, plate or amount': query });
    await expect(till.button(/^Sale /)).toHaveText([found]);
  }
  await till.tap(/^Sale K7Q-1/);
  for (const [label, value] of Object.entries({
    'Served by': 'Dana Whitlock',
    Odometer: '84,210 km',
    'Your reference': 'PO 5512',
    'Brake pad': '$80.00',
    '25% off': '-$20.00',
    'VAT 20%': '$36.00',
    Total: '$216.00',
    'Card · ref 4471': '$176.00',
    'Still owed': '$40.00',
  })) {
    await till.seesRow(label, value);
  }
  await expect(till.page.getByTestId('slip')).toContainText(
    /GB 123 4567 89.*Customer's part.*Rear tyres.*Drive safely/s,
  );
  await expect(till.text(/Slow to pay/)).toHaveCount(0);
  await expect(till.button('Refund')).toHaveCount(0);
  await till.look('receipt');
  await till.tap('More');
  await expect(till.page.getByRole('dialog')).not.toContainText('Correct');
});

test('the owner refunds a sale piece by piece, dues first', async ({ device, garage }) => {
  await garage.seed(twoSales);
  const till = await device(garage.staff.owner);
  await till.connection('offline');
  await openReceipts(till);
  await till.tap(/^Sale K7Q-1/);
  await till.tap('Refund');
  await till.tap('Clear all');
  await till.fill({ 'Quantity of Brake pad': '3' });
  await till.sees('Only 2 left to refund.');
  await till.fill({ 'Quantity of Brake pad': '1' });
  await till.tap('Refund $36.00');
  await till.sees('Enter a reason.');
  await till.tap('Faulty');
  await till.look('refund');
  await till.tap('Refund $36.00');
  await till.openShift();
  await till.tap('Refund');
  await till.sees('Refunded on account');
  await till.seesRow('On account', '$36.00');
  await till.tap('Done');
  await till.seesRow('Still owed', '$4.00');
  await till.look('receipt-part-refunded');

  await till.tap('Refund');
  await till.seesRow('To give back', '$176.00');
  await till.fill({ Reason: 'Goodwill' });
  await till.tap('Refund $180.00');
  await till.tap('Refund');
  await till.seesRow('Card', '$176.00');
  await till.look('refund-receipt');
  await till.tap('Sale K7Q-1');
  await till.sees('This sale has been refunded in full.');
  await expect(till.button('Refund')).toHaveCount(0);
  await expect(till.button(/^Refund \w+-\d/)).toHaveCount(2);

  await till.home();
  await till.connection('online');
  await till.synced();
  await openReceipts(till);
  await expect(till.button(/^Sale K7Q-1/)).toContainText('Refunded');
  await till.look('receipts');
});

test('the owner corrects a tender, and a dues payment put to the wrong customer', async ({ device, garage }) => {
  await garage.seed(script => {
    const { shift } = twoSales(script);
    const customerId = script.add('Customer', { name: 'Miller Cabs' }).id;
    script.run(ctx => collectDues(ctx, { customerId, shift, tenders: [{ tender: 'cash', amount: 300 }] }));
  });
  const till = await device(garage.staff.owner);
  const correct = async (receipt: RegExp) => {
    await till.tap(receipt);
    await till.tap('More');
    await till.tap(/^Correct a payment/);
  };
  await openReceipts(till);
  await correct(/^Sale K7Q-1/);
  await till.tap(/^2\. /);
  await expect(till.button('Save correction')).toBeVisible();
  await till.tap('Close');
  await till.tap('Back');

  await correct(/^Sale K7Q-2/);
  await till.tap('Card');
  await till.fill({ Reference: '9921' });
  await till.tap('Save correction');
  await till.seesRow('Card · ref 9921', '$11.20');
  await expect(till.text('Cash')).toHaveCount(0);
  await till.tap('Back');

  await correct(/^Dues payment.*Miller Cabs/);
  await till.fill({ Amount: '30' });
  await till.choose('Customer', /Müller/);
  await till.look('correction');
  await till.tap('Save correction');
  await till.tap('Corrected payment');
  await till.seesRow('Received', '$30.00');
  await till.seesRow('Dues now', '$10.00');
  await till.look('dues-receipt');
  await till.home();
  await till.synced();
});

test('the owner writes off dues, enters opening credit and pays it back', async ({ device, garage }) => {
  await garage.seed(twoSales);
  const till = await device(garage.staff.owner);
  const fromMenu = async (action: string | RegExp) => {
    await till.tap('More');
    await till.tap(action);
  };
  await openReceipts(till);
  await till.tap(/^Sale K7Q-1/);
  await fromMenu(/^Open the customer/);

  await fromMenu('Write off dues');
  await till.fill({ Amount: '41', Reason: 'Disputed' });
  await till.tap('Write off');
  await till.sees('That is more than the $40.00 owed.');
  await till.look('write-off');
  await till.fill({ Amount: '40' });
  await till.tap('Write off');

  await fromMenu('Add opening dues');
  await till.fill({ Amount: '-15' });
  await till.look('opening-dues');
  await till.tap('Add to dues');

  await fromMenu('Pay back credit');
  await till.openShift();
  await expect(till.field('Amount')).toHaveValue('15.00');
  await till.look('pay-back');
  await till.tap('Pay back');
  await till.seesRow('Paid back', '$15.00');
  await till.seesRow('Dues now', '$0.00');
});
