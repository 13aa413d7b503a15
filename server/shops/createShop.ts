import { randomUUID } from 'node:crypto';
import { newShop, type Shop, type ShopBasics } from '@baytill/domain';
import type { Db } from '../db/tables';
import { writeRecords } from '../sync/recordStore';
import { addUser, type NewUser } from './addUser';

export function createShop(
  db: Db,
  basics: ShopBasics,
  owner: Omit<NewUser, 'role'>,
): Promise<{ shop: Shop; ownerId: string }> {
  return db.transaction().execute(async trx => {
    const shop = newShop(randomUUID(), new Date().toISOString(), basics);
    await trx.insertInto('shops').values({ id: shop.id, epoch: randomUUID() }).execute();
    await writeRecords(trx, shop.id, [{ entity: 'Shop', record: shop }]);
    return { shop, ownerId: await addUser(trx, shop.id, { ...owner, role: 'owner' }) };
  });
}
