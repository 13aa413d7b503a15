import { setImmediate } from 'node:timers/promises';
import { createJudge, type Held, type IncomingOp, type OpResult, type Push, readOps } from '@baytill/domain';
import { LRUCache } from 'lru-cache';
import type { RecentSessions } from '../auth/recentSessions';
import { type Session, sessionEnded } from '../auth/sessions';
import { publish } from '../bus/publish';
import type { Db } from '../db/tables';
import type { Services } from '../http/feature';
import { changesTopic, commitOf, readStored, withShopLock } from './recordStore';
import { storeAsNew } from './storeAsNew';

/** A turn takes waiting pushes until it has this many ops. */
const OPS_A_TURN = 400;
/** A judge remembers all that it reads, so it serves only so many turns. */
const TURNS_A_JUDGE = 20;

/** Each shop's own record as it was last read. */
const shopsSeen = new LRUCache<string, Held>({ max: 10_000 });

interface Waiting extends Push {
  pusher: Session;
  opCount: number;
  resolve(results: OpResult[]): void;
  reject(error: unknown): void;
}

/**
 * Judges turns without the shop's lock. One statement stores a turn's records and the ids of its ops. It stores
 * nothing if someone else has written to the shop since the first read, or if one of `sessions` is not as it was.
 */
function judgeOf(db: Db, shopId: string) {
  let ifSeq: number | undefined;
  const judge = createJudge(shopId, async wanted => {
    const found = await readStored(db, shopId, wanted);
    ifSeq ??= found.seq;
    found.held.forEach(held => held.entity === 'Shop' && shopsSeen.set(shopId, held));
    return found;
  });
  return async (turn: Waiting[]) => {
    const judgement = await judge(turn, Date.now());
    const commit = commitOf(db, shopId, judgement);
    return async function store(sessions: readonly Session[]): Promise<OpResult[][] | undefined> {
      const seq = await commit({ seq: ifSeq, sessions });
      ifSeq = seq ?? ifSeq;
      return seq === undefined ? undefined : judgement.results;
    };
  };
}

function answer(turn: Waiting[], results: OpResult[][]): void {
  turn.forEach((push, index) => push.resolve(results[index]!));
}

/** A lone pusher needs no telling to pull. */
function answerAndAnnounce(db: Db, turn: Waiting[], results: OpResult[][]): void {
  const { shopId, deviceId } = turn[0]!.pusher;
  answer(turn, results);
  publish(db, changesTopic(shopId), turn.length === 1 ? deviceId : '');
}

const fail = (turn: Waiting[]) => (error: unknown) => turn.forEach(push => push.reject(error));

/** Refuses the pushes whose sessions have ended, and gives the rest with their roles as they are now. */
async function stillSignedIn(turn: Waiting[], { refresh }: RecentSessions): Promise<Waiting[]> {
  const pushers = await Promise.all(turn.map(push => refresh(push.pusher)));
  fail(turn.filter((_, index) => !pushers[index]))(sessionEnded());
  return pushers.flatMap((pusher, index) => (pusher ? { ...turn[index]!, pusher } : []));
}

function nextTurn(queue: Waiting[]): Waiting[] {
  let ops = 0;
  const last = queue.findIndex(push => (ops += push.opCount) >= OPS_A_TURN);
  return queue.splice(0, last < 0 ? queue.length : last + 1);
}

/** Judges each turn while the one before it is being stored, for as long as those turn out as judged. */
async function takeTurns(db: Db, sessions: RecentSessions, shopId: string, queue: Waiting[]): Promise<void> {
  const judge = judgeOf(db, shopId);

  /** Says whether it was stored as judged. If it was not, it is judged again under the shop's lock. */
  async function finish(turn: Waiting[], results: OpResult[][] | undefined): Promise<boolean> {
    if (!results) {
      const left = await stillSignedIn(turn, sessions);
      const again = (trx: Db) => judgeOf(trx, shopId)(left).then(store => store([]));
      answer(left, (await withShopLock(db, shopId, again))!);
      return false;
    }
    answerAndAnnounce(db, turn, results);
    return true;
  }

  let storedAsJudged: Promise<boolean | void> = Promise.resolve(true);
  for (let count = 0; count < TURNS_A_JUDGE && queue.length > 0; count++) {
    const turn = nextTurn(queue);
    const store = await judge(turn).catch(fail(turn));
    if (!store) {
      break;
    }
    if (!(await storedAsJudged)) {
      queue.unshift(...turn);
      break;
    }
    storedAsJudged = store(turn.map(push => push.pusher))
      .then(results => finish(turn, results))
      .catch(fail(turn));
  }
  await storedAsJudged;
}

/** A push that waits alone is tried in one trip. If it was not all new, it stays first in the queue. */
async function tryAsNew(db: Db, shopId: string, queue: Waiting[]): Promise<void> {
  const shop = shopsSeen.get(shopId);
  if (shop && queue.length === 1) {
    const turn = queue.splice(0);
    await storeAsNew(db, shop, turn[0]!).then(
      results => (results ? answerAndAnnounce(db, turn, results) : queue.unshift(...turn)),
      fail(turn),
    );
  }
}

/** A shop's pushes wait in one queue, and those that arrive together share a turn: one read and one commit. */
export function createPushQueues(
  { db, inBackground }: Pick<Services, 'db' | 'inBackground'>,
  sessions: RecentSessions,
) {
  const queues = new Map<string, Waiting[]>();

  async function drain(shopId: string, queue: Waiting[]): Promise<void> {
    queues.set(shopId, queue);
    await setImmediate();
    await tryAsNew(db, shopId, queue);
    while (queue.length > 0) {
      await takeTurns(db, sessions, shopId, queue);
    }
    queues.delete(shopId);
  }

  return (pusher: Session, ops: readonly IncomingOp[]) =>
    new Promise<OpResult[]>((resolve, reject) => {
      const push = { pusher, groups: readOps(ops), opCount: ops.length, resolve, reject };
      const queue = queues.get(pusher.shopId);
      if (queue) {
        queue.push(push);
      } else {
        inBackground(drain(pusher.shopId, [push]));
      }
    });
}
