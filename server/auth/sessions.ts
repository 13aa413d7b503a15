import { createHash, randomBytes } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { type Ability, abilityRefusal, type Pusher, type SignInReply } from '@baytill/domain';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { publish } from '../bus/publish';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { HttpError } from '../http/errors';
import { readShop } from '../sync/recordStore';
import { IS_LIVE } from './isLive';
import { type DeviceClaim, registerDevice } from './registerDevice';

export interface Session extends Pusher {
  tokenHash: string;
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
export const sessionTopic = (tokenHash: string) => `session:${tokenHash}`;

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

/** Sessions that still work, each with its user. */
export const liveSessions = (db: Db) =>
  db.selectFrom('sessions').innerJoin('users', 'users.id', 'sessions.user_id').where(sql.raw<boolean>(IS_LIVE));

type SessionRow = Session & { renew: boolean };

const readSessions = prepared<SessionRow>(
  'read sessions',
  `select found.* from unnest((select $1::text[])) hash, lateral (
    select token_hash as "tokenHash", user_id as "userId", shop_id as "shopId", role, name as "userName",
      device_id as "deviceId", last_used_at < now() - interval '1 day' as renew
    from sessions join users on users.id = user_id where token_hash = hash and ${IS_LIVE} offset 0
  ) found`,
);

const gathering = new WeakMap<Db, { hashes: string[]; rows: Promise<SessionRow[]> }>();

/** Requests that arrive together share a query. It starts after the last of them, so none sees a session that had ended. */
function nextRead(db: Db) {
  if (!gathering.has(db)) {
    const hashes: string[] = [];
    const rows = setImmediate().then(() => {
      gathering.delete(db);
      return readSessions(db, [hashes]);
    });
    gathering.set(db, { hashes, rows });
  }
  return gathering.get(db)!;
}

export async function sessionWithHash(db: Db, tokenHash: string): Promise<Session | undefined> {
  const { hashes, rows } = nextRead(db);
  hashes.push(tokenHash);
  const session = (await rows).find(row => row.tokenHash === tokenHash);
  if (session?.renew) {
    await db
      .updateTable('sessions')
      .set({ last_used_at: sql`now()` })
      .where('token_hash', '=', tokenHash)
      .execute();
  }
  return session;
}

export const findSession = (db: Db, token: string) => sessionWithHash(db, hashToken(token));

export const sessionEnded = () => new HttpError(401, 'Your session has ended. Sign in again.');

/** Ends sessions, and closes their sockets on every instance. Call it outside a transaction. */
export async function endSessions(
  db: Db,
  which: { token_hash: string } | { user_id: string } | { device_id: string } | 'all',
): Promise<number> {
  const ended = await db
    .deleteFrom('sessions')
    .where(where => where.and(which === 'all' ? {} : which))
    .returning('token_hash')
    .execute();
  ended.forEach(session => publish(db, sessionTopic(session.token_hash)));
  return ended.length;
}

export const bearerToken = (request: FastifyRequest) =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

/** An `onRequest` guard: the caller has a session, and its role has the ability. */
export const signedIn =
  (db: Db, ability: Ability = 'till') =>
  async (request: FastifyRequest): Promise<void> => {
    const session = await findSession(db, bearerToken(request));
    if (!session) {
      throw sessionEnded();
    }
    const refusal = ability !== 'till' && abilityRefusal(session.role, ability, await readShop(db, session.shopId));
    if (refusal) {
      throw new HttpError(403, refusal);
    }
    request.session = session;
  };
