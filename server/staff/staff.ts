import { isLastOwner, LAST_OWNER_STAYS, type StaffMember } from '@baytill/domain';
import { sql } from 'kysely';
import { endSessions } from '../auth/sessions';
import type { Db } from '../db/tables';
import { HttpError } from '../http/errors';
import { writeUserRecord } from '../shops/addUser';
import { withShopLock } from '../sync/recordStore';

export const listStaff = (db: Db, shopId: string): Promise<StaffMember[]> =>
  db
    .selectFrom('users')
    .select(['id', 'name', 'email', 'role'])
    .where('shop_id', '=', shopId)
    .where('removed_at', 'is', null)
    .orderBy(sql`lower(name)`)
    .execute();

/** Call it inside `withShopLock`, or two owners could each remove the other. */
async function memberToChange(trx: Db, shopId: string, id: string, stepsDown: boolean): Promise<StaffMember> {
  const staff = await listStaff(trx, shopId);
  const member = staff.find(each => each.id === id);
  if (!member) {
    throw new HttpError(404, 'That person is not on the staff.');
  }
  if (stepsDown && isLastOwner(staff, member)) {
    throw new HttpError(409, LAST_OWNER_STAYS);
  }
  return member;
}

export const editMember = (db: Db, shopId: string, id: string, edit: Partial<Pick<StaffMember, 'name' | 'role'>>) =>
  withShopLock(db, shopId, async (trx): Promise<StaffMember> => {
    const member = { ...(await memberToChange(trx, shopId, id, (edit.role ?? 'owner') !== 'owner')), ...edit };
    await trx.updateTable('users').set({ name: member.name, role: member.role }).where('id', '=', id).execute();
    await writeUserRecord(trx, shopId, member);
    return member;
  });

export async function removeMember(db: Db, shopId: string, id: string): Promise<void> {
  await withShopLock(db, shopId, async trx => {
    const member = await memberToChange(trx, shopId, id, true);
    await trx.updateTable('users').set({ removed_at: new Date() }).where('id', '=', id).execute();
    await writeUserRecord(trx, shopId, { ...member, deleted: true });
  });
  await endSessions(db, { user_id: id });
}
