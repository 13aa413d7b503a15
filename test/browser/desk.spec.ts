import { addDays, collectDues } from '@baytill/domain';
import { sampleCustomer, sampleDebt, sampleVehicle, sampleVisit } from '../support/deskSamples';
import { sampleShift } from '../support/samples';
import { expect, test } from './support/fixtures';

const SEARCH = 'Plate, name or phone';

test('acceptance 1: a typed plate opens the vehicle, however it is written', async ({ device, garage }) => {
  const till = await device(garage.staff.advisor);
  await till.look('desk-empty');
  await till.tap('New Customer');
  await till.tap('Save');
  await till.sees("Enter the customer's name.");
  await till.fill({ Name: 'José Müller', Phone: '(415) 555-0132' });
  await till.look('customer-edit');
  await till.tap('Save');
  await till.tap('Add vehicle');
  await till.fill({ Plate: 'ab-12 cd', Make: 'Maruti', Model: 'Swift', Year: '2019' });
  await till.tap('Save');
  await expect(till.button('Check In')).toBeVisible();

  await till.lookUp('AB12CD');
  await expect(till.heading('Vehicle')).toBeVisible();
  await till.sees('AB-12 CD');
  await till.sees('2019 Maruti Swift');
  for (const query of ['jose muller', '+1 415 555 0132']) {
    await till.lookUp(query);
    await expect(till.heading('Customer')).toBeVisible();
  }
});

test('acceptance 2: registering a plate again opens the existing vehicle', async ({ device, garage }) => {
  await garage.seed(script =>
    sampleVehicle(script, { customerId: sampleCustomer(script, { phone: '415 555 0132' }).id }),
  );
  const till = await device(garage.staff.advisor);
  await till.fill({ [SEARCH]: 'zz99' });
  await till.look('desk-no-match');
  await till.tap(/^Register vehicle/);
  await expect(till.field('Plate')).toHaveValue('ZZ99');
  await till.fill({ Plate: 'ab-12.cd', Colour: 'Green' });

  await till.tap(/^Owner: /);
  await till.look('customer-picker');
  await till.fill({ 'Name or phone': 'Ida Elm' });
  await till.tap('New Customer');
  await till.fill({ Phone: '+14155550132' });
  await till.sees('Elm Farm has this number too.');
  await till.look('customer-quick-add');
  await till.tap('Add customer');
  await expect(till.button('Owner: Ida Elm')).toBeVisible();
  await expect(till.field('Colour')).toHaveValue('Green');
  await till.look('vehicle-edit');

  await till.tap('Save');
  await expect(till.heading('Vehicle')).toBeVisible();
  await till.sees('Elm Farm');
  await till.home();
  await till.fill({ [SEARCH]: 'ab12' });
  await expect(till.button(/AB.?12.CD$/)).toHaveCount(1);
});

test('acceptance 5: cash against dues clears them, and frees the customer for deletion', async ({ device, garage }) => {
  await garage.seed(script => {
    const customer = sampleCustomer(script, {
      phone: '415 555 0132',
      email: 'accounts@elmfarm.example',
      address: 'Elm Farm\n12 Orchard Lane',
      taxNumber: '94-1234567',
      taxExempt: true,
    });
    const vehicle = sampleVehicle(script, { customerId: customer.id, odometer: 84_210 });
    sampleDebt(script, sampleShift(script), vehicle, 4000, { complaint: 'Brakes squeal', odometerIn: 84_210 });
  });
  const till = await device(garage.staff.advisor);
  await till.tap('Customers');
  await till.tap(/^Elm Farm.*Owes \$40\.00/);
  await till.seesRow('Dues', '$40.00');
  await till.look('customer-detail');
  await till.tap('More');
  await till.tap('Delete customer');
  await till.sees(/^Elm Farm owes \$40\.00/);

  await till.tap('Take Payment');
  await till.openShift('0');
  await till.tap(/^Take cash/);
  await expect(till.heading('Dues payment')).toBeVisible();
  await till.lookUp('elm farm');
  await till.seesRow('Dues', '$0.00');
  await expect(till.button('Take Payment')).toHaveCount(0);

  await till.tap('More');
  await till.tap('Delete customer');
  await till.tap('Delete');
  await till.sees('Nothing found');
});

test('the desk groups orders, filters them by technician, and opens them beside the list', async ({
  device,
  garage,
}) => {
  await garage.seed(script => {
    const technicianId = script.add('Technician', { name: 'Marek' }).id;
    const promisedAt = new Date(Date.now() - 25 * 60_000).toISOString();
    const customerId = sampleCustomer(script, { name: 'Northside Cabs and Executive Airport Transfers Limited' }).id;
    const cab = sampleVehicle(script, { customerId, plate: 'KT19 RVA', make: 'Skoda', model: 'Octavia' });
    sampleDebt(script, sampleShift(script), cab, 1_234_500);
    sampleVisit(script, cab, 0, { complaint: 'Knocking over bumps' });
    sampleVisit(script, sampleVehicle(script), 28_620, {
      complaint: 'Brakes squeal',
      status: 'in_progress',
      technicianId,
      promisedAt,
    });
  });
  const till = await device(garage.staff.owner, { size: 'tablet' });
  await expect(till.page.getByRole('heading')).toContainText(['Checked in', 'In progress']);
  await till.look('desk');
  await till.tap('Marek');
  await expect(till.button(/Knocking over bumps/)).toHaveCount(0);
  await till.tap(/Brakes squeal/);
  await expect(till.heading(/^Work Order K7Q-3/)).toBeVisible();
  await till.look('desk-order');

  await till.fill({ [SEARCH]: 'northside' });
  await till.tap(/^Northside Cabs/);
  await till.seesRow('Dues', '$12,345.00');
  await expect(till.field(SEARCH)).toBeVisible();
  await till.look('desk-search');
});

test('a vehicle keeps its whole history through a merge, a change of owner and a mistaken deletion', async ({
  device,
  garage,
}) => {
  await garage.seed(script => {
    const shift = sampleShift(script);
    const vehicle = sampleVehicle(script, { odometer: 84_210, colour: 'Silver', vin: 'AHTFR22G906000001' });
    const twin = sampleVehicle(script, { customerId: vehicle.customerId, mergedInto: vehicle.id });
    sampleCustomer(script, { name: 'Priya Nair' });
    sampleDebt(script, shift, twin, 2500, { complaint: 'Wipers smear', odometerIn: 84_210 });
    script.now = '2026-03-02T10:00:00.000Z';
    sampleDebt(script, shift, vehicle, 1500, { complaint: 'Oil service', odometerIn: 71_000 });
  });
  const till = await device(garage.staff.advisor);
  await till.lookUp('ab12cd');
  await expect(till.button(/Invoiced$/)).toHaveText([
    /\$25\.00Wipers smear.*84,210 km/,
    /\$15\.00Oil service.*71,000 km/,
  ]);
  await till.look('vehicle-detail');

  await till.tap('Change owner');
  await till.tap('Priya Nair');
  await till.tap('Change owner');
  await expect(till.button(/Earlier owner/)).toHaveCount(2);
  await till.tap('Edit vehicle');
  await till.fill({ Odometer: '8421' });
  await till.sees('Lower than the last reading, 84,210 km.');
  await till.tap('Save');
  await till.seesRow('Odometer', '8,421 km');
  await till.tap('Priya Nair');
  await till.seesRow('Dues', '$0.00');
  await till.sees('No work orders yet.');

  await till.lookUp('ab12cd');
  await till.tap('More');
  await till.tap('Delete vehicle');
  await till.tap('Delete');
  await till.sees('Nothing found');
  await till.lookUp('elm');
  await till.seesRow('Dues', '$40.00');
  await till.tap(/Oil service/);
  await till.tap(/^AB12 CD/);
  await till.sees('This vehicle has been deleted.');
  await till.look('vehicle-deleted');
  await till.tap('Restore');
  await expect(till.button('Check In')).toBeVisible();
  await expect(till.button(/Invoiced$/)).toHaveCount(2);
});

test('makes and models that were fetched once are offered offline', async ({ device, garage }) => {
  await garage.seed(script => sampleVehicle(script, { make: 'Maruti', model: 'Swift' }));
  const till = await device(garage.staff.advisor);
  async function pickOctavia() {
    await till.fill({ [SEARCH]: 'KT19 RVA' });
    await till.tap(/^Register vehicle/);
    await till.fill({ Make: 'ško' });
    await till.tap('Skoda');
    await till.tap('Choose a model');
    await till.fill({ 'Search or type a model': 'oct' });
    await till.tap('Octavia');
    await expect(till.field('Model')).toHaveValue('Octavia');
  }
  await pickOctavia();
  await till.connection('offline');
  await till.restart();
  await pickOctavia();

  await till.tap('Choose a make');
  await till.fill({ 'Search or type a make': 'mar' });
  await till.look('make-picker');
  await till.tap('Maruti');
  await till.fill({ Model: 'sw' });
  await expect(till.button('Swift')).toBeVisible();
});

test('a vehicle that is due for service gets a ready message', async ({ device, garage }) => {
  await garage.seed(script => {
    const customerId = sampleCustomer(script, { phone: '(415) 555-0132' }).id;
    sampleVehicle(script, { customerId, odometer: 84_210 });
    sampleVehicle(script, {
      plate: 'MX70 LPD',
      customerId: sampleCustomer(script, { name: 'City Couriers', email: 'fleet@city.example' }).id,
      nextService: { day: addDays(script.ctx.day, -9) },
    });
  });
  const till = await device(garage.staff.advisor);
  await till.lookUp('ab12cd');
  await till.tap(/^Next service/);
  await till.tap('12 months');
  await till.tap('+10,000 km');
  await expect(till.field('Or at odometer')).toHaveValue('94210');
  await till.look('next-service');
  await till.fill({ 'Or at odometer': '85000' });
  await till.tap('Save');
  await till.sees('Due soon');

  await till.home();
  await till.tap('Clear search');
  await till.tap('Due for service 2');
  await till.tap('Message Elm Farm');
  await till.sees(/^Contacted /);
  expect(decodeURIComponent(await till.page.locator('#opened').innerText())).toMatch(
    /^sms:4155550132\?body=Hello Elm Farm, your Toyota Hilux AB12 CD is due .* or 85,000 km/,
  );
  await till.look('service-due');
  await till.tap('Not contacted · 1');
  await expect(till.button(/^(Call|E-mail) /)).toHaveAccessibleName('E-mail City Couriers');
});

test('a cashier finds a customer and sees their account, but no desk actions', async ({ device, garage }) => {
  await garage.seed(script => {
    const shift = sampleShift(script);
    const { id: customerId } = sampleCustomer(script, {
      name: 'Северная транспортная компания «Большая Медведица»',
      email: 'accounts.payable.department@severnaya-transportnaya-kompaniya.example',
    });
    const vehicle = sampleVehicle(script, { customerId });
    sampleDebt(script, shift, vehicle, 123_456_789);
    const { order } = sampleVisit(script, vehicle, 9000);
    script.run(ctx => collectDues(ctx, { customerId, shift, order, tenders: [{ tender: 'card', amount: 5000 }] }));
  });
  const till = await device(garage.staff.cashier);
  await till.tab('Settings');
  await till.tap(/^Customers/);
  await till.fill({ 'Name or phone': 'МЕДВЕД' });
  await till.look('customers-long');
  await till.tap(/^Северная/);
  await till.seesRow('Dues', '$1,234,567.89');
  await till.seesRow('Deposit held', '$50.00');
  await expect(till.button(/^Sale K7Q-1/)).toBeVisible();
  await expect(till.button(/^(Take Payment|Add vehicle|More)$|Hilux|Invoiced$/)).toHaveCount(0);
  await till.look('customer-cashier');
});

test('a new customer starts from the name that the list did not find', async ({ device, garage }) => {
  const till = await device(garage.staff.advisor);
  await till.tap('Customers');
  await till.fill({ 'Name or phone': 'Ida Elm' });
  await till.sees('Nothing found');
  await till.tap('New Customer');
  await expect(till.field('Name')).toHaveValue('Ida Elm');
});
