import {
  passcodeText,
  type PasskeyAssertion,
  passkeyAssertionSchema,
  recordFields as f,
  SCHEMAS,
  staffMemberSchema,
  typed,
} from '@baytill/domain';
import { z } from 'zod';
import { HttpError } from '../http/errors';
import type { Feature } from '../http/feature';
import { emptyReply, messageReply, unchecked } from '../http/openApi';
import { addressOf } from '../http/rateLimit';
import { redeemAssertion } from '../passkeys/signIn';
import { isLong, mailPasscode, type PasscodeKind, redeemPasscode, type Visitor } from './passcodes';
import { bearerToken, endSessions, hashToken, signedIn, startSession } from './sessions';
import { createSignInLimits } from './signInLimits';

const deviceText = typed.required('Must not be empty');

const start = {
  summary: 'Mail a six-digit passcode',
  description:
    'The answer is the same for an unknown address. Past a limit on the account, the passcode has 16 digits.',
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
  summary: 'Trade an e-mail and its passcode, or a passkey assertion, for a session token',
  security: [],
  body: z.object({
    email: typed.email.optional(),
    passcode: passcodeText.max(20).optional(),
    assertion: passkeyAssertionSchema.optional().describe('The answer to a challenge from /auth/challenge'),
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
  const limitsFor = createSignInLimits(services);
  const assertions = services.rateLimit({ name: 'passkey-assertion', tries: 100, minutes: 15 });

  async function userByPasscode(visitor: Required<Visitor>, passcode: string): Promise<string> {
    const limits = await limitsFor(visitor);
    const steps = isLong(passcode) ? (['guess'] as const) : (['guess', 'shortGuess'] as const);
    await limits.spend(...steps);
    const userId = await redeemPasscode(db, visitor, passcode);
    if (!userId) {
      throw new HttpError(401, 'That passcode is wrong or has expired.');
    }
    await limits.forgive('ask', 'mail', ...steps);
    return userId;
  }

  async function userByPasskey(assertion: PasskeyAssertion, address: string): Promise<string> {
    await assertions.spend(address);
    const userId = await redeemAssertion(services, assertion);
    if (!userId) {
      throw new HttpError(401, 'That passkey was not accepted. It may have been removed. Sign in with a passcode.');
    }
    return userId;
  }

  app.post('/auth/start', { schema: start }, async request => {
    const visitor = { ...request.body, address: addressOf(request) };
    const limits = await limitsFor(visitor);
    // Answering first keeps both the reply and its timing the same for an unknown address.
    const mail = (kind: PasscodeKind) => inBackground(mailPasscode(db, mailer, visitor, kind));
    await limits.spend('ask');
    await limits.spend('mail').catch(refusal => {
      mail('spare');
      throw refusal;
    });
    mail((await limits.isSpent('shortGuess')) ? 'long' : 'short');
    return { message: 'If that address has an account, a passcode is on its way.' };
  });

  app.post('/auth/verify', { schema: verify }, async request => {
    const { email, passcode, assertion, device } = request.body;
    const claim = { ...device, address: addressOf(request) };
    if (assertion) {
      return startSession(db, await userByPasskey(assertion, claim.address), claim);
    }
    if (email === undefined || passcode === undefined) {
      throw new HttpError(400, 'Send an email and its passcode, or a passkey assertion.');
    }
    return startSession(db, await userByPasscode({ ...claim, email }, passcode), claim);
  });

  app.post('/auth/sign-out', { onRequest: signedIn(db), schema: signOut }, async request => {
    await endSessions(db, { token_hash: hashToken(bearerToken(request)) });
    return {};
  });
};
