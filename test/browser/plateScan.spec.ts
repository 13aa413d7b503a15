import { saveCustomer, saveVehicle } from '@baytill/domain';
import type { TestShop } from '../support/testBackend';
import { expect, test } from './support/fixtures';
import type { Till } from './support/Till';

const CAMERA = 'What the camera sees';

const seedVehicles = (garage: TestShop, models: Record<string, string>) =>
  garage.seed(script => {
    const [{ record }] = script.run(ctx => saveCustomer(ctx, { name: 'Elm Farm' }));
    for (const [plate, model] of Object.entries(models)) {
      script.run(ctx => saveVehicle(ctx, { customerId: record.id, plate, make: 'Toyota', model }));
    }
  });

async function seesVehicle(till: Till, plate: string) {
  await expect(till.button('Check In')).toBeVisible();
  await till.sees(plate);
}

test('acceptance 1: a scanned plate opens its vehicle, and the camera stops', async ({ device, garage }) => {
  await seedVehicles(garage, { 'ab-12 cd': 'Hilux' });
  const till = await device(garage.staff.advisor);
  await till.connection('offline');
  await till.tap('Scan Plate');
  await till.look('plate-scan');
  await till.tap('Turn torch on');
  await expect(till.page.locator('.camera')).toHaveAttribute('data-torch', 'true');

  await till.fill({ [CAMERA]: '(Ontario) / A812CD / (Yours to discover) | AB12CD' });
  await seesVehicle(till, 'AB-12 CD');
  await expect(till.page.locator('.camera')).toHaveCount(0);
});

test('plate scan never guesses: it waits for two readings to agree, and asks about look-alikes', async ({
  device,
  garage,
}) => {
  await seedVehicles(garage, { 'KT19 RVA': 'Corolla', 'MX70 LPD': 'Yaris', 'MX7O LPD': 'Prius' });
  const till = await device(garage.staff.advisor);
  await till.tap('Scan Plate');
  await till.fill({ [CAMERA]: 'KT19 RVA | KT79 RVA' });
  await expect
    .poll(async () => Number(await till.page.locator('.camera').getAttribute('data-frames')))
    .toBeGreaterThan(4);
  await expect(till.button(/Corolla/)).toBeVisible();
  await till.fill({ [CAMERA]: 'MX70 LPX' });
  await till.sees('MX70LPX');
  await till.look('plate-scan-suggestions');

  await till.fill({ [CAMERA]: 'MX70 LPD' });
  await expect(till.button('Register vehicle')).toHaveCount(0);
  await expect(till.button(/Yaris|Prius/)).toHaveCount(2);
  await till.tap(/Prius/);
  await seesVehicle(till, 'MX7O LPD');
});

test("plate scan offers to register or check in a stranger's plate", async ({ device, garage }) => {
  const till = await device(garage.staff.advisor);
  await till.tap('Scan Plate');
  await till.fill({ [CAMERA]: '59-X1 / 123.45' });
  await till.sees('No vehicle has this plate');
  await till.look('plate-scan-stranger');
  await till.tap('Register vehicle');
  await expect(till.field('Plate')).toHaveValue('59X112345');

  await till.home();
  await till.tap('Scan Plate');
  await till.fill({ 'Type the plate': 'hjw 930' });
  await till.tap('Quick check-in');
  await expect(till.field('Plate')).toHaveValue('HJW 930');
});

test('acceptance 12: with the camera denied, Plate Scan has a plate field and a settings link', async ({
  device,
  garage,
}) => {
  await seedVehicles(garage, { 'ab-12 cd': 'Hilux' });
  const till = await device(garage.staff.advisor);
  const permission = till.page.getByLabel('Preview camera');
  await permission.selectOption('denied');
  await till.tap('Scan Plate');
  await till.tap('Open device settings');
  await expect(till.page.locator('#opened')).toHaveText('app-settings:');
  await till.look('plate-scan-denied');

  await permission.selectOption('allowed');
  await expect(till.field(CAMERA)).toBeVisible();
  await permission.selectOption('denied');
  await till.fill({ 'Type the plate': 'AB12CD' });
  await till.field('Type the plate').press('Enter');
  await seesVehicle(till, 'AB-12 CD');
});
