import { sql } from 'kysely';
import type { Db } from '../db/tables';

export const CHANNEL = 'baytill';

/** Messages that wait behind the send in flight. */
const outboxes = new WeakMap<Db, Set<string>>();

async function drain(db: Db, outbox: Set<string>): Promise<void> {
  outboxes.set(db, outbox);
  while (outbox.size > 0) {
    const batch = [...outbox];
    outbox.clear();
    // A message is only a hint, so losing one must not fail the work that it announces.
    await sql`select pg_notify(${CHANNEL}, unnest(${batch}::text[]))`.execute(db).catch(() => {});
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
    outbox.add(payload);
  } else {
    drain(db, new Set([payload]));
  }
}
