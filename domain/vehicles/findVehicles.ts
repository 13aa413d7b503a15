import type { Customer, Vehicle } from '../records';
import { createSearch } from '../search';
import { normalisePlate } from './plates';

/** A shop's vehicles. Look-ups scan them: every check-in changes one, and a scan costs far less than a new index. */
interface Fleet {
  /** Neither deleted nor merged into another. */
  listed: readonly Vehicle[];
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

export function arrangeFleet(byId: Record<string, Vehicle>): Fleet {
  const all = Object.values(byId);
  const mergedIds = new Map<string, string[]>();
  for (const { id } of all.filter(vehicle => vehicle.mergedInto)) {
    const survivorId = survivingVehicle(byId, id)!.id;
    mergedIds.set(survivorId, [...(mergedIds.get(survivorId) ?? []), id]);
  }
  return { listed: all.filter(vehicle => !vehicle.mergedInto && !vehicle.deleted), mergedIds };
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
  if (!normalisePlate(query)) {
    return fleet.listed;
  }
  const exact = vehicleWithPlate(fleet, query);
  const containing = byPlateText(fleet.listed, query).filter(vehicle => vehicle !== exact);
  const byPlate = (exact ? [exact] : []).concat(containing);
  if (owners.length === 0) {
    return byPlate;
  }
  const places = new Map(owners.slice(0, MOST_OWNERS).map(({ id }, place) => [id, place]));
  const isOwned = ({ customerId }: Vehicle) => places.has(customerId);
  const counted = new Set(byPlate.filter(isOwned));
  const owned = fleet.listed.filter(vehicle => isOwned(vehicle) && !counted.has(vehicle));
  return byPlate.concat(owned.sort((a, b) => places.get(a.customerId)! - places.get(b.customerId)!));
}
