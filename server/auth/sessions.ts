import { createHash, randomBytes } from 'node:crypto';
import { type Ability, abilityRefusal, type Pusher, type SignInReply } from '@baytill/domain';
import type { FastifyRequest } from 'fastify';
import type { Db } from '../db/tables';
import { HttpError } from '../http/errors';
import { readShop } from '../sync/recordStore';
import { type DeviceClaim, registerDevice } from './registerDevice';

export interface Session extends Pusher {
  deviceId: string;
  userName: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on routes guarded by `signedIn`. */
    session: Session;
  }
}

export const newToken = () => randomBytes(32).toString('base64url');
export const hashToken = (token: string) => createHash('sha256').update(token).digest('hex');

export async function startSession(db: Db, userId: string, claim: DeviceClaim): Promise<SignInReply> {
  const user = await db
    .selectFrom('users')
    .select(['id', 'auth_subject as authSubject', 'shop_id as shopId', 'role', 'name', 'email'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const device = await registerDevice(db, user.shopId, claim);
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({ token_hash: hashToken(token), user_id: userId, device_id: device.id })
    .execute();
  return {
    token,
    user,
    shop: await readShop(db, user.shopId),
    device: { prefix: device.prefix },
    serverTime: new Date().toISOString(),
  };
}

export const findSession = (db: Db, token: string): Promise<Session | undefined> =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .select(['user_id as userId', 'shop_id as shopId', 'role', 'name as userName', 'device_id as deviceId'])
    .where('token_hash', '=', hashToken(token))
    .where('removed_at', 'is', null)
    .executeTakeFirst();

export const bearerToken = (request: FastifyRequest) =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

/** An `onRequest` guard: the caller has a session, and its role has the ability. */
export const signedIn =
  (db: Db, ability: Ability = 'till') =>
  async (request: FastifyRequest): Promise<void> => {
    const session = await findSession(db, bearerToken(request));
    if (!session) {
      throw new HttpError(401, 'Your session has ended. Sign in again.');
    }
    const refusal = ability !== 'till' && abilityRefusal(session.role, ability, await readShop(db, session.shopId));
    if (refusal) {
      throw new HttpError(403, refusal);
    }
    request.session = session;
  };
