import { EventEmitter, once } from 'node:events';
import Fastify from 'fastify';
import { createDatabaseIfMissing, cutConnections, dropDatabase } from '../../dev/stack/database';
import { newDatabaseUrl } from '../../test/support/testBackend';
import { openDatabase } from '../db/connect';
import { openBus } from './bus';

test('a message reaches another instance, before and after its connection is cut', async () => {
  const url = newDatabaseUrl();
  await createDatabaseIfMissing(url);
  const db = await openDatabase(url);
  const { log } = Fastify();
  const [here, there] = await Promise.all([openBus(db, url, log), openBus(db, url, log)]);
  const ear = new EventEmitter();
  const heardAfter = async (act: () => unknown) => (await Promise.all([once(ear, 'heard'), act()]))[0];
  try {
    there.subscribe('bay', message => ear.emit('heard', message));
    here.publish('another topic', 'unheard');
    expect(await heardAfter(() => here.publish('bay', 'one'))).toEqual(['one']);
    expect(await heardAfter(() => cutConnections(url))).toEqual([undefined]);
    expect(await heardAfter(() => here.publish('bay', 'two'))).toEqual(['two']);
  } finally {
    await Promise.all([here.close(), there.close(), db.destroy()]);
    await dropDatabase(url);
  }
});
