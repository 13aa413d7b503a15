import { randomUUID } from 'node:crypto';
import { newShop, type Shop, type ShopBasics } from '@baytill/domain';
import type { Db } from '../db/tables';
import { writeRecords } from '../sync/recordStore';
import { addUser, type NewUser } from './addUser';

/** `retailId` is the shop's id in the vendor's retail product. Add its owner in the same transaction. */
export async function insertShop(trx: Db, basics: ShopBasics, retailId?: string): Promise<Shop> {
  const shop = newShop(randomUUID(), new Date().toISOString(), basics);
  await trx.insertInto('shops').values({ id: shop.id, epoch: randomUUID(), retail_id: retailId }).execute();
  await writeRecords(trx, shop.id, [{ entity: 'Shop', record: shop }]);
  return shop;
}

export function createShop(
  db: Db,
  basics: ShopBasics,
  owner: Omit<NewUser, 'role'>,
): Promise<{ shop: Shop; ownerId: string }> {
  return db.transaction().execute(async trx => {
    const shop = await insertShop(trx, basics);
    return { shop, ownerId: await addUser(trx, shop.id, { ...owner, role: 'owner' }) };
  });
}
