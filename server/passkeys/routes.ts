import {
  newPasskeySchema,
  passkeyChallengeSchema,
  passkeyListSchema,
  passkeyOfferSchema,
  recordFields as f,
} from '@baytill/domain';
import { z } from 'zod';
import { signedIn } from '../auth/sessions';
import { HttpError } from '../http/errors';
import type { Feature } from '../http/feature';
import { emptyReply } from '../http/openApi';
import { addressOf } from '../http/rateLimit';
import { addPasskey, listPasskeys, offerPasskey } from './enrolment';
import { challengeVisitor } from './signIn';

const challenge = {
  summary: 'Get a challenge to sign with a passkey',
  description: 'Send the assertion to /auth/verify. A challenge works once.',
  security: [],
  response: { 200: passkeyChallengeSchema },
};
const list = { summary: "List the caller's passkeys", response: { 200: passkeyListSchema } };
const offer = { summary: 'Get the options for making a passkey', response: { 200: passkeyOfferSchema } };
const add = { summary: 'Add the passkey that a device made', body: newPasskeySchema, response: { 200: emptyReply } };
const remove = {
  summary: "Remove one of the caller's passkeys",
  params: z.object({ id: f.id }),
  response: { 200: emptyReply },
};

export const passkeyRoutes: Feature = async (app, services) => {
  const { db, rateLimit } = services;
  const onRequest = signedIn(db);
  const challenges = rateLimit({ name: 'passkey-challenge', tries: 100, minutes: 15 });

  app.post('/auth/challenge', { schema: challenge }, async request => {
    await challenges.spend(addressOf(request));
    return challengeVisitor(services);
  });

  app.get('/passkeys', { onRequest, schema: list }, ({ session }) => listPasskeys(services, session));

  app.post('/passkeys/options', { onRequest, schema: offer }, async ({ session }) => {
    await challenges.spend(session.userId);
    return offerPasskey(services, session);
  });

  app.post('/passkeys', { onRequest, schema: add }, async ({ session, body }) => {
    await addPasskey(services, session, body);
    return {};
  });

  app.delete('/passkeys/:id', { onRequest, schema: remove }, async ({ session, params }) => {
    await db
      .deleteFrom('passkeys')
      .where('id', '=', params.id)
      .where('user_id', '=', session.userId)
      .returning('id')
      .executeTakeFirstOrThrow(() => new HttpError(404, 'You have no such passkey.'));
    return {};
  });
};
