import { recordFields as f, SCHEMAS, staffMemberSchema, typed } from '@baytill/domain';
import { z } from 'zod';
import { HttpError } from '../http/errors';
import type { Feature } from '../http/feature';
import { emptyReply, messageReply, unchecked } from '../http/openApi';
import { addressOf } from '../http/rateLimit';
import { mailPasscode, redeemPasscode } from './passcodes';
import { bearerToken, endSessions, hashToken, signedIn, startSession } from './sessions';
import { createSignInLimits } from './signInLimits';

const deviceText = typed.required('Must not be empty');

const start = {
  summary: 'Mail a six-digit passcode',
  description: 'The answer is the same for an unknown address.',
  security: [],
  body: z.object({
    email: typed.email,
    installationId: deviceText
      .optional()
      .describe('Only this installation can use the passcode. Without it, only this network address can.'),
  }),
  response: { 200: messageReply },
};

const verify = {
  summary: 'Trade a passcode for a session token',
  security: [],
  body: z.object({
    email: typed.email,
    passcode: z
      .string()
      .max(20)
      .overwrite(text => text.replace(/[\s-]/g, '')),
    device: z.object({ id: deviceText, installationId: deviceText, name: deviceText }),
  }),
  response: {
    200: z.object({
      token: z.string(),
      user: staffMemberSchema.extend({ authSubject: z.string(), shopId: f.id }),
      shop: unchecked(SCHEMAS.Shop),
      device: z.object({ prefix: f.numbered.prefix }),
      serverTime: f.instant,
    }),
  },
};

const signOut = { summary: "End the caller's session", response: { 200: emptyReply } };

export const authRoutes: Feature = async (app, services) => {
  const { db, mailer, inBackground } = services;
  const limits = createSignInLimits(services);

  app.post('/auth/start', { schema: start }, async request => {
    const visitor = { ...request.body, address: addressOf(request) };
    await limits.spend('passcode', visitor);
    // Answering first keeps both the reply and its timing the same for an unknown address.
    inBackground(mailPasscode(db, mailer, visitor));
    return { message: 'If that address has an account, a passcode is on its way.' };
  });

  app.post('/auth/verify', { schema: verify }, async request => {
    const { email, passcode, device } = request.body;
    const visitor = { email, address: addressOf(request), installationId: device.installationId };
    const forgive = await limits.spend('guess', visitor);
    const userId = await redeemPasscode(db, visitor, passcode);
    if (!userId) {
      throw new HttpError(401, 'That passcode is wrong or has expired.');
    }
    await forgive();
    return startSession(db, userId, { ...device, address: visitor.address });
  });

  app.post('/auth/sign-out', { onRequest: signedIn(db), schema: signOut }, async request => {
    await endSessions(db, { token_hash: hashToken(bearerToken(request)) });
    return {};
  });
};
