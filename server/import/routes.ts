import {
  FILE_TOO_LARGE,
  IMPORT_LIMITS,
  importKind,
  importPreviewSchema,
  importProgressSchema,
  recordFields,
} from '@baytill/domain';
import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { signedIn } from '../auth/sessions';
import { HttpError } from '../http/errors';
import type { Feature } from '../http/feature';
import { applySteps } from './applySteps';
import { planImport } from './plan/planImport';
import { advanceImport, beginImport, readProgress, stopImport } from './progress';

const querystring = z.object({
  kind: importKind,
  columns: z
    .string()
    .regex(/^([a-zA-Z]+:\d{1,3}(,|$))*$/)
    .transform(pairs =>
      Object.fromEntries([...pairs.matchAll(/(\w+):(\d+)/g)].map(([, field, at]) => [field!, Number(at)])),
    )
    .optional()
    .describe('Each field with its column, counted from 0: name:1,price:2. Without it, headings decide.'),
  recount: z.stringbool().optional().describe("Whether the file's stock replaces levels that the shop already has."),
});

const preview = {
  summary: 'Say what importing a CSV or xlsx file, sent as multipart form data, would do (owner)',
  querystring,
  response: { 200: importPreviewSchema },
};
const start = {
  summary: 'Start to import a CSV or xlsx file, sent as multipart form data (owner)',
  querystring,
  response: { 200: importProgressSchema },
};
const progress = {
  summary: 'How far an import has got (owner)',
  params: z.object({ id: recordFields.id }),
  response: { 200: importProgressSchema },
};

async function uploadedFile(request: FastifyRequest): Promise<Buffer> {
  const part = await request.file({ throwFileSizeLimit: false }).catch(() => undefined);
  const bytes = await part?.toBuffer().catch(() => undefined);
  // The library's own check misses a file that is cut off exactly between two chunks.
  if (part?.file.truncated) {
    throw new HttpError(413, FILE_TOO_LARGE);
  }
  if (!bytes) {
    throw new HttpError(400, 'The file did not arrive. Send it as multipart form data.');
  }
  return bytes;
}

export const importRoutes: Feature = async (app, { db, rateLimit, inBackground }) => {
  app.addHook('onRequest', signedIn(db, 'manage'));
  await app.register(multipart, { limits: { fileSize: IMPORT_LIMITS.bytes, files: 1, fields: 0 } });
  const readings = rateLimit({ name: 'import', tries: 100, minutes: 10 });

  // The file comes with each call, so nothing is kept between the preview and Confirm.
  async function planUpload(request: FastifyRequest, choices: z.output<typeof querystring>) {
    const bytes = await uploadedFile(request);
    await readings.spend(request.session.shopId);
    return planImport(db, request.session, { ...choices, bytes });
  }

  app.post('/imports/preview', { schema: preview }, async request =>
    (await planUpload(request, request.query)).preview(),
  );

  app.post('/imports', { schema: start }, async request => {
    const { shopId } = request.session;
    const { steps } = await planUpload(request, request.query);
    const begun = await beginImport(db, shopId, steps.length);
    inBackground(
      applySteps(db, shopId, steps, (trx, count) => advanceImport(trx, begun.id, count)).catch(async error => {
        await stopImport(db, begun.id);
        throw error;
      }),
    );
    return begun;
  });

  app.get('/imports/:id', { schema: progress }, ({ session, params }) => readProgress(db, session.shopId, params.id));
};
