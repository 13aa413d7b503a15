import { type Counters, INDEX_VERSION, type PullReply, type Role, type User } from '@baytill/domain';
import type { KeyValueStore } from '../devices/KeyValueStore';
import { META_KEY } from './keys';

/** Where sync has got to. */
export interface SyncMarks {
  cursor?: string;
  epoch?: string;
  /** What to add to this device's clock to get the server's. */
  clockOffset: number;
  lastSyncAt?: string;
  /** Set until the first pull has brought the whole history. */
  firstPull?: PullReply['firstPull'];
  /** During a later pull from the start: how much of it is done, from 0 to 1. */
  rechecked?: number;
  /** How many stored records the server has not shown that it holds in this epoch. */
  unconfirmed?: number;
  /** The role that last sent those it could. Any still unconfirmed need another role. */
  resentAs?: Role;
  /** Staff as they were before a restore undid their removal or demotion. */
  lostStaff?: User[];
}

/** How many records a restored server lacks that only another role may send. */
export const awaitingOwner = ({ resentAs, unconfirmed = 0 }: SyncMarks) => (resentAs ? unconfirmed : 0);

/** The one small value that every commit rewrites. */
export interface Meta {
  format: number;
  indexVersion: number;
  counters: Counters;
  /** Runs of the queue's sequence numbers, first and last, that may be in use. */
  queue: [number, number][];
  sync: SyncMarks;
}

/** Entry n takes a database from format n + 1 to n + 2. Each must be safe to run again after a crash. */
export type Migration = (store: KeyValueStore, meta: Meta) => Promise<Meta>;
const MIGRATIONS: Migration[] = [];

/** Reads a database's meta, having brought the database up to the present format. */
export async function openMeta(store: KeyValueStore, migrations = MIGRATIONS): Promise<Meta> {
  const format = migrations.length + 1;
  const text = await store.getItem(META_KEY);
  if (text === null) {
    return {
      format,
      indexVersion: INDEX_VERSION,
      counters: {},
      queue: [],
      sync: { clockOffset: 0, firstPull: { stage: 'working_set', done: 0 } },
    };
  }
  let meta: Meta = JSON.parse(text);
  if (meta.format > format) {
    throw new Error('A newer version of Baytill saved this data. Update the app to open it.');
  }
  for (const migrate of migrations.slice(meta.format - 1)) {
    meta = { ...(await migrate(store, meta)), format: meta.format + 1 };
    await store.setItem(META_KEY, JSON.stringify(meta));
  }
  return meta;
}
