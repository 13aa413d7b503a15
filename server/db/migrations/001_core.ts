import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table shops (
      id uuid primary key,
      seq bigint not null default 0,
      epoch uuid not null,
      retail_id text unique,
      created_at timestamptz not null default now()
    );

    create table users (
      id uuid primary key,
      shop_id uuid not null references shops,
      auth_subject text not null unique,
      email text not null,
      name text not null,
      role text not null check (role in ('owner', 'advisor', 'cashier')),
      removed_at timestamptz
    );
    create unique index users_email on users (email) where removed_at is null;
    create index users_shop on users (shop_id);

    create table devices (
      id uuid primary key,
      shop_id uuid not null references shops,
      hardware_id text not null,
      installation_id text not null,
      name text not null,
      prefix text not null,
      address text not null,
      last_sync_at timestamptz,
      pending integer not null default 0,
      failed integer not null default 0,
      unique (shop_id, hardware_id, installation_id),
      unique (shop_id, prefix)
    );

    create table sessions (
      token_hash text primary key,
      user_id uuid not null references users,
      device_id uuid not null references devices,
      last_used_at timestamptz not null default now()
    );
    create index sessions_user on sessions (user_id);
    create index sessions_device on sessions (device_id);

    create table passcodes (
      user_id uuid not null references users,
      asker text not null,
      salt text not null,
      hash text not null,
      expires_at timestamptz not null,
      tries integer not null,
      primary key (user_id, asker)
    );

    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );

    -- No foreign keys on these two: every write to them holds its shop's row locked.
    create table records (
      shop_id uuid not null,
      id uuid not null,
      seq bigint not null,
      op_id uuid not null,
      customer_id uuid,
      parent_id uuid,
      working boolean not null,
      entity text collate "C" not null,
      link text collate "C",
      day text collate "C",
      body json not null,
      bytes integer not null generated always as (octet_length(body::text)) stored,
      primary key (shop_id, id, entity)
    );
    create index records_seq on records (shop_id, seq);
    create index records_working on records (shop_id, seq) where working;
    create index records_link on records (shop_id, link) where link is not null;
    create index records_customer on records (shop_id, customer_id) where customer_id is not null;
    create index records_parent on records (shop_id, parent_id) where parent_id is not null;
    create index records_day on records (shop_id, day) where day is not null;

    create table accepted_ops (
      shop_id uuid not null,
      id uuid not null,
      primary key (shop_id, id)
    );
  `.execute(db);
}
