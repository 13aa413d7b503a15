import { PHOTO_LIMITS, pictureProblem, recordFields as f, RuleError } from '@baytill/domain';
import { z } from 'zod';
import { signedIn } from '../auth/sessions';
import { publish } from '../bus/publish';
import type { Feature } from '../http/feature';
import { changesTopic } from '../sync/recordStore';
import { missingAmong, readPicture, storePicture } from './pictures';

const photo = z.object({ id: f.id });
const contents = z.object({ picture: z.base64().describe('A JPEG or PNG') });
const photos = z.object({ ids: z.array(f.id).max(PHOTO_LIMITS.idsPerRequest) });

const upload = {
  bodyLimit: PHOTO_LIMITS.bytes * 1.5,
  schema: { summary: "Store a synced Photo's picture", params: photo, body: contents, response: { 200: photo } },
};
const download = { schema: { summary: "Fetch a Photo's picture", params: photo, response: { 200: contents } } };
const missing = { schema: { summary: 'Ask which Photos have no picture', body: photos, response: { 200: photos } } };

/** Pictures travel in base64, which is how a phone reads and writes files, so the app converts nothing. */
export const photoRoutes: Feature = async (app, { db }) => {
  app.addHook('onRequest', signedIn(db, 'desk'));

  app.put('/photos/:id', upload, async ({ session, params, body }) => {
    const problem = pictureProblem(body.picture);
    if (problem) {
      throw new RuleError(problem);
    }
    await storePicture(db, session.shopId, params.id, Buffer.from(body.picture, 'base64'));
    publish(db, changesTopic(session.shopId), session.deviceId);
    return params;
  });

  app.get('/photos/:id', download, async ({ session, params }) => ({
    picture: (await readPicture(db, session.shopId, params.id)).toString('base64'),
  }));

  app.post('/photos/missing', missing, async ({ session, body }) => ({
    ids: await missingAmong(db, session.shopId, body.ids),
  }));
};
