import { randomUUID } from 'node:crypto';
import { type Role, RuleError } from '@baytill/domain';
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

/** Makes the account and the record that devices see. Call it inside `withShopLock`. */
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
  await writeRecords(trx, shopId, [
    { entity: 'User', record: { id, name, role, updatedAt: new Date().toISOString() } },
  ]);
  return id;
}
