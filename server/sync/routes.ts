import { LIMITS, type PushReply } from '@baytill/domain';
import { z } from 'zod';
import { signedIn } from '../auth/sessions';
import type { Feature } from '../http/feature';
import { pullPage } from './pull';
import { applyPush } from './push';

// Each op is checked on its own later, so that a bad one cannot block those behind it.
const pushBody = z.object({
  ops: z
    .array(z.looseObject({ id: z.string().max(100) }))
    .max(LIMITS.opsPerPush, `A push is limited to ${LIMITS.opsPerPush} ops.`),
});

export const syncRoutes: Feature = async (app, { db }) => {
  app.addHook('onRequest', signedIn(db));

  app.post(
    '/sync/push',
    { bodyLimit: LIMITS.pushBytes, schema: { body: pushBody } },
    async ({ session, body }): Promise<PushReply> => ({ results: await applyPush(db, session, body.ops) }),
  );

  app.get(
    '/sync/pull',
    { schema: { querystring: z.object({ since: z.string().optional() }) } },
    async ({ session, query }, reply) =>
      reply.type('application/json').send(await pullPage(db, session.shopId, query.since)),
  );
};
