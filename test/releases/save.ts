import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { playDemoShop } from '../../dev/seed/demo';
import { dropDatabase } from '../../dev/stack/database';
import { type Backend, startBackend } from '../../dev/stack/startBackend';
import { version } from '../../package.json';
import { exitWith } from '../../server/exitWith';
import { selectBalance, selectStock } from '../../src/redux/selectors/records';
import { ENTITIES, sampleAction } from '../support/everyEntity';
import { apiClient, newDatabaseUrl, newTestShop } from '../support/testBackend';
import { dumpOf, phoneOn, SAVED_PHONE, writeDevice } from './savedData';

/** Saves a shop with every kind of record, as this release's server and a device with unsent work store it. */
async function save(backend: Backend) {
  const { staff, seed } = await newTestShop(backend);
  await seed(script => playDemoShop(script, staff, 10));
  const owner = await apiClient(backend, staff.owner.email, SAVED_PHONE);
  for (const entity of ENTITIES) {
    await owner.push(sampleAction(entity, owner));
  }
  const phone = await phoneOn(backend).signIn(owner);
  await phone.sync();
  execFileSync('pg_dump', ['--format=custom', '--no-owner', `--file=${dumpOf(version)}`, backend.databaseUrl]);

  await phone.openShift();
  const customer = await phone.save('Customer', { name: 'Added offline' });
  await phone.sell({ customer, tenders: [{ tender: 'on_account', amount: 1000 }] });
  const records = await phone.everyRecord();
  writeDevice(version, {
    email: staff.owner.email,
    values: [...phone.store.values],
    records,
    figures: records.map(({ record }) => [selectBalance(phone.state, record.id), selectStock(phone.state, record.id)]),
  });
}

// Fails if the folder exists: a release's data is never saved over.
mkdirSync(path.dirname(dumpOf(version)));
startBackend({ databaseUrl: newDatabaseUrl() })
  .then(backend => save(backend).finally(() => backend.stop().then(() => dropDatabase(backend.databaseUrl))))
  .catch(exitWith);
