import type { FastifyError, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { Db } from '../db/tables';
import { bearerToken, hashToken, type Session, sessionEnded, sessionWithHash, signedIn } from './sessions';

/**
 * Takes a session as it was within the last minute, which saves a trip to the database.
 * It is only for a route whose own statement checks the session before anything is stored or answered.
 */
export function recentSessions(db: Db) {
  const known = new LRUCache<string, Session>({ max: 10_000, ttl: 60_000 });
  const guard = signedIn(db);

  async function onRequest(request: FastifyRequest): Promise<void> {
    const session = known.get(hashToken(bearerToken(request)));
    if (session) {
      request.session = session;
    } else {
      await guard(request);
      known.set(request.session.tokenHash, request.session);
    }
  }

  /** The session as it is now, unless it has ended. */
  function refresh({ tokenHash }: Session): Promise<Session | undefined> {
    known.delete(tokenHash);
    return sessionWithHash(db, tokenHash);
  }

  /** A malformed request never reaches that statement, and its sender must still hear that the session has ended. */
  async function errorHandler(error: FastifyError, { session }: FastifyRequest): Promise<never> {
    throw error.statusCode === 400 && !(await refresh(session)) ? sessionEnded() : error;
  }

  return { hooks: { onRequest, errorHandler }, refresh };
}

export type RecentSessions = ReturnType<typeof recentSessions>;
