import type { PullReply } from '@baytill/domain';
import { LRUCache } from 'lru-cache';
import type { Db } from '../db/tables';
import type { Services } from '../http/feature';
import type { Head } from './beginPull';
import { type Cursor, decodeCursor, encodeCursor } from './cursor';
import { readPage } from './readPage';

interface Page {
  /** The JSON of a PullReply, which ends with `serverTime`. Stored bodies go out without being parsed. */
  reply: Buffer;
  next: Cursor;
  hasMore: boolean;
}

/** Joined as text first, one accented name would make the whole page slow to encode. */
function utf8Of(parts: string[]): Buffer {
  const bytes = Buffer.alloc(parts.reduce((sum, part) => sum + Buffer.byteLength(part), 0));
  parts.reduce((at, part) => at + bytes.write(part, at), 0);
  return bytes;
}

const timeEnding = () => `,"serverTime":"${new Date().toISOString()}"}`;

async function encodePage(db: Db, shopId: string, cursor: Cursor, seq: number): Promise<Page> {
  const { rows, next, hasMore } = await readPage(db, shopId, cursor, seq);
  const rest: Omit<PullReply, 'changes' | 'serverTime'> = {
    cursor: encodeCursor(next),
    hasMore,
    epoch: next.epoch,
    firstPull:
      next.stage === 'live'
        ? undefined
        : { stage: next.stage, done: next.stage === 'history' ? 1 - next.at / (next.head + 1) : 0 },
  };
  const changes = rows.map(({ change }, place) => (place > 0 ? `,${change}` : change));
  const reply = utf8Of(['{"changes":[', ...changes, '],', JSON.stringify(rest).slice(1, -1), timeEnding()]);
  return { reply, next, hasMore };
}

/** A device sets its clock by the reply, however long ago that was read. */
function stamped({ reply }: Page): Buffer {
  const ending = timeEnding();
  reply.write(ending, reply.length - ending.length);
  return reply;
}

/** Every write moves `seq`, so a page that was read ahead is never sent once it could be out of date. */
const pageKey = (shopId: string, cursor: Cursor, seq: number) => `${shopId} ${encodeCursor(cursor)} ${seq}`;

/** Answers pulls with the JSON of a PullReply. While a device takes one page of many, its next is being read. */
export function createPulls({ db, inBackground }: Pick<Services, 'db' | 'inBackground'>) {
  const readAhead = new LRUCache<string, Promise<Page>>({ max: 20, ttl: 30_000, ttlAutopurge: true });

  return async ({ shopId, epoch, seq }: Head, since: string | undefined): Promise<Buffer> => {
    const given = since ? decodeCursor(since) : undefined;
    // A cursor from before a restore, or past the end, would skip changes.
    const holds = given?.epoch === epoch && given.live <= seq;
    const cursor: Cursor = holds ? given : { epoch, live: seq, stage: 'working_set', at: 0, head: seq };

    const key = pageKey(shopId, cursor, seq);
    const reading = readAhead.get(key) ?? encodePage(db, shopId, cursor, seq);
    readAhead.delete(key);
    const page = await reading;
    if (page.hasMore) {
      const following = encodePage(db, shopId, page.next, seq);
      readAhead.set(pageKey(shopId, page.next, seq), following);
      inBackground(following);
    }
    return stamped(page);
  };
}
