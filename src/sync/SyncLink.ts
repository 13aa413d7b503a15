import type { Clock } from '../devices/basics';
import { RequestError } from '../services/http';
import type { TokenVault } from '../services/TokenVault';
import type { ShopDb } from '../storage/ShopDb';
import type { SyncTransport } from './transport';

/** All that one round of sync works with. */
export interface SyncLink {
  db: ShopDb;
  transport: SyncTransport;
  tokens: TokenVault;
  clock: Clock;
  /** Whoever is signed in now. */
  userId(): string | undefined;
}

export function signedInToken({ tokens, userId }: SyncLink): string {
  const token = tokens.get(userId());
  if (!token) {
    throw new RequestError('Your session has ended. Sign in again.', 401);
  }
  return token;
}
