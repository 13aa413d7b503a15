import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table ledgers (
      shop_id uuid primary key references shops,
      index_version integer not null,
      seq bigint not null default 0
    );

    create table ledger_rows (
      shop_id uuid not null,
      record_id uuid not null,
      scope uuid not null,
      entity text collate "C" not null,
      index text collate "C" not null,
      body json not null,
      primary key (shop_id, record_id, entity, scope)
    );
    create index ledger_rows_scope on ledger_rows (shop_id, scope);

    create table stock_levels (
      shop_id uuid not null,
      item_id uuid not null,
      level json not null,
      primary key (shop_id, item_id)
    );

    create table balances (
      shop_id uuid not null,
      customer_id uuid not null,
      owed bigint not null,
      entries integer not null,
      deposits integer not null,
      last_day text collate "C" not null,
      primary key (shop_id, customer_id)
    );
  `.execute(db);
}
