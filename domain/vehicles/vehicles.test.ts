import { randomUUID } from 'node:crypto';
import { sampleCustomer, sampleVehicle } from '../../test/support/deskSamples';
import { sampleScript } from '../../test/support/samples';
import type { Vehicle } from '../records';
import {
  arrangeFleet,
  dueForService,
  findVehicles,
  namesToOffer,
  odometerWarning,
  placeholderPlate,
  saveVehicle,
  serviceStanding,
  survivingVehicle,
  vehicleWithPlate,
  vehicleForm,
} from '.';

const script = sampleScript();
const byId = (...vehicles: Vehicle[]) => new Map(vehicles.map(vehicle => [vehicle.id, vehicle]));
const form = vehicleForm('en-GB', plate => plate === 'TAKEN');
const BLANK = { plate: 'ab-12 cd', customerId: 'c', make: '', model: '', year: '', vin: '', colour: '', odometer: '' };

test('reads a form as people type it', () =>
  expect(form.parse({ ...BLANK, year: ' 2019', vin: 'wvw zzz1kz-6w000001', odometer: '84,210' })).toMatchObject({
    make: null,
    year: 2019,
    vin: 'WVWZZZ1KZ6W000001',
    odometer: 84_210,
  }));

test.each([
  [{ plate: ' - ' }, 'A plate needs letters or digits.'],
  [{ customerId: '' }, 'Choose the owner.'],
  [{ year: '19' }, 'Enter a year, like 2019.'],
  [{ vin: 'WVWZZZ' }, 'A VIN has 17 characters. This has 6.'],
  [{ odometer: '-5' }, 'Enter a whole number.'],
])('refuses %j', (field, message) =>
  expect(form.safeParse({ ...BLANK, ...field }).error?.issues[0]?.message).toBe(message),
);

test('a plate that is taken needs no owner', () =>
  expect(form.safeParse({ ...BLANK, plate: 'TAKEN', customerId: '' }).success).toBe(true));

test('a plate belongs to one vehicle', () => {
  const stored = sampleVehicle(script);
  const details = { plate: 'ab.12-cd', customerId: stored.customerId };
  expect(() => saveVehicle(script.ctx, details, { samePlate: stored })).toThrow('Another vehicle has this plate.');
  const [{ record }] = saveVehicle(script.ctx, details, { stored, samePlate: stored });
  expect(record).toMatchObject({ id: stored.id, plate: 'AB.12-CD', plateNorm: 'AB12CD', model: 'Hilux' });
});

test('a made-up plate is marked until it is replaced', () => {
  const stored = sampleVehicle(script, { plate: placeholderPlate(randomUUID()) });
  const [{ record }] = saveVehicle(script.ctx, { plate: 'KT19 RVA', customerId: stored.customerId }, { stored });
  expect([stored.noPlate, record.noPlate]).toEqual([true, undefined]);
});

test('only a lower odometer warns', () =>
  expect(['84,209', '84210', '', 'x'].map(text => odometerWarning(text, 84_210, script.shop))).toEqual([
    'Lower than the last reading, 84,210 km.',
    null,
    null,
    null,
  ]));

test('merged and deleted vehicles are never listed, and a merged id leads to its survivor', () => {
  const first = sampleVehicle(script);
  const second = sampleVehicle(script, { mergedInto: first.id });
  const all = byId(second, first, { ...sampleVehicle(script, { plate: 'GONE 1' }), deleted: true });
  const fleet = arrangeFleet(all);
  expect(fleet.listed).toEqual([first]);
  expect(['ab-12 cd', 'GONE 1'].map(plate => vehicleWithPlate(fleet, plate))).toEqual([first, undefined]);
  expect(fleet.mergedIds.get(first.id)).toEqual([second.id]);
  expect(survivingVehicle(all, second.id)).toBe(first);
  expect(survivingVehicle(byId(second), second.id)).toBe(second);
});

test("a search gives the whole plate, then longer ones, then its owners' vehicles", () => {
  const owner = sampleCustomer(script, { name: 'AB1 Cabs' });
  const owned = sampleVehicle(script, { plate: 'ZZ9', customerId: owner.id });
  const [longer, whole, other] = ['AB12', 'AB-1', 'CD3'].map(plate => sampleVehicle(script, { plate }));
  expect(findVehicles(arrangeFleet(byId(owned, longer, whole, other)), 'ab 1', [owner])).toEqual([
    whole,
    longer,
    owned,
  ]);
});

describe('the next service', () => {
  const today = '2027-03-01';
  const planned = (nextService: Vehicle['nextService']) => sampleVehicle(script, { odometer: 50_000, nextService });

  test.each([
    [null, null],
    [{ day: '2027-04-01' }, 'later'],
    [{ day: '2027-03-31' }, 'due'],
    [{ day: today }, 'due'],
    [{ day: '2027-02-28', odometer: 90_000 }, 'overdue'],
    [{ day: '2028-01-01', odometer: 51_000 }, 'due'],
    [{ odometer: 49_999 }, 'overdue'],
  ])('at %j is %s', (next, standing) => expect(serviceStanding(planned(next), today)).toBe(standing));

  test('lists what is coming before what has lapsed', () => {
    const all = ['2025-01-01', '2027-02-20', '2027-03-20', '2027-03-02', '2028-01-01'].map(day => planned({ day }));
    expect(dueForService(all, today)).toEqual(all.slice(0, 4).reverse());
  });
});

test("offers the shop's own makes first, once each, in the catalogue's spelling", () =>
  expect(namesToOffer(['toyota', 'Maruti', null, 'Maruti'], ['Audi', 'Toyota'])).toEqual(['Maruti', 'Toyota', 'Audi']));
