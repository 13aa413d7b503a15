import { type Change, recordsOf, type User } from '@baytill/domain';
import type { RequestError } from '../services/http';
import type { ShopDb } from '../storage/ShopDb';
import { signedIn, type SyncLink } from './SyncLink';

// A restore brings back people who were removed, and owners who had stepped down. Only changes that
// take rights away are made again: a device that missed a later change must not hand any out.

const wasUndone = (known: User, pulled: User) =>
  !pulled.deleted &&
  (known.deleted || (pulled.role === 'owner' && known.role !== 'owner' && known.updatedAt > pulled.updatedAt));

/** The list as it stands after this page. Call it before the page is stored. */
export async function lostStaffAfter(db: ShopDb, page: readonly Change[]): Promise<User[]> {
  const lost = new Map(db.sync.lostStaff?.map(user => [user.id, user]));
  for (const pulled of recordsOf(page, 'User')) {
    const known = lost.get(pulled.id) ?? (await db.read.record('User', pulled.id));
    if (known && wasUndone(known, pulled)) {
      lost.set(known.id, known);
    } else {
      lost.delete(pulled.id);
    }
  }
  return [...lost.values()];
}

/** They have gone already, or they are the last owner. */
const NOTHING_TO_DO = [404, 409];

/** Has an owner make one again. True if there was one. */
export async function redoStaffChange(link: SyncLink): Promise<boolean> {
  const { user, token } = signedIn(link);
  const [next, ...lostStaff] = link.db.sync.lostStaff ?? [];
  if (!next || user.role !== 'owner') {
    return false;
  }
  await link.transport
    .changeStaff(next, token)
    .catch((error: RequestError) => NOTHING_TO_DO.includes(error.status!) || Promise.reject(error));
  await link.db.takePulled([], { lostStaff });
  return true;
}
