import type { Entity, Role, Shop } from '../records';
import { writeRefusal } from '../roles';
import type { OpResult } from './protocol';
import type { ReadOp } from './readOps';
import { type Held, recordKey, settle } from './settle';

/** Records to find by id, by `Links.link` or by `Links.customerId`. */
export interface Wanted {
  refs?: readonly { entity: Entity; id: string }[];
  links?: readonly string[];
  customerIds?: readonly string[];
}

/** One shop's stored state, locked for the length of a push. */
export interface ShopRecords {
  find(wanted: Wanted): Promise<Held[]>;
  /** Those of the ids that an earlier push accepted. */
  acceptedAmong(opIds: readonly string[]): Promise<string[]>;
}

export interface Pusher {
  shopId: string;
  userId: string;
  role: Role;
}

export interface Judgement {
  results: OpResult[];
  /** Each gets a new sequence number, changed or not, so that the pusher pulls what stands. */
  writes: Held[];
  newlyAccepted: string[];
}

/** Decides a push. The server and its in-memory stand-in differ only in how they store the outcome. */
export async function judgePush(
  groups: readonly ReadOp[][],
  pusher: Pusher,
  stored: ShopRecords,
  now: number,
): Promise<Judgement> {
  const readable = groups.flat().filter(op => op.target);
  const found = await stored.find({ refs: [{ entity: 'Shop', id: pusher.shopId }, ...readable.map(op => op.target!)] });
  const accepted = new Set(await stored.acceptedAmong(readable.map(op => op.id)));
  const current = new Map(found.map(held => [recordKey(held.entity, held.record.id), held]));
  const touched = new Set<string>();
  const judgement: Judgement = { results: [], writes: [], newlyAccepted: [] };

  const refusalOf = ({ change, problem }: ReadOp) => {
    if (!change) {
      return problem;
    }
    if (change.entity === 'Shop' && change.record.id !== pusher.shopId) {
      return 'That is not your shop.';
    }
    return writeRefusal(pusher.role, change, current.get(recordKey('Shop', pusher.shopId))!.record as Shop);
  };

  for (const group of groups) {
    const fresh = group.filter(op => !accepted.has(op.id));
    const message = fresh.map(refusalOf).find(Boolean);
    for (const { id, target, change } of group) {
      judgement.results.push(message ? { id, status: 'rejected', message } : { id, status: 'accepted' });
      if (!target) {
        continue;
      }
      const key = recordKey(target.entity, target.id);
      touched.add(key);
      if (change && !message && !accepted.has(id)) {
        const record = 'shopId' in change.record ? { ...change.record, shopId: pusher.shopId } : change.record;
        current.set(key, settle(current.get(key), { ...change, record, opId: id } as Held, now));
        accepted.add(id);
        judgement.newlyAccepted.push(id);
      }
    }
  }
  judgement.writes = [...touched].flatMap(key => current.get(key) ?? []);
  return judgement;
}
