import type { Found } from '@baytill/domain';
import { IS_LIVE } from '../auth/isLive';
import { prepared } from '../db/prepared';

// `recordStore.ts` gives these their values.

const HELD = 'select entity, body as record, op_id as "opId" from records where shop_id = $1';

// `offset 0` keeps each look-up on its own index. Joined, one planned while shops were small would read a whole shop.
/** Queries for the records and the ops that are wanted, whose five lists start at this parameter. */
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

export const read = prepared<Found & { seq: number }>(
  'read records',
  `select
    (select seq from shops where id = $1),
    (select coalesce(json_agg(held), '[]') from (${lookUps(2).held}) held) as held,
    to_json(array(${lookUps(2).accepted})) as accepted`,
);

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

export const write = writer('write records', 'seq = coalesce($2, seq)');

// The look-ups see the shop as it was when the statement began. So nobody may have written since, while it waited.
export const writeUnread = writer(
  'write unread records',
  `seq = coalesce($2, (select seq from shops where id = $1))
    and (select record::text from (${HELD} and id = $1 and entity = 'Shop') shop) = $16
    and not exists (${lookUps(17).held}) and not exists (${lookUps(17).accepted})`,
);
