import { z } from 'zod';
import { type CommandContext, newAuthored } from '../command';
import type { Change, DocumentRequest, Mail } from '../records';
import { compareText } from '../search';
import * as typed from '../typed';

export const mailForm = z.object({ to: typed.email });

/** Asks the server to send a document. To try a mail again, ask with that mail. */
export const askForMail = (
  ctx: CommandContext,
  { to, document, subjectId, period, ownerId }: DocumentRequest & { to: string },
): Change[] => [{ entity: 'Mail', record: { ...newAuthored(ctx), to, document, subjectId, period, ownerId } }];

/** Newest first. One that was asked for again gives way to the later try. */
export function latestMails(mails: readonly Mail[]): Mail[] {
  const latest = new Map<string, Mail>();
  for (const mail of [...mails].sort((a, b) => compareText(b.createdAt, a.createdAt))) {
    const key = [mail.to, mail.subjectId, mail.period?.from, mail.period?.to].join();
    latest.set(key, latest.get(key) ?? mail);
  }
  return [...latest.values()];
}

/** Where the server has each document. */
export const DOCUMENT_ROUTES: Record<DocumentRequest['document'], string> = {
  estimate: '/orders/:id/estimate.pdf',
  invoice: '/sales/:id/invoice.pdf',
  history: '/vehicles/:id/history.pdf',
  statement: '/customers/:id/statement.pdf',
};

export const documentPath = ({ document, subjectId, period, ownerId }: DocumentRequest) =>
  DOCUMENT_ROUTES[document].replace(':id', subjectId) +
  (period ? `?from=${period.from}&to=${period.to}` : ownerId ? `?ownerId=${ownerId}` : '');
