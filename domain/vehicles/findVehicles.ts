import { groupBy } from '../lists';
import type { ById, Customer, Vehicle } from '../records';
import { createSearch } from '../search';
import { normalisePlate } from './plates';

/** A shop's vehicles. */
interface Fleet {
  /** Neither deleted nor merged into another. */
  listed: readonly Vehicle[];
  /** By a survivor's id: the ids of those merged into it. */
  mergedIds: ReadonlyMap<string, readonly string[]>;
  /** Every check-in changes a vehicle, so they are not grouped by owner until this is first asked. */
  ownedBy(customerId: string): readonly Vehicle[];
}

const NONE: readonly Vehicle[] = [];

/** The vehicle that stands for this id once the server has merged a plate that two devices registered. */
export function survivingVehicle(byId: ById<Vehicle>, id: string): Vehicle | undefined {
  const passed = new Set<Vehicle>();
  let vehicle = byId.get(id);
  while (vehicle?.mergedInto && !passed.has(vehicle)) {
    passed.add(vehicle);
    vehicle = byId.get(vehicle.mergedInto) ?? vehicle;
  }
  return vehicle;
}

export function arrangeFleet(byId: ById<Vehicle>): Fleet {
  const all = [...byId.values()];
  const mergedIds = new Map<string, string[]>();
  for (const { id } of all.filter(vehicle => vehicle.mergedInto)) {
    const survivorId = survivingVehicle(byId, id)!.id;
    mergedIds.set(survivorId, [...(mergedIds.get(survivorId) ?? []), id]);
  }
  const listed = all.filter(vehicle => !vehicle.mergedInto && !vehicle.deleted);
  let byOwner: Map<string, Vehicle[]> | undefined;
  const ownedBy = (id: string) => (byOwner ??= groupBy(listed, vehicle => vehicle.customerId)).get(id) ?? NONE;
  return { listed, mergedIds, ownedBy };
}

/** The plate may be written in any way. */
export function vehicleWithPlate({ listed }: Fleet, plate: string): Vehicle | undefined {
  const plateNorm = normalisePlate(plate);
  return listed.find(vehicle => vehicle.plateNorm === plateNorm);
}

const byPlateText = createSearch<Vehicle>(({ plate }) => [plate]);

/** A first letter finds thousands of customers, whose vehicles nobody would scroll to. */
const MOST_OWNERS = 300;

/** The very plate first, then plates that contain the query, then the vehicles of the customers that it found. */
export function findVehicles(fleet: Fleet, query: string, owners: readonly Customer[]): readonly Vehicle[] {
  const plateNorm = normalisePlate(query);
  if (!plateNorm) {
    return fleet.listed;
  }
  const containing = byPlateText(fleet.listed, query);
  const exact = containing.find(vehicle => vehicle.plateNorm === plateNorm);
  const byPlate = exact ? [exact].concat(containing.filter(vehicle => vehicle !== exact)) : containing;
  const owned = new Set(owners.slice(0, MOST_OWNERS).flatMap(({ id }) => fleet.ownedBy(id)));
  byPlate.forEach(vehicle => owned.delete(vehicle));
  return byPlate.concat([...owned]);
}
