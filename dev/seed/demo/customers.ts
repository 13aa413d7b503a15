import { type CustomerDetails, foldText, saveCustomer, saveVehicle } from '@baytill/domain';
import type { Garage } from './Garage';

/** Firms with an account. Each runs one model, and `plate` is that of its first vehicle. */
export const FLEETS = {
  'Northside Cabs': { model: 'Skoda Octavia', size: 7, plate: 'KT19 RVA', address: '2 Station Approach' },
  'City Couriers': { model: 'Ford Transit', size: 6, plate: 'MX70 LPD', address: 'Unit 9, Dockside Estate' },
  'Elm Farm': { model: 'Toyota Hilux', size: 3, plate: 'AB12 CD', address: 'Elm Lane' },
};

export const FIRST_NAMES =
  'Aisha Ben Carmen Dmitri Elena Femi Grace Hugo Ingrid José Kenji Leila Mateo Nora Owen Paula Ravi Sofia Tomás Uma Viktor Wendy Zoë';
export const LAST_NAMES =
  "Abbott Becker Chen Diallo Evans Fischer García Haddad Ito Jensen Kowalski Larsen Müller Nguyen O'Brien Patel Quinn Rossi Silva";
export const MODELS = [
  ...['Toyota Corolla', 'Toyota RAV4', 'Honda Civic', 'Ford Focus', 'Ford Fiesta', 'Volkswagen Golf', 'Mazda CX-5'],
  ...['Nissan Qashqai', 'Hyundai Tucson', 'Kia Sportage', 'BMW 320d', 'Audi A3', 'Subaru Outback', 'Volvo XC60'],
];
const COLOURS = ['White', 'Silver', 'Grey', 'Black', 'Blue', 'Red'];
const PEOPLE = 90;

function addCustomer(garage: Garage, details: CustomerDetails): string {
  // Numbers from 555-0100 to 555-0199 are kept for fiction.
  const phone = `(207) 555-0${100 + garage.all('Customer').length}`;
  const email = `${foldText(details.name)}@example.com`;
  return garage.as('advisor', ctx => saveCustomer(ctx, { ...details, phone, email }));
}

export function addVehicle(
  garage: Garage,
  customerId: string,
  title: string,
  plate = garage.dice.like('AB12 CDE'),
): void {
  const { dice } = garage;
  const [make, model] = title.split(' ');
  const age = dice.between(2, 12);
  const details = {
    customerId,
    plate,
    make,
    model,
    colour: dice.pick(COLOURS),
    odometer: age * dice.between(9000, 16_000),
  };
  garage.as('advisor', ctx => saveVehicle(ctx, { ...details, year: Number(ctx.day.slice(0, 4)) - age }));
}

export function registerCustomers(garage: Garage): void {
  for (const [name, { model, size, plate, address }] of Object.entries(FLEETS)) {
    const customerId = addCustomer(garage, { name, address, notes: 'Trade account. Pays monthly by transfer.' });
    for (let index = 0; index < size; index++) {
      addVehicle(garage, customerId, model, index === 0 ? plate : undefined);
    }
  }
  // The two lists' lengths share no factor, so no name comes twice.
  const [firsts, lasts] = [FIRST_NAMES.split(' '), LAST_NAMES.split(' ')];
  for (let index = 0; index < PEOPLE; index++) {
    const customerId = addCustomer(garage, { name: `${firsts[index % firsts.length]} ${lasts[index % lasts.length]}` });
    do {
      addVehicle(garage, customerId, garage.dice.pick(MODELS));
    } while (garage.dice.chance(0.15));
  }
}
