import { type Change, type Tender } from '@baytill/domain';
import type { Devices } from '../../src/devices/Devices';
import { CART, selectCheckout } from '../../src/redux/selectors/checkout';
import { selectBalance, selectStock } from '../../src/redux/selectors/records';
import { selectShop } from '../../src/redux/selectors/session';
import { buildStore } from '../../src/redux/stores/buildStore';
import { finishPayment } from '../../src/redux/thunks/checkout';
import { listRecords } from '../../src/storage/wholeShop';
import { memoryDevices } from '../support/memoryDevices';
import { MemoryStore } from '../support/MemoryStore';
import { until } from '../support/until';

/** All that a phone stores: each database's values by its name, and the keychain. */
interface Disk {
  databases: Record<string, [string, string][]>;
  keychain: string;
}

/** The app's own store, started from a disk and offline until it is given a server. */
export async function startPhone(disk: Disk = { databases: {}, keychain: '{}' }) {
  const stores: Record<string, MemoryStore> = {};
  const devices = { ...memoryDevices(), openStorage: (name: string) => (stores[name] ??= new MemoryStore()) };
  for (const [name, values] of Object.entries(disk.databases)) {
    values.forEach(([key, value]) => devices.openStorage(name).values.set(key, value));
  }
  await devices.keychain.write(disk.keychain);

  const { store, start } = buildStore(devices as Devices, () => {});
  const { dispatch, getState } = store;
  const runtime = dispatch((_dispatch, _getState, given) => given);
  const stop = start();
  await until(async () => getState().session.phase !== 'starting');
  await runtime.shop?.db.whole;
  const checkout = () => selectCheckout(getState(), CART);

  return {
    dispatch,
    getState,
    checkout,
    finishSale: (last: Tender) => dispatch(finishPayment(checkout(), last)),
    connect(serverUrl: string) {
      devices.network.serverAddress = () => serverUrl;
      runtime.shop?.worker.wake();
    },
    async everyRecord() {
      const shopStore = stores[`baytill-shop-${selectShop(getState()).id}`]!;
      return runtime.shop!.db.read.records(await listRecords(shopStore, await shopStore.getAllKeys()));
    },
    figuresOf: (records: Change[]) =>
      records.map(({ record }) => [selectBalance(getState(), record.id), selectStock(getState(), record.id)]),
    async stop(): Promise<Disk> {
      await runtime.flush();
      stop();
      await runtime.shop?.db.close();
      const databases = Object.entries(stores).map(([name, { values }]) => [name, [...values]]);
      return { databases: Object.fromEntries(databases), keychain: (await devices.keychain.read())! };
    },
  };
}
