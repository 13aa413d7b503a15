import type { Entity, Records } from '../../records';

/** A record that an action has just put in place, with the version that it replaced. */
export type Written<E extends Entity = Entity> = {
  [K in E]: { entity: K; record: Records[K]; before: Records[K] | undefined };
}[E];
