import { sampleLine, sampleSale, sampleShift } from '../support/samples';
import { expect, test } from './support/fixtures';
import { moveToMidday } from './support/midday';

const WIPER = { name: 'Wiper blade', type: 'part' as const, price: 2000, modifierGroupIds: [] };

test.beforeEach(({ garage }) => garage.seed(moveToMidday));

test('acceptance 7: a float of 50 and a cash sale of 20 paid with 30 close at 70', async ({ device, garage }) => {
  await garage.seed(script => script.add('Item', WIPER));
  const till = await device(garage.staff.cashier);
  await till.tap('Shifts');
  await till.look('shifts-none');
  await till.tap('Open Shift');
  await till.openShift('50.00');
  await till.seesRow('Expected cash', '$50.00');
  await till.home();

  await till.tap(/^Wiper blade/);
  await till.tap(/^Charge/);
  await till.fill({ 'Cash received': '30' });
  await till.tap(/^Take cash/);
  await till.tap('New sale');

  await till.tap('Shifts');
  await till.tap('Close Shift');
  await till.fill({ 'Counted cash': '70.00' });
  await till.seesRow('Difference', '$0.00');
  await till.look('close-shift');
  await till.tap('Close Shift');
  await expect(till.heading('Shift summary')).toBeVisible();
  await till.seesRow('Change given', '-$10.00');
  await till.seesRow('Expected cash', '$70.00');
  await till.seesRow('Difference', '$0.00');
  await expect(till.text('Gross')).toHaveCount(0);
});

test('a shift left open overnight is continued, or counted before a new one opens', async ({ device, garage }) => {
  await garage.seed(script => script.add('Item', WIPER));
  const till = await device(garage.staff.cashier);
  const sell = async (daysLater: number) => {
    await till.moveClock(daysLater * 86_400_000);
    await till.tap(/^Wiper blade/);
    await till.tap('Exact cash');
  };
  await till.connection('offline');
  await sell(0);
  await till.openShift('50');
  await till.tap('New sale');

  await sell(1);
  await till.tap('Continue');
  await till.tap('New sale');
  await sell(1);
  await till.tap('New sale');

  await sell(2);
  await till.tap('Count and close');
  await till.fill({ 'Counted cash': '105' });
  await till.seesRow('Expected cash', '$110.00');
  await till.tap('Close Shift');
  await till.openShift('40');
  await till.tap('New sale');
  await till.tap('Shifts');
  await till.seesRow('Expected cash', '$60.00');
  await till.sees('$5.00 short');

  await till.home();
  await sell(3);
  await till.sees('A shift is still open');
  await till.look('shift-overnight');
});

test('a shared drawer shows a late arrival, and the owner abandons a lost shift', async ({
  device,
  garage,
  stack: { printer },
}) => {
  await garage.seed(script => {
    sampleSale(script, sampleShift(script, 5000), [sampleLine(2000, { taxRateBp: 2000 })]);
    script.device = { prefix: 'L05', name: 'Lost phone' };
    sampleShift(script, 1000);
  });
  const till = await device(garage.staff.cashier);
  await till.connection('offline');
  await till.tap('Shifts');
  await till.sees('Each shift is listed here once it is closed.');
  await till.tap('Open Shift');
  await till.look('open-shift');
  await till.tap('Join Front desk');
  await till.tap('Pay out');
  await till.fill({ Amount: '120' });
  await till.tap('Pay out');
  await till.sees('Enter a reason.');
  await till.sees('The drawer should hold only $74.00.');
  await till.look('pay-out');
  await till.fill({ Amount: '12', Reason: 'Courier for brake discs' });
  await till.tap('Pay out');
  await till.seesRow('Expected cash', '$62.00');
  await till.look('shifts');

  const office = await device(garage.staff.owner);
  await office.tab('Reports');
  await office.tap(/Lost phone/);
  await office.tap('More');
  await office.tap(/^Abandon shift/);
  await office.tap('Abandon');
  await office.sees('Abandoned');
  await office.home();
  await office.tap(/Front desk/);
  await office.tap('Close Shift');
  await office.fill({ 'Counted cash': '62' });
  await office.tap('Close Shift');
  await office.seesRow('Counted', '$62.00');
  await office.sees('$12.00 short');

  await till.connection('online');
  await till.sees('No shift is open');
  await office.sees(/^Expected cash was \$74.00 at the close.* \$62.00\.$/);
  await office.sees('Balanced');
  await office.look('shift-summary');

  await office.tap('Print');
  await office.tap('Set up');
  await office.fill({ 'IP address': printer.host, Port: String(printer.port) });
  await office.tap('Save');
  await office.tap('Print');
  await office.sees('Printed');
  expect(printer.papers.at(-1).lines.map(line => line.text)).toContainEqual(
    expect.stringMatching(/^Expected cash +\$62.00$/),
  );
});
