import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table passkeys (
      id uuid primary key,
      user_id uuid not null references users,
      credential_id text not null unique,
      public_key bytea not null,
      counter bigint not null,
      name text not null,
      created_at timestamptz not null default now(),
      last_used_at timestamptz
    );
    create index on passkeys (user_id);

    create table passkey_challenges (
      hash text primary key,
      user_id uuid references users,
      expires_at timestamptz not null
    );
    create index on passkey_challenges (expires_at);
  `.execute(db);
}
