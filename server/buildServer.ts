import cors from '@fastify/cors';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { openBus } from './bus/bus';
import type { Config } from './config';
import { closeDatabase, openPool } from './db/connect';
import { FEATURES } from './features';
import { answerError } from './http/errors';
import type { Services } from './http/feature';
import { logSerializers, RequestLog } from './http/logging';
import { describeRoutes } from './http/openApi';
import { createRateLimit } from './http/rateLimit';
import { acceptSockets } from './http/sockets';
import { createMailer } from './mail/mailer';

/** They close with the app, once its requests and background work have finished. */
async function openServices(app: FastifyInstance, config: Config): Promise<Services> {
  const mailer = createMailer(config);
  const { db, pool } = await openPool(config.DATABASE_URL);
  const bus = await openBus(db, config.DATABASE_URL, app.log);
  const running = new Set<Promise<unknown>>();
  app.addHook('onClose', async () => {
    await Promise.all(running);
    mailer.close();
    await bus.close();
    await closeDatabase(db);
  });
  return {
    config,
    db,
    bus,
    mailer,
    rateLimit: rule => createRateLimit(pool, rule),
    inBackground(work) {
      const watched = work
        .catch(err => app.log.error({ err }, 'Background work failed'))
        .finally(() => running.delete(watched));
      running.add(watched);
    },
  };
}

export async function buildServer(config: Config): Promise<FastifyInstance> {
  const app = Fastify({
    logger: { level: config.LOG_LEVEL, serializers: logSerializers },
    logController: new RequestLog(),
    trustProxy: config.TRUSTED_PROXY,
    bodyLimit: 100_000,
    requestTimeout: 120_000,
    // Refusing the whole body would let one op block the rest of its push.
    onProtoPoisoning: 'remove',
    onConstructorPoisoning: 'remove',
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((_request, reply) => reply.code(404).send({ message: 'There is no such route.' }));
  app.decorateRequest('session');
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header('cache-control', reply.getHeader('cache-control') ?? 'no-store');
    // During shutdown, a connection that is kept alive would hold the process open.
    if (!app.server.listening) {
      reply.header('connection', 'close');
    }
    done();
  });

  const services = await openServices(app, config);
  // Fastify's plugin would build these again for every request.
  const safeHeaders = helmet();
  app.addHook('onRequest', (request, reply, done) => safeHeaders(request.raw, reply.raw, () => done()));
  await app.register(cors, { origin: config.CORS_ORIGINS, methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] });
  await acceptSockets(app);
  await describeRoutes(app);
  for (const feature of FEATURES) {
    await app.register(feature, services);
  }
  return app;
}
