import { type Change, type Entity, isFinishedSale, type Role } from '../records';
import { writeRefusal } from '../roles';
import { actionProblem } from './actionProblem';
import { settleConflicts, type Written } from './conflicts';
import type { OpResult } from './protocol';
import type { ReadOp } from './readOps';
import { changeKey, type Held, settle, supersedes } from './settle';
import { type ShopRecords, ShopView } from './ShopView';
import { movesStockAfter } from './stamp';
import { wantedBy } from './wantedBy';

export interface Pusher {
  shopId: string;
  userId: string;
  role: Role;
}

export interface Judgement {
  results: OpResult[];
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
  const money = changes.filter(({ entity }) => entity === 'Payment').map(changeKey);
  if (new Set(money).size < money.length) {
    return 'One action cannot hold the same payment twice.';
  }
  const isNew = (entity: Entity, id: string) => {
    const held = view.held(entity, id);
    return !held || (held.entity === 'Sale' && !isFinishedSale(held.record));
  };
  return actionProblem(changes, isNew);
}

/** Decides a push. The server and its in-memory stand-in differ only in how they store the outcome. */
export async function judgePush(
  groups: readonly ReadOp[][],
  pusher: Pusher,
  stored: ShopRecords,
  now: number,
): Promise<Judgement> {
  const view = new ShopView(stored);
  const [replayed] = await Promise.all([
    stored.acceptedAmong(groups.flat().flatMap(op => (op.target ? op.id : []))),
    view.load(wantedBy(groups, pusher.shopId)),
  ]);
  const accepted = new Set(replayed);
  const results: OpResult[] = [];
  const newlyAccepted: string[] = [];
  // Movements dated ahead come back a millisecond apart, which keeps their order.
  let stockTime = now;

  function take(opId: string, change: Change): Written[] {
    const record = {
      ...change.record,
      ...('shopId' in change.record && { shopId: pusher.shopId }),
      ...(movesStockAfter(change, now) && { createdAt: new Date(stockTime++).toISOString() }),
    };
    const before = view.held(change.entity, record.id);
    const after = settle(before, { entity: change.entity, record, opId } as Held, now);
    accepted.add(opId);
    newlyAccepted.push(opId);
    view.put(after);
    return after === before ? [] : [{ entity: after.entity, record: after.record, before: before?.record } as Written];
  }

  for (const group of groups) {
    const fresh = [...new Map(group.flatMap(op => (accepted.has(op.id) ? [] : [[op.id, op]]))).values()];
    const message = actionRefusal(view, pusher, fresh);
    for (const { id, target } of group) {
      results.push(message ? { id, status: 'rejected', message } : { id, status: 'accepted' });
      if (target) {
        view.touch(target.entity, target.id);
      }
    }
    if (!message) {
      await settleConflicts(
        view,
        pusher.shopId,
        fresh.flatMap(op => take(op.id, op.change!)),
      );
    }
  }
  return { results, writes: view.writes(), newlyAccepted };
}
