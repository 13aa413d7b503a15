import { randomUUID } from 'node:crypto';
import { type Role, RuleError, type User } from '@baytill/domain';
import type { Db } from '../db/tables';
import { writeRecords } from '../sync/recordStore';

export interface NewUser {
  /** Trimmed and in lower case, as `typed.email` gives it. */
  email: string;
  name: string;
  role: Role;
  /** The account's id in the vendor's retail product. */
  authSubject?: string;
}

/** What devices see of an account. It carries a change of role to them, and holds no e-mail. */
export const writeUserRecord = (trx: Db, shopId: string, { id, name, role, deleted }: Omit<User, 'updatedAt'>) =>
  writeRecords(trx, shopId, [
    { entity: 'User', record: { id, name, role, deleted, updatedAt: new Date().toISOString() } },
  ]);

/** Makes the account and its record. Call it inside `withShopLock`. */
export async function addUser(trx: Db, shopId: string, { email, name, role, authSubject }: NewUser): Promise<string> {
  const id = randomUUID();
  const added = await trx
    .insertInto('users')
    .values({ id, shop_id: shopId, email, name, role, auth_subject: authSubject ?? id })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!added) {
    throw new RuleError(`${email} already has an account.`, 'email');
  }
  await writeUserRecord(trx, shopId, { id, name, role });
  return id;
}
