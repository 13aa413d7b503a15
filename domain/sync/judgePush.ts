import { type Change, isFinishedSale, recordsOf, type Role } from '../records';
import { writeRefusal } from '../roles';
import { actionProblem } from './actionProblem';
import { settleConflicts, type Written } from './conflicts';
import type { OpResult } from './protocol';
import type { ReadOp } from './readOps';
import { type Held, settle, supersedes } from './settle';
import { type ShopReader, ShopView } from './ShopView';
import { movesStockAfter } from './stamp';
import { wantedBy } from './wantedBy';

export interface Pusher {
  shopId: string;
  userId: string;
  role: Role;
}

export interface Push {
  pusher: Pusher;
  groups: readonly ReadOp[][];
}

interface Judgement {
  /** For each push. */
  results: OpResult[][];
  /** Each gets a new sequence number, changed or not, so that the pusher pulls what stands. */
  writes: Held[];
  newlyAccepted: string[];
}

function opRefusal(view: ShopView, { shopId, role }: Pusher, change: Change): string | null {
  if (change.entity === 'Shop' && change.record.id !== shopId) {
    return 'That is not your shop.';
  }
  // An op that loses changes nothing, so it needs no right to what is stored.
  const held = view.held(change.entity, change.record.id);
  const replaced = held && supersedes(change, held, true) ? held.record : undefined;
  return writeRefusal(role, change, view.get('Shop', shopId)!, replaced);
}

/** The one verdict that the ops of an action share. */
function actionRefusal(view: ShopView, pusher: Pusher, ops: readonly ReadOp[]): string | null {
  const changes: Change[] = [];
  for (const { change, problem } of ops) {
    const refusal = change ? opRefusal(view, pusher, change) : problem;
    if (refusal) {
      return refusal;
    }
    changes.push(change!);
  }
  const money = recordsOf(changes, 'Payment').map(payment => payment.id);
  if (new Set(money).size < money.length) {
    return 'One action cannot hold the same payment twice.';
  }
  return actionProblem(changes, (entity, id) => {
    const held = view.held(entity, id);
    return !held || (held.entity === 'Sale' && !isFinishedSale(held.record));
  });
}

async function judgePush(
  view: ShopView,
  { pusher, groups }: Push,
  now: number,
  newlyAccepted: string[],
): Promise<OpResult[]> {
  const results: OpResult[] = [];
  // Movements dated ahead come back a millisecond apart, which keeps their order.
  let stockTime = now;

  function take(opId: string, change: Change): Written | undefined {
    let { record } = change;
    if ('shopId' in record) {
      record = { ...record, shopId: pusher.shopId };
    }
    if (movesStockAfter(change, now)) {
      record = { ...record, createdAt: new Date(stockTime++).toISOString() };
    }
    const before = view.held(change.entity, record.id);
    const after = settle(before, { entity: change.entity, record, opId } as Held, now);
    view.acceptedOps.add(opId);
    newlyAccepted.push(opId);
    view.put(after);
    return after === before
      ? undefined
      : ({ entity: after.entity, record: after.record, before: before?.record } as Written);
  }

  for (const group of groups) {
    const fresh = [...new Map(group.filter(op => !view.acceptedOps.has(op.id)).map(op => [op.id, op])).values()];
    const message = actionRefusal(view, pusher, fresh);
    for (const { id, target } of group) {
      results.push(message ? { id, status: 'rejected', message } : { id, status: 'accepted' });
      if (target) {
        view.touch(target.entity, target.id);
      }
    }
    if (!message) {
      const written = fresh.map(op => take(op.id, op.change!)).filter(change => change !== undefined);
      await settleConflicts(view, pusher.shopId, written);
    }
  }
  return results;
}

/**
 * Decides one shop's pushes, in order. Each call builds on the judgements before it, stored yet or not.
 * The server and its in-memory stand-in differ only in how they read and store.
 */
export function createJudge(shopId: string, read: ShopReader) {
  const view = new ShopView(read);
  return async (pushes: readonly Push[], now: number): Promise<Judgement> => {
    await view.load(
      wantedBy(
        pushes.flatMap(push => push.groups),
        shopId,
      ),
    );
    const results: OpResult[][] = [];
    const newlyAccepted: string[] = [];
    for (const push of pushes) {
      results.push(await judgePush(view, push, now, newlyAccepted));
    }
    return { results, writes: view.takeWrites(), newlyAccepted };
  };
}
