import { LIMITS, type OpResult, overtaken } from '@baytill/domain';
import { RequestError } from '../services/http';
import { type Failure, opKey, type QueuedAction, withOps } from '../storage/queue';
import type { ShopDb } from '../storage/ShopDb';
import { signedIn, type SyncLink } from './SyncLink';

// In characters. Small enough for a poor connection, and under the server's limit even at three bytes each.
const BATCH_SIZE = LIMITS.pushBytes / 8;

interface Batch {
  actions: QueuedAction[];
  token: string;
}

/** Its author's while the keychain holds it. What failed under that goes under the owner's, once they are signed in. */
function tokenFor(link: SyncLink, action: QueuedAction): string {
  const { user, token } = signedIn(link);
  return (action.rejectedBefore && user.role === 'owner' ? undefined : link.tokens.get(action.authorId)) ?? token;
}

/** The next actions in order that travel under one token. */
function nextBatch(link: SyncLink, mostActions: number): Batch | undefined {
  let batch: Batch | undefined;
  let [ops, size] = [0, 0];
  for (const action of link.db.queue) {
    if (action.failure?.kind === 'refused') {
      break;
    }
    if (action.failure) {
      continue;
    }
    const token = tokenFor(link, action);
    ops += action.ops.length;
    size += JSON.stringify(action.ops).length;
    if (
      batch &&
      (batch.actions.length >= mostActions || token !== batch.token || ops > LIMITS.opsPerPush || size > BATCH_SIZE)
    ) {
      break;
    }
    batch ??= { actions: [], token };
    batch.actions.push(action);
  }
  return batch;
}

export const canPush = (link: SyncLink) => nextBatch(link, 1) !== undefined;

function tried(action: QueuedAction, failure?: Failure): QueuedAction {
  const memory = failure && (failure.kind === 'rejected' ? { rejectedBefore: true } : { refusedBefore: true });
  return { ...action, ...memory, attempts: action.attempts + 1, failure };
}

async function storeVerdicts({ db, onActionFailed }: SyncLink, sent: QueuedAction[], results: OpResult[]) {
  const byId = new Map(results.map(result => [result.id, result]));
  const failures = new Map<number, Failure>();
  const accepted: number[] = [];
  const lastAccepted = new Map<string, number>();
  for (const action of sent) {
    const { seq, ops } = action;
    const refused = ops.find(op => byId.get(op.id)?.status !== 'accepted');
    if (refused) {
      const message = byId.get(refused.id)?.message ?? 'The server did not accept this change.';
      failures.set(seq, { kind: 'rejected', message });
    } else {
      if (action.rejectedBefore || action.refusedBefore) {
        await db.reinstate(action);
      }
      accepted.push(seq);
      ops.forEach(op => lastAccepted.set(opKey(op), seq));
    }
  }
  await db.settleQueue(accepted, queued => {
    const action = failures.has(queued.seq) ? tried(queued, failures.get(queued.seq)) : queued;
    return action.failure
      ? withOps(action, op => ((lastAccepted.get(opKey(op)) ?? 0) > action.seq ? overtaken(op) : op))
      : action;
  });
  [...failures.values()].slice(0, 1).forEach(onActionFailed);
}

/** 408 and 429 mean "slow down", and 401 is about the session. */
const isRefusal = (status = 0) => status >= 400 && status < 500 && ![401, 408, 429].includes(status);

/** Sends the queue in order until nothing more can go. Throws when the server cannot be used. */
export async function pushQueue(link: SyncLink): Promise<void> {
  const { db, transport, tokens } = link;
  let mostActions = Infinity;
  for (let batch = nextBatch(link, mostActions); batch; batch = nextBatch(link, mostActions)) {
    const { actions, token } = batch;
    const first = actions[0]!;
    const markFirst = (failure?: Failure) =>
      db.settleQueue([], action => (action.seq === first.seq ? tried(action, failure) : action));
    try {
      const { results } = await transport.push(
        actions.flatMap(action => action.ops),
        token,
      );
      await storeVerdicts(link, actions, results);
    } catch (error) {
      if (!(error instanceof RequestError)) {
        throw error;
      }
      if (error.status === 401 && token !== signedIn(link).token && token === tokens.get(first.authorId)) {
        await tokens.set(first.authorId, undefined);
      } else if (!isRefusal(error.status)) {
        await markFirst();
        throw error;
      } else if (actions.length > 1) {
        // Only the action at fault should be marked, and a proxy may just want smaller requests.
        mostActions = Math.floor(actions.length / 2);
      } else {
        const failure: Failure = { kind: first.refusedBefore ? 'set_aside' : 'refused', message: error.message };
        await markFirst(failure);
        link.onActionFailed(failure);
        mostActions = Infinity;
      }
    }
  }
}

/** Puts failed actions back in line: the one numbered `seq`, or all. */
export const retryFailed = (db: ShopDb, seq?: number) =>
  db.settleQueue([], action =>
    action.failure && (seq ?? action.seq) === action.seq ? { ...action, failure: undefined } : action,
  );
