import { LIMITS } from '../limits';
import { type Entity, SCHEMAS } from './entities';

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

export const withoutUnstorable = (text: string) => text.split(UNSTORABLE).join('');

const LONGEST_LIST = 500;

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
  if (Array.isArray(value) && value.length > LONGEST_LIST) {
    return `A list is limited to ${LONGEST_LIST} entries`;
  }
  for (const [key, child] of Object.entries(value)) {
    const problem = jsonProblem(key, depth) ?? jsonProblem(child, depth + 1);
    if (problem) {
      return problem;
    }
  }
  return null;
}

const sizeProblem = (payload: unknown) =>
  JSON.stringify(payload ?? null).length > LIMITS.recordBytes
    ? `A record is limited to ${LIMITS.recordBytes / 1000} KB`
    : null;

function schemaProblem(entity: Entity, payload: unknown): string | null {
  const issue = SCHEMAS[entity].safeParse(payload).error?.issues[0];
  return issue ? [issue.path.join('.'), issue.message].filter(Boolean).join(': ') : null;
}

/**
 * Why a payload is not a valid record, or null if it is. Callers store the
 * payload as it came, so fields that this version does not know survive.
 */
export function recordProblem(entity: Entity, payload: unknown): string | null {
  // The limits come first, as a schema builds an issue for every bad entry of a huge list.
  const problem = jsonProblem(payload, 1) ?? sizeProblem(payload) ?? schemaProblem(entity, payload);
  return problem && `Not a valid ${entity}. ${problem}`;
}
