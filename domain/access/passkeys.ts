import { z } from 'zod';
import * as f from '../records/fields';

// The parts of WebAuthn's JSON that we use. Phones' own libraries read no more than these.

const bytes = (most: number) =>
  z
    .string()
    .max(most)
    .regex(/^[\w-]+$/, 'Must be base64url');
const credentialId = bytes(1400);
const signed = bytes(12_000);
const publicKey = z.literal('public-key');
const required = z.literal('required');

export const passkeyOfferSchema = z.object({
  challenge: z.string(),
  rp: z.object({ id: z.string(), name: z.string() }),
  user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ type: publicKey, alg: z.int() })),
  excludeCredentials: z.array(z.object({ type: publicKey, id: z.string() })),
  authenticatorSelection: z.object({
    residentKey: required,
    requireResidentKey: z.boolean(),
    userVerification: required,
  }),
  timeout: z.int(),
});
export type PasskeyOffer = z.infer<typeof passkeyOfferSchema>;

export const newPasskeySchema = z.object({
  id: credentialId,
  response: z.object({ clientDataJSON: signed, attestationObject: signed }),
});
export type NewPasskey = z.infer<typeof newPasskeySchema>;

/** It names no account and no credential: the device offers the passkeys that it holds. */
export const passkeyChallengeSchema = z.object({
  challenge: z.string(),
  rpId: z.string(),
  userVerification: required,
  timeout: z.int(),
});
export type PasskeyChallenge = z.infer<typeof passkeyChallengeSchema>;

export const passkeyAssertionSchema = z.object({
  id: credentialId,
  response: z.object({ clientDataJSON: signed, authenticatorData: signed, signature: signed }),
});
export type PasskeyAssertion = z.infer<typeof passkeyAssertionSchema>;

export const passkeyListSchema = z.object({
  available: z.boolean().describe('Whether this server is set up for passkeys'),
  passkeys: z.array(
    z.object({
      id: f.id,
      name: z.string().describe('The device that it was added on'),
      createdAt: f.instant,
      lastUsedAt: f.instant.nullable(),
    }),
  ),
});
export type PasskeyList = z.infer<typeof passkeyListSchema>;

export const NO_PASSKEYS_HERE = 'Passkeys are not set up on this server. Sign in with a passcode.';
