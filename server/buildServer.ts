import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Config } from './config';
import { openDatabase } from './db/connect';
import { FEATURES } from './features';
import { answerError } from './http/errors';
import type { Services } from './http/feature';
import { createMailer } from './mail/mailer';

export async function buildServer(config: Config): Promise<FastifyInstance> {
  const app = Fastify({ logger: { level: config.LOG_LEVEL }, bodyLimit: 100_000 });
  const running = new Set<Promise<unknown>>();
  const services: Services = {
    config,
    db: await openDatabase(config.DATABASE_URL),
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
    await services.db.destroy();
  });
  for (const feature of FEATURES) {
    await app.register(feature, services);
  }
  return app;
}
