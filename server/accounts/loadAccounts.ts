import { groupBy, RuleError } from '@baytill/domain';
import type { Db } from '../db/tables';
import { addUser } from '../shops/addUser';
import { insertShop } from '../shops/createShop';
import { refuseIfAny, type RetailAccount } from './readAccounts';

async function openShop(trx: Db, retailId: string, accounts: readonly RetailAccount[]): Promise<string> {
  const [name, currency, timeZone, locale] = (['shop name', 'currency', 'time zone', 'locale'] as const).map(
    column => accounts.find(account => account[column])?.[column] ?? undefined,
  );
  if (!name || !currency || !timeZone || !accounts.some(account => account.role === 'owner')) {
    throw new RuleError(`Shop ${retailId} is new, so it needs a shop name, a currency, a time zone and an owner.`);
  }
  return (await insertShop(trx, { name, currency, timeZone, locale }, retailId)).id;
}

/** The vendor's file decides an account's e-mail. Its name, role and removal are the owner's once it exists. */
async function loadAccount(
  trx: Db,
  shopId: string,
  account: RetailAccount,
): Promise<'added' | 'updated' | 'unchanged'> {
  const { 'account id': authSubject, 'e-mail': email, name, role } = account;
  const users = trx.selectFrom('users').selectAll();
  const holder = await users.where('email', '=', email).where('removed_at', 'is', null).executeTakeFirst();
  // Someone whom the owner added has no retail account yet, and takes this one.
  const addedByOwner = holder?.shop_id === shopId && holder.auth_subject === holder.id ? holder : undefined;
  const user = (await users.where('auth_subject', '=', authSubject).executeTakeFirst()) ?? addedByOwner;
  if (!user) {
    await addUser(trx, shopId, { authSubject, email, name, role });
    return 'added';
  }
  if (user.shop_id !== shopId) {
    throw new RuleError(`Account ${authSubject} belongs to another shop.`);
  }
  if (user.removed_at || (user.email === email && user.auth_subject === authSubject)) {
    return 'unchanged';
  }
  if (holder && holder.id !== user.id) {
    throw new RuleError(`${email} already has an account.`);
  }
  await trx.updateTable('users').set({ email, auth_subject: authSubject }).where('id', '=', user.id).execute();
  return 'updated';
}

/** Loads every account or none. Loading the same ones again changes nothing. */
export function loadAccounts(db: Db, accounts: readonly RetailAccount[]) {
  const byShop = groupBy(accounts, account => account['shop id']);

  return db.transaction().execute(async trx => {
    const shops = await trx.selectFrom('shops').select(['id', 'retail_id']).execute();
    const shopIds = new Map(shops.flatMap(shop => [shop.id, shop.retail_id].map(key => [key, shop.id])));
    const counts = {
      shopsCreated: [...byShop.keys()].filter(key => !shopIds.has(key)).length,
      added: 0,
      updated: 0,
      unchanged: 0,
    };
    const problems: string[] = [];
    const noteFor = (account: RetailAccount) => (error: unknown) => {
      if (!(error instanceof RuleError)) {
        throw error;
      }
      problems.push(`Row ${account.row}: ${error.message}`);
    };

    // New shops go first: a trading shop cannot sync between gaining an account and the commit.
    const inOrder = [...byShop].sort(([one], [other]) => Number(shopIds.has(one)) - Number(shopIds.has(other)));
    for (const [key, staff] of inOrder) {
      const shopId = shopIds.get(key) ?? (await openShop(trx, key, staff).catch(noteFor(staff[0]!)));
      if (!shopId) {
        continue;
      }
      for (const account of staff) {
        await loadAccount(trx, shopId, account).then(outcome => counts[outcome]++, noteFor(account));
      }
    }
    refuseIfAny(problems);
    return counts;
  });
}
