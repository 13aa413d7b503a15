import { readFile } from 'node:fs/promises';
import { askForMail, recordsOf } from '@baytill/domain';
import { sampleCustomer, sampleVehicle } from '../support/deskSamples';
import { pdfText } from '../support/pdfText';
import { sampleFleet } from '../support/sampleFleet';
import { sampleLine } from '../support/samples';
import { expect, test } from './support/fixtures';
import { addLine, fromMenu, takeDeposit } from './support/orderSteps';
import { seesPhoto, takePhoto } from './support/photoSteps';
import type { Till } from './support/Till';

async function scanPlate(till: Till) {
  await till.home();
  await till.tap('Scan Plate');
  await till.fill({ 'What the camera sees': 'AB12 CD' });
}

/** What a tap hands to the share sheet. */
async function shared(till: Till, action: string | RegExp) {
  const [file] = await Promise.all([till.page.waitForEvent('download'), till.tap(action)]);
  return { name: file.suggestedFilename(), content: await readFile(await file.path()) };
}

test('estimate to invoice: a whole job is done offline, and its invoice is mailed once', async ({
  device,
  garage,
  stack,
}) => {
  const email = `${garage.shop.id.slice(0, 8)}@elmfarm.test`;
  const inbox = () => stack.mail.mails.filter(({ to }) => to === email);
  await garage.seed(script => {
    const lines = [sampleLine(1200, { name: 'Engine oil', qty: 4.5 }), sampleLine(1100)];
    script.add('ServicePackage', { name: 'Oil service', lines });
    const part = { type: 'part' as const, modifierGroupIds: [] };
    script.add('Item', { ...part, name: 'Wiper blades', price: 2000 });
    script.add('Item', { ...part, name: 'Rear shock absorbers, heavy duty, with top mounts', price: 1_234_500 });
    sampleVehicle(script, { customerId: sampleCustomer(script, { phone: '415 555 0132', email }).id });
  });
  const till = await device(garage.staff.advisor);
  await till.connection('offline');
  await scanPlate(till);
  await till.tap('Check In');
  await till.fill({ Odometer: '84210' });
  await till.tap('Save');

  await addLine(till, 'Oil service');
  await till.tap('More');
  await till.look('order-menu');
  await till.tap('Record approval');
  await till.tap('By phone');
  await till.look('order-approval');
  await till.tap('Save');
  await till.sees('$65.00 approved by phone');
  await addLine(till, 'Wiper blades');
  await addLine(till, 'Rear shock');
  await till.seesRow('Total', '$65.00');
  await takeDeposit(till, '30.00');
  await till.look('work-order-estimate');
  await takePhoto(till);
  await fromMenu(till, 'Share estimate');
  await till.look('share-estimate');
  expect(String((await shared(till, 'Share as text')).content)).toMatch(/For your approval\nWiper blades: \$20\.00/);
  await till.tap(/^Share PDF/);
  await till.sees(/made on the server, and there is no connection/);
  await till.tap('Close');

  await till.tap('Start work');
  await till.tap('Mark completed');
  await till.tap('Message Elm Farm');
  await expect(till.page.locator('#opened')).toHaveText(/^sms:4155550132.*is%20ready.*35\.00/);
  await till.tap(/^Next service/);
  await till.tap(/^\+5,000/);
  await till.tap('Save');
  await till.look('work-order-hand-over');
  await till.tap('Invoice $65.00');
  await till.tap('Save and invoice');
  await till.sees('Choose one.');
  await till.button('Approved').first().click();
  await till.button('Declined').last().click();
  await till.look('order-still-proposed');
  await till.tap('Save and invoice');
  await till.sees('$55.00');
  await till.tap(/^Take cash/);
  await till.tap('Share invoice');
  await till.tap('Send e-mail');
  await till.seesRow('Total', '$85.00');
  await till.sees('Queued');
  await till.look('receipt-mail-queued');
  expect(inbox()).toEqual([]);

  await till.connection('online');
  await till.sees('Sent');
  expect(pdfText(inbox()[0].attachments[0].content)).toMatch(
    /Total \$85\.00 .*Deposit -\$30\.00.* Balance due \$0\.00/,
  );
  const other = await device(garage.staff.owner);
  await scanPlate(other);
  await other.look('vehicle-share-history');
  await other.tap(/\$85\.00.*Invoiced$/);
  await other.sees('Sent');
  await seesPhoto(other);

  await till.tap('Done');
  await scanPlate(till);
  await till.tap('Check In');
  await till.fill({ Odometer: '90000' });
  await till.sees(/^Service was due: 89,210/);
  await till.tap('Add');
  await till.look('check-in-declined');
  await till.tap('Save');
  await till.seesRow('Total', '$12,345.00');
  await expect(till.heading('Declined before')).toHaveCount(0);
  expect(inbox()).toHaveLength(1);
});

test("a fleet's statement closes at its dues, offline and as a PDF", async ({ device, garage }) => {
  await garage.seed(script => {
    const { customer, period } = sampleFleet(script);
    const request = { document: 'statement', subjectId: customer.id, period, to: customer.email } as const;
    const [mail] = recordsOf(
      script.run(ctx => askForMail(ctx, request)),
      'Mail',
    );
    script.add('Mail', {
      ...mail,
      delivery: { state: 'failed', at: script.now, message: 'The mail server refused it.' },
    });
  });
  const till = await device(garage.staff.owner);
  await till.connection('offline');
  await till.tab('Reports');
  await till.tap('Dues');
  await till.seesRow('Owed by 1 customer', '$1,105.50');
  await till.tap(/Harbour Couriers/);
  await till.seesRow('Dues', '$1,105.50');
  await till.tap(/^Statement/);
  await till.seesRow('Opening balance', '$250.00');
  await till.seesRow('Closing balance', '$1,105.50');
  await till.look('statement');
  await till.text('Refund K7Q-1').scrollIntoViewIfNeeded();
  await till.look('statement-activity');
  await till.tap('Try again');
  await till.sees('Queued');

  await till.connection('online');
  await till.sees('Sent');
  await till.tap('Share statement');
  const { name, content } = await shared(till, /^Share PDF/);
  expect(name).toMatch(/^Statement .* Harbour Couriers\.pdf$/);
  expect(pdfText(content)).toContain('Closing balance $1,105.50');
  await till.tap('Close');
  await till.tap('Last month');
  await till.seesRow('Closing balance', '$250.00');
});
