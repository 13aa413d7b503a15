import { parkTicket } from '@baytill/domain';
import { sampleLine } from '../support/samples';
import { counterShop } from './support/counterShop';
import { expect, test } from './support/fixtures';
import { SIZES } from './support/Till';

test.beforeEach(({ garage }) => garage.seed(counterShop));

test('acceptance 6: Charge with no shift prompts Open Shift, then carries on', async ({ device, garage }) => {
  const till = await device(garage.staff.cashier);
  await till.tap(/^Screenwash/);
  await till.tap('Charge $7.20');
  await expect(till.heading('Open Shift')).toBeVisible();
  // Turning a tablet moves the Charge button, and must not close its prompt.
  await till.page.setViewportSize(SIZES.tablet);
  await till.sees('Park');
  await till.page.setViewportSize(SIZES.phone);
  await till.openShift();

  await till.seesRow('Amount due', '$7.20');
  await till.tap('$10');
  await till.look('payment');
  await till.tap('Take cash · change $2.80');
  await till.seesRow('Change', '$2.80');
  await till.tap('New sale');
  await expect(till.button('Cart, 0 items')).toBeVisible();
});

test('acceptance 8: a sale made offline in two taps reaches a second device', async ({ device, garage }) => {
  const till = await device(garage.staff.cashier);
  await till.connection('offline');
  await till.tap(/^Charge/);
  await till.openShift('0');

  await till.tap(/^Screenwash/);
  await till.button('Exact cash').dblclick();
  await till.tap('New sale');
  await expect(till.badge()).toHaveAccessibleName(/Offline · 2 pending/);
  await till.connection('online');
  await till.synced();

  const other = await device(garage.staff.cashier);
  await other.tap('Receipts');
  await expect(other.button(/-\d.*\$7\.20/)).toHaveCount(1);
});

test('acceptance 9: a modifier, a discount and tax add up, and bad input keeps the cart', async ({
  device,
  garage,
}) => {
  const till = await device(garage.staff.cashier, { size: 'tablet' });
  await till.tap(/^Wiper blade/);
  await till.fill({ Quantity: '0' });
  await till.tap('Percent');
  await till.fill({ 'Percent off': '101' });
  await till.tap('Add');
  await till.sees('Choose one.');
  await till.sees('Quantity must be more than 0.');
  await till.sees('A discount cannot be over 100%.');
  await till.look('line-dialog');
  await till.tap('Fitted +$2.00');
  await till.fill({ Quantity: '1', 'Percent off': '10' });
  await till.tap('Add');
  await till.seesRow('Subtotal', '$10.80');
  await till.seesRow('Tax 20%', '$2.16');
  await till.seesRow('Total', '$12.96');

  await till.fill({ 'Item name or SKU': 'eo530' });
  await expect(till.button(/^Screenwash/)).toHaveCount(0);
  await till.tap(/^Engine oil/);
  await till.tap('Edit Engine oil 5W-30');
  await till.fill({ Quantity: '10000' });
  await till.tap('Save');
  await till.sees('Quantity can be at most 9999.');
  await till.fill({ Quantity: '4,5' });
  // A small tablet has no cart pane when it is upright, but that pane's dialog must stay.
  await till.page.setViewportSize({ width: 600, height: 960 });
  await expect(till.page.getByRole('dialog')).toHaveCSS('border-bottom-left-radius', '0px');
  await till.page.setViewportSize(SIZES.tablet);
  await till.tap('Save');
  await till.tap('Quick services');
  await expect(till.page.getByRole('button', { pressed: true })).toHaveText('Quick services');
  await till.tap(/^Puncture repair/);
  await till.fill({ Price: '25.20' });
  await till.tap('Add');
  await till.tap('Discount');
  await till.tap('Trade, 10% off');
  await till.tap('Save');
  await till.seesRow('Total', '$97.20');

  await till.tap('Remove Puncture repair');
  await till.seesRow('Total', '$69.98');
  await till.tap('Undo');
  await till.seesRow('Total', '$97.20');
  await till.tap('All');
  await till.look('counter');
});

test('acceptance 10: a parked ticket comes back whole, on any device', async ({ device, garage }) => {
  const till = await device(garage.staff.cashier);
  await till.tap(/^Screenwash/);
  await till.tap(/^Screenwash/);
  await till.tap(/^Long-life coolant/);
  await till.tap('Cart, 3 items');
  await till.tap('Add customer');
  await till.tap(/Elm Farm/);
  await till.tap('Discount');
  await till.tap('Amount');
  await till.fill({ 'Amount off': '23.50' });
  await till.look('discount-dialog');
  await till.tap('Save');
  await till.look('cart');
  await till.tap('Park');
  await till.fill({ 'Ticket name': 'Blue van' });
  await till.look('park-dialog');
  await till.tap('Park');

  await till.tap('One-off line');
  await till.fill({ Name: 'Valve cap', Price: '1.50' });
  await till.look('one-off-dialog');
  await till.tap('Add');
  await till.tap('Open Tickets · 1');
  await till.tap(/^Blue van/);
  await expect(till.button('One less Screenwash')).toBeVisible();
  await till.sees('Elm Farm');
  await till.seesRow('Total', '$1,440.00');
  await till.home();
  await till.synced();

  const other = await device(garage.staff.cashier);
  await other.tap('Open Tickets · 2');
  await other.look('open-tickets');
  await other.tap('Void Blue van');
  await other.tap('Void');
  await other.tap(/^Ticket .*Valve cap/);
  await other.seesRow('Total', '$1.50');
  await other.home();
  await other.synced();

  await till.restart();
  await till.tap('Cart, 3 items');
  await till.sees('This ticket has been charged or voided on another device.');
});

test('a newer copy of the ticket in the cart is offered, and a total of zero finishes', async ({ device, garage }) => {
  await garage.seed(script =>
    script.run(ctx => parkTicket(ctx, { id: ctx.newId(), name: 'Blue van', lines: [sampleLine(1000)] })),
  );
  const [till, other] = [await device(garage.staff.cashier), await device(garage.staff.cashier)];
  for (const each of [till, other]) {
    await each.tap('Open Tickets · 1');
    await each.tap(/^Blue van/);
  }
  await other.tap(/^Edit /);
  await other.fill({ Price: '999999999.99', Quantity: '999' });
  await other.tap('Save');
  await other.tap('Park');
  await other.tap('Park');

  await till.sees(/has parked a newer copy of this ticket\.$/);
  await till.look('newer-ticket');
  await till.tap('Use it');
  await till.look('long-cart');
  await till.tap('Charge');
  await till.openShift();
  await till.seesRow('Amount due', '$998,999,999,990.01');
  await till.look('long-payment');
  await till.tap('Back');
  await till.tap('Discount');
  await till.tap('Percent');
  await till.fill({ 'Percent off': '100' });
  await till.tap('Save');
  await till.tap('Charge $0.00');
  await till.tap('Finish');
  await till.seesRow('Total', '$0.00');
});
