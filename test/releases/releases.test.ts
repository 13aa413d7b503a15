import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { type Change, changeKey } from '@baytill/domain';
import { createDatabaseIfMissing, dropDatabase, runSql } from '../../dev/stack/database';
import { type Backend, startBackend } from '../../dev/stack/startBackend';
import { selectQueue } from '../../src/redux/selectors/sync';
import { provePin, unlockTill } from '../../src/redux/thunks/people';
import { apiClient, newDatabaseUrl } from '../support/testBackend';
import { until } from '../support/until';
import { dumpOf, readDevice, SAVED_PIN } from './savedData';
import { startPhone } from './startPhone';

const byKey = (changes: Change[]) => Object.fromEntries(changes.map(change => [changeKey(change), change.record]));

describe.each(readdirSync(__dirname).filter(name => /^\d/.test(name)))('data stored by %s', release => {
  const databaseUrl = newDatabaseUrl();
  let backend: Backend;

  beforeAll(async () => {
    await createDatabaseIfMissing(databaseUrl);
    execFileSync('pg_restore', ['--no-owner', '--single-transaction', `--dbname=${databaseUrl}`, dumpOf(release)]);
    backend = await startBackend({ databaseUrl });
    // The saved session would have lapsed from disuse.
    await runSql(databaseUrl, 'update sessions set last_used_at = now()');
  });

  afterAll(async () => {
    await backend?.stop();
    await dropDatabase(databaseUrl);
  });

  test('opens whole on the device and the server, and its unfinished and unsent work arrives', async () => {
    const { disk, records, figures, slices } = readDevice(release);
    const phone = await startPhone(disk);
    const { dispatch, getState } = phone;
    expect(getState()).toMatchObject({ ...slices, session: { phase: 'locked' } });
    expect(byKey(await phone.everyRecord())).toMatchObject(byKey(records));
    expect(phone.figuresOf(records)).toEqual(figures);
    expect(selectQueue(getState())).toHaveLength(3);

    const { id, email } = slices.profile.account;
    await dispatch(unlockTill(await dispatch(provePin(id, SAVED_PIN))));
    const sale = await phone.finishSale({ tender: 'cash', amount: 1000 });
    phone.connect(backend.serverUrl);
    await until(async () => selectQueue(getState()).length === 0).finally(phone.stop);

    const owner = await apiClient(backend, email);
    expect(byKey((await owner.pullAll()).changes)).toMatchObject({
      ...byKey(records),
      [`Sale:${sale.id}`]: { number: 2, paid: 2500 },
    });
  });
});
