import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { openShift, printerForm, saveCustomer } from '@baytill/domain';
import { playDemoShop } from '../../dev/seed/demo';
import { dropDatabase } from '../../dev/stack/database';
import { type Backend, startBackend } from '../../dev/stack/startBackend';
import { version } from '../../package.json';
import { exitWith } from '../../server/exitWith';
import { selectHistoryLoaded } from '../../src/redux/selectors/sync';
import { pairingChanged } from '../../src/redux/slices/pairingsSlice';
import { printerChanged } from '../../src/redux/slices/printerSlice';
import { PERSISTED } from '../../src/redux/stores/rootReducer';
import { editCart } from '../../src/redux/thunks/cart';
import { holdTenders } from '../../src/redux/thunks/checkout';
import { commit } from '../../src/redux/thunks/commit';
import { setOwnPin } from '../../src/redux/thunks/people';
import { chooseShift } from '../../src/redux/thunks/shifts';
import { requestPasscode, signIn } from '../../src/redux/thunks/signIn';
import { ENTITIES, sampleAction } from '../support/everyEntity';
import { sampleLine } from '../support/samples';
import { newDatabaseUrl, newTestShop, quickClient } from '../support/testBackend';
import { until } from '../support/until';
import { dumpOf, SAVED_PIN, writeDevice } from './savedData';
import { startPhone } from './startPhone';

const PRINTER = {
  host: '192.0.2.1',
  port: '9100',
  columns: 42,
  make: 'epson',
  printAfterSale: true,
  opensDrawer: true,
};

/** Makes a shop with every kind of record, and gives the disk of a phone that has pulled it. */
async function syncedDisk(backend: Backend) {
  const { staff, seed } = await newTestShop(backend);
  await seed(script => playDemoShop(script, staff, 10));
  const owner = await quickClient(backend, staff.owner);
  for (const entity of ENTITIES) {
    await owner.push(sampleAction(entity, owner));
  }
  const { email } = staff.owner;
  const { connect, dispatch, getState, stop } = await startPhone();
  connect(backend.serverUrl);
  const passcode = await backend.mail.passcodeAfter(email, () => dispatch(requestPasscode(email)));
  await dispatch(signIn({ email, passcode }));
  await until(async () => selectHistoryLoaded(getState()));
  return stop();
}

/** Saves what this release's server stores, and a phone with unsent work, a half-paid cart, settings and a PIN. */
async function save(backend: Backend) {
  const phone = await startPhone(await syncedDisk(backend));
  execFileSync('pg_dump', ['--format=custom', '--no-owner', `--file=${dumpOf(version)}`, backend.databaseUrl]);

  const { dispatch, getState } = phone;
  const [shift] = await dispatch(commit(ctx => openShift(ctx, 5000, undefined)));
  const [customer] = await dispatch(commit(ctx => saveCustomer(ctx, { name: 'Added offline' })));
  dispatch(chooseShift(shift.record.id));
  dispatch(editCart(() => ({ lines: [sampleLine(1000)], customerId: customer.record.id })));
  await phone.finishSale({ tender: 'on_account', amount: 1000 });
  dispatch(editCart(() => ({ lines: [sampleLine(2500)] })));
  await dispatch(holdTenders(phone.checkout(), [{ tender: 'card', amount: 1500 }]));
  dispatch(printerChanged(printerForm.parse(PRINTER)));
  dispatch(pairingChanged({ asTill: randomUUID() }));
  await dispatch(setOwnPin(SAVED_PIN));

  const records = await phone.everyRecord();
  const slices = Object.fromEntries(PERSISTED.map(({ reducerPath }) => [reducerPath, getState()[reducerPath]]));
  writeDevice(version, { records, figures: phone.figuresOf(records), slices, disk: await phone.stop() });
}

// Fails if the folder exists: a release's data is never saved over.
mkdirSync(path.dirname(dumpOf(version)));
startBackend({ databaseUrl: newDatabaseUrl() })
  .then(backend => save(backend).finally(() => backend.stop().then(() => dropDatabase(backend.databaseUrl))))
  .catch(exitWith);
