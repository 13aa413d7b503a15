import { LIMITS, type OpResult } from '@baytill/domain';
import { RequestError } from '../services/http';
import type { QueuedAction } from '../storage/queue';
import type { ShopDb } from '../storage/ShopDb';
import { signedInToken, type SyncLink } from './SyncLink';

// In characters. Small enough for a poor connection, and under the server's limit even at three bytes each.
const BATCH_SIZE = LIMITS.pushBytes / 8;

interface Batch {
  actions: QueuedAction[];
  token: string;
}

/** The next actions in order that travel under one token: their author's while the keychain holds it. */
function nextBatch(link: SyncLink, singly: boolean): Batch | undefined {
  let batch: Batch | undefined;
  let [ops, size] = [0, 0];
  for (const action of link.db.queue) {
    if (action.failure?.kind === 'refused') {
      break;
    }
    if (action.failure) {
      continue;
    }
    const token = link.tokens.get(action.authorId) ?? signedInToken(link);
    ops += action.ops.length;
    size += JSON.stringify(action.ops).length;
    if (batch && (singly || token !== batch.token || ops > LIMITS.opsPerPush || size > BATCH_SIZE)) {
      break;
    }
    batch ??= { actions: [], token };
    batch.actions.push(action);
  }
  return batch;
}

const tried = (action: QueuedAction): QueuedAction => ({ ...action, attempts: action.attempts + 1 });

function storeVerdicts(db: ShopDb, actions: QueuedAction[], results: OpResult[]): Promise<void> {
  const byId = new Map(results.map(result => [result.id, result]));
  const accepted: number[] = [];
  const rejected: QueuedAction[] = [];
  for (const action of actions) {
    const refused = action.ops.find(op => byId.get(op.id)?.status !== 'accepted');
    if (refused) {
      const message = byId.get(refused.id)?.message ?? 'The server did not accept this change.';
      rejected.push({ ...tried(action), failure: { kind: 'rejected', message } });
    } else {
      accepted.push(action.seq);
    }
  }
  return db.settleQueue(accepted, rejected);
}

/** 408 and 429 mean "slow down", and 401 is about the session. */
const isRefusal = (status = 0) => status >= 400 && status < 500 && ![401, 408, 429].includes(status);

/** Sends the queue in order until nothing more can go. Throws when the server cannot be used. */
export async function pushQueue(link: SyncLink): Promise<void> {
  const { db, transport, tokens } = link;
  let singly = false;
  for (let batch = nextBatch(link, singly); batch; batch = nextBatch(link, singly)) {
    const { actions, token } = batch;
    const first = actions[0]!;
    try {
      const { results } = await transport.push(
        actions.flatMap(action => action.ops),
        token,
      );
      await storeVerdicts(db, actions, results);
    } catch (error) {
      if (!(error instanceof RequestError)) {
        throw error;
      }
      if (error.status === 401 && token !== signedInToken(link) && token === tokens.get(first.authorId)) {
        await tokens.set(first.authorId, undefined);
      } else if (!isRefusal(error.status)) {
        await db.settleQueue([], [tried(first)]);
        throw error;
      } else if (actions.length > 1) {
        // Only the action at fault should be marked.
        singly = true;
      } else {
        const kind = first.refusedBefore ? 'set_aside' : 'refused';
        await db.settleQueue([], [{ ...tried(first), refusedBefore: true, failure: { kind, message: error.message } }]);
      }
    }
  }
}

/** Puts failed actions back in line: the one numbered `seq`, or all. */
export const retryFailed = (db: ShopDb, seq?: number) =>
  db.settleQueue(
    [],
    db.queue
      .filter(action => action.failure && (seq ?? action.seq) === action.seq)
      .map(action => ({ ...action, failure: undefined })),
  );
