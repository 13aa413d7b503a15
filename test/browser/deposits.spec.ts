import { sampleDebt, sampleVehicle } from '../support/deskSamples';
import { sampleJob } from '../support/sampleJobs';
import { sampleLine, sampleShift } from '../support/samples';
import { test } from './support/fixtures';
import { seesStatus } from './support/orderSteps';
import type { Till } from './support/Till';

async function startDeposit(till: Till) {
  await till.tap('More');
  await till.tap('Take a deposit');
}

async function payFromNote(till: Till, amount: string, note: string, change: string) {
  await till.fill({ 'Cash received': amount });
  await till.tap('Give change');
  await till.tap(note);
  await till.look(`payment-part-of-${note.slice(1)}`);
  await till.tap(`Take cash · change ${change}`);
  await till.seesRow('Change', change);
  await till.tap('Done');
}

test('an order takes several deposits, and a deposit or a part of the dues gives change', async ({
  device,
  garage,
}) => {
  await garage.seed(script => {
    const vehicle = sampleVehicle(script);
    sampleDebt(script, sampleShift(script), vehicle, 8000);
    sampleJob(script, { vehicle, lines: [sampleLine(10_000)] });
  });
  const till = await device(garage.staff.advisor);
  await till.tap(/AB12 CD/);
  await startDeposit(till);
  await till.openShift();
  await payFromNote(till, '30', '$50', '$20.00');
  await startDeposit(till);
  await payFromNote(till, '12.50', '$20', '$7.50');
  await till.seesRow('Deposit held', '$42.50');

  await till.tap('Invoice now');
  await till.tap('Back');
  await seesStatus(till, 'Checked in');
  await till.tap('Move to in progress');
  await seesStatus(till, 'In progress');
  await till.tap('Move to invoiced');
  await till.seesRow('Amount due', '$57.50');
  await till.tap('Pay later');
  await till.tap('Done');

  await till.fill({ 'Plate, name or phone': 'elm' });
  await till.tap(/^Elm Farm.*Owes \$137\.50/);
  await till.tap('Take Payment');
  await payFromNote(till, '65', '$100', '$35.00');
  await till.seesRow('Dues', '$72.50');
  await till.home();
  await till.tab('Settings');
  await till.tap(/^Shifts/);
  await till.seesRow('Expected cash', '$157.50');
});
