import { LIMITS } from '@baytill/domain';
import { z } from 'zod';
import { signedIn } from '../auth/sessions';
import type { Feature } from '../http/feature';
import { MAKES, modelsOf } from './names';

export const vehicleCatalogueRoutes: Feature = async (app, { db }) => {
  app.addHook('onRequest', signedIn(db));

  app.get('/catalogue/makes', async () => MAKES);

  app.get(
    '/catalogue/models',
    { schema: { querystring: z.object({ make: z.string().max(LIMITS.nameLength) }) } },
    async ({ query }) => modelsOf(query.make),
  );
};
