import type { Photo } from '@baytill/domain';
import { sql } from 'kysely';
import type { Db } from '../db/tables';
import { HttpError } from '../http/errors';

declare module '../db/tables' {
  interface Tables {
    photos: { shop_id: string; id: string; picture: Buffer };
  }
}

/** The first picture for a Photo record stands, so sending it again changes nothing. A deleted photo takes none. */
export const storePicture = (db: Db, shopId: string, id: string, picture: Buffer) =>
  db.transaction().execute(async trx => {
    const { body } = await trx
      .selectFrom('records')
      .select('body')
      .where(where => where.and({ shop_id: shopId, id, entity: 'Photo' }))
      .forShare()
      .executeTakeFirstOrThrow(() => new HttpError(404, 'This shop has no such photo.'));
    if (!(body as Photo).deleted) {
      await trx
        .insertInto('photos')
        .values({ shop_id: shopId, id, picture })
        .onConflict(conflict => conflict.doNothing())
        .execute();
    }
  });

const picturesOf = (db: Db, shopId: string) => db.selectFrom('photos').where('shop_id', '=', shopId);

export async function readPicture(db: Db, shopId: string, id: string): Promise<Buffer> {
  const { picture } = await picturesOf(db, shopId)
    .select('picture')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new HttpError(404, 'The device that took this photo has not uploaded it yet.'));
  return picture;
}

export async function missingAmong(db: Db, shopId: string, ids: string[]): Promise<string[]> {
  const rows = await picturesOf(db, shopId)
    .select('id')
    .where(sql<boolean>`id = any(${ids}::uuid[])`)
    .execute();
  const held = new Set(rows.map(row => row.id));
  return ids.filter(id => !held.has(id));
}
