import { LIMITS } from '../limits';
import { type Entity, SCHEMAS } from './entities';

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

export const withoutUnstorable = (text: string) => text.split(UNSTORABLE).join('');

/** Covers the fields that no schema names, which newer apps may add. */
function jsonProblem(value: unknown, depth: number): string | null {
  if (typeof value === 'string') {
    if (value.length > LIMITS.textLength) {
      return `Text is limited to ${LIMITS.textLength} characters`;
    }
    return UNSTORABLE.test(value) ? 'Text holds a character that cannot be stored' : null;
  }
  if (typeof value === 'number') {
    return Math.abs(value) <= Number.MAX_SAFE_INTEGER ? null : 'A number is too large';
  }
  if (typeof value !== 'object' || value === null) {
    return null;
  }
  if (depth > LIMITS.nesting) {
    return `Nesting is limited to ${LIMITS.nesting} levels`;
  }
  for (const [key, child] of Object.entries(value)) {
    const problem = jsonProblem(key, depth) ?? jsonProblem(child, depth + 1);
    if (problem) {
      return problem;
    }
  }
  return null;
}

/**
 * Why a payload is not a valid record, or null if it is. Callers store the
 * payload as it came, so fields that this version does not know survive.
 */
export function recordProblem(entity: Entity, payload: unknown): string | null {
  const issue = SCHEMAS[entity].safeParse(payload).error?.issues[0];
  const problem = issue ? [issue.path.join('.'), issue.message].filter(Boolean).join(': ') : jsonProblem(payload, 1);
  return problem && `Not a valid ${entity}. ${problem}`;
}
