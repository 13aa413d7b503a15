import assert from 'node:assert/strict';
import { type Author, type Change, changeKey, isFinal, ROLES, RuleError } from '@baytill/domain';
import { RequestError } from '../../src/services/http';
import { retryFailed } from '../../src/sync/pushQueue';
import type { SyncTransport } from '../../src/sync/transport';
import { HeadlessDevice } from '../support/HeadlessDevice';
import { MemoryServer } from '../support/MemoryServer';
import { Dice } from './Dice';
import { OPENING } from './openingShop';
import { checkPush, checkUnsent } from './stepChecks';
import { randomWork } from './work';

const DAY_MS = 86_400_000;
const CRASH = new Error('The device crashed.');
const UNREACHABLE = new RequestError('No connection.');

/** One installation of the app, and what is wrong with it at present. */
interface Phone {
  app: HeadlessDevice;
  prefix: string;
  cutOff: boolean;
  clockError: number;
  /** It crashes at the write after this many. */
  writesLeft: number;
}

/** One shop's day of work and mishaps. */
export class History {
  readonly server: MemoryServer;
  readonly phones: Phone[] = [];
  /** Each record that a screen said was saved, unless it was since lost with the only phone that held it. */
  confirmed: { phone: Phone; change: Change }[] = [];

  private readonly dice: Dice;
  private readonly staff: Author[];
  private readonly acceptedOps = new Set<string>();
  private now = OPENING.at;
  private installations = 0;
  private calm = true;
  private restore: () => void;

  constructor(seed: number) {
    this.dice = new Dice(seed);
    this.server = new MemoryServer(OPENING.shop, () => this.now, this.dice.id);
    this.server.store(OPENING.changes);
    this.staff = (['owner', ...ROLES] as const).map(role =>
      this.server.setUser({ id: this.dice.id(), name: role, role }),
    );
    this.restore = this.server.backUp();
  }

  async play(steps: number): Promise<void> {
    const { dice } = this;
    for (let count = dice.between(3, 5); count > 0; count--) {
      this.phones.push(await this.install());
      await this.sync(this.phones.at(-1));
    }
    this.server.pageSize = dice.pick([5, 1000, 1000]);
    this.calm = false;
    for (let step = 0; step < steps; step++) {
      this.now += dice.between(1000, 600_000);
      const phone = dice.pick(this.phones);
      await this.nextEvent(phone)();
      if (phone.writesLeft < 0) {
        phone.writesLeft = Infinity;
        await phone.app.restart();
      }
    }
  }

  /** Every phone reconnects, and the owner signs in wherever something was refused. */
  async reconnect(): Promise<void> {
    this.calm = true;
    this.server.pageSize = 1000;
    for (const phone of this.phones) {
      this.now += 60_000;
      Object.assign(phone, { cutOff: false, writesLeft: Infinity });
      await this.sync(phone);
      if (phone.app.db.queue.length > 0 || phone.app.db.sync.unconfirmed) {
        await this.signIn(phone, this.staff[0]);
        await this.sync(phone);
      }
    }
    for (const phone of this.phones.filter(({ app }) => app.db.queue.length > 0)) {
      await retryFailed(phone.app.db);
      await this.sync(phone);
    }
    for (const phone of this.phones) {
      await this.sync(phone);
    }
  }

  private nextEvent(phone: Phone): () => unknown {
    const { dice, server } = this;
    return dice.weighted<() => unknown>([
      [50, () => this.work(phone)],
      [22, () => this.sync(phone)],
      [4, () => (phone.cutOff = !phone.cutOff)],
      [5, () => (phone.clockError = dice.pick([-400 * DAY_MS, -60_000, 0, 3_600_000, 400 * DAY_MS]))],
      [5, () => (phone.writesLeft = dice.between(0, 4))],
      [4, () => server.setUser({ ...dice.pick(this.staff.slice(1)), role: dice.pick(ROLES) })],
      [2, () => this.signIn(phone)],
      [2, () => this.unlessCrashed(phone, retryFailed(phone.app.db))],
      [1, () => server.endSession(phone.app.tokens.get(dice.pick(this.staff).id))],
      [2, () => (this.restore = server.backUp())],
      [1.5, () => this.loseData(this.restore)],
      [1, () => this.loseData(async () => (this.phones[this.phones.indexOf(phone)] = await this.install()))],
    ]);
  }

  private async install(): Promise<Phone> {
    const phone = { prefix: `P${++this.installations}`, cutOff: false, clockError: 0, writesLeft: Infinity } as Phone;
    const clock = { now: () => this.now + phone.clockError };
    phone.app = new HeadlessDevice(this.networkOf(phone), { clock, randomBytes: this.dice.randomBytes });
    phone.app.store.before = kind => {
      if (phone.writesLeft < 0 || (kind === 'write' && --phone.writesLeft < 0)) {
        throw CRASH;
      }
    };
    await this.signIn(phone);
    return phone;
  }

  private signIn(phone: Phone, user = this.dice.pick(this.staff)) {
    return this.unlessCrashed(phone, phone.app.signIn(this.server.signIn(user.id, phone.prefix)));
  }

  private async work(phone: Phone): Promise<void> {
    this.now += 1000;
    const saving = phone.app.commit(randomWork(this.dice)).catch(error => {
      assert(error instanceof RuleError && !error.message.startsWith('Not a valid'), error);
      return [];
    });
    const changes = await this.unlessCrashed(phone, saving);
    this.confirmed.push(...(changes ?? []).map(change => ({ phone, change })));
  }

  private async sync(phone: Phone): Promise<void> {
    try {
      await this.unlessCrashed(
        phone,
        phone.app.sync().then(() => checkUnsent(phone.app.db)),
      );
    } catch (error) {
      assert(error instanceof RequestError, error);
      if (error.status === 401) {
        await this.signIn(phone);
        await this.sync(phone);
      }
    }
  }

  private unlessCrashed<T>(phone: Phone, work: Promise<T>): Promise<T | undefined> {
    return work.catch(error => {
      assert(phone.writesLeft < 0, error);
      return undefined;
    });
  }

  /** Drops requests and replies, refuses some, repeats some, and lets work happen while one is in flight. */
  private networkOf(phone: Phone): SyncTransport {
    const { dice, server } = this;
    const mishap = (odds: number) => !this.calm && dice.chance(odds);
    const carry = async <Reply>(send: () => Promise<Reply>) => {
      if (phone.cutOff || phone.writesLeft < 0 || mishap(0.04)) {
        throw UNREACHABLE;
      }
      this.now += 100;
      const reply = await send();
      if (mishap(0.1)) {
        await this.work(phone);
      }
      if (mishap(0.1)) {
        throw UNREACHABLE;
      }
      return reply;
    };
    return {
      pull: (request, token) => carry(() => server.pull(request, token)),
      changeStaff: (user, token) => carry(() => server.changeStaff(user, token)),
      push: (ops, token) =>
        carry(async () => {
          if (mishap(0.04)) {
            throw new RequestError('A proxy refused the request.', dice.pick([400, 413, 429, 503]));
          }
          const reply = await checkPush(server, ops, token, this.acceptedOps);
          return mishap(0.1) ? checkPush(server, ops, token, this.acceptedOps) : reply;
        }),
    };
  }

  /** A reinstall may lose what only that installation held, and a restore what only it and the server held. */
  private async loseData(lose: () => unknown): Promise<void> {
    await lose();
    this.acceptedOps.clear();
    if (this.confirmed.every(({ phone }) => this.phones.includes(phone))) {
      return;
    }
    const copies = [this.server.changes(), ...(await Promise.all(this.phones.map(({ app }) => app.everyRecord())))];
    const held = new Set(copies.flat().filter(isFinal).map(changeKey));
    this.confirmed = this.confirmed.filter(
      ({ phone, change }) => this.phones.includes(phone) || held.has(changeKey(change)),
    );
  }
}
