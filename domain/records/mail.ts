import { z } from 'zod';
import * as f from './fields';

/** A request to e-mail a document. As a record it queues offline and is delivered once. */
export const mailSchema = z.object({
  ...f.authored,
  to: z.email().max(254),
  document: z.enum(['estimate', 'invoice', 'history', 'statement']),
  /** The order, sale, vehicle or customer that the document is about. */
  subjectId: f.id,
  period: z.object({ from: f.day, to: f.day }).nullish(),
  /** The server's mark. Absent while the mail waits. */
  delivery: z.object({ state: z.enum(['sent', 'failed']), at: f.instant, message: f.text.nullish() }).nullish(),
});
export type Mail = z.infer<typeof mailSchema>;
