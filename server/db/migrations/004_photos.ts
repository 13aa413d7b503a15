import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table photos (
      shop_id uuid not null references shops,
      id uuid not null,
      picture bytea not null,
      primary key (shop_id, id)
    );
    -- Pictures are compressed already.
    alter table photos alter column picture set storage external;

    -- A picture goes in the same transaction that deletes its record.
    create function delete_picture() returns trigger language plpgsql as $$
      begin
        delete from photos where shop_id = new.shop_id and id = new.id;
        return null;
      end
    $$;
    create trigger photo_deleted after update on records for each row
      when (new.entity = 'Photo' and new.body ->> 'deleted' = 'true')
      execute function delete_picture();
  `.execute(db);
}
