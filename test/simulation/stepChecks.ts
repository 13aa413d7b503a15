import assert from 'node:assert/strict';
import { type Change, changeKey, type PushReply, type SyncOp } from '@baytill/domain';
import { opKey } from '../../src/storage/queue';
import type { ShopDb } from '../../src/storage/ShopDb';
import type { MemoryServer } from '../support/MemoryServer';

const OWNERS_ONLY = ['Refund', 'Adjustment', 'StockEntry'];

/** What may never change again once a record has it, written apart from the rules under test. */
function finalPart({ entity, record }: Change): unknown {
  switch (entity) {
    case 'WorkOrder':
    case 'Sale':
      return record.saleId && 'charged';
    case 'Shift':
      return record.closedAt;
    case 'Payment':
      return `${record.amount} ${record.tender}`;
    case 'Shop':
      return record.currencyLocked && record.currency;
  }
}

const isDropped = ({ record }: Change) => 'status' in record && ['cancelled', 'void'].includes(record.status);

/** Pushes, and checks what must hold of every push. `accepted` gathers the ids of accepted ops. */
export async function checkPush(
  server: MemoryServer,
  ops: SyncOp[],
  token: string,
  accepted: Set<string>,
): Promise<PushReply> {
  const before = server.changes();
  const reply = await server.push(ops, token);
  const unchanged = new Set(before.map(({ record }) => record));
  const replay = ops.every(op => accepted.has(op.id));

  for (const now of server.changes().filter(({ record }) => !unchanged.has(record))) {
    const key = changeKey(now);
    const was = before.find(({ entity, record }) => record.id === now.record.id && entity === now.entity);
    assert(!replay, `A replay changed ${key}`);
    assert(was || !OWNERS_ONLY.includes(now.entity) || server.userOf(token).role === 'owner', `Staff wrote ${key}`);
    assert(Date.parse(now.record.updatedAt) < server.now() + 1000, `${key} is stamped in the future`);
    assert(
      now.entity !== 'StockEntry' || Date.parse(now.record.createdAt) < server.now() + 1000,
      `${key} counts in the future`,
    );
    assert(!was || !finalPart(was) || finalPart(was) === finalPart(now), `${key} was final, and changed`);
    assert(!was || !isDropped(was) || isDropped(now) || finalPart(now), `${key} was cancelled, and reopened`);
  }
  const verdicts = new Map(ops.map((op, index) => [op.groupId ?? op.id, reply.results[index].status]));
  for (const [index, { id, status }] of reply.results.entries()) {
    assert.equal(status, verdicts.get(ops[index].groupId ?? id), 'One action got two verdicts');
    assert(status === 'accepted' || !accepted.has(id), 'The replay of an accepted op was rejected');
    if (status === 'accepted') {
      accepted.add(id);
    }
  }
  return reply;
}

const withoutTimes = (record: object) => JSON.stringify({ ...record, updatedAt: undefined, createdAt: undefined });

/** A device still shows each edit that it has yet to send. */
export async function checkUnsent({ queue, read }: ShopDb): Promise<void> {
  const unsent = new Map(queue.flatMap(({ ops, attempts }) => ops.map(op => [opKey(op), attempts === 0 && op])));
  for (const [key, op] of unsent) {
    if (op) {
      assert.equal(
        withoutTimes(await read.record(op.entity, op.entityId)),
        withoutTimes(op.payload),
        `A pull undid ${key}`,
      );
    }
  }
}
