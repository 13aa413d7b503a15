import { decodeClientDataJSON } from '@simplewebauthn/server/helpers';
import { hashToken } from '../auth/sessions';
import { inSeconds, NOW } from '../db/clock';
import type { Db } from '../db/tables';

declare module '../db/tables' {
  interface Tables {
    /** `user_id` is who may add a passkey with it. A challenge for signing in has none. */
    passkey_challenges: { hash: string; user_id: string | null; expires_at: Date };
  }
}

export const CHALLENGE_MS = 5 * 60_000;

export async function keepChallenge(db: Db, challenge: string, userId: string | null): Promise<void> {
  await db.deleteFrom('passkey_challenges').where('expires_at', '<', NOW).execute();
  await db
    .insertInto('passkey_challenges')
    .values({
      hash: hashToken(challenge),
      user_id: userId,
      expires_at: inSeconds(CHALLENGE_MS / 1000),
    })
    .execute();
}

function challengeIn(clientDataJSON: string): string {
  try {
    return String(decodeClientDataJSON(clientDataJSON).challenge);
  } catch {
    return '';
  }
}

/** Uses up the challenge that a device answered. Null if it was never given out, has expired or was used. */
export async function spendChallenge(db: Db, clientDataJSON: string, userId: string | null): Promise<string | null> {
  const challenge = challengeIn(clientDataJSON);
  const spent = await db
    .deleteFrom('passkey_challenges')
    .where('hash', '=', hashToken(challenge))
    .where('user_id', 'is not distinct from', userId)
    .where('expires_at', '>', NOW)
    .returning('hash')
    .executeTakeFirst();
  return spent ? challenge : null;
}
