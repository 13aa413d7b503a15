import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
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
