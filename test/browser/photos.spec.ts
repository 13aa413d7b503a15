import { sampleVehicle } from '../support/deskSamples';
import { expect, test } from './support/fixtures';
import { seesPhoto, takePhoto, thumbnail } from './support/photoSteps';

test('photos taken offline outlast a restart, reach a second device, and can be deleted', async ({
  device,
  garage,
}) => {
  const { plate } = await garage.seed(script => sampleVehicle(script));
  const [till, other] = [await device(garage.staff.advisor), await device(garage.staff.owner, { size: 'tablet' })];
  await till.connection('offline');
  await till.fill({ 'Plate, name or phone': plate });
  await till.button(new RegExp(plate)).first().click();
  await till.tap('Check In');
  await takePhoto(till);
  await takePhoto(till, 'at check-in', 2);
  await till.look('check-in-photos');
  await till.tap('Save');
  await till.tap('Start work');

  const choosing = till.page.waitForEvent('filechooser');
  await till.tap('Choose photos on completion');
  await (
    await choosing
  ).setFiles([
    { name: 'notes.png', mimeType: 'image/png', buffer: Buffer.from('Not a picture') },
    { name: 'screen.png', mimeType: 'image/png', buffer: await till.page.screenshot() },
  ]);
  await till.sees('A photo must be a JPEG or PNG picture.');
  await till.page.getByLabel('Preview camera').selectOption('denied');
  await till.tap('Take a photo on completion');
  await expect(till.button('Open settings')).toBeVisible();

  await till.restart();
  await till.tap(new RegExp(plate));
  await seesPhoto(till, 'on completion');
  await expect(thumbnail(till)).toHaveAccessibleName(/To upload$/);
  await thumbnail(till, 'on completion').scrollIntoViewIfNeeded();
  await till.look('order-photos');
  await thumbnail(till).click();
  await till.page.mouse.move(300, 400);
  await till.page.mouse.down();
  await till.page.mouse.move(100, 400, { steps: 4 });
  await till.page.mouse.up();
  await till.sees('2 of 2');
  await till.look('photo-viewer');
  const picture = till.page.getByRole('dialog').locator('img');
  const width = async () => (await picture.boundingBox()).width;
  const fitted = await width();
  await till.page.mouse.click(100, 450);
  await expect.poll(width).toBeGreaterThan(2 * fitted);
  await till.tap('Close');

  await till.connection('online');
  await expect(thumbnail(till)).toHaveAccessibleName('Photo 1 at check-in');
  await other.button(new RegExp(plate)).first().click();
  await seesPhoto(other, 'at check-in', 2);
  await thumbnail(other).click();
  await other.tap('Delete photo');
  await other.tap('Delete');
  await expect(thumbnail(till, 'at check-in', 2)).toHaveCount(0);

  await other.connection('offline');
  await other.restart();
  await other.button(new RegExp(plate)).first().click();
  await seesPhoto(other);
});
