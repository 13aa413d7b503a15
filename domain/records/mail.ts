import { z } from 'zod';
import * as f from './fields';

const documentRequestSchema = z.object({
  document: z.enum(['estimate', 'invoice', 'history', 'statement']),
  /** The order, sale, vehicle or customer that the document is about. */
  subjectId: f.id,
  /** The days of a statement. */
  period: z.object({ from: f.day, to: f.day }).nullish(),
  /** Whom a history is for. The vehicle may change hands while a mail waits. */
  ownerId: f.id.nullish(),
});
export type DocumentRequest = z.infer<typeof documentRequestSchema>;

/** A request to e-mail a document. As a record it queues offline and is delivered once. */
export const mailSchema = documentRequestSchema
  .extend({
    ...f.authored,
    to: z.email().max(254),
    /** The server's mark. Absent while the mail waits. */
    delivery: z.object({ state: z.enum(['sent', 'failed']), at: f.instant, message: f.text.nullish() }).nullish(),
  })
  .refine(({ document, period }) => document !== 'statement' || (period && period.from <= period.to), {
    path: ['period'],
    error: 'A statement needs its first and last day',
  });
export type Mail = z.infer<typeof mailSchema>;
