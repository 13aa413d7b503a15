import {
  adjustDues,
  type Customer,
  dotted,
  formatMoney,
  IMPORT_FIELDS,
  normalisePlate,
  saveVehicle,
  type Vehicle,
} from '@baytill/domain';
import type { Db } from '../../db/tables';
import { readDues } from '../../ledger/accounts';
import { allRecords } from '../../sync/scanRecords';
import { eachInTurns } from '../../inTurns';
import { matchKey, Namesakes } from '../Namesakes';
import type { CustomerRow, VehicleRow } from '../read/customers';
import { differences, type Edit } from './edits';
import type { Plan } from './Plan';

/** Decides who each row is: the customer that it was exported from or imported as, or else the one namesake that fits. */
async function matchCustomers(plan: Plan, stored: Map<string, Customer>) {
  const free = new Namesakes<Customer>(plan.ctx.shop.locale);
  await eachInTurns([...stored.values()], customer => customer.deleted || free.add(customer));
  const ownId = (row: CustomerRow) =>
    plan.idOf('Customer', row.reference ? matchKey(`${row.reference} ${row.name}`) : free.identityOf(row));

  const ids = new Map<CustomerRow, string>();
  const taken = new Set<string>();
  function claim(row: CustomerRow, id: string) {
    if (!taken.has(id)) {
      taken.add(id);
      ids.set(row, id);
    }
    return stored.has(id) && free.remove(stored.get(id)!);
  }

  await eachInTurns(plan.reading.customers, row => {
    const known = stored.get(row.reference ?? '') ?? stored.get(ownId(row));
    return known && !known.deleted && claim(row, known.id);
  });
  await eachInTurns(plan.reading.customers, row => {
    const [only, another] = ids.has(row) ? [] : free.find(row);
    return ids.has(row) || another || claim(row, only?.id ?? ownId(row));
  });
  return ids;
}

async function vehiclePlanner(db: Db, plan: Plan, customers: Map<string, Customer>) {
  const byId = new Map<string, Vehicle>();
  const byPlate = new Map<string, Vehicle>();
  await eachInTurns(await allRecords(db, plan.ctx.shop.id, 'Vehicle'), vehicle => {
    byId.set(vehicle.id, vehicle);
    return vehicle.deleted || vehicle.mergedInto || byPlate.set(vehicle.plateNorm, vehicle);
  });

  /** An imported vehicle whose plate was put right since is still that row's. Another owner's is passed over. */
  function idFor(plateNorm: string, customerId: string, attempt = 0): string {
    const id = plan.idOf('Vehicle', plateNorm, attempt);
    const earlier = byId.get(id);
    const fits = !earlier || (!earlier.deleted && earlier.customerId === customerId);
    return fits ? id : idFor(plateNorm, customerId, attempt + 1);
  }

  return ({ row, plate, odometer, nextService, ...details }: VehicleRow, customerId: string): [string, Edit][] => {
    const id = byPlate.get(normalisePlate(plate))?.id ?? idFor(normalisePlate(plate), customerId);
    const stored = byId.get(id);
    if (stored && stored.customerId !== customerId) {
      const owner = customers.get(stored.customerId)?.name ?? 'another customer';
      plan.problem(row, `The plate “${plate}” is already ${owner}'s. The customer comes in without it.`);
      return [];
    }
    const edit: Edit<'Vehicle'> = {
      entity: 'Vehicle',
      id,
      // Check-ins move the odometer and the next service on, and a file must not set them back.
      fields: { ...details, odometer: (odometer ?? -1) > (stored?.odometer ?? -1) ? odometer : undefined },
      ifNew: { ...saveVehicle(plan.ctx, { plate, customerId })[0].record, nextService },
    };
    if (!stored) {
      plan.count('Vehicle');
    }
    return stored && differences(edit, stored).length === 0 ? [] : [[plate, edit]];
  };
}

/** Dues open an account. Where there is one already, the file may or may not include it, so nothing is added. */
async function duesPlanner(db: Db, plan: Plan) {
  const { shop } = plan.ctx;
  const accounts = await readDues(db, shop);
  const adjusted = new Map((await allRecords(db, shop.id, 'Adjustment')).map(({ id, amount }) => [id, amount]));

  return ({ row, name, dues }: CustomerRow, customerId: string): [string, Edit][] => {
    const id = plan.idOf('Adjustment', customerId);
    const owed = accounts.get(customerId);
    if (!dues || dues === adjusted.get(id) || dues === owed) {
      return [];
    }
    if (owed !== undefined) {
      const [here, there] = [owed, dues].map(amount => formatMoney(amount, shop));
      plan.problem(
        row,
        `${name} already has an account, with dues of ${here}. The file's ${there} is left out. To change it, adjust their dues.`,
      );
      return [];
    }
    plan.count('Adjustment');
    const [opening] = adjustDues(plan.ctx, { id, customerId, amount: dues, reason: 'Opening dues' });
    return [['Opening dues', { entity: 'Adjustment', id, fields: {}, ifNew: opening!.record }]];
  };
}

export async function planCustomers(db: Db, plan: Plan): Promise<void> {
  const shopId = plan.ctx.shop.id;
  const stored = new Map((await allRecords(db, shopId, 'Customer')).map(customer => [customer.id, customer]));
  const ids = await matchCustomers(plan, stored);
  const planVehicle = await vehiclePlanner(db, plan, stored);
  const planDues = await duesPlanner(db, plan);

  await eachInTurns(plan.reading.customers, customer => {
    const { row, name, phone, email, address, taxNumber, taxExempt, notes, dues, vehicles } = customer;
    const id = ids.get(customer);
    if (!id) {
      return plan.skip(
        row,
        name,
        `Your shop has several customers named ${name}. Add a phone number to say which this is.`,
      );
    }
    const fields = { name, phone, email, address, taxNumber, taxExempt, notes, deleted: false };
    const others = [...vehicles.flatMap(vehicle => planVehicle(vehicle, id)), ...planDues(customer, id)];
    const detail = dotted(phone, ...vehicles.slice(0, 5).map(({ plate }) => plate));
    const edit: Edit<'Customer'> = { entity: 'Customer', id, fields, ifNew: { shopId } };
    plan.take({ row, name, detail, amount: dues }, edit, stored.get(id), others, IMPORT_FIELDS.customers);
  });
}
