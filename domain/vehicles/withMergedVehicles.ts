import type { ById, Change, Vehicle } from '../records';

/**
 * Carries a vehicle's new plate, new owner or deletion to those known to be merged into it.
 * The server would otherwise take the edit for a sign that they are different cars.
 */
export function withMergedVehicles(changes: readonly Change[], vehicles: ById<Vehicle>): Change[] {
  const followers = changes.flatMap(({ entity, record }): Change[] => {
    const was = vehicles.get(record.id);
    if (entity !== 'Vehicle' || !was) {
      return [];
    }
    const edits = {
      ...(record.plateNorm !== was.plateNorm && { plate: record.plate, plateNorm: record.plateNorm }),
      ...(record.customerId !== was.customerId && { customerId: record.customerId }),
      ...(record.deleted && { deleted: true }),
    };
    return Object.keys(edits).length === 0
      ? []
      : [...vehicles.values()]
          .filter(other => other.mergedInto === record.id && !other.deleted)
          .map(other => ({ entity, record: { ...other, ...edits } }));
  });
  return [...changes, ...followers];
}
