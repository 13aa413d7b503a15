import { randomBytes } from 'node:crypto';
import { type Change, type SignInReply } from '@baytill/domain';
import type { UnknownAction } from '@reduxjs/toolkit';
import type { Devices } from '../../src/devices/Devices';
import { newId } from '../../src/devices/newId';
import { dbChanged, dbClosed } from '../../src/redux/events';
import { selectAuthor, selectShop } from '../../src/redux/selectors/session';
import { profileChanged } from '../../src/redux/slices/profileSlice';
import { recordsReducer } from '../../src/redux/slices/recordsSlice';
import { syncReducer } from '../../src/redux/slices/syncSlice';
import { rootReducer } from '../../src/redux/stores/rootReducer';
import { type Command, commit } from '../../src/redux/thunks/commit';
import { TokenVault } from '../../src/services/TokenVault';
import { ShopDb } from '../../src/storage/ShopDb';
import { listRecords } from '../../src/storage/wholeShop';
import { syncRound, takeSignIn } from '../../src/sync/syncRound';
import { SyncWorker } from '../../src/sync/SyncWorker';
import type { SyncTransport } from '../../src/sync/transport';
import { MemoryStore } from './MemoryStore';

/** The app without its screens: the real write path, storage and worker. It syncs only when told to. */
export class HeadlessDevice {
  readonly store = new MemoryStore();
  readonly tokens = new TokenVault({ read: async () => null, write: async () => {} });
  state = rootReducer(undefined, dbClosed());
  db!: ShopDb;

  constructor(
    public transport: SyncTransport,
    private readonly phone: Pick<Devices, 'clock' | 'randomBytes'> = { clock: Date, randomBytes },
  ) {}

  /** Forgets all that was in memory, as a crash does. */
  async restart(): Promise<void> {
    this.takeEvent(dbClosed());
    this.db = await ShopDb.open(this.store, event => this.takeEvent(dbChanged(event)));
    await this.db.whole;
  }

  /** Whoever was signed in before keeps their token, as on a shared tablet. */
  async signIn(reply: SignInReply): Promise<this> {
    if (!this.db) {
      await this.restart();
    }
    await takeSignIn(this.db, reply, this.phone.clock.now());
    this.state = rootReducer(
      this.state,
      profileChanged({ account: reply.user, device: { ...reply.device, name: 'Test phone' } }),
    );
    await this.tokens.set(reply.user.id, reply.token);
    return this;
  }

  /** Runs a thunk, or reduces an action. */
  dispatch = action => {
    const runtime = { devices: this.phone, shop: { db: this.db, worker: { changed() {} } }, flush: async () => {} };
    return typeof action === 'function'
      ? action(this.dispatch, () => this.state, runtime)
      : (this.state = rootReducer(this.state, action));
  };

  commit = (command: Command): Promise<Change[]> => this.dispatch(commit(command));

  /** One round. Rejects with whatever stopped it. */
  async sync(): Promise<void> {
    const { db, transport, tokens, phone } = this;
    const session = () => ({ user: selectAuthor(this.state), shop: selectShop(this.state) });
    const failures: unknown[] = [];
    const worker = new SyncWorker({
      round: () =>
        syncRound({
          db,
          transport,
          tokens,
          session,
          clock: phone.clock,
          newId: () => newId(phone),
          onActionFailed() {},
        }),
      onStatus() {},
      onFailure: error => failures.push(error),
    });
    await worker.wake();
    worker.stop();
    if (failures.length > 0) {
      throw failures[0];
    }
  }

  everyRecord = async () => this.db.read.records(await listRecords(this.store, await this.store.getAllKeys()));

  // Only these two slices hear the database, and a simulation sends millions of its events.
  private takeEvent(action: UnknownAction): void {
    const { records, sync } = this.state;
    this.state = { ...this.state, records: recordsReducer(records, action), sync: syncReducer(sync, action) };
  }
}
