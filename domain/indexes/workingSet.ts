import type { Entity } from '../records';

/** What a device needs before it can trade. It holds these in memory, with whatever is still open. */
export const RESIDENT_ENTITIES = [
  'Shop',
  'User',
  'Tax',
  'Category',
  'ModifierGroup',
  'Discount',
  'Item',
  'ServicePackage',
  'Technician',
  'Customer',
  'Vehicle',
  'Resolution',
] as const satisfies readonly Entity[];

const RESIDENT = new Set<string>(RESIDENT_ENTITIES);

export const isResident = (entity: string) => RESIDENT.has(entity);
