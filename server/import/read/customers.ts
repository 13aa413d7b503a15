import {
  type CustomerDetails,
  customerForm,
  LIMITS,
  normalisePlate,
  typed,
  type Vehicle,
  type VehicleDetails,
  vehicleForm,
} from '@baytill/domain';
import { z } from 'zod';
import { cellText } from '../../sheets/cells';
import type { TableRow } from '../../sheets/readTable';
import { matchKey, Namesakes } from '../Namesakes';
import { phoneColumns } from './columns';
import { RowCells, type Sheet, SKIPPED } from './RowCells';

export type VehicleRow = Omit<VehicleDetails, 'customerId'> & Pick<Vehicle, 'nextService'> & { row: number };

/** A customer, from all of their rows. A field is undefined where the file does not say. */
export interface CustomerRow extends CustomerDetails {
  row: number;
  /** Tells customers of one name apart. */
  reference?: string;
  dues?: number;
  vehicles: VehicleRow[];
}

type Cells = RowCells<'customers'>;

const vehicleRules = vehicleForm('en', () => false).shape;
// 01/02/2027 is a different day in different countries.
const isoDay = z.iso.date('Write it as year-month-day, like 2027-03-31.');

function readVehicle(cells: Cells): VehicleRow | undefined {
  cells.outcome = 'The customer comes in without this vehicle.';
  if (!cells.raw('plate') && (cells.raw('make') || cells.raw('model') || cells.raw('vin'))) {
    return cells.report('The vehicle has no plate.');
  }
  const plate = cells.code('plate', vehicleRules.plate);
  if (!plate) {
    return undefined;
  }
  cells.outcome = 'The vehicle comes in without it.';
  const day = cells.parsed('serviceDay', isoDay);
  const odometer = cells.figure('serviceOdometer', 0, LIMITS.odometer);
  return {
    row: cells.row,
    plate: plate.toUpperCase(),
    make: cells.label('make'),
    model: cells.label('model'),
    year: cells.parsed('year', vehicleRules.year),
    vin: cells.parsed('vin', vehicleRules.vin),
    colour: cells.label('colour'),
    odometer: cells.figure('odometer', 0, LIMITS.odometer),
    nextService: day || odometer ? { day, odometer } : undefined,
  };
}

function readCustomer(cells: Cells): CustomerRow | undefined {
  const person = `${cells.raw('name')} ${cells.raw('lastName')}`.trim();
  const company = cells.raw('company');
  const fullName = person && company && person !== company ? `${company} (${person})` : person || company;
  const name = fullName ? cells.parsed('name', typed.label, fullName) : cells.report('There is no name.');
  if (!name) {
    return undefined;
  }
  cells.outcome = 'The customer comes in without it.';
  const address = [cells.lines('address'), `${cells.raw('town')} ${cells.raw('postcode')}`.trim()];
  return {
    row: cells.row,
    name,
    phone: cells.code('phone', customerForm.shape.phone),
    email: cells.parsed('email', typed.email),
    address: cells.parsed('address', typed.text, address.filter(Boolean).join('\n')),
    taxNumber: cells.code('taxNumber'),
    taxExempt: cells.yesOrNo('taxExempt'),
    notes: cells.lines('notes'),
    reference: cells.label('reference'),
    dues: cells.amount('dues', true) || undefined,
    vehicles: [],
  };
}

/** A customer has a row for each vehicle. Later rows fill in what the first left blank. */
export function readCustomers(sheet: Sheet<'customers'>, rows: TableRow[], locale: string): CustomerRow[] {
  const customers: CustomerRow[] = [];
  const namesakes = new Namesakes<CustomerRow>(locale);
  const byReference = new Map<string, CustomerRow>();
  const plateOwners = new Map<string, CustomerRow>();

  function join(cells: Cells, customer: CustomerRow): CustomerRow | undefined {
    const reference = customer.reference && matchKey(`${customer.reference}\n${customer.name}`);
    const [earlier, another] = reference ? [byReference.get(reference)] : namesakes.find(customer);
    if (earlier && another) {
      cells.outcome = SKIPPED;
      return cells.report(
        `Rows ${earlier.row} and ${another.row} are both named ${customer.name}. Add a phone number to say which this is.`,
      );
    }
    if (!earlier) {
      customers.push(customer);
      namesakes.add(customer);
      byReference.set(reference ?? '', customer);
      return customer;
    }
    if (earlier.dues && customer.dues) {
      cells.outcome = 'Put all that they owe in one row. Only the first amount comes in.';
      cells.report(`${earlier.name} has dues in an earlier row too.`);
    }
    namesakes.remove(earlier);
    const blanks = Object.entries(customer).filter(([field]) => earlier[field as keyof CustomerRow] === undefined);
    namesakes.add(Object.assign(earlier, Object.fromEntries(blanks)));
    return earlier;
  }

  const phonesAt = phoneColumns(sheet.headings);
  for (const row of rows) {
    const cells = new RowCells(sheet, row);
    // Someone with no mobile may have a landline in another column.
    if (cells.has('phone') && !cells.raw('phone')) {
      row.cells[sheet.columns.phone!] = phonesAt.map(at => row.cells[at]).find(cell => cellText(cell)) ?? '';
    }
    const read = cells.isAligned() && readCustomer(cells);
    const customer = read && join(cells, read);
    const vehicle = customer && readVehicle(cells);
    if (vehicle) {
      const owner = plateOwners.get(normalisePlate(vehicle.plate));
      if (owner) {
        cells.outcome = owner === customer ? 'It comes in once.' : `${customer.name} comes in without it.`;
        cells.refuse('plate', `is already ${owner.name}'s`);
      } else {
        plateOwners.set(normalisePlate(vehicle.plate), customer);
        customer.vehicles.push(vehicle);
      }
    }
  }
  return customers;
}
