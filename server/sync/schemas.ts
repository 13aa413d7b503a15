import { LIMITS, recordFields as f, SCHEMAS } from '@baytill/domain';
import { z } from 'zod';
import { unchecked } from '../http/openApi';

const entity = z.enum(Object.keys(SCHEMAS));
const record = z.union(Object.entries(SCHEMAS).map(([title, schema]) => schema.meta({ title })));

const op = z.object({
  id: f.id,
  entity,
  entityId: f.id,
  op: z.enum(['upsert', 'delete']),
  payload: record.describe('The whole record, for a delete too. Fields that the server does not know are kept.'),
  clientTime: f.instant,
  groupId: f.id.optional().describe('The ops of one action share it, and get one verdict.'),
});

export const pushSchema = {
  summary: "Send a device's changes",
  description: 'Each op is judged apart, so a bad one blocks no other. An accepted op can safely be sent again.',
  body: z.object({
    ops: z.array(unchecked(op)).max(LIMITS.opsPerPush, `A push is limited to ${LIMITS.opsPerPush} ops.`),
  }),
  response: {
    200: unchecked(
      z.object({
        results: z.array(
          z.object({ id: z.string(), status: z.enum(['accepted', 'rejected']), message: z.string().optional() }),
        ),
      }),
    ),
  },
};

const count = z.coerce.number().int().min(0).max(1e9).optional();

export const pullSchema = {
  summary: "Read a page of the shop's changes",
  querystring: z.object({
    since: z.string().optional().describe('The last cursor. Without it: everything, the working set first.'),
    pending: count.describe('How many changes this device has yet to send'),
    failed: count.describe('How many of its changes were refused'),
  }),
  response: {
    200: unchecked(
      z.object({
        changes: z.array(z.object({ entity, record })),
        cursor: z.string(),
        hasMore: z.boolean(),
        epoch: f.id.describe('Changes when the server is restored from a backup'),
        serverTime: f.instant,
        firstPull: z.object({ stage: z.enum(['working_set', 'history']), done: z.number() }).optional(),
      }),
    ),
  },
};

export const liveSchema = {
  summary: 'A WebSocket that says when to pull',
  description:
    'Send `{ "token": "..." }` first. Each message back means "pull". Close code 4401: the session has ended.',
};
