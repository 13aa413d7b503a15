import { counterShop } from './support/counterShop';
import { expect, test } from './support/fixtures';

test('customer display mirrors a sale through a server restart, until it is unpaired', async ({
  device,
  garage,
  stack,
}) => {
  await garage.seed(counterShop);
  const till = await device(garage.staff.cashier, { size: 'tablet' });
  const display = await device(undefined, { size: 'tablet' });
  const idle = () => display.sees('Welcome to');
  await till.tab('Settings');
  await till.tap(/^Customer display/);
  await till.tap('Show a pairing code');
  const code = await till.text(/^\d{4} \d{4}$/).innerText();
  await till.look('display-code');

  await display.tap('Use as a customer display');
  await display.fill({ 'Pairing code': code.replace(/^\d/, digit => String(9 - Number(digit))) });
  await display.tap('Pair');
  await display.sees('That code is wrong or has expired.');
  await display.look('display-pair');
  await display.fill({ 'Pairing code': code });
  await display.tap('Pair');
  await display.sees(garage.shop.name);
  await display.look('display-idle');
  await display.tap('Unpair this display');
  await display.tap('Cancel');
  await till.sees('A display is paired');

  await till.home();
  await till.tab('Counter');
  await till.tap(/^Wiper blade/);
  await till.tap('Fitted +$2.00');
  await till.tap('Trade, 10% off');
  await till.tap('Add');
  await display.sees('1 × $10.00 · Fitted +$2.00 · Trade, 10% off');
  await display.seesRow('Total', '$12.96');
  await display.restart();
  await display.sees(/10% off/);
  await expect(display.text('Discount')).toHaveCount(0);
  await display.look('display-sale');

  await stack.stopServer('SIGKILL');
  try {
    await idle();
    await till.tap('Exact cash');
    await till.openShift();
    await till.tap('New sale');
    await till.tap(/^Screenwash/);
  } finally {
    await stack.startServer();
  }
  await expect(display.text(/^(Screenwash|Wiper blade)$/)).toBeVisible({ timeout: 20_000 });
  expect(await display.text('Wiper blade').count()).toBe(0);

  await till.tap('Charge $7.20');
  await till.tap('$10');
  await till.tap(/^Take cash/);
  await display.seesRow('Paid', '$10.00');
  await display.seesRow('Change', '$2.80');
  await display.look('display-paid');
  await till.tap('New sale');
  await idle();

  await till.tab('Settings');
  await till.tap(/^Customer display/);
  await till.tap('Unpair');
  await till.confirm('Unpair');
  await expect(display.field('Pairing code')).toBeVisible();
});
