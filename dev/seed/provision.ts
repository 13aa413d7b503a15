import type { Author, Change, Role, Shop } from '@baytill/domain';
import type { Db } from '../../server/db/tables';
import { addUser } from '../../server/shops/addUser';
import { createShop } from '../../server/shops/createShop';
import { withShopLock, writeRecords } from '../../server/sync/recordStore';

export type Login = Author & { email: string };

export interface SeededShop {
  shop: Shop;
  staff: Record<Role, Login>;
}

/** Stores records as if devices had pushed them. The last version of each stands. */
export function storeRecords(db: Db, shopId: string, changes: readonly Change[]): Promise<void> {
  const latest = new Map(changes.map(change => [change.entity + change.record.id, change]));
  return withShopLock(db, shopId, trx => writeRecords(trx, shopId, [...latest.values()]));
}

const NAMES: Record<Role, string> = { owner: 'Dana Whitlock', advisor: 'Marco Bellini', cashier: 'Priya Nair' };

/** A shop with no records, and a login for each role at `mailDomain`. */
export async function provisionShop(db: Db, mailDomain: string, details: Partial<Shop> = {}): Promise<SeededShop> {
  const person = (role: Role) => ({ role, name: NAMES[role], email: `${role}@${mailDomain}` });
  const created = await createShop(
    db,
    { name: 'New Garage', currency: 'USD', timeZone: 'UTC', ...details },
    person('owner'),
  );
  const shop = { ...created.shop, ...details };
  await storeRecords(db, shop.id, [{ entity: 'Shop', record: shop }]);
  const hire = async (role: Role) => ({
    ...person(role),
    id: await withShopLock(db, shop.id, trx => addUser(trx, shop.id, person(role))),
  });
  return {
    shop,
    staff: {
      owner: { ...person('owner'), id: created.ownerId },
      advisor: await hire('advisor'),
      cashier: await hire('cashier'),
    },
  };
}
