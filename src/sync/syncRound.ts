import { type PullReply, restamped, type SignInReply, writeRefusal } from '@baytill/domain';
import { awaitingOwner } from '../storage/meta';
import { withOps } from '../storage/queue';
import type { ShopDb } from '../storage/ShopDb';
import { lostStaffAfter, redoStaffChange } from './lostStaffChanges';
import { canPush, pushQueue, retryFailed } from './pushQueue';
import { signedIn, type SyncLink } from './SyncLink';

/** Records that a restored server lost, and that this device's user may not send, count as failed. */
function backlog({ queue, sync }: ShopDb) {
  const failed = queue.filter(action => action.failure).length;
  return { pending: queue.length - failed, failed: failed + awaitingOwner(sync) };
}

const fetchPage = (link: SyncLink, since: string | undefined) =>
  link.transport.pull({ since, ...backlog(link.db) }, signedIn(link).token);

const MOST_JOINED = 10_000;

/** Storing any page of the working set rewrites most of a table, so the pages that follow are joined to it. */
async function withFollowing(link: SyncLink, page: PullReply): Promise<PullReply> {
  if (page.firstPull?.stage !== 'working_set' || page.changes.length >= MOST_JOINED) {
    return page;
  }
  // What has arrived is stored first. The next request then meets the failure, if it lasts.
  const next = await fetchPage(link, page.cursor).catch(() => undefined);
  return next?.epoch === page.epoch
    ? withFollowing(link, { ...next, changes: page.changes.concat(next.changes) })
    : page;
}

interface Fetched extends PullReply {
  /** The least and the most that the server's clock can be ahead of this device's. */
  offsets: [number, number];
}

async function fetchFrom(link: SyncLink, since: string | undefined): Promise<Fetched> {
  const sentAt = link.clock.now();
  const page = await fetchPage(link, since);
  // The server read its clock between our two readings.
  const server = Date.parse(page.serverTime);
  const offsets: Fetched['offsets'] = [server - link.clock.now(), server - sentAt];
  return { ...(await withFollowing(link, page)), offsets };
}

async function storePage({ db, clock }: SyncLink, page: Fetched): Promise<void> {
  const { changes, cursor, epoch, hasMore, serverTime, firstPull, offsets } = page;
  // Keeping the offset while it fits stops a slow reply, or a suspended app, from skewing it.
  const clockOffset = Math.min(Math.max(db.sync.clockOffset, offsets[0]), offsets[1]);
  if (epoch !== db.sync.epoch) {
    await db.startEpoch(epoch);
  }
  // Left in the future, an action that has to wait would outrank every edit made meanwhile. Its place keeps their order.
  await db.settleQueue([], (action, place) => withOps(action, op => restamped(op, clock.now() + clockOffset + place)));
  await db.takePulled(changes, {
    cursor,
    clockOffset,
    lostStaff: await lostStaffAfter(db, changes),
    // A device that has had the whole shop keeps showing it while it pulls from the start again.
    ...(db.sync.firstPull ? { firstPull } : { rechecked: firstPull?.done }),
    ...(!hasMore && { lastSyncAt: serverTime }),
  });
}

/**
 * Fetches each page while the one before is stored, until something can be pushed. True if there are more.
 * No page may be held over a push: its older copies would replace the edits that had just left the queue.
 */
async function pullPages(link: SyncLink): Promise<boolean> {
  let page = await fetchFrom(link, link.db.sync.cursor);
  while (page.hasMore && !canPush(link)) {
    const both = [fetchFrom(link, page.cursor), storePage(link, page)] as const;
    // If one fails, the other must not run on into the next round.
    await Promise.allSettled(both);
    [page] = await Promise.all(both);
  }
  await storePage(link, page);
  return page.hasMore;
}

/** After a whole pull, queues what the server has lost. True if that left more to do. */
async function resendLost(link: SyncLink): Promise<boolean> {
  const { db, newId } = link;
  const { user, shop } = signedIn(link);
  if (!db.sync.unconfirmed || db.sync.resentAs === user.role) {
    return false;
  }
  await db.resendUnconfirmed({ authorId: user.id, newId, refusal: change => writeRefusal(user.role, change, shop) });
  await db.takePulled([], { resentAs: user.role });
  return true;
}

/** Pushes, then pulls, until both are done. Sales made during a long pull go out between its pages. */
export async function syncRound(link: SyncLink): Promise<void> {
  do {
    await pushQueue(link);
  } while ((await pullPages(link)) || (await resendLost(link)) || (await redoStaffChange(link)));
}

/** Readies a shop's database for someone who signed in when this device's clock read `at`. */
export async function takeSignIn(db: ShopDb, { shop, serverTime }: SignInReply, at: number): Promise<void> {
  const known = await db.read.record('Shop', shop.id);
  await db.takePulled(known ? [] : [{ entity: 'Shop', record: shop }], { clockOffset: Date.parse(serverTime) - at });
  // What was refused for one person's role may be allowed for this one's.
  await retryFailed(db);
}
