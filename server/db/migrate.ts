import { Migrator } from 'kysely';
import * as core from './migrations/001_core';
import * as displays from './migrations/002_displays';
import type { Db } from './tables';

const MIGRATIONS = { '001_core': core, '002_displays': displays };

/** Safe from several instances at once: the migrator takes a lock. */
export async function migrate(db: Db): Promise<void> {
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } }).migrateToLatest();
  if (error) {
    throw error;
  }
}
