import { Migrator } from 'kysely';
import * as core from './migrations/001_core';
import * as displays from './migrations/002_displays';
import * as passkeys from './migrations/003_passkeys';
import * as photos from './migrations/004_photos';
import * as documents from './migrations/005_documents';
import * as imports from './migrations/006_imports';
import * as ledgers from './migrations/007_ledgers';
import type { Db } from './tables';

const MIGRATIONS = {
  '001_core': core,
  '002_displays': displays,
  '003_passkeys': passkeys,
  '004_photos': photos,
  '005_documents': documents,
  '006_imports': imports,
  '007_ledgers': ledgers,
};

/** Safe from several instances at once: the migrator takes a lock. */
export async function migrate(db: Db): Promise<void> {
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } }).migrateToLatest();
  if (error) {
    throw error;
  }
}
