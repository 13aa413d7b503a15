import { setTimeout as sleep } from 'node:timers/promises';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';

export const CHANNEL = 'baytill';

/** A lone message goes at once. A stream of them goes in batches, this far apart. */
const GATHER_MS = 15;

/**
 * The pool can offer a connection that it does not yet know is dead. A longer outage cuts the listeners too,
 * and they are told of the gap.
 */
const TRIES = 3;

/** Messages that wait behind the send in flight. */
const outboxes = new WeakMap<Db, { waiting: Set<string>; drained: Promise<void> }>();

const notify = prepared('notify', `select pg_notify('${CHANNEL}', unnest((select $1::text[])))`);

/** A message is only a hint, so losing one must not fail the work that it announces. */
async function send(db: Db, batch: string[]): Promise<void> {
  let sent: unknown;
  for (let tried = 0; !sent && tried < TRIES; tried++) {
    sent = await notify(db, [batch]).catch(() => false);
    await sleep(GATHER_MS);
  }
}

async function drain(db: Db, waiting: Set<string>): Promise<void> {
  while (waiting.size > 0) {
    const batch = [...waiting];
    waiting.clear();
    await send(db, batch);
  }
  outboxes.delete(db);
}

/**
 * Tells the topic's subscribers on every instance. Call it after the commit:
 * transactions that notify all commit under one lock, one at a time.
 */
export function publish(db: Db, topic: string, message = ''): void {
  const payload = JSON.stringify([topic, message]);
  const outbox = outboxes.get(db);
  if (outbox) {
    outbox.waiting.add(payload);
  } else {
    const waiting = new Set([payload]);
    outboxes.set(db, { waiting, drained: drain(db, waiting) });
  }
}

export const allPublished = async (db: Db) => outboxes.get(db)?.drained;
