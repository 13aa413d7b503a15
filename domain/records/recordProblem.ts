import { z } from 'zod';
import { LIMITS } from '../limits';
import { type Entity, SCHEMAS } from './entities';

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

export const withoutUnstorable = (text: string) => text.split(UNSTORABLE).join('');

const LONGEST_LIST = 500;

const { textLength, nesting, recordBytes } = LIMITS;

/** The most characters that JSON spends on a value with its punctuation, and on each character of text. */
const JSON_COST = { value: 32, character: 6 };

/** Covers the fields that no schema names, which newer apps may add. It also adds up the longest that the JSON could be. */
function jsonProblem(value: unknown, depth: number, size: { atMost: number }): string | null {
  size.atMost += JSON_COST.value;
  if (typeof value === 'string') {
    size.atMost += JSON_COST.character * value.length;
    if (value.length > textLength) {
      return `Text is limited to ${textLength} characters`;
    }
    return UNSTORABLE.test(value) ? 'Text holds a character that cannot be stored' : null;
  }
  if (typeof value === 'number') {
    return Math.abs(value) <= Number.MAX_SAFE_INTEGER ? null : 'A number is too large';
  }
  if (typeof value !== 'object' || value === null) {
    return null;
  }
  if (depth > nesting) {
    return `Nesting is limited to ${nesting} levels`;
  }
  if (Array.isArray(value) && value.length > LONGEST_LIST) {
    return `A list is limited to ${LONGEST_LIST} entries`;
  }
  for (const key in value) {
    const problem = jsonProblem(key, depth, size) ?? jsonProblem(value[key as keyof object], depth + 1, size);
    if (problem) {
      return problem;
    }
  }
  return null;
}

function limitProblem(payload: unknown): string | null {
  const size = { atMost: 0 };
  const problem = jsonProblem(payload, 1, size);
  const isTooBig = !problem && size.atMost > recordBytes && JSON.stringify(payload).length > recordBytes;
  return isTooBig ? `A record is limited to ${recordBytes / 1000} KB` : problem;
}

function schemaProblem(entity: Entity, payload: unknown): string | null {
  const schema = SCHEMAS[entity];
  const issue = !z.validate(schema, payload) && schema.safeParse(payload).error?.issues[0];
  return issue ? [issue.path.join('.'), issue.message].filter(Boolean).join(': ') : null;
}

/**
 * Why a payload is not a valid record, or null if it is. Callers store the
 * payload as it came, so fields that this version does not know survive.
 */
export function recordProblem(entity: Entity, payload: unknown): string | null {
  // The limits come first, as a schema builds an issue for every bad entry of a huge list.
  const problem = limitProblem(payload) ?? schemaProblem(entity, payload);
  return problem && `Not a valid ${entity}. ${problem}`;
}
