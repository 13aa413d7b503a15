import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table imports (
      id uuid primary key,
      shop_id uuid not null references shops,
      done integer not null default 0,
      total integer not null,
      heard_at timestamptz not null default now()
    );
  `.execute(db);
}
