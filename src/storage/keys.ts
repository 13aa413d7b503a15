import type { IndexName } from '@baytill/domain';

// The layout of a shop's database. A change here needs a new format and a migration.

export const META_KEY = 'meta';
export const HISTORY_PREFIX = 'r:';
export const RESIDENT_PREFIX = 'w:';
export const INDEX_PREFIX = 'i:';

/** A record outside the working set. */
export const historyKey = (entity: string, id: string) => `${HISTORY_PREFIX}${entity}:${id}`;

/** One queued action. */
export const queueKey = (seq: number) => `q:${seq}`;

/** The table of all records of a resident entity. */
export const residentTable = (entity: string) => `${RESIDENT_PREFIX}${entity}`;

export const indexTable = (index: IndexName, scope = '') => `${INDEX_PREFIX}${index}:${scope}`;

/** Each item's stock level, derived from the `stock` index. */
export const LEVELS_TABLE = `${INDEX_PREFIX}levels`;

/** When each item was last counted. Apart from the levels, which every sale writes and every start reads. */
export const COUNTED_TABLE = `${INDEX_PREFIX}counted`;

/** The records that the server has not shown it holds since its epoch changed. */
export const UNCONFIRMED_TABLE = 'unconfirmed';
