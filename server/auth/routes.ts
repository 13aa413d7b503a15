import { typed } from '@baytill/domain';
import { z } from 'zod';
import { HttpError } from '../http/errors';
import type { Feature } from '../http/feature';
import { mailPasscode, redeemPasscode } from './passcodes';
import { bearerToken, hashToken, signedIn, startSession } from './sessions';

const deviceText = typed.required('Must not be empty');
const device = z.object({ id: deviceText, installationId: deviceText, name: deviceText });

export const authRoutes: Feature = async (app, { db, mailer, inBackground }) => {
  app.post('/auth/start', { schema: { body: z.object({ email: typed.email }) } }, async request => {
    // Answering first keeps both the reply and its timing the same for an unknown address.
    inBackground(mailPasscode(db, mailer, request.body.email));
    return { message: 'If that address has an account, a passcode is on its way.' };
  });

  app.post(
    '/auth/verify',
    { schema: { body: z.object({ email: typed.email, passcode: z.string().trim().max(20), device }) } },
    async ({ body }) => {
      const userId = await redeemPasscode(db, body.email, body.passcode);
      if (!userId) {
        throw new HttpError(401, 'That passcode is wrong or has expired.');
      }
      return startSession(db, userId, body.device);
    },
  );

  app.post('/auth/sign-out', { onRequest: signedIn(db) }, async request => {
    await db
      .deleteFrom('sessions')
      .where('token_hash', '=', hashToken(bearerToken(request)))
      .execute();
    return {};
  });
};
