import { type PasskeyAssertion, type PasskeyChallenge, passkeyChallengeSchema } from '@baytill/domain';
import { generateAuthenticationOptions, verifyAuthenticationResponse } from '@simplewebauthn/server';
import { sql } from 'kysely';
import type { Services } from '../http/feature';
import { CHALLENGE_MS, keepChallenge, spendChallenge } from './challenges';
import { relyingParty } from './relyingParty';

export async function challengeVisitor({ db, config }: Services): Promise<PasskeyChallenge> {
  const options = await generateAuthenticationOptions({
    rpID: relyingParty(config).expectedRPID,
    userVerification: 'required',
    timeout: CHALLENGE_MS,
  });
  await keepChallenge(db, options.challenge, null);
  return passkeyChallengeSchema.parse(options);
}

/** The user whose passkey signed this, or null. Its challenge is used up either way. */
export async function redeemAssertion({ db, config }: Services, assertion: PasskeyAssertion): Promise<string | null> {
  const party = relyingParty(config);
  const expectedChallenge = await spendChallenge(db, assertion.response.clientDataJSON, null);
  const passkey = await db
    .selectFrom('passkeys')
    .innerJoin('users', 'users.id', 'passkeys.user_id')
    .selectAll('passkeys')
    .where('credential_id', '=', assertion.id)
    .where('removed_at', 'is', null)
    .executeTakeFirst();
  if (!expectedChallenge || !passkey) {
    return null;
  }
  const verdict = await verifyAuthenticationResponse({
    ...party,
    expectedChallenge,
    credential: { id: assertion.id, publicKey: Uint8Array.from(passkey.public_key), counter: passkey.counter },
    response: { ...assertion, rawId: assertion.id, type: 'public-key', clientExtensionResults: {} },
  }).catch(() => undefined);
  if (!verdict?.verified) {
    return null;
  }
  await db
    .updateTable('passkeys')
    .set({ counter: verdict.authenticationInfo.newCounter, last_used_at: sql`now()` })
    .where('id', '=', passkey.id)
    .execute();
  return passkey.user_id;
}
