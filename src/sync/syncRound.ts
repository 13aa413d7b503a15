import { pushQueue } from './pushQueue';
import { signedInToken, type SyncLink } from './SyncLink';

async function pullPage(link: SyncLink): Promise<boolean> {
  const { db, transport, clock } = link;
  const sentAt = clock.now();
  const { changes, cursor, epoch, hasMore, serverTime, firstPull } = await transport.pull(
    db.sync.cursor,
    signedInToken(link),
  );
  // The server read its clock between our two readings. Keeping the offset while it
  // fits that window stops a slow reply, or a suspended app, from skewing it.
  const server = Date.parse(serverTime);
  const clockOffset = Math.min(Math.max(db.sync.clockOffset, server - clock.now()), server - sentAt);
  await db.takePulled(changes, { cursor, epoch, clockOffset, firstPull, ...(!hasMore && { lastSyncAt: serverTime }) });
  return hasMore;
}

/** Pushes, then pulls, until both are done. Sales made during a long pull go out between its pages. */
export async function syncRound(link: SyncLink): Promise<void> {
  do {
    await pushQueue(link);
  } while (await pullPage(link));
}
