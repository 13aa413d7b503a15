import type { Author, Shop } from '@baytill/domain';
import type { Clock } from '../devices/basics';
import { RequestError } from '../services/http';
import type { TokenVault } from '../services/TokenVault';
import type { Failure } from '../storage/queue';
import type { ShopDb } from '../storage/ShopDb';
import type { SyncTransport } from './transport';

interface Session {
  user: Author;
  shop: Shop;
  /** All who share this device. */
  people?: readonly Author[];
}

/** All that one round of sync works with. */
export interface SyncLink {
  db: ShopDb;
  transport: SyncTransport;
  tokens: TokenVault;
  clock: Clock;
  newId(): string;
  /** Whoever is signed in to this database's shop now. */
  session(): Session | undefined;
  onActionFailed(failure: Failure): void;
}

export function signedIn(link: SyncLink): Session & { token: string } {
  const session = link.session();
  const token = link.tokens.get(session?.user.id);
  if (!session || !token) {
    throw new RequestError('Your session has ended. Sign in again.', 401);
  }
  return { ...session, token };
}
