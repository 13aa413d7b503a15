import { LIMITS } from '@baytill/domain';
import { z } from 'zod';
import { signedIn } from '../auth/sessions';
import type { Feature } from '../http/feature';
import { MAKES, modelsOf } from './names';

const response = { 200: z.array(z.string()) };

export const vehicleCatalogueRoutes: Feature = async (app, { db }) => {
  app.addHook('onRequest', signedIn(db));

  app.get('/catalogue/makes', { schema: { summary: 'List vehicle makes', response } }, async () => MAKES);

  app.get(
    '/catalogue/models',
    {
      schema: {
        summary: "List a make's models, or none for an unknown make",
        response,
        querystring: z.object({ make: z.string().max(LIMITS.nameLength) }),
      },
    },
    async ({ query }) => modelsOf(query.make),
  );
};
