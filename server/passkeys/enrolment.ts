import { randomUUID } from 'node:crypto';
import { type NewPasskey, type PasskeyList, type PasskeyOffer, passkeyOfferSchema } from '@baytill/domain';
import { generateRegistrationOptions, verifyRegistrationResponse } from '@simplewebauthn/server';
import { decodeAttestationObject, isoBase64URL } from '@simplewebauthn/server/helpers';
import type { Generated } from 'kysely';
import type { Session } from '../auth/sessions';
import { HttpError } from '../http/errors';
import type { Services } from '../http/feature';
import { CHALLENGE_MS, keepChallenge, spendChallenge } from './challenges';
import { relyingParty } from './relyingParty';

declare module '../db/tables' {
  interface Tables {
    passkeys: {
      id: string;
      user_id: string;
      credential_id: string;
      public_key: Buffer;
      counter: number;
      name: string;
      created_at: Generated<Date>;
      last_used_at: Date | null;
    };
  }
}

const MOST_PASSKEYS = 20;

export async function listPasskeys({ db, config }: Services, { userId }: Session): Promise<PasskeyList> {
  const rows = await db
    .selectFrom('passkeys')
    .selectAll()
    .where('user_id', '=', userId)
    .orderBy('created_at')
    .execute();
  return {
    available: config.PASSKEY_DOMAIN !== undefined,
    passkeys: rows.map(({ id, name, created_at, last_used_at }) => ({
      id,
      name,
      createdAt: created_at.toISOString(),
      lastUsedAt: last_used_at?.toISOString() ?? null,
    })),
  };
}

export async function offerPasskey({ db, config }: Services, { userId, userName }: Session): Promise<PasskeyOffer> {
  const rpID = relyingParty(config).expectedRPID;
  const held = await db.selectFrom('passkeys').select('credential_id as id').where('user_id', '=', userId).execute();
  if (held.length >= MOST_PASSKEYS) {
    throw new HttpError(409, `An account holds at most ${MOST_PASSKEYS} passkeys. Remove one first.`);
  }
  const { email } = await db.selectFrom('users').select('email').where('id', '=', userId).executeTakeFirstOrThrow();
  const offer = await generateRegistrationOptions({
    rpID,
    rpName: 'Baytill',
    userID: Uint8Array.from(Buffer.from(userId)),
    userName: email,
    userDisplayName: userName,
    excludeCredentials: held,
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    timeout: CHALLENGE_MS,
  });
  await keepChallenge(db, offer.challenge, userId);
  return passkeyOfferSchema.parse(offer);
}

async function credentialIn(
  made: NewPasskey,
  expected: ReturnType<typeof relyingParty> & { expectedChallenge: string },
) {
  // We ask for no attestation. Checking certificates sent anyway would make the server fetch addresses that they name.
  const attestation = decodeAttestationObject(isoBase64URL.toBuffer(made.response.attestationObject));
  if (!['none', 'packed'].includes(attestation.get('fmt')) || attestation.get('attStmt').get('x5c')) {
    return undefined;
  }
  const verdict = await verifyRegistrationResponse({
    ...expected,
    response: { ...made, rawId: made.id, type: 'public-key', clientExtensionResults: {} },
  });
  return verdict.registrationInfo?.credential;
}

export async function addPasskey({ db, config }: Services, session: Session, made: NewPasskey): Promise<void> {
  const party = relyingParty(config);
  const expectedChallenge = await spendChallenge(db, made.response.clientDataJSON, session.userId);
  if (!expectedChallenge) {
    throw new HttpError(400, 'That took too long. Add the passkey again.');
  }
  const credential = await credentialIn(made, { ...party, expectedChallenge }).catch(() => undefined);
  if (credential?.id !== made.id) {
    throw new HttpError(400, 'That passkey was not made for this server. Add it again.');
  }
  await db
    .insertInto('passkeys')
    .values({
      id: randomUUID(),
      user_id: session.userId,
      credential_id: credential.id,
      public_key: Buffer.from(credential.publicKey),
      counter: credential.counter,
      name: db.selectFrom('devices').select('name').where('id', '=', session.deviceId),
    })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new HttpError(409, 'That passkey has already been added.'));
}
