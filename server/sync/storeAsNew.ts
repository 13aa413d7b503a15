import { createJudge, type Held, type OpResult, type Push, type Shop, type Wanted, wantedBy } from '@baytill/domain';
import type { Session } from '../auth/sessions';
import type { Db } from '../db/tables';
import { commitOf } from './recordStore';

// The commonest push, such as a counter sale, holds only new records. It is judged with nothing read,
// and the statement that stores it checks that there was nothing to read. That saves one of two trips.

/** Whether judging it needs no record but its own, and the shop's, which it leaves alone. */
function standsAlone({ groups, pusher }: Push): boolean {
  const own = new Set(groups.flat().map(({ target }) => target?.id));
  return (
    !own.has(pusher.shopId) &&
    wantedBy(groups, pusher.shopId).refs.every(({ id }) => id === pusher.shopId || own.has(id))
  );
}

/** Stores and gives nothing unless all of it was new, and the shop's record and the session are still as given. */
export async function storeAsNew(
  db: Db,
  shop: Held,
  push: Push & { pusher: Session },
): Promise<OpResult[][] | undefined> {
  if (!standsAlone(push)) {
    return undefined;
  }
  const { shopId } = push.pusher;
  const asked: Required<Wanted>[] = [];
  const judge = createJudge(shopId, async wanted => {
    asked.push(wanted);
    return { held: [shop], accepted: [] };
  });
  const judgement = await judge([push], Date.now());
  const absent = {
    refs: asked.flatMap(({ refs }) => refs).filter(({ entity, id }) => entity !== 'Shop' || id !== shopId),
    links: asked.flatMap(({ links }) => links),
    customerIds: asked.flatMap(({ customerIds }) => customerIds),
    opIds: asked.flatMap(({ opIds }) => opIds),
  };
  const premises = { sessions: [push.pusher], unread: { shop: shop.record as Shop, absent } };
  return (await commitOf(db, shopId, judgement)(premises)) === undefined ? undefined : judgement.results;
}
