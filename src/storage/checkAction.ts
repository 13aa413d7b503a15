import {
  type AnyRecord,
  type Change,
  describeChange,
  isLockedAgainst,
  LIMITS,
  recordProblem,
  RuleError,
  stampAfter,
  type SyncOp,
} from '@baytill/domain';
import { KEYS_PER_CALL } from './inBatches';
import type { Plan } from './planWrite';

const TOO_LARGE = 'That is too much to save in one step.';

/** In characters. At three bytes each this is under Android's 2 MB a row, and under the server's limit on a push. */
const ACTION_SIZE = 650_000;

/** A command's record as it will be stored. Refuses what the server would refuse or ignore. */
export function stamped({ entity, record }: Change, stored: AnyRecord | undefined, now: string): Change {
  const change = { entity, record: { ...record, updatedAt: stampAfter(stored, now) } } as Change;
  const held = stored && ({ entity, record: stored } as Change);
  if (held && isLockedAgainst(held, change)) {
    throw new RuleError(`${describeChange(held)} is already finished, so it cannot change.`);
  }
  const problem = recordProblem(entity, change.record);
  if (problem) {
    throw new RuleError(problem);
  }
  return change;
}

/** An action is stored in one call and sent in one push, so it must fit in both. */
export function checkSize(ops: readonly SyncOp[], { writes }: Plan): void {
  if (
    ops.length > LIMITS.opsPerPush ||
    Object.keys(writes).length > KEYS_PER_CALL ||
    JSON.stringify(ops).length > ACTION_SIZE
  ) {
    throw new RuleError(TOO_LARGE);
  }
}
