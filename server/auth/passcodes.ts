import { randomBytes, randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import type { Db } from '../db/tables';
import type { Mailer } from '../mail/mailer';

const LIFE_MINUTES = 10;
const MOST_TRIES = 5;

// Six digits are few enough to need a slow hash.
const hashOf = async (passcode: string, salt: string) =>
  ((await promisify(scrypt)(passcode, salt, 32)) as Buffer).toString('hex');

const userWith = (db: Db, email: string) =>
  db.selectFrom('users').select('id').where('email', '=', email).where('removed_at', 'is', null);

/** Mails a new passcode, which replaces any earlier one. Does nothing for an unknown address. */
export async function mailPasscode(db: Db, mailer: Mailer, email: string): Promise<void> {
  const user = await userWith(db, email).executeTakeFirst();
  if (!user) {
    return;
  }
  const passcode = String(randomInt(1_000_000)).padStart(6, '0');
  const salt = randomBytes(16).toString('hex');
  const fields = {
    salt,
    hash: await hashOf(passcode, salt),
    tries: 0,
    expires_at: sql<Date>`now() + make_interval(mins => ${LIFE_MINUTES})`,
  };
  await db
    .insertInto('passcodes')
    .values({ user_id: user.id, ...fields })
    .onConflict(conflict => conflict.column('user_id').doUpdateSet(fields))
    .execute();
  await mailer.sendMail({
    to: email,
    subject: 'Your Baytill passcode',
    text: `Your passcode is ${passcode}\n\nIt works once and lasts ${LIFE_MINUTES} minutes. If you did not ask for it, ignore this message.\n`,
  });
}

/** The user whose passcode this is, or null. A right passcode is used up. */
export async function redeemPasscode(db: Db, email: string, passcode: string): Promise<string | null> {
  // The try is counted first, so that guesses sent together cannot outrun the count.
  const live = await db
    .updateTable('passcodes')
    .set({ tries: sql`tries + 1` })
    .where('user_id', 'in', userWith(db, email))
    .where('tries', '<', MOST_TRIES)
    .where('expires_at', '>', sql<Date>`now()`)
    .returning(['user_id', 'salt'])
    .executeTakeFirst();
  // An unknown address takes as long as a known one.
  const hash = await hashOf(passcode, live?.salt ?? '');
  const used =
    live &&
    (await db
      .deleteFrom('passcodes')
      .where('user_id', '=', live.user_id)
      .where('hash', '=', hash)
      .returning('user_id')
      .executeTakeFirst());
  return used?.user_id ?? null;
}
