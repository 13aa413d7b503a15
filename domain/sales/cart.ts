import { z } from 'zod';
import type { CommandContext } from '../command';
import { addQty } from '../money';
import { type BillLine, billLineSchema, type Change, isOpenTicket, type Sale } from '../records';
import { RuleError } from '../RuleError';
import * as typed from '../typed';
import type { Bill } from './bill';
import { assertUncharged, draftSale } from './finishSale';

const terms = ({ itemId, unitPrice, taxRateBp, modifiers, discount, tracksStock }: BillLine) =>
  JSON.stringify([itemId, unitPrice, taxRateBp, modifiers, discount?.id, discount?.value, !tracksStock]);

/** The line that has the same item on the same terms. */
export function twinLine<Line extends BillLine>(lines: readonly Line[], added: BillLine): Line | undefined {
  // An amount comes off once a line, so joining two such lines would lose one discount.
  const joins = (line: BillLine) => line.itemId && line.discount?.kind !== 'amount';
  return lines.find(line => joins(added) && joins(line) && terms(line) === terms(added));
}

/** More of the same raises its line's quantity. */
export function withLine(lines: readonly BillLine[], added: BillLine): BillLine[] {
  const twin = twinLine(lines, added);
  return twin
    ? lines.map(line => (line === twin ? { ...line, qty: addQty(line.qty, added.qty) } : line))
    : [...lines, added];
}

export const ticketForm = z.object({ name: typed.required('Name the ticket, so that you can find it again.') });

interface Parking extends Bill {
  /** For a new ticket. */
  id: string;
  name: string;
  /** The ticket that the cart came from. */
  ticket?: Sale;
}

export function parkTicket(ctx: CommandContext, { id, name, ticket, customer, ...bill }: Parking): Change[] {
  assertUncharged(ticket);
  if (bill.lines.length === 0) {
    throw new RuleError('Add something to the sale first.');
  }
  const kept = ticket && isOpenTicket(ticket) ? ticket : undefined;
  // Priced with no customer, so that the lines keep their tax if an exempt one is taken off later.
  const draft = draftSale(ctx, kept?.id ?? id, bill);
  const record = { ...kept, ...draft, ticketName: name, customerId: customer?.id, customerName: customer?.name };
  return [{ entity: 'Sale', record }];
}

export function voidTicket(ticket: Sale | undefined): Change[] {
  if (!ticket || !isOpenTicket(ticket)) {
    throw new RuleError('This ticket has already been charged or voided.');
  }
  return [{ entity: 'Sale', record: { ...ticket, status: 'void' } }];
}

/** A ticket's lines as a cart holds them. */
export const ticketLines = (ticket: Sale) => ticket.lines.map(line => billLineSchema.parse(line));
