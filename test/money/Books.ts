import {
  type Change,
  closeShift,
  type CommandContext,
  openShift,
  recordsOf,
  refundSale,
  type Sale,
  type Shift,
  type Shop,
} from '@baytill/domain';
import type { ShopScript } from '../../dev/seed/ShopScript';
import { readAccount, readSaleStanding } from '../../src/storage/queries/accounts';
import { readReport } from '../../src/storage/queries/reports';
import { readShift } from '../../src/storage/queries/shifts';
import { ShopDb } from '../../src/storage/ShopDb';
import { MemoryStore } from '../support/MemoryStore';
import { sampleSale, sampleScript } from '../support/samples';

/** One device's real database and indexes, written with commands and read as the screens read them. */
export class Books {
  shift: Shift;

  private constructor(
    readonly script: ShopScript,
    readonly db: ShopDb,
  ) {}

  static async open(openingFloat = 0, details: Partial<Shop> = {}, now = '2026-03-10T15:00:00.000Z') {
    const books = new Books(sampleScript(details), await ShopDb.open(new MemoryStore(), () => {}));
    books.script.now = now;
    await books.openShift(openingFloat);
    return books;
  }

  run = (command: (ctx: CommandContext) => Change[]) => this.store(this.script.run(command));

  async openShift(openingFloat: number) {
    [this.shift] = recordsOf(await this.run(ctx => openShift(ctx, openingFloat, undefined)), 'Shift');
  }

  async closeShift(counted: number) {
    const tallies = await this.db.read.index('shiftTotals', this.shift.id);
    await this.run(ctx => closeShift(ctx, this.shift, tallies, counted));
  }

  async sell(lines: Parameters<typeof sampleSale>[2], more?: Parameters<typeof sampleSale>[3]) {
    const sold = sampleSale(this.script, this.shift, lines, more);
    await this.store(sold.changes);
    return sold;
  }

  async refund(sale: Sale, quantities: Record<string, number>, more: Partial<Parameters<typeof refundSale>[2]> = {}) {
    const standing = await readSaleStanding(this.db.read, sale);
    const changes = await this.run(ctx =>
      refundSale(ctx, standing, { quantities, reason: 'Faulty', tender: 'cash', shift: this.shift, ...more }),
    );
    return { changes, refund: recordsOf(changes, 'Refund')[0], payments: recordsOf(changes, 'Payment') };
  }

  /** Takes the server's copies, once it has accepted all that was queued. */
  async pull(changes: Change[]) {
    await this.db.settleQueue(
      this.db.queue.map(({ seq }) => seq),
      action => action,
    );
    await this.db.takePulled(changes, {});
  }

  summary = (shiftId = this.shift.id) => readShift(this.db.read, shiftId);
  report = (from = this.script.ctx.day, to = from) => readReport(this.db.read, { from, to });
  account = (customerId: string) => readAccount(this.db.read, customerId);

  private store(changes: Change[]) {
    const { author, now, newId } = this.script;
    return this.db.commit({ authorId: author.id, now, newId, decide: () => changes, refusal: () => null });
  }
}

/** Labelled amounts as an object, for comparing. */
export const byLabel = (figures: readonly { label: string; amount: number }[]) =>
  Object.fromEntries(figures.map(({ label, amount }) => [label, amount]));
