import type { Customer, Vehicle } from '../records';
import { createSearch } from '../search';
import { normalisePlate } from './plates';

/** A shop's vehicles, arranged to be looked up. */
export interface Fleet {
  /** Neither deleted nor merged into another. */
  listed: readonly Vehicle[];
  byPlate: ReadonlyMap<string, Vehicle>;
  byOwner: ReadonlyMap<string, readonly Vehicle[]>;
  /** By a survivor's id: the ids of those merged into it. */
  mergedIds: ReadonlyMap<string, readonly string[]>;
}

/** The vehicle that stands for this id once the server has merged a plate that two devices registered. */
export function survivingVehicle(byId: Record<string, Vehicle>, id: string): Vehicle | undefined {
  const passed = new Set<Vehicle>();
  let vehicle = byId[id];
  while (vehicle?.mergedInto && !passed.has(vehicle)) {
    passed.add(vehicle);
    vehicle = byId[vehicle.mergedInto] ?? vehicle;
  }
  return vehicle;
}

function append<T>(groups: Map<string, T[]>, key: string, entry: T) {
  const group = groups.get(key) ?? [];
  group.push(entry);
  groups.set(key, group);
}

export function arrangeFleet(byId: Record<string, Vehicle>): Fleet {
  const listed: Vehicle[] = [];
  const byPlate = new Map<string, Vehicle>();
  const byOwner = new Map<string, Vehicle[]>();
  const mergedIds = new Map<string, string[]>();
  for (const vehicle of Object.values(byId)) {
    if (vehicle.mergedInto) {
      append(mergedIds, survivingVehicle(byId, vehicle.id)!.id, vehicle.id);
    } else if (!vehicle.deleted) {
      listed.push(vehicle);
      byPlate.set(vehicle.plateNorm, vehicle);
      append(byOwner, vehicle.customerId, vehicle);
    }
  }
  return { listed, byPlate, byOwner, mergedIds };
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
  const exact = fleet.byPlate.get(plateNorm);
  const containing = byPlateText(fleet.listed, query).filter(vehicle => vehicle !== exact);
  const owned = owners.slice(0, MOST_OWNERS).flatMap(({ id }) => fleet.byOwner.get(id) ?? []);
  const counted = new Set([exact, ...byPlateText(owned, query)]);
  return (exact ? [exact] : []).concat(
    containing,
    owned.filter(vehicle => !counted.has(vehicle)),
  );
}
