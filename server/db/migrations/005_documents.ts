import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- How a document finds the records that sync has no link for.
    alter table records add column filed_under uuid generated always as ((case
      when entity in ('Sale', 'Refund') then body ->> 'customerId'
      when entity = 'Payment' then body ->> 'saleId'
      when entity = 'WorkOrder' then body ->> 'vehicleId'
      when entity = 'Vehicle' then body ->> 'mergedInto'
    end)::uuid) stored;
    create index records_filed on records (shop_id, filed_under) where filed_under is not null;
    create index records_unsent on records (seq) where entity = 'Mail' and body ->> 'delivery' is null;

    alter table shops add column restored_at timestamptz;

    create table mail_claims (
      shop_id uuid not null references shops,
      id uuid not null,
      tries integer not null default 1,
      first_try_at timestamptz not null default now(),
      held_until timestamptz not null,
      handed_over boolean not null default false,
      primary key (shop_id, id)
    );
  `.execute(db);
}
