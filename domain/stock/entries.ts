import { z } from 'zod';
import { type CommandContext, newAuthored } from '../command';
import type { Change } from '../records';
import { shopDay } from '../time';
import * as typed from '../typed';

/** The most items in one delivery or count. */
export const STOCK_SHEET_LINES = 200;

/** Below any barcode, which a scanner types into whichever field has the keyboard. */
const MOST_ON_A_SHELF = 999_999;

export const typedStock = (locale: string) =>
  typed.decimal(locale).refine(qty => qty <= MOST_ON_A_SHELF, 'That is too many.');

const typedLine = (kind: 'count' | 'received', locale: string) =>
  z.object({
    at: z.string(),
    qty: z
      .string()
      .regex(/\S/, 'Enter how many.')
      .regex(/^(?!\d{8})/, 'That is a barcode.')
      .pipe(typedStock(locale))
      .refine(qty => kind === 'count' || qty > 0, 'Enter more than 0.'),
  });

/** Its lines are typed by item id, in the order that they were added. */
export const stockSheetForm = (kind: 'count' | 'received', locale: string) =>
  z.object({
    lines: z
      .record(z.string(), typedLine(kind, locale))
      .default({})
      .transform(lines => Object.entries(lines).map(([itemId, line]) => ({ itemId, ...line }))),
    note: typed.label,
  });

interface SheetLine {
  itemId: string;
  qty: number;
  /** When this shelf was counted. */
  at?: string;
}

export const receiveStock = (ctx: CommandContext, lines: readonly SheetLine[], note?: string | null): Change[] =>
  lines.map(({ itemId, qty }) => ({
    entity: 'StockEntry',
    record: { ...newAuthored(ctx), itemId, kind: 'received', qty, note },
  }));

/** Each count keeps its own time, so what is sold while the rest are being counted still comes off. */
export const countStock = (ctx: CommandContext, lines: readonly SheetLine[], note?: string | null): Change[] =>
  lines.map(({ itemId, qty, at }) => {
    const createdAt = at && at < ctx.now ? at : ctx.now;
    const day = shopDay(createdAt, ctx.shop.timeZone);
    return { entity: 'StockEntry', record: { ...newAuthored(ctx), createdAt, day, itemId, kind: 'count', qty, note } };
  });
