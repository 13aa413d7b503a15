import { LIMITS } from '@baytill/domain';
import { z } from 'zod';
import { signedIn } from '../auth/sessions';
import type { Feature } from '../http/feature';

// Megabytes of names that devices ask for once, so an instance starts without them.
const names = () => import('./names');

const response = { 200: z.array(z.string()) };

export const vehicleCatalogueRoutes: Feature = async (app, { db }) => {
  app.addHook('onRequest', signedIn(db));

  app.get(
    '/catalogue/makes',
    { schema: { summary: 'List vehicle makes', response } },
    async () => (await names()).MAKES,
  );

  app.get(
    '/catalogue/models',
    {
      schema: {
        summary: "List a make's models, or none for an unknown make",
        response,
        querystring: z.object({ make: z.string().max(LIMITS.nameLength) }),
      },
    },
    async ({ query }) => (await names()).modelsOf(query.make),
  );
};
