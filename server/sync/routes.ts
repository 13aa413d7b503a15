import { LIMITS } from '@baytill/domain';
import { z } from 'zod';
import { recentSessions } from '../auth/recentSessions';
import { sessionEnded } from '../auth/sessions';
import { socketSession } from '../auth/watchSession';
import type { Feature } from '../http/feature';
import { addressOf } from '../http/rateLimit';
import { whenClosed } from '../http/sockets';
import { beginPull } from './beginPull';
import { createPulls } from './pull';
import { createPushQueues } from './push';
import { changesTopic } from './recordStore';
import { liveSchema, pullSchema, pushSchema } from './schemas';

// An op with no id to answer under is rejected like any other bad one.
const withId = z.object({ id: z.string().max(100) });
const answerable = (op: unknown) => (z.validate(withId, op) ? op : { id: '' });

export const syncRoutes: Feature = async (app, services) => {
  const { db, bus } = services;
  const sessions = recentSessions(db);
  const push = createPushQueues(services, sessions);
  const pull = createPulls(services);

  app.post(
    '/sync/push',
    { ...sessions.hooks, bodyLimit: LIMITS.pushBytes, schema: pushSchema },
    async ({ session, body }) => ({
      results: await push(session, body.ops.map(answerable)),
    }),
  );

  app.get('/sync/pull', { ...sessions.hooks, schema: pullSchema }, async (request, reply) => {
    const { since, ...counts } = request.query;
    const head = await beginPull(db, request.session.tokenHash, { ...counts, address: addressOf(request) });
    if (!head) {
      await sessions.refresh(request.session);
      throw sessionEnded();
    }
    const page = await pull(head, since);
    return reply.type('application/json; charset=utf-8').send(page);
  });

  app.get('/sync/live', { websocket: true, schema: liveSchema }, async socket => {
    const session = await socketSession(socket, services);
    if (session) {
      const nudge = (writer?: string) => writer !== session.deviceId && socket.send('{}');
      whenClosed(socket, bus.subscribe(changesTopic(session.shopId), nudge));
      // For whatever changed while it was away.
      nudge();
    }
  });
};
