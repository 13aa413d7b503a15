import { randomUUID } from 'node:crypto';
import {
  type Author,
  type Change,
  changeKey,
  createJudge,
  type Entity,
  type Held,
  type Links,
  linksOf,
  type PullReply,
  type PullRequest,
  readOps,
  recordKey,
  type Records,
  recordsOf,
  type Shop,
  type SignInReply,
  type SyncOp,
  type User,
  type Wanted,
} from '@baytill/domain';
import { RequestError } from '../../src/services/http';
import type { SyncTransport } from '../../src/sync/transport';

interface Row extends Links {
  seq: number;
  held: Held;
}

type Call =
  | { route: 'push'; ops: SyncOp[]; token: string }
  | { route: 'pull'; request: PullRequest; token: string }
  | { route: 'staff'; token: string };

const overTheWire = <T>(value: T): T => JSON.parse(JSON.stringify(value));

/** One shop's sync routes in memory, on the same rules as the real server. */
export class MemoryServer implements SyncTransport {
  /** Runs before a request is handled. Wait in it to delay the request, or throw to fail it. */
  before: (call: Call) => unknown = () => {};
  /** Runs after a request is handled. Throw from it to lose the reply. */
  after: (call: Call) => unknown = () => {};
  /** Give a reason to have an op's action rejected. */
  rejects: (op: SyncOp) => string | false | undefined = () => false;
  pageSize = 1000;
  /** How many times pushes have read records. */
  finds = 0;

  /** In order of `seq`. */
  private rows = new Map<string, Row>();
  private accepted = new Set<string>();
  private seq = 0;
  private epoch = 1;
  private readonly sessions = new Map<string, string>();

  constructor(
    readonly shop: Shop,
    readonly now: () => number = Date.now,
    private readonly newId: () => string = randomUUID,
  ) {
    this.store([{ entity: 'Shop', record: shop }]);
  }

  changes = (): Change[] => [...this.rows.values()].map(row => row.held);
  all = <E extends Entity>(entity: E) => recordsOf(this.changes(), entity);
  get = <E extends Entity>(entity: E, id: string) => this.rows.get(recordKey(entity, id))?.held.record as Records[E];

  /** Stores records without judging them. */
  store(changes: readonly (Change | Held)[]): void {
    for (const change of changes) {
      this.rows.delete(changeKey(change));
      this.rows.set(changeKey(change), { ...linksOf(change), seq: ++this.seq, held: { opId: '', ...change } });
    }
  }

  /** Adds a person, or changes their role. */
  setUser(user: Author): Author {
    this.store([{ entity: 'User', record: { ...user, updatedAt: new Date(this.now()).toISOString() } }]);
    return user;
  }

  signIn(userId: string, prefix: string): SignInReply {
    const token = this.newId();
    const { id, name, role } = this.get('User', userId);
    this.sessions.set(token, id);
    return {
      token,
      user: { id, name, role, shopId: this.shop.id, authSubject: id, email: `${id}@example.com` },
      shop: overTheWire(this.get('Shop', this.shop.id)),
      device: { prefix },
      serverTime: new Date(this.now()).toISOString(),
    };
  }

  userOf = (token: string) => this.get('User', this.sessions.get(token));
  endSession = (token: string | undefined) => this.sessions.delete(token ?? '');

  /** Returns the way to restore this backup, with a new epoch and no sessions. */
  backUp(): () => void {
    const [rows, accepted, seq] = [new Map(this.rows), new Set(this.accepted), this.seq];
    return () => {
      [this.rows, this.accepted, this.seq] = [new Map(rows), new Set(accepted), seq];
      this.epoch += 1;
      this.sessions.clear();
    };
  }

  push(ops: SyncOp[], token: string) {
    return this.handle({ route: 'push', ops, token }, async ({ id, role }) => {
      const reasons = new Map(ops.map(op => [op.id, this.rejects(op)]));
      const groups = readOps(overTheWire(ops) as never).map(group =>
        group.map(op => (reasons.get(op.id) ? { ...op, change: undefined, problem: String(reasons.get(op.id)) } : op)),
      );
      const judge = createJudge(this.shop.id, async wanted => ({
        held: this.find(wanted),
        accepted: wanted.opIds.filter(op => this.accepted.has(op)),
      }));
      const pusher = { shopId: this.shop.id, userId: id, role };
      const { results, writes, newlyAccepted } = await judge([{ pusher, groups }], this.now());
      this.store(writes);
      newlyAccepted.forEach(op => this.accepted.add(op));
      return { results: results[0]! };
    });
  }

  pull(request: PullRequest, token: string) {
    return this.handle({ route: 'pull', request, token }, async (): Promise<PullReply> => {
      const [epoch, seq, first] = (request.since ?? '').split('.');
      const [after, fromStart] = Number(epoch) === this.epoch ? [Number(seq), first === 'first'] : [0, true];
      const unseen = [...this.rows.values()].filter(row => row.seq > after);
      const page = unseen.slice(0, this.pageSize);
      const hasMore = page.length < unseen.length;
      const reached = page.at(-1)?.seq ?? after;
      return {
        changes: overTheWire(page.map(({ held: { entity, record } }) => ({ entity, record }) as Change)),
        cursor: `${this.epoch}.${reached}.${fromStart && hasMore ? 'first' : 'live'}`,
        hasMore,
        epoch: String(this.epoch),
        serverTime: new Date(this.now()).toISOString(),
        firstPull: fromStart && hasMore ? { stage: 'history', done: reached / this.seq } : undefined,
      };
    });
  }

  changeStaff = (user: User, token: string) => this.handle({ route: 'staff', token }, async () => this.setUser(user));

  private async handle<Reply>(call: Call, answer: (user: User) => Promise<Reply>): Promise<Reply> {
    await this.before(call);
    const user = this.userOf(call.token);
    if (!user) {
      throw new RequestError('Your session has ended. Sign in again.', 401);
    }
    const reply = await answer(user);
    await this.after(call);
    return reply;
  }

  private find({ refs = [], links = [], customerIds = [] }: Wanted): Held[] {
    this.finds += 1;
    const related = links.length + customerIds.length === 0 ? [] : [...this.rows.values()];
    return [
      ...refs.flatMap(({ entity, id }) => this.rows.get(recordKey(entity, id)) ?? []),
      ...related.filter(row => links.includes(row.link!) || customerIds.includes(row.customerId!)),
    ].map(row => row.held);
  }
}
