import type { Numbered, Series } from './numbering';
import type { Role, Shop } from './records';

export interface Author {
  id: string;
  name: string;
  role: Role;
}

/**
 * All that a command may know besides its input. A command is a pure function
 * `(ctx, input) => Change[]`; an edit spreads the stored record, so that fields
 * from newer versions survive. The commit stamps `updatedAt`.
 */
export interface CommandContext {
  /** The device's clock, corrected by the server's. */
  now: string;
  /** The shop day of `now`. */
  day: string;
  shop: Shop;
  author: Author;
  device: { prefix: string; name: string };
  newId(): string;
  nextNumber(series: Series): Numbered;
}

/** The fields that every new record starts with. */
export const newRecord = (ctx: CommandContext, id = ctx.newId()) => ({ id, updatedAt: ctx.now });

/** The fields that every new money record starts with. */
export const newAuthored = (ctx: CommandContext, id = ctx.newId()) => ({
  ...newRecord(ctx, id),
  authorId: ctx.author.id,
  authorName: ctx.author.name,
  createdAt: ctx.now,
  day: ctx.day,
});
