import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { version } from '../package.json';

export const emptyReply = z.object({});
export const messageReply = z.object({ message: z.string() });

/** Described as `schema`, yet passed through as it is: for what is checked elsewhere and may hold newer fields. */
export const unchecked = (schema: z.ZodType) =>
  z.unknown().meta({ ...z.toJSONSchema(schema, { io: 'input' }), $schema: undefined });

/** Serves a description of every route that is added after it. */
export async function describeRoutes(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Baytill', version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
    transform: ({ schema, ...route }) =>
      jsonSchemaTransform({
        ...route,
        // Socket routes hide themselves.
        schema: {
          ...schema,
          hide: false,
          response: { ...(schema?.response as object), default: messageReply.describe('A refusal') },
        },
      }),
  });
  app.get('/openapi.json', { schema: { summary: 'This description', security: [] } }, async () => app.swagger());
}
