import type { FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { Db } from '../db/tables';
import { bearerToken, hashToken, type Session, sessionWithHash, signedIn } from './sessions';

/**
 * Takes a session as it was within the last minute, which saves a trip to the database.
 * It is only for a route whose own statement checks the session before anything is stored or answered.
 */
export function recentSessions(db: Db) {
  const known = new LRUCache<string, Session>({ max: 10_000, ttl: 60_000 });
  const guard = signedIn(db);
  return {
    async onRequest(request: FastifyRequest): Promise<void> {
      const session = known.get(hashToken(bearerToken(request)));
      if (session) {
        request.session = session;
      } else {
        await guard(request);
        known.set(request.session.tokenHash, request.session);
      }
    },
    /** The session as it is now, unless it has ended. */
    refresh({ tokenHash }: Session): Promise<Session | undefined> {
      known.delete(tokenHash);
      return sessionWithHash(db, tokenHash);
    },
  };
}

export type RecentSessions = ReturnType<typeof recentSessions>;
