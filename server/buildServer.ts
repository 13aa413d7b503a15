import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { openBus } from './bus/bus';
import type { Config } from './config';
import { openPool } from './db/connect';
import { FEATURES } from './features';
import { answerError } from './http/errors';
import type { Services } from './http/feature';
import { createRateLimit } from './http/rateLimit';
import { acceptSockets } from './http/sockets';
import { createMailer } from './mail/mailer';

export async function buildServer(config: Config): Promise<FastifyInstance> {
  const app = Fastify({ logger: { level: config.LOG_LEVEL }, bodyLimit: 100_000 });
  const running = new Set<Promise<unknown>>();
  const { db, pool } = await openPool(config.DATABASE_URL);
  const bus = await openBus(db, config.DATABASE_URL, app.log);
  const services: Services = {
    config,
    db,
    bus,
    rateLimit: rule => createRateLimit(pool, rule),
    mailer: createMailer(config),
    inBackground(work) {
      const watched = work
        .catch(err => app.log.error({ err }, 'Background work failed'))
        .finally(() => running.delete(watched));
      running.add(watched);
    },
  };

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((_request, reply) => reply.code(404).send({ message: 'There is no such route.' }));
  app.decorateRequest('session');
  app.addHook('onClose', async () => {
    await Promise.all(running);
    services.mailer.close();
    await bus.close();
    await db.destroy();
  });
  await acceptSockets(app);
  for (const feature of FEATURES) {
    await app.register(feature, services);
  }
  return app;
}
