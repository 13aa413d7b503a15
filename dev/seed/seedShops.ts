import { ROLES } from '@baytill/domain';
import type { Db } from '../../server/db/tables';
import { playDemoShop } from './demo';
import { zoneInDaytime } from './demo/hours';
import { provisionShop, storeRecords } from './provision';
import { ShopScript } from './ShopScript';

const timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

const loginsAt = (mailDomain: string) => ROLES.map(role => `${role}@${mailDomain}`).join(', ');

/** Makes the shops that `npm run dev` offers, unless an earlier run has. Returns their logins, to print. */
export async function seedShops(db: Db): Promise<string[]> {
  const exists = (mailDomain: string) =>
    db.selectFrom('users').select('id').where('email', '=', `owner@${mailDomain}`).executeTakeFirst();

  if (!(await exists('demo.test'))) {
    const { shop, staff } = await provisionShop(db, 'demo.test', { timeZone: zoneInDaytime(Date.now(), timeZone) });
    const script = new ShopScript(shop, staff.owner);
    playDemoShop(script, staff);
    await storeRecords(db, shop.id, script.changes);
  }
  if (!(await exists('empty.test'))) {
    await provisionShop(db, 'empty.test', { timeZone });
  }
  return [`Demo shop   ${loginsAt('demo.test')}`, `Empty shop  ${loginsAt('empty.test')}`];
}
