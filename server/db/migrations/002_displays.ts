import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table displays (
      id uuid primary key,
      device_id uuid not null unique references devices on delete cascade,
      shop_id uuid not null references shops,
      code_hash text unique,
      code_expires_at timestamptz,
      token_hash text,
      shown text,
      shown_by uuid
    );
  `.execute(db);
}
