import type { PullReply } from '@baytill/domain';
import { LRUCache } from 'lru-cache';
import type { Db } from '../db/tables';
import type { Services } from '../http/feature';
import type { Head } from './beginPull';
import { type Cursor, decodeCursor, encodeCursor } from './cursor';
import { readPage } from './readPage';

interface Page {
  /** The start of the reply's JSON. Stored bodies go out without being parsed. */
  opening: Buffer;
  next: Cursor;
  hasMore: boolean;
}

async function encodePage(db: Db, shopId: string, cursor: Cursor, seq: number): Promise<Page> {
  const { rows, ...rest } = await readPage(db, shopId, cursor, seq);
  const parts = ['{"changes":[', ...rows.map(({ change }, place) => (place > 0 ? `,${change}` : change)), '],'];
  // Joined as text first, one accented name would make the whole page slow to encode.
  return { ...rest, opening: Buffer.concat(parts.map(part => Buffer.from(part))) };
}

function replyWith({ opening, next, hasMore }: Page): Buffer {
  const rest: Omit<PullReply, 'changes'> = {
    cursor: encodeCursor(next),
    hasMore,
    epoch: next.epoch,
    serverTime: new Date().toISOString(),
    firstPull:
      next.stage === 'live'
        ? undefined
        : { stage: next.stage, done: next.stage === 'history' ? 1 - next.at / (next.head + 1) : 0 },
  };
  return Buffer.concat([opening, Buffer.from(JSON.stringify(rest).slice(1))]);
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
    return replyWith(page);
  };
}
