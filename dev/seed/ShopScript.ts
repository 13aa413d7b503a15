import { randomUUID } from 'node:crypto';
import {
  advanceCounters,
  type Author,
  type Change,
  type CommandContext,
  type Counters,
  type Entity,
  nextInSeries,
  recordProblem,
  type Records,
  type Shop,
  shopDay,
} from '@baytill/domain';

/** Plays domain commands as one device would, and keeps their records: for seeds, tests and benchmarks. */
export class ShopScript {
  readonly changes: Change[] = [];
  /** Set these between commands. */
  now = new Date().toISOString();
  device = { prefix: 'K7Q', name: 'Front desk' };
  newId: () => string = randomUUID;
  private counters: Counters = {};

  constructor(
    public shop: Shop,
    public author: Author,
  ) {}

  get ctx(): CommandContext {
    const { now, shop, author, device, newId } = this;
    return {
      now,
      day: shopDay(now, shop.timeZone),
      shop,
      author,
      device,
      newId,
      nextNumber: series => nextInSeries(this.counters, series, device.prefix),
    };
  }

  run(command: (ctx: CommandContext) => Change[]): Change[] {
    const changes = command(this.ctx).map(
      ({ entity, record }) => ({ entity, record: { ...record, updatedAt: this.now } }) as Change,
    );
    const problem = changes.map(({ entity, record }) => recordProblem(entity, record)).find(Boolean);
    if (problem) {
      throw new Error(problem);
    }
    this.counters = advanceCounters(this.counters, changes);
    this.changes.push(...changes);
    return changes;
  }

  /** A record written out by hand, or a new version of one. */
  add<E extends Entity>(entity: E, fields: Omit<Records[E], 'id' | 'updatedAt'> & { id?: string }): Records[E] {
    const [change] = this.run(ctx => [{ entity, record: { id: ctx.newId(), ...fields } } as unknown as Change]);
    return change!.record as Records[E];
  }
}
