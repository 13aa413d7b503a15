import type { Db } from '../../server/db/tables';
import { provisionShop } from './provision';

const timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Makes the shops that `npm run dev` offers, unless an earlier run has. Returns their logins, to print. */
export async function seedShops(db: Db): Promise<string[]> {
  if (!(await db.selectFrom('users').select('id').where('email', '=', 'owner@empty.test').executeTakeFirst())) {
    await provisionShop(db, 'empty.test', { timeZone });
  }
  return ['Empty shop  owner@empty.test, advisor@empty.test, cashier@empty.test'];
}
