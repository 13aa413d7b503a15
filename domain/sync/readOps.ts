import { z } from 'zod';
import { type Change, isDeleted, isEntity, recordFields as f, recordProblem, SCHEMAS } from '../records';

/** An op as it arrives: only its id is known to be there. */
export type IncomingOp = { id: string } & Record<string, unknown>;

export interface ReadOp {
  id: string;
  /** The record that the op is about, where that much is readable. */
  target?: { entity: Change['entity']; id: string };
  /** Absent when `problem` says why the op is not valid. */
  change?: Change;
  problem?: string;
}

const envelope = z.object({
  id: f.id,
  entity: z.string(),
  entityId: f.id,
  op: z.enum(['upsert', 'delete']),
  clientTime: f.instant,
  groupId: f.id.nullish(),
});

function readOp(raw: IncomingOp): ReadOp {
  const { id, payload } = raw;
  const { data, error } = envelope.safeParse(raw);
  if (!data) {
    return { id, problem: `Not a valid op. ${error.issues[0]?.path.join('.')}: ${error.issues[0]?.message}` };
  }
  const { entity, entityId } = data;
  if (!isEntity(entity)) {
    return { id, problem: 'This server does not know that kind of record. It may need updating.' };
  }
  const target = { entity, id: entityId };
  const problem = recordProblem(entity, payload);
  if (problem) {
    return { id, target, problem };
  }
  const record = payload as Change['record'];
  if (record.id !== entityId) {
    return { id, target, problem: 'The op and its record name different ids.' };
  }
  if ((data.op === 'delete' || isDeleted(record)) && !('deleted' in SCHEMAS[entity].shape)) {
    return { id, target, problem: `A ${entity} cannot be deleted.` };
  }
  return {
    id,
    target,
    change: { entity, record: data.op === 'delete' ? { ...record, deleted: true } : record } as Change,
  };
}

/** Checks a push's ops and gathers those of one action, in order of first appearance. */
export function readOps(ops: readonly IncomingOp[]): ReadOp[][] {
  const groups = new Map<unknown, ReadOp[]>();
  for (const raw of ops) {
    const key = typeof raw.groupId === 'string' ? raw.groupId : raw;
    const group = groups.get(key) ?? [];
    group.push(readOp(raw));
    groups.set(key, group);
  }
  return [...groups.values()];
}
