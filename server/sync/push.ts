import { setImmediate } from 'node:timers/promises';
import { createJudge, type IncomingOp, type OpResult, type Push, readOps } from '@baytill/domain';
import type { Session } from '../auth/sessions';
import { publish } from '../bus/publish';
import type { Db } from '../db/tables';
import type { Services } from '../http/feature';
import { changesTopic, commitRecords, readStored, withShopLock } from './recordStore';

/** A turn takes waiting pushes until it has this many ops. */
const OPS_A_TURN = 400;
/** A judge remembers all that it reads, so it serves only so many turns. */
const TURNS_A_JUDGE = 20;

interface Waiting extends Push {
  pusher: Session;
  opCount: number;
  resolve(results: OpResult[]): void;
  reject(error: unknown): void;
}

/**
 * Judges turns without the shop's lock. One statement stores a turn's records and the ids of its ops,
 * unless someone else has written to the shop since the first read. It then stores nothing.
 */
function judgeOf(db: Db, shopId: string) {
  let ifSeq: number | undefined;
  const judge = createJudge(shopId, async wanted => {
    const found = await readStored(db, shopId, wanted);
    ifSeq ??= found.seq;
    return found;
  });
  return async (turn: Waiting[]) => {
    const judgement = await judge(turn, Date.now());
    return async function store(): Promise<OpResult[][] | undefined> {
      const seq = await commitRecords(db, shopId, judgement, ifSeq);
      ifSeq = seq ?? ifSeq;
      return seq === undefined ? undefined : judgement.results;
    };
  };
}

function answer(turn: Waiting[], results: OpResult[][]): void {
  turn.forEach((push, index) => push.resolve(results[index]!));
}

const fail = (turn: Waiting[]) => (error: unknown) => turn.forEach(push => push.reject(error));

function nextTurn(queue: Waiting[]): Waiting[] {
  let ops = 0;
  const last = queue.findIndex(push => (ops += push.opCount) >= OPS_A_TURN);
  return queue.splice(0, last < 0 ? queue.length : last + 1);
}

/** Judges each turn while the one before it is being stored, for as long as those turn out as judged. */
async function takeTurns(db: Db, shopId: string, queue: Waiting[]): Promise<void> {
  const judge = judgeOf(db, shopId);

  /** Says whether it was stored as judged. If it was not, it is judged again under the shop's lock. */
  async function finish(turn: Waiting[], results: OpResult[][] | undefined): Promise<boolean> {
    if (!results) {
      const again = (trx: Db) => judgeOf(trx, shopId)(turn).then(store => store());
      answer(turn, (await withShopLock(db, shopId, again))!);
      return false;
    }
    answer(turn, results);
    publish(db, changesTopic(shopId), turn.length === 1 ? turn[0]!.pusher.deviceId : '');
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
    storedAsJudged = store()
      .then(results => finish(turn, results))
      .catch(fail(turn));
  }
  await storedAsJudged;
}

/** A shop's pushes wait in one queue, and those that arrive together share a turn: one read and one commit. */
export function createPushQueues({ db, inBackground }: Pick<Services, 'db' | 'inBackground'>) {
  const queues = new Map<string, Waiting[]>();

  async function drain(shopId: string, queue: Waiting[]): Promise<void> {
    queues.set(shopId, queue);
    await setImmediate();
    while (queue.length > 0) {
      await takeTurns(db, shopId, queue);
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
