import { LIMITS } from '@baytill/domain';
import { z } from 'zod';
import { signedIn } from '../auth/sessions';
import { socketSession } from '../auth/watchSession';
import { noteSync } from '../devices/devices';
import type { Feature } from '../http/feature';
import { addressOf } from '../http/rateLimit';
import { whenClosed } from '../http/sockets';
import { pullPage } from './pull';
import { applyPush } from './push';
import { changesTopic } from './recordStore';
import { liveSchema, pullSchema, pushSchema } from './schemas';

// An op with no id to answer under is rejected like any other bad one.
const answerable = z.array(z.looseObject({ id: z.string().max(100) }).catch(() => ({ id: '' })));

export const syncRoutes: Feature = async (app, services) => {
  const { db, bus } = services;
  const onRequest = signedIn(db);

  app.post('/sync/push', { onRequest, bodyLimit: LIMITS.pushBytes, schema: pushSchema }, async ({ session, body }) => ({
    results: await applyPush(db, session, answerable.parse(body.ops)),
  }));

  app.get('/sync/pull', { onRequest, schema: pullSchema }, async (request, reply) => {
    const { since, ...counts } = request.query;
    const page = await pullPage(db, request.session.shopId, since);
    await noteSync(db, request.session.deviceId, { ...counts, address: addressOf(request) });
    return reply.type('application/json').send(page);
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
