import { randomUUID } from 'node:crypto';
import { type Change, changeKey, type Found, type Held, linksOf, type Shop, type Wanted } from '@baytill/domain';
import { IS_LIVE } from '../auth/isLive';
import { publish } from '../bus/publish';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';

export const changesTopic = (shopId: string) => `changes:${shopId}`;

/** An array of ids or other plain words. pg would escape each one. */
const words = (list: readonly (string | boolean | null)[]) => `{${list.map(String).join()}}`;

const HELD = 'select entity, body as record, op_id as "opId" from records where shop_id = $1';

// `offset 0` keeps each look-up on its own index. Joined, one planned while shops were small would read a whole shop.
/** Queries for the records and the ops that are wanted, whose `wantedValues` start at this parameter. */
const lookUps = (first: number) => ({
  held: `select held.* from unnest((select $${first}::uuid[]), (select $${first + 1}::text[])) as ref(id, entity),
      lateral (${HELD} and id = ref.id and entity = ref.entity offset 0) held
    union all select held.* from unnest((select $${first + 2}::text[])) key,
      lateral (${HELD} and link = key offset 0) held
    union all select held.* from unnest((select $${first + 3}::uuid[])) key,
      lateral (${HELD} and customer_id = key offset 0) held`,
  accepted: `select id from unnest((select $${first + 4}::uuid[])) key,
    lateral (select id from accepted_ops where shop_id = $1 and id = key offset 0) op`,
});

const wantedValues = ({ refs = [], links = [], customerIds = [], opIds = [] }: Wanted) => [
  words(refs.map(ref => ref.id)),
  words(refs.map(ref => ref.entity)),
  links,
  customerIds,
  words(opIds),
];

const read = prepared<Found & { seq: number }>(
  'read records',
  `select
    (select seq from shops where id = $1),
    (select coalesce(json_agg(held), '[]') from (${lookUps(2).held}) held) as held,
    to_json(array(${lookUps(2).accepted})) as accepted`,
);

/** What is wanted and the shop's sequence number, as of one moment. */
export const readStored = async (db: Db, shopId: string, wanted: Wanted) =>
  (await read(db, [shopId, ...wantedValues(wanted)]))[0]!;

/** Each record comes once, however often it is asked for. */
export async function findRecords(db: Db, shopId: string, wanted: Wanted): Promise<Held[]> {
  const { held } = await readStored(db, shopId, wanted);
  return [...new Map(held.map(each => [changeKey(each), each])).values()];
}

export async function readShop(db: Db, shopId: string): Promise<Shop> {
  const [held] = await findRecords(db, shopId, { refs: [{ entity: 'Shop', id: shopId }] });
  return held!.record as Shop;
}

/**
 * Runs `work` in a transaction that holds the shop's sequence row. Writers of
 * one shop therefore commit in sequence order, and a reader's cursor skips nothing.
 * Once it commits, the shop's devices are told to pull.
 */
export async function withShopLock<T>(db: Db, shopId: string, work: (trx: Db) => Promise<T>): Promise<T> {
  const result = await db.transaction().execute(async trx => {
    await trx.selectFrom('shops').select('seq').where('id', '=', shopId).forNoKeyUpdate().executeTakeFirstOrThrow();
    return work(trx);
  });
  publish(db, changesTopic(shopId));
  return result;
}

const writer = (name: string, premise: string) =>
  prepared<{ seq: number }>(
    name,
    `with shop as (
    update shops set seq = seq + $3 where id = $1 and ${premise} and not exists (
      select from unnest((select $14::text[]), (select $15::text[])) as judged(hash, role)
      where judged.role is distinct from
        (select users.role from sessions join users on users.id = user_id where token_hash = hash and ${IS_LIVE})
    ) returning seq
  ), ops as (
    insert into accepted_ops (shop_id, id) select $1, unnest((select $4::uuid[])) from shop
  ), written as (
    insert into records (shop_id, seq, id, entity, op_id, working, link, customer_id, parent_id, day, body)
    select $1, shop.seq - $3 + place, id, entity, op_id, working, link, customer_id, parent_id, day, body::json
    from shop, unnest(
      (select $5::uuid[]), (select $6::text[]), (select $7::uuid[]), (select $8::boolean[]),
      (select $9::text[]), (select $10::uuid[]), (select $11::uuid[]), (select $12::text[]),
      (select string_to_array($13, E'\\n'))
    ) with ordinality as r(id, entity, op_id, working, link, customer_id, parent_id, day, body, place)
    on conflict (shop_id, id, entity) do update set
      seq = excluded.seq, op_id = excluded.op_id, body = excluded.body, working = excluded.working,
      link = excluded.link, customer_id = excluded.customer_id, parent_id = excluded.parent_id, day = excluded.day
  ) select seq from shop`,
  );

const write = writer('write records', 'seq = coalesce($2, seq)');

// The look-ups see the shop as it was when the statement began. So nobody may have written since, while it waited.
const writeUnread = writer(
  'write unread records',
  `seq = coalesce($2, (select seq from shops where id = $1))
    and (select record::text from (${HELD} and id = $1 and entity = 'Shop') shop) = $16
    and not exists (${lookUps(17).held}) and not exists (${lookUps(17).accepted})`,
);

type Write = Change & { opId?: string };

/** What a judgement took for granted. */
interface Premises {
  seq?: number;
  sessions?: readonly { tokenHash: string; role: string }[];
  /** For one made with nothing read: the shop's own record is this, and none of these exist. */
  unread?: { shop: Shop; absent: Wanted };
}

/**
 * Encodes records, and gives the way to store them, so that the encoding can overlap an earlier write.
 * That gives the shop's new sequence number. It stores and gives nothing if a premise no longer holds.
 */
export function commitOf(
  db: Db,
  shopId: string,
  { writes, newlyAccepted }: { writes: readonly Write[]; newlyAccepted: readonly string[] },
) {
  const links = writes.map(linksOf);
  const encoded = [
    writes.length,
    words(newlyAccepted),
    words(writes.map(({ record }) => record.id)),
    words(writes.map(({ entity }) => entity)),
    words(writes.map(({ opId }) => opId ?? randomUUID())),
    words(links.map(({ working }) => working)),
    links.map(({ link }) => link),
    words(links.map(({ customerId }) => customerId)),
    words(links.map(({ parentId }) => parentId)),
    words(links.map(({ day }) => day)),
    // A line each, so that the bodies are neither escaped here nor parsed twice there.
    writes.map(({ record }) => JSON.stringify(record)).join('\n'),
  ];
  return async ({ seq, sessions = [], unread }: Premises = {}): Promise<number | undefined> => {
    const [shop] = await (unread ? writeUnread : write)(db, [
      shopId,
      seq,
      ...encoded,
      words(sessions.map(({ tokenHash }) => tokenHash)),
      words(sessions.map(({ role }) => role)),
      ...(unread ? [JSON.stringify(unread.shop), ...wantedValues(unread.absent)] : []),
    ]);
    return shop?.seq;
  };
}

/** Stores records under the shop's next sequence numbers. Call it inside `withShopLock`. */
export async function writeRecords(trx: Db, shopId: string, writes: readonly Write[]): Promise<void> {
  await commitOf(trx, shopId, { writes, newlyAccepted: [] })();
}
