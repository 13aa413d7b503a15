import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { type Change, changeKey } from '@baytill/domain';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/stack/database';
import { type Backend, startBackend } from '../../dev/stack/startBackend';
import { selectBalance, selectStock } from '../../src/redux/selectors/records';
import { apiClient, newDatabaseUrl } from '../support/testBackend';
import { dumpOf, phoneOn, readDevice, SAVED_PHONE } from './savedData';

const byKey = (changes: Change[]) => Object.fromEntries(changes.map(change => [changeKey(change), change.record]));

describe.each(readdirSync(__dirname).filter(name => /^\d/.test(name)))('data stored by %s', release => {
  const databaseUrl = newDatabaseUrl();
  let backend: Backend;

  beforeAll(async () => {
    await createDatabaseIfMissing(databaseUrl);
    execFileSync('pg_restore', ['--no-owner', '--single-transaction', `--dbname=${databaseUrl}`, dumpOf(release)]);
    backend = await startBackend({ databaseUrl });
  });

  afterAll(async () => {
    await backend?.stop();
    await dropDatabase(databaseUrl);
  });

  test('opens whole on the device and the server, and its unsent work arrives', async () => {
    const { email, values, records, figures } = readDevice(release);
    const phone = phoneOn(backend);
    values.forEach(([key, value]) => phone.store.values.set(key, value));
    await phone.restart();

    expect(byKey(await phone.everyRecord())).toMatchObject(byKey(records));
    expect(
      records.map(({ record }) => [selectBalance(phone.state, record.id), selectStock(phone.state, record.id)]),
    ).toEqual(figures);
    expect(phone.db.queue).toHaveLength(3);

    const owner = await apiClient(backend, email, SAVED_PHONE);
    await phone.signIn(owner);
    await phone.sync();
    expect(byKey((await owner.pullAll()).changes)).toMatchObject(byKey(records));
    expect(await phone.sell()).toMatchObject({ number: 2 });
  });
});
